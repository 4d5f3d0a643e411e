import { getTimes } from 'suncalc';

import type { Position } from '~/lib/geo/types';
import { DAY_MS, MINUTE_MS } from '~/util/time';

export interface SunTimes {
  /** On the first and last day of a polar day, one event is null and the other is not. */
  sunrise: Date | null;
  /** Can be after local midnight. */
  sunset: Date | null;
  solarNoon: Date;
  /** 'normal' when at least one of the two events occurs. */
  dayType: 'normal' | 'polarDay' | 'polarNight';
}

function getLocalNoon(date: Date, utcOffsetMinutes: number): Date {
  const offsetMs = utcOffsetMinutes * MINUTE_MS;
  const localDayIndex = Math.floor((date.getTime() + offsetMs) / DAY_MS);
  return new Date((localDayIndex + 0.5) * DAY_MS - offsetMs);
}

/** The events in the 12 hours before and after solar noon of the local day that contains `date`. */
export function getSunTimes(
  { lat, lon }: Position,
  date: Date,
  utcOffsetMinutes: number,
): SunTimes {
  // Given the offset itself, suncalc drops a sunset that falls after local midnight.
  const { sunrise, sunset, solarNoon, alwaysUp, alwaysDown } = getTimes(
    getLocalNoon(date, utcOffsetMinutes),
    lat,
    lon,
  );
  const events = { sunrise, sunset, solarNoon };

  if (alwaysUp) return { ...events, dayType: 'polarDay' };
  if (alwaysDown) return { ...events, dayType: 'polarNight' };
  return { ...events, dayType: 'normal' };
}
