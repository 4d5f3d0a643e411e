import { getSunTimes, type SunTimes } from '~/lib/astronomy/sunTimes';
import type { Position } from '~/lib/geo/types';
import { DAY_MS, type ZonedTime } from '~/util/time';

export interface Daylight extends SunTimes {
  /** The elapsed fraction of the daylight, or null while the sun is down. */
  progress: number | null;
  /** The time until sunset while the sun is up, and until sunrise while it is down. null if none is near. */
  timeToNextEventMs: number | null;
}

function getProgress(day: SunTimes, nowMs: number): number | null {
  if (day.dayType === 'polarNight') return null;

  // Without a sunrise or a sunset, the daylight extends to solar midnight.
  const noonMs = day.solarNoon.getTime();
  const startMs = day.sunrise?.getTime() ?? noonMs - DAY_MS / 2;
  const endMs = day.sunset?.getTime() ?? noonMs + DAY_MS / 2;
  const progress = (nowMs - startMs) / (endMs - startMs);
  return progress >= 0 && progress < 1 ? progress : null;
}

/** Describes the local day, or the adjacent day whose daylight extends across midnight to `now`. */
export function getDaylight(
  position: Position,
  { timeMs, utcOffsetMinutes }: ZonedTime,
): Daylight {
  const getDay = (dayOffset: number) =>
    getSunTimes(
      position,
      new Date(timeMs + dayOffset * DAY_MS),
      utcOffsetMinutes,
    );
  const today = getDay(0);
  const days = [getDay(-1), today, getDay(1)];

  const sunlitDay = days.find(day => getProgress(day, timeMs) !== null);
  const nextEvent = sunlitDay
    ? sunlitDay.sunset
    : days
        .map(day => day.sunrise)
        .find(sunrise => sunrise !== null && sunrise.getTime() > timeMs);
  const day = sunlitDay ?? today;

  return {
    ...day,
    progress: getProgress(day, timeMs),
    timeToNextEventMs: nextEvent ? nextEvent.getTime() - timeMs : null,
  };
}
