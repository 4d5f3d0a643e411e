import type { Fix } from '~/lib/geo/types';

import { type Leg, startLeg, updateLeg } from './leg';
import { getMedian } from './median';
import { isMoving, type Motion, startMotion, updateMotion } from './motion';
import {
  isReachable,
  isSteadyTravel,
  MAX_ACCURACY_M,
  toUsableFix,
} from './plausibility';

const MAX_GAP_MS = 60_000;
/** The median of three values is unaffected by one outlier. */
const MEDIAN_WINDOW_LENGTH = 3;

export interface SessionStats {
  /** ISO 8601. */
  startedAt: string;
  maxSpeedMs: number;
  /** The distance to show. It includes progress too slow to count as moving, as on a steep climb. */
  totalDistanceM: number;
  /** The time that the statistics cover: it excludes every gap of over 60 s between accurate fixes. */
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
  leg: Leg;
  /** The last MEDIAN_WINDOW_LENGTH reported speeds, with null for a fix that had none. */
  speedsMs: (number | null)[];
  /** The last MEDIAN_WINDOW_LENGTH altitudes. */
  altitudesM: number[];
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
  maxSpeedMs,
}: SessionStats): number | null {
  // Distances between sparse fixes come from positions, which can imply more than the reported speeds.
  return movingSeconds > 0
    ? Math.min(distanceM / movingSeconds, maxSpeedMs)
    : null;
}

/** Returns null unless the last fix and one other in the window report a speed. */
function getConfirmedSpeedMs(speedsMs: (number | null)[]): number | null {
  const reportedSpeedsMs = speedsMs.filter(speedMs => speedMs !== null);
  return speedsMs.at(-1) !== null && reportedSpeedsMs.length > 1
    ? getMedian(reportedSpeedsMs)
    : null;
}

function updateAltitudeRange(
  stats: SessionStats,
  altitudesM: number[],
): SessionStats {
  if (altitudesM.length < MEDIAN_WINDOW_LENGTH) return stats;

  const altM = getMedian(altitudesM);
  return {
    ...stats,
    minAltM: Math.min(stats.minAltM ?? altM, altM),
    maxAltM: Math.max(stats.maxAltM ?? altM, altM),
  };
}

function startSegment(stats: SessionStats, fix: Fix): Accumulator {
  return {
    stats,
    segment: {
      motion: startMotion(fix),
      pendingFix: null,
      leg: startLeg(fix),
      speedsMs: [fix.speedMs],
      altitudesM: fix.altM === null ? [] : [fix.altM],
    },
  };
}

function extendSegment({ stats, segment }: Accumulator, fix: Fix): Accumulator {
  const speedsMs = [...segment.speedsMs, fix.speedMs].slice(
    -MEDIAN_WINDOW_LENGTH,
  );
  const altitudesM = [...segment.altitudesM, fix.altM]
    .filter(altM => altM !== null)
    .slice(-MEDIAN_WINDOW_LENGTH);
  const { motion, travel } = updateMotion(
    segment.motion,
    fix,
    getConfirmedSpeedMs(speedsMs),
  );
  const { leg, isTravelCounted, confirmedM } = updateLeg(
    segment.leg,
    fix,
    travel,
  );
  const isMovingTravel = isTravelCounted && isMoving(travel.speedMs);

  return {
    stats: {
      ...updateAltitudeRange(stats, altitudesM),
      maxSpeedMs: Math.max(
        stats.maxSpeedMs,
        isTravelCounted ? travel.speedMs : 0,
      ),
      totalDistanceM:
        stats.totalDistanceM +
        confirmedM +
        (isTravelCounted ? travel.distanceM : 0),
      countedSeconds:
        stats.countedSeconds + (fix.time - segment.motion.lastFix.time) / 1000,
      distanceM: stats.distanceM + (isMovingTravel ? travel.distanceM : 0),
      movingSeconds:
        stats.movingSeconds + (isMovingTravel ? travel.durationS : 0),
    },
    segment: { motion, pendingFix: null, leg, speedsMs, altitudesM },
  };
}

function accumulateFix(current: Accumulator, fix: Fix): Accumulator {
  const { stats, segment } = current;
  const { motion, pendingFix } = segment;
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
  return accumulateFix(startSegment(stats, pendingFix), fix);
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
