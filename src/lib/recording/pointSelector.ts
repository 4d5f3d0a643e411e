import type { Fix } from '~/lib/geo/types';
import { applyFix, createStatsState } from '~/lib/stats/stats';
import type { TrackPoint } from '~/lib/tracks/types';

import type { RecordedPoint, RecordingTotals } from './types';

const POINT_SPACING_M = 5;

/** After this long without a counted fix, the way between two points is unknown. */
const MAX_GAP_MS = 60_000;

/**
 * Selects a point at each segment's start and for every 5 m that the statistics count. They count neither the drift of a phone at rest, nor a
 * position jump, nor a coarse fix, so none of those reaches the track.
 */
export function createPointSelector(earlierTotals: RecordingTotals) {
  let statsState = createStatsState(new Date(earlierTotals.startedAtMs));
  let distanceAtLastPointM = 0;
  let lastCountedTime = -Infinity;
  let isSegmentStart = true;

  return {
    addFix(fix: Fix): RecordedPoint | null {
      const previousStats = statsState.stats;
      statsState = applyFix(statsState, fix);
      const { totalDistanceM, countedSeconds } = statsState.stats;
      if (countedSeconds === previousStats.countedSeconds) return null;

      isSegmentStart ||= Math.abs(fix.time - lastCountedTime) > MAX_GAP_MS;
      lastCountedTime = fix.time;
      const isDue = totalDistanceM - distanceAtLastPointM >= POINT_SPACING_M;
      if (!isSegmentStart && !isDue) return null;

      const { lat, lon, altM, time } = fix;
      const point = { lat, lon, altM, time, isSegmentStart };
      distanceAtLastPointM = totalDistanceM;
      isSegmentStart = false;
      return point;
    },

    getTotals: (): RecordingTotals => ({
      startedAtMs: earlierTotals.startedAtMs,
      distanceM: earlierTotals.distanceM + statsState.stats.totalDistanceM,
      durationS: earlierTotals.durationS + statsState.stats.countedSeconds,
    }),
  };
}

export type PointSelector = ReturnType<typeof createPointSelector>;

export function splitSegments(
  points: readonly RecordedPoint[],
): TrackPoint[][] {
  const segments: TrackPoint[][] = [];
  for (const point of points) {
    if (point.isSegmentStart) segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments;
}
