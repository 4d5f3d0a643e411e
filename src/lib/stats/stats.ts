import type { Fix } from '~/lib/geo/types';

import { isMoving, type Motion, startMotion, updateMotion } from './motion';
import {
  isReachable,
  isSteadyTravel,
  MAX_ACCURACY_M,
  toUsableFix,
} from './plausibility';

const MAX_GAP_MS = 60_000;

export interface SessionStats {
  /** ISO 8601. */
  startedAt: string;
  maxSpeedMs: number;
  /** The distance to show. It includes progress too slow to count as moving, as on a steep climb. */
  totalDistanceM: number;
  /** The time that the statistics cover: gaps and periods of coarse fixes are excluded. */
  countedSeconds: number;
  /** The distance covered in `movingSeconds`. */
  distanceM: number;
  movingSeconds: number;
  minAltM: number | null;
  maxAltM: number | null;
}

/** A run of fixes with no gap or jump. No distance or time is counted between segments. */
interface Segment {
  motion: Motion;
  /** A fix out of reach of the segment. The next fix decides whether it was a jump. */
  pendingFix: Fix | null;
  /** Set while the segment has one fix, so that the fix can be undone if it proves to be the outlier. */
  statsBeforeFirstFix: SessionStats | null;
}

/** Serializable. Only `stats` is meaningful after a restart. */
export interface StatsState {
  stats: SessionStats;
  /** The speed to show for the last fix, reported or derived. */
  speedMs: number | null;
  /** The true course to show for the last fix; null unless the device is moving. */
  courseDeg: number | null;
  /** Whether the last fix was too coarse to count. */
  isPausedByCoarseFix: boolean;
  segment: Segment | null;
}

interface Accumulator {
  stats: SessionStats;
  segment: Segment;
}

export function createStatsState(startedAt: Date): StatsState {
  return {
    stats: {
      startedAt: startedAt.toISOString(),
      maxSpeedMs: 0,
      totalDistanceM: 0,
      countedSeconds: 0,
      distanceM: 0,
      movingSeconds: 0,
      minAltM: null,
      maxAltM: null,
    },
    speedMs: null,
    courseDeg: null,
    isPausedByCoarseFix: false,
    segment: null,
  };
}

/** null until the device has moved. */
export function getAverageSpeedMs({
  distanceM,
  movingSeconds,
}: SessionStats): number | null {
  return movingSeconds > 0 ? distanceM / movingSeconds : null;
}

function updateExtremes(
  stats: SessionStats,
  { lastFix: { altM }, speedMs }: Motion,
): SessionStats {
  const maxSpeedMs = Math.max(stats.maxSpeedMs, speedMs ?? 0);
  if (altM === null) return { ...stats, maxSpeedMs };

  return {
    ...stats,
    maxSpeedMs,
    minAltM: Math.min(stats.minAltM ?? altM, altM),
    maxAltM: Math.max(stats.maxAltM ?? altM, altM),
  };
}

function startSegment(stats: SessionStats, fix: Fix): Accumulator {
  const motion = startMotion(fix);
  return {
    stats: updateExtremes(stats, motion),
    segment: { motion, pendingFix: null, statsBeforeFirstFix: stats },
  };
}

function extendSegment({ stats, segment }: Accumulator, fix: Fix): Accumulator {
  const { motion, travel } = updateMotion(segment.motion, fix);
  return {
    stats: {
      ...updateExtremes(stats, motion),
      totalDistanceM: stats.totalDistanceM + (travel?.distanceM ?? 0),
      countedSeconds:
        stats.countedSeconds + (fix.time - segment.motion.lastFix.time) / 1000,
      distanceM: stats.distanceM + (travel?.distanceM ?? 0),
      movingSeconds: stats.movingSeconds + (travel?.durationS ?? 0),
    },
    segment: { motion, pendingFix: null, statsBeforeFirstFix: null },
  };
}

function accumulateFix(current: Accumulator, fix: Fix): Accumulator {
  const { stats, segment } = current;
  const { motion, pendingFix, statsBeforeFirstFix } = segment;
  const { lastFix } = motion;

  // The absolute value also restarts the segment when the clock is set back.
  if (Math.abs(fix.time - lastFix.time) > MAX_GAP_MS) {
    return startSegment(stats, fix);
  }
  if (fix.time <= (pendingFix ?? lastFix).time) return current;

  if (isReachable(lastFix, motion.speedMs ?? 0, fix)) {
    return extendSegment(current, fix);
  }
  if (!pendingFix) return { stats, segment: { ...segment, pendingFix: fix } };

  // Two fixes in a row are out of reach: the device is faster than was known, or the position has shifted.
  if (isSteadyTravel(lastFix, pendingFix, fix)) {
    return extendSegment(extendSegment(current, pendingFix), fix);
  }
  return accumulateFix(
    startSegment(statsBeforeFirstFix ?? stats, pendingFix),
    fix,
  );
}

export function applyFix(state: StatsState, fix: Fix): StatsState {
  const usableFix = toUsableFix(fix);
  if (!usableFix) {
    return {
      ...state,
      speedMs: null,
      courseDeg: null,
      isPausedByCoarseFix: fix.accuracyM > MAX_ACCURACY_M,
    };
  }

  const { stats, segment } = state.segment
    ? accumulateFix({ stats: state.stats, segment: state.segment }, usableFix)
    : startSegment(state.stats, usableFix);
  const speedMs = usableFix.speedMs ?? segment.motion.speedMs;

  return {
    stats,
    speedMs,
    courseDeg: isMoving(speedMs) ? usableFix.courseDeg : null,
    isPausedByCoarseFix: false,
    segment,
  };
}
