import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { applyFix, createStatsState, type StatsState } from '~/lib/stats/stats';

export const LONDON = { lat: 51.5, lon: -0.12 };
const STARTED_AT = new Date('2027-01-10T12:00:00Z');

/** A fix `eastM` east of London, with no speed unless `overrides` has one. */
export function createFix(
  timeS: number,
  eastM: number,
  overrides: Partial<Fix> = {},
): Fix {
  return {
    ...getDestination(LONDON, 90, eastM),
    accuracyM: 5,
    altM: 20,
    speedMs: null,
    courseDeg: null,
    time: STARTED_AT.getTime() + timeS * 1000,
    ...overrides,
  };
}

/** One fix a second, from 0 s to `durationS`. */
export function createTrack(
  durationS: number,
  createTrackFix: (timeS: number) => Fix,
): Fix[] {
  return Array.from({ length: durationS + 1 }, (_, timeS) =>
    createTrackFix(timeS),
  );
}

export function createWalkingFix(
  timeS: number,
  overrides: Partial<Fix> = {},
): Fix {
  return createFix(timeS, timeS * 1.5, {
    speedMs: 1.5,
    courseDeg: 90,
    ...overrides,
  });
}

/** A 30 m walk in 20 s, with `overrides` applied to the fixes at `timesS`. */
export function createWalk(
  timesS: number[] = [],
  overrides: Partial<Fix> = {},
): Fix[] {
  return createTrack(20, timeS =>
    createWalkingFix(timeS, timesS.includes(timeS) ? overrides : {}),
  );
}

export function applyFixes(fixes: Fix[]): StatsState {
  return fixes.reduce(applyFix, createStatsState(STARTED_AT));
}
