import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { isValidPosition } from '~/lib/geo/position';
import type { Fix } from '~/lib/geo/types';

export const MAX_ACCURACY_M = 50;
/** Civil receivers stop reporting at about this speed. */
const MAX_SPEED_MS = 515;

// How far the mean speed between two fixes can exceed the highest speed known at either end.
const REPORTED_SPEED_MARGIN_MS = 2;
const MAX_UNREPORTED_SPEED_MARGIN_MS = 15;
const MAX_ACCELERATION_MPS2 = 3;

const STEADY_SPEED_TOLERANCE = 0.3;

function toFiniteOrNull(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

/** Replaces invalid optional values with null. Returns null if the fix is invalid or too coarse for statistics. */
export function toUsableFix(fix: Fix): Fix | null {
  const isAccurate = fix.accuracyM >= 0 && fix.accuracyM <= MAX_ACCURACY_M;
  if (!isAccurate || !isValidPosition(fix) || !Number.isFinite(fix.time)) {
    return null;
  }

  const { speedMs } = fix;
  const hasSpeed = speedMs !== null && speedMs >= 0 && speedMs <= MAX_SPEED_MS;
  return {
    ...fix,
    altM: toFiniteOrNull(fix.altM),
    speedMs: hasSpeed ? speedMs : null,
    courseDeg: toFiniteOrNull(fix.courseDeg),
  };
}

interface Interval {
  distanceM: number;
  durationS: number;
  meanSpeedMs: number;
}

export function measureInterval(from: Fix, to: Fix): Interval {
  const { distanceM } = getDistanceAndBearing(from, to);
  const durationS = (to.time - from.time) / 1000;
  return { distanceM, durationS, meanSpeedMs: distanceM / durationS };
}

/** Whether a device that passed `from` at `fromSpeedMs` can have reached `to`, given both accuracies. */
export function isReachable(from: Fix, fromSpeedMs: number, to: Fix): boolean {
  const { distanceM, durationS } = measureInterval(from, to);
  const speedMarginMs =
    to.speedMs === null
      ? Math.min(
          (MAX_ACCELERATION_MPS2 * durationS) / 2,
          MAX_UNREPORTED_SPEED_MARGIN_MS,
        )
      : REPORTED_SPEED_MARGIN_MS;
  // The speed of `to` is unconfirmed, so it counts only as far as acceleration explains it.
  const toSpeedMs = Math.min(
    to.speedMs ?? 0,
    fromSpeedMs + MAX_ACCELERATION_MPS2 * durationS,
  );
  const maxSpeedMs = Math.max(fromSpeedMs, toSpeedMs) + speedMarginMs;

  return distanceM <= maxSpeedMs * durationS + from.accuracyM + to.accuracyM;
}

/** Whether three fixes show travel at one speed in about one direction, which a position jump does not. */
export function isSteadyTravel(first: Fix, second: Fix, third: Fix): boolean {
  const speedMs = measureInterval(first, second).meanSpeedMs;
  const hasSameSpeed = ({ meanSpeedMs }: Interval) =>
    Math.abs(meanSpeedMs - speedMs) <= STEADY_SPEED_TOLERANCE * speedMs;

  return (
    speedMs <= MAX_SPEED_MS &&
    hasSameSpeed(measureInterval(second, third)) &&
    hasSameSpeed(measureInterval(first, third))
  );
}
