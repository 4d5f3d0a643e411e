import type { Fix } from '~/lib/geo/types';

import { type Interval, measureInterval } from './plausibility';

const MOVING_SPEED_MS = 0.5;

export interface Motion {
  lastFix: Fix;
  /** The start of the interval being measured. It trails `lastFix` while the displacement is within the position error. */
  anchorFix: Fix;
  /** Reported or derived. null: unknown. */
  speedMs: number | null;
}

export interface MotionUpdate {
  motion: Motion;
  /** The interval that the fix completed, if the device was moving. */
  movingInterval: Interval | null;
}

export function isMoving(speedMs: number | null): boolean {
  return speedMs !== null && speedMs > MOVING_SPEED_MS;
}

export function startMotion(fix: Fix): Motion {
  return { lastFix: fix, anchorFix: fix, speedMs: fix.speedMs };
}

function completeInterval(
  fix: Fix,
  speedMs: number,
  interval: Interval,
): MotionUpdate {
  return {
    motion: { lastFix: fix, anchorFix: fix, speedMs },
    movingInterval: isMoving(speedMs) ? interval : null,
  };
}

function deriveMotion({ anchorFix, speedMs }: Motion, fix: Fix): MotionUpdate {
  const interval = measureInterval(anchorFix, fix);

  // The threshold is higher at rest, so that position noise does not start a movement.
  const thresholdM = isMoving(speedMs)
    ? Math.max(anchorFix.accuracyM, fix.accuracyM)
    : anchorFix.accuracyM + fix.accuracyM;
  if (interval.distanceM > thresholdM) {
    return completeInterval(fix, interval.meanSpeedMs, interval);
  }

  // Any faster device would have passed the threshold by now.
  const maxSpeedMs = thresholdM / interval.durationS;
  if (!isMoving(maxSpeedMs)) return completeInterval(fix, 0, interval);

  // Android stops reporting a speed when the device stops, so only a derived speed is carried over.
  const isSpeedUnknown = speedMs === null || isMoving(anchorFix.speedMs);
  return {
    motion: {
      lastFix: fix,
      anchorFix,
      speedMs: isSpeedUnknown ? null : Math.min(speedMs, maxSpeedMs),
    },
    movingInterval: null,
  };
}

/** `fix` must be later than `motion.lastFix`. */
export function updateMotion(motion: Motion, fix: Fix): MotionUpdate {
  if (fix.speedMs === null) return deriveMotion(motion, fix);

  const wasAtRest = motion.speedMs !== null && !isMoving(motion.speedMs);
  const startFix = wasAtRest ? motion.lastFix : motion.anchorFix;
  return completeInterval(fix, fix.speedMs, measureInterval(startFix, fix));
}
