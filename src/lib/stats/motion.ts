import type { Fix } from '~/lib/geo/types';

import { measureInterval } from './plausibility';

const MOVING_SPEED_MS = 0.5;
/** Over a shorter time, one noisy position dominates a derived speed. */
const MIN_DERIVATION_DURATION_S = 5;
/** Limits how much of a bend one chord can cut off. */
const MAX_CHORD_DURATION_S = 10;

/**
 * A straight line that grows with each fix until it is longer than the position error.
 * Summing the steps between fixes a second apart would add their noise to the distance.
 */
interface Chord {
  startFix: Fix;
  countedDistanceM: number;
}

export interface Motion {
  lastFix: Fix;
  /** Time is accounted for up to this fix. It trails `lastFix` while a speed is being derived. */
  anchorFix: Fix;
  /** Used while the receiver reports a speed. */
  chord: Chord | null;
  /** Reported or derived. null: unknown. */
  speedMs: number | null;
}

interface MotionUpdate {
  motion: Motion;
  /** What the fix adds to the distance and the moving time. */
  travel: { distanceM: number; durationS: number } | null;
}

export function isMoving(speedMs: number | null): boolean {
  return speedMs !== null && speedMs > MOVING_SPEED_MS;
}

export function startMotion(fix: Fix, speedMs = fix.speedMs): Motion {
  return { lastFix: fix, anchorFix: fix, chord: null, speedMs };
}

function updateWithReportedSpeed(motion: Motion, fix: Fix): MotionUpdate {
  if (!isMoving(fix.speedMs)) return { motion: startMotion(fix), travel: null };

  const wasAtRest = motion.speedMs !== null && !isMoving(motion.speedMs);
  const previousFix = wasAtRest ? motion.lastFix : motion.anchorFix;
  const { startFix, countedDistanceM } = motion.chord ?? {
    startFix: previousFix,
    countedDistanceM: 0,
  };

  const interval = measureInterval(startFix, fix);
  const chordLengthM = Math.max(interval.distanceM, countedDistanceM);
  const isChordComplete =
    chordLengthM > fix.accuracyM || interval.durationS >= MAX_CHORD_DURATION_S;

  return {
    motion: {
      ...startMotion(fix),
      chord: isChordComplete
        ? null
        : { startFix, countedDistanceM: chordLengthM },
    },
    travel: {
      distanceM: chordLengthM - countedDistanceM,
      durationS: (fix.time - previousFix.time) / 1000,
    },
  };
}

function updateWithDerivedSpeed(
  { anchorFix, speedMs }: Motion,
  fix: Fix,
): MotionUpdate {
  const interval = measureInterval(anchorFix, fix);

  // At rest or over a short time, the displacement must exceed both errors, so that noise is not taken for travel.
  const thresholdM =
    isMoving(speedMs) && interval.durationS >= MIN_DERIVATION_DURATION_S
      ? Math.max(anchorFix.accuracyM, fix.accuracyM)
      : anchorFix.accuracyM + fix.accuracyM;
  if (interval.distanceM > thresholdM) {
    return {
      motion: startMotion(fix, interval.meanSpeedMs),
      travel: isMoving(interval.meanSpeedMs) ? interval : null,
    };
  }

  // Any faster device would have passed the threshold by now.
  const maxSpeedMs = thresholdM / interval.durationS;
  if (!isMoving(maxSpeedMs))
    return { motion: startMotion(fix, 0), travel: null };

  // Android stops reporting a speed when the device stops, so a reported movement is not carried over.
  const isSpeedUnknown = speedMs === null || isMoving(anchorFix.speedMs);
  return {
    motion: {
      lastFix: fix,
      anchorFix,
      chord: null,
      speedMs: isSpeedUnknown ? null : Math.min(speedMs, maxSpeedMs),
    },
    travel: null,
  };
}

/** `fix` must be later than `motion.lastFix`. */
export function updateMotion(motion: Motion, fix: Fix): MotionUpdate {
  return fix.speedMs === null
    ? updateWithDerivedSpeed(motion, fix)
    : updateWithReportedSpeed(motion, fix);
}
