import type { Fix } from '~/lib/geo/types';

import { measureInterval } from './plausibility';

const MOVING_SPEED_MS = 0.5;
/** Over a shorter time, one noisy position dominates a derived speed. */
const MIN_DERIVATION_DURATION_S = 5;
/** Limits how much of a bend one chord can cut off. */
const MAX_CHORD_DURATION_S = 10;
/**
 * An accuracy is a 68% radius, so noise alone puts 1 pair of fixes in 10 farther apart than the sum of
 * their accuracies, but only 1 in 10,000 farther than twice that sum.
 */
const NOISE_MARGIN = 2;
/** A right-angled corner makes a path up to 1.41 times as long as its displacement. */
const MAX_DETOUR_RATIO = 1.5;
/** Fewer steps can line up by chance. */
const MIN_DEPARTURE_STEP_COUNT = 4;

/**
 * A straight line that grows with each fix until it is longer than the position error.
 * Summing the steps between fixes a second apart would add their noise to the distance.
 */
interface Chord {
  startFix: Fix;
  countedDistanceM: number;
}

interface Path {
  lengthM: number;
  stepCount: number;
}

export interface Motion {
  lastFix: Fix;
  /** Time is accounted for up to this fix. It trails `lastFix` while a speed is being derived. */
  anchorFix: Fix;
  /** The steps from `anchorFix` to `lastFix`. */
  path: Path;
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
  return {
    lastFix: fix,
    anchorFix: fix,
    path: { lengthM: 0, stepCount: 0 },
    chord: null,
    speedMs,
  };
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

/** Noise zigzags, whereas travel over a short distance is nearly straight. */
function isDirectPath(
  path: Path,
  displacementM: number,
  wasMoving: boolean,
): boolean {
  return (
    (wasMoving || path.stepCount >= MIN_DEPARTURE_STEP_COUNT) &&
    path.lengthM <= MAX_DETOUR_RATIO * displacementM
  );
}

function updateWithDerivedSpeed(motion: Motion, fix: Fix): MotionUpdate {
  const { anchorFix, lastFix, speedMs } = motion;
  const interval = measureInterval(anchorFix, fix);
  const path = {
    lengthM: motion.path.lengthM + measureInterval(lastFix, fix).distanceM,
    stepCount: motion.path.stepCount + 1,
  };
  const combinedErrorM = anchorFix.accuracyM + fix.accuracyM;

  // At rest or over a short time, the displacement must exceed both errors, so that noise is not taken for travel.
  const wasMoving =
    isMoving(speedMs) && interval.durationS >= MIN_DERIVATION_DURATION_S;
  const directThresholdM = wasMoving
    ? Math.max(anchorFix.accuracyM, fix.accuracyM)
    : combinedErrorM;
  const thresholdM = isDirectPath(path, interval.distanceM, wasMoving)
    ? directThresholdM
    : NOISE_MARGIN * combinedErrorM;
  if (interval.distanceM > thresholdM) {
    return {
      motion: startMotion(fix, interval.meanSpeedMs),
      travel: isMoving(interval.meanSpeedMs) ? interval : null,
    };
  }

  // Any faster device would be farther away by now.
  const maxSpeedMs =
    Math.max(interval.distanceM, combinedErrorM) / interval.durationS;
  if (!isMoving(maxSpeedMs))
    return { motion: startMotion(fix, 0), travel: null };

  // Android stops reporting a speed when the device stops, so a reported movement is not carried over.
  const isSpeedUnknown = speedMs === null || isMoving(anchorFix.speedMs);
  return {
    motion: {
      lastFix: fix,
      anchorFix,
      path,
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
