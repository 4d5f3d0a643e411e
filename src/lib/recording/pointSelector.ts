import type { Fix } from '~/lib/geo/types';
import { applyFix, createStatsState } from '~/lib/stats/stats';
import type { TrackPoint } from '~/lib/tracks/types';

import type { RecordedPoint, RecordingTotals } from './types';

const MIN_SPACING_M = 5;
/** Closer points zigzag with the position error: at ±15 m and 5 m spacing, a track was 40% too long. */
const SPACING_PER_ACCURACY = 2;

const toPoint = (
  { lat, lon, altM, time }: Fix,
  isSegmentStart: boolean,
): RecordedPoint => ({ lat, lon, altM, time, isSegmentStart });

/**
 * Selects points along the distance that the statistics count. They count neither the drift of a phone at rest, nor a
 * position jump, nor a coarse fix, so none of those reaches the track.
 */
export function createPointSelector(earlierTotals: RecordingTotals) {
  let statsState = createStatsState(new Date(earlierTotals.startedAtMs));
  let distanceAtLastPointM = 0;
  let lastCountedTime = -Infinity;
  /** A segment's first point waits for its second, so that a fix from which no travel follows is left out. */
  let pendingPoints: RecordedPoint[] = [];

  return {
    /** Returns the points to append. */
    addFix(fix: Fix): RecordedPoint[] {
      const previousStats = statsState.stats;
      statsState = applyFix(statsState, fix);
      const { totalDistanceM, countedSeconds } = statsState.stats;
      const countedMs = Math.round(
        (countedSeconds - previousStats.countedSeconds) * 1000,
      );
      if (countedMs === 0) return [];

      // The statistics leave out the time of a gap or a position shift. The way across it is unknown.
      const isContinuous = fix.time - lastCountedTime === countedMs;
      lastCountedTime = fix.time;
      if (!isContinuous) {
        pendingPoints = [toPoint(fix, true)];
        distanceAtLastPointM = totalDistanceM;
      }
      const spacingM = Math.max(
        MIN_SPACING_M,
        SPACING_PER_ACCURACY * fix.accuracyM,
      );
      if (totalDistanceM - distanceAtLastPointM < spacingM) return [];

      const points = [...pendingPoints, toPoint(fix, false)];
      pendingPoints = [];
      distanceAtLastPointM = totalDistanceM;
      return points;
    },

    getTotals: (): RecordingTotals => ({
      startedAtMs: earlierTotals.startedAtMs,
      distanceM: earlierTotals.distanceM + statsState.stats.totalDistanceM,
      durationS: earlierTotals.durationS + statsState.stats.countedSeconds,
    }),
  };
}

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
