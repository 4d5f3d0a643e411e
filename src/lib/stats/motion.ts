import type { Fix } from '~/lib/geo/types';

import { measureInterval } from './plausibility';

const MOVING_SPEED_MS = 0.5;
/** A receiver at rest reports speeds up to about this. */
export const MIN_PROGRESS_SPEED_MS = 0.2;
/** Over a shorter time, one noisy position dominates a derived speed. */
const MIN_DERIVATION_DURATION_S = 5;
/** A reported speed is instantaneous, so over a longer interval the displacement is the better measure. */
const MAX_INTEGRATION_DURATION_S = 3;
/**
 * An accuracy is a 68% radius, so noise alone puts 1 pair of fixes in 10 farther apart than the sum of
 * their accuracies, but only 1 in 10,000 farther than twice that sum.
 */
const NOISE_MARGIN = 2;
/** A right-angled corner makes a path up to 1.41 times as long as its displacement. */
const MAX_DETOUR_RATIO = 1.5;
/** Fewer steps can line up by chance. */
const MIN_DEPARTURE_STEP_COUNT = 4;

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
  /** Reported or derived. null: unknown. */
  speedMs: number | null;
}

/** What one fix adds. */
export interface Travel {
  distanceM: number;
  durationS: number;
  speedMs: number;
}

const NO_TRAVEL: Travel = { distanceM: 0, durationS: 0, speedMs: 0 };

interface MotionUpdate {
  motion: Motion;
  travel: Travel;
}

export function isMoving(speedMs: number | null): boolean {
  return speedMs !== null && speedMs > MOVING_SPEED_MS;
}

export function startMotion(fix: Fix, speedMs = fix.speedMs): Motion {
  return {
    lastFix: fix,
    anchorFix: fix,
    path: { lengthM: 0, stepCount: 0 },
    speedMs,
  };
}

/** Integrates the speed, because the steps between fixes a second apart are mostly noise. */
function updateWithReportedSpeed(
  previous: Motion,
  fix: Fix,
  speedMs: number,
): MotionUpdate {
  const motion = startMotion(fix, speedMs);
  if (speedMs <= MIN_PROGRESS_SPEED_MS) return { motion, travel: NO_TRAVEL };

  const wasAtRest = previous.speedMs !== null && !isMoving(previous.speedMs);
  const { distanceM, durationS } = measureInterval(
    wasAtRest ? previous.lastFix : previous.anchorFix,
    fix,
  );
  const isSparse = durationS > MAX_INTEGRATION_DURATION_S && isMoving(speedMs);

  return {
    motion,
    travel: {
      distanceM: isSparse ? distanceM : speedMs * durationS,
      durationS,
      speedMs,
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
    const { distanceM, durationS, meanSpeedMs } = interval;
    return {
      motion: startMotion(fix, meanSpeedMs),
      travel: isMoving(meanSpeedMs)
        ? { distanceM, durationS, speedMs: meanSpeedMs }
        : NO_TRAVEL,
    };
  }

  // Any faster device would be farther away by now.
  const maxSpeedMs =
    Math.max(interval.distanceM, combinedErrorM) / interval.durationS;
  if (!isMoving(maxSpeedMs))
    return { motion: startMotion(fix, 0), travel: NO_TRAVEL };

  // Android stops reporting a speed when the device stops, so a reported movement is not carried over.
  const isSpeedUnknown = speedMs === null || isMoving(anchorFix.speedMs);
  return {
    motion: {
      lastFix: fix,
      anchorFix,
      path,
      speedMs: isSpeedUnknown ? null : Math.min(speedMs, maxSpeedMs),
    },
    travel: NO_TRAVEL,
  };
}

/** `fix` must be later than `motion.lastFix`. Without a `reportedSpeedMs`, one is derived. */
export function updateMotion(
  motion: Motion,
  fix: Fix,
  reportedSpeedMs: number | null,
): MotionUpdate {
  return reportedSpeedMs === null
    ? updateWithDerivedSpeed(motion, fix)
    : updateWithReportedSpeed(motion, fix, reportedSpeedMs);
}
