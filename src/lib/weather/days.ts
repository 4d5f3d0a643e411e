import { DAY_MS, MINUTE_MS, type ZonedTime } from '~/util/time';

import type { ForecastDay } from './forecast';
import { getMaximum, type Hour } from './hours';
import type { ToZonedTime } from './zone';

export interface Day extends ForecastDay {
  isToday: boolean;
  /** False when only night hours remain. */
  hasDaylight: boolean;
  /** The day's maxima. */
  windMs: number | null;
  gustMs: number | null;
  /** In the hour of the strongest wind. */
  windDirDeg: number | null;
  hours: Hour[];
}

function getDayIndex({ timeMs, utcOffsetMinutes }: ZonedTime): number {
  return Math.floor((timeMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Aggregates as the provider does for a whole day: the highest code is the most severe. */
function summarizeHours(hours: Hour[]): Omit<ForecastDay, 'date'> {
  const temperaturesC = hours
    .map(hour => hour.tempC)
    .filter(tempC => tempC !== null);

  return {
    minC: temperaturesC.length > 0 ? Math.min(...temperaturesC) : null,
    maxC: getMaximum(temperaturesC),
    precipitationPct: getMaximum(hours.map(hour => hour.precipitationPct)),
    code: getMaximum(hours.map(hour => hour.code)),
  };
}

function summarizeWind(hours: Hour[]) {
  const windMs = getMaximum(hours.map(hour => hour.windMs));

  return {
    windMs,
    gustMs: getMaximum(hours.map(hour => hour.gustMs)),
    windDirDeg: hours.find(hour => hour.windMs === windMs)?.windDirDeg ?? null,
  };
}

/** The days that `remainingHours` reach. Today's values describe those hours only. */
export function getDays(
  daily: readonly ForecastDay[],
  remainingHours: readonly Hour[],
  toZonedTime: ToZonedTime,
): Day[] {
  const dayIndices = remainingHours.map(hour =>
    getDayIndex(toZonedTime(hour.timeMs)),
  );

  return daily.flatMap(day => {
    const dayIndex = Date.parse(day.date) / DAY_MS;
    const hours = remainingHours.filter(
      (_, index) => dayIndices[index] === dayIndex,
    );
    if (hours.length === 0) return [];

    const isToday = dayIndex === dayIndices[0];
    return {
      ...day,
      ...(isToday && summarizeHours(hours)),
      ...summarizeWind(hours),
      isToday,
      hasDaylight: hours.some(hour => hour.isDay),
      hours,
    };
  });
}
