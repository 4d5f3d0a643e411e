import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { PositionReading } from '~/lib/location/reading';
import { HOUR_MS } from '~/util/time';

import type { ForecastExtent } from './forecast';
import { getUserAltitudeM } from './point';

const MAX_FORECAST_AGE_MS = 6 * HOUR_MS;
const MAX_FIX_AGE_MS = HOUR_MS;
const MAX_DISTANCE_M = 15_000;
/** Where a height is unknown, a forecast from further away may be the valley's or the summit's. */
const MAX_DISTANCE_WITHOUT_HEIGHT_M = 2000;
/** About 1.3 °C. */
const MAX_HEIGHT_DIFFERENCE_M = 200;

/** How far the forecast's height is above `altM`, if both are known and they differ by over 200 m. */
export function getHeightMismatchM(
  { elevationM }: ForecastExtent,
  altM: number | null,
): number | null {
  if (elevationM === null || altM === null) return null;

  const differenceM = elevationM - altM;
  return Math.abs(differenceM) > MAX_HEIGHT_DIFFERENCE_M ? differenceM : null;
}

/** Whether the forecast is recent and near enough to show without its age and distance. */
export function isLocalForecast(
  forecast: ForecastExtent,
  reading: PositionReading,
  nowMs: number,
): boolean {
  const distanceM = getApproximateDistanceM(reading, forecast);

  return (
    Math.abs(nowMs - forecast.fetchedAtMs) <= MAX_FORECAST_AGE_MS &&
    reading.ageMs <= MAX_FIX_AGE_MS &&
    distanceM + reading.accuracyM <= MAX_DISTANCE_M
  );
}

/** Unlike the sea-level pressure, the temperature also depends on the height. */
export function hasLocalTemperature(
  forecast: ForecastExtent,
  reading: PositionReading,
  nowMs: number,
): boolean {
  const altM = getUserAltitudeM(reading);
  const isAtUserHeight =
    altM === null || forecast.elevationM === null
      ? getApproximateDistanceM(reading, forecast) <=
        MAX_DISTANCE_WITHOUT_HEIGHT_M
      : getHeightMismatchM(forecast, altM) === null;

  return isAtUserHeight && isLocalForecast(forecast, reading, nowMs);
}
