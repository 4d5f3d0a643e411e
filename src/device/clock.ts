import { getCalendars } from 'expo-localization';

import type { ClockService } from '~/services/clock';
import { createOffsetFormat, readUtcOffsetMinutes } from '~/util/timeZone';

let cache: { timeZone: string | null; format: Intl.DateTimeFormat } | undefined;

/**
 * Hermes's Date keeps the time zone in which the app started, whereas a new DateTimeFormat reads the present one.
 * The zone is not passed as an option, because Android can name one that Intl rejects.
 */
function getOffsetFormat(): Intl.DateTimeFormat {
  const [{ timeZone }] = getCalendars();
  if (cache?.timeZone !== timeZone) {
    cache = { timeZone, format: createOffsetFormat() };
  }
  return cache.format;
}

export const clockService: ClockService = {
  getTimeMs: () => Date.now(),
  getUtcOffsetMinutes: timeMs =>
    readUtcOffsetMinutes(getOffsetFormat(), timeMs),
};
