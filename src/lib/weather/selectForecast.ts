import type { Position } from '~/lib/geo/types';
import { findNearest } from '~/lib/geo/findNearest';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

import type { ForecastExtent } from './forecast';

export const MAX_FORECAST_DISTANCE_M = 50_000;

const FRESH_DURATION_MS = 30 * MINUTE_MS;
/** About one cell of the provider's grid, within which age matters more than distance. */
const SAME_WEATHER_DISTANCE_M = 5000;
/** A forecast fetched just after midnight starts in the future of a slow device clock. */
const CLOCK_TOLERANCE_MS = HOUR_MS;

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
  return timeMs >= startMs - CLOCK_TOLERANCE_MS && timeMs < endMs;
}

/** Returns a fresh forecast within 5 km, or else the nearest within 50 km that has not run out. The last of equals wins. */
export function selectForecast<Candidate extends ForecastExtent>(
  candidates: readonly Candidate[],
  position: Position,
  nowMs: number,
): Candidate | null {
  const usable = candidates.filter(forecast => coversTime(forecast, nowMs));
  const fresh = usable.filter(forecast => isFresh(forecast, nowMs));

  return (
    findNearest(fresh, position, SAME_WEATHER_DISTANCE_M) ??
    findNearest(usable, position, MAX_FORECAST_DISTANCE_M)
  );
}
