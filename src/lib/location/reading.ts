import type { Fix, Position } from '~/lib/geo/types';
import { MAX_ACCURACY_M } from '~/lib/stats/plausibility';

import { STALE_FIX_AGE_MS } from './fixAge';

/** The user's position as it is known at one moment. Every screen, stamp, row and message takes it from here. */
export interface PositionReading extends Position {
  /** Above mean sea level. */
  altM: number | null;
  /** The bound on the distance to where the user is now: the fix's accuracy plus the travel since. */
  accuracyM: number;
  /** The bound on the distance to where the user was `ageMs` ago. */
  measuredAccuracyM: number;
  ageMs: number;
  isStale: boolean;
  isCoarse: boolean;
  /** null when unknown, or when the fix is stale or coarse. */
  speedMs: number | null;
  /** Clockwise from true north. null like `speedMs`, and when the user is stationary. */
  courseDeg: number | null;
}

/** `motion` is the speed and course that the statistics accepted for `fix`. */
export function getPositionReading(
  fix: Fix,
  motion: Pick<Fix, 'speedMs' | 'courseDeg'>,
  ageMs: number,
): PositionReading {
  const isStale = ageMs > STALE_FIX_AGE_MS;
  const lastSpeedMs = motion.speedMs ?? fix.speedMs ?? 0;

  return {
    lat: fix.lat,
    lon: fix.lon,
    altM: fix.altM,
    accuracyM: fix.accuracyM + (lastSpeedMs * ageMs) / 1000,
    measuredAccuracyM: fix.accuracyM,
    ageMs,
    isStale,
    isCoarse: fix.accuracyM > MAX_ACCURACY_M,
    speedMs: isStale ? null : motion.speedMs,
    courseDeg: isStale ? null : motion.courseDeg,
  };
}
