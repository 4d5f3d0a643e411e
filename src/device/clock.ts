import { getCalendars } from 'expo-localization';

import type { ClockService } from '~/services/clock';

// Matches the end of "1/10/2027, GMT+05:30". A zero offset can be a bare "GMT".
const UTC_OFFSET_PATTERN = /GMT([+-])(\d+):(\d+)/;

let cache: { timeZone: string | null; format: Intl.DateTimeFormat } | undefined;

/**
 * Hermes's Date keeps the time zone in which the app started, whereas a new DateTimeFormat reads the present one.
 * The zone is not passed as an option, because Android can name one that Intl rejects.
 */
function getOffsetFormat(): Intl.DateTimeFormat {
  const [{ timeZone }] = getCalendars();
  if (cache?.timeZone !== timeZone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZoneName: 'longOffset',
    });
    cache = { timeZone, format };
  }
  return cache.format;
}

export const clockService: ClockService = {
  getTimeMs: () => Date.now(),

  getUtcOffsetMinutes(timeMs) {
    const match = UTC_OFFSET_PATTERN.exec(getOffsetFormat().format(timeMs));
    if (!match) return 0;

    const [, sign, hours, minutes] = match;
    const offsetMinutes = Number(hours) * 60 + Number(minutes);
    return sign === '-' ? -offsetMinutes : offsetMinutes;
  },
};
