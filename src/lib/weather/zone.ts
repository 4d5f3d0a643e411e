import { logError } from '~/lib/diagnostics/logError';
import type { ClockService } from '~/services/clock';
import type { ZonedTime } from '~/util/time';
import { getZoneOffsetMinutes } from '~/util/timeZone';

import type { Forecast } from './forecast';

export type ToZonedTime = (timeMs: number) => ZonedTime;

type GetOffsetMinutes = ClockService['getUtcOffsetMinutes'];

function getOffsetSource({
  name,
  utcOffsetMinutes,
}: NonNullable<Forecast['zone']>): GetOffsetMinutes {
  try {
    getZoneOffsetMinutes(name, 0);
    return timeMs => getZoneOffsetMinutes(name, timeMs);
  } catch (error) {
    // An old system lacks newer names, such as Europe/Kyiv.
    logError('readTimeZone', error);
    return () => utcOffsetMinutes;
  }
}

/** Converts to the forecast's zone, or to the phone's if `zone` is null. */
export function createZoneConverter(
  zone: Forecast['zone'],
  clock: Pick<ClockService, 'getUtcOffsetMinutes'>,
): ToZonedTime {
  const getOffsetMinutes = zone
    ? getOffsetSource(zone)
    : clock.getUtcOffsetMinutes;

  return timeMs => ({ timeMs, utcOffsetMinutes: getOffsetMinutes(timeMs) });
}
