import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

import type { ForecastExtent } from './forecast';
import type { ForecastPoint } from './point';

export const MAX_FORECAST_DISTANCE_M = 50_000;
export const FRESH_DURATION_MS = 30 * MINUTE_MS;

// Each of these adds 1 to the cost of a forecast.
const COST_UNIT_AGE_MS = HOUR_MS;
const COST_UNIT_DISTANCE_M = 1000;
const COST_UNIT_HEIGHT_M = 30;

/** `nowMs` can be rounded down to the minute. A later `fetchedAtMs` means that the clock was set back, so the age is unknown. */
export function isFresh(
  { fetchedAtMs }: ForecastExtent,
  nowMs: number,
): boolean {
  const ageMs = nowMs - fetchedAtMs;
  return ageMs > -MINUTE_MS && ageMs < FRESH_DURATION_MS;
}

export function coversTime(
  { startMs, endMs }: ForecastExtent,
  timeMs: number,
): boolean {
  return timeMs >= startMs && timeMs < endMs;
}

function getCost(
  forecast: ForecastExtent,
  point: ForecastPoint | null,
  nowMs: number,
): number {
  // The extra minute keeps a forecast that is newer than a rounded `nowMs` the youngest.
  const ageMs = Math.abs(nowMs + MINUTE_MS - forecast.fetchedAtMs);
  const ageCost = ageMs / COST_UNIT_AGE_MS;
  if (point === null) return ageCost;

  const distanceM = getApproximateDistanceM(point, forecast);
  if (distanceM > MAX_FORECAST_DISTANCE_M) return Infinity;

  const heightDifferenceM =
    point.altM === null || forecast.elevationM === null
      ? 0
      : Math.abs(point.altM - forecast.elevationM);
  return (
    ageCost +
    distanceM / COST_UNIT_DISTANCE_M +
    heightDifferenceM / COST_UNIT_HEIGHT_M
  );
}

/**
 * Returns the forecast within 50 km that has not run out and has the lowest cost in age, distance and height. Without
 * a `point` only the age counts. The last of equals wins.
 */
export function selectForecast<Candidate extends ForecastExtent>(
  candidates: readonly Candidate[],
  point: ForecastPoint | null,
  nowMs: number,
): Candidate | null {
  let best: Candidate | null = null;
  let bestCost = Number.MAX_VALUE;

  for (const candidate of candidates) {
    const cost = getCost(candidate, point, nowMs);
    if (coversTime(candidate, nowMs) && cost <= bestCost) {
      best = candidate;
      bestCost = cost;
    }
  }
  return best;
}
