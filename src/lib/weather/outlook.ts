import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { formatTime, HOUR_MS, type ZonedTime } from '~/util/time';

import type { Conditions, Forecast, ForecastDay } from './forecast';

const HOUR_COUNT = 24;
const MAX_CURRENT_AGE_MS = HOUR_MS;
const MAX_UNLABELLED_AGE_MS = 6 * HOUR_MS;
const MAX_UNLABELLED_DISTANCE_M = 15_000;

/** The part of a forecast that lies ahead. */
export interface Outlook {
  present: Conditions;
  /** `present` is the forecast for the hour, because the provider's current conditions are too old. */
  isPresentForecast: boolean;
  /** Up to 24, of which the first is `present`. */
  hours: Conditions[];
  days: ForecastDay[];
}

function getRemainingHours({ hourly }: Forecast, nowMs: number): Conditions[] {
  return hourly.filter(hour => hour.timeMs + HOUR_MS > nowMs);
}

function getPresentConditions(forecast: Forecast, nowMs: number): Conditions {
  const { current } = forecast;
  if (Math.abs(nowMs - current.timeMs) <= MAX_CURRENT_AGE_MS) return current;

  const [presentHour] = getRemainingHours(forecast, nowMs);
  if (!presentHour) {
    throw new RangeError(
      `nowMs must be before endMs ${forecast.endMs}, received ${nowMs}`,
    );
  }
  return presentHour;
}

/** `forecast` must cover `now`. */
export function getOutlook(forecast: Forecast, now: ZonedTime): Outlook {
  const present = getPresentConditions(forecast, now.timeMs);
  const laterHours = getRemainingHours(forecast, now.timeMs).slice(
    1,
    HOUR_COUNT,
  );
  const today = formatTime(now, 'isoDate');

  return {
    present,
    isPresentForecast: present !== forecast.current,
    hours: [present, ...laterHours],
    days: forecast.daily.filter(day => day.date >= today),
  };
}

/** The present temperature, or null if the forecast is too old or too distant to show without its age and distance. */
export function getLocalTemperatureC(
  forecast: Forecast,
  position: Position,
  nowMs: number,
): number | null {
  const isRepresentative =
    Math.abs(nowMs - forecast.fetchedAtMs) <= MAX_UNLABELLED_AGE_MS &&
    getApproximateDistanceM(position, forecast) <= MAX_UNLABELLED_DISTANCE_M;

  return isRepresentative ? getPresentConditions(forecast, nowMs).tempC : null;
}
