import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Fix, Position } from '~/lib/geo/types';
import { isMoving } from '~/lib/stats/motion';
import { toUsableFix } from '~/lib/stats/plausibility';

/** Within the fix's accuracy the target can lie in any direction, so only `enRoute` has a bearing. */
export type Guidance =
  | {
      status: 'enRoute';
      distanceM: number;
      /** Clockwise from true north. */
      bearingDeg: number;
      /** At the present speed. Null when stationary, or when the fix is too coarse to give a speed. */
      durationS: number | null;
    }
  | { status: 'arrived'; distanceM: number }
  /** The target is inside the error circle of a fix that is too coarse to claim arrival. */
  | { status: 'uncertain'; distanceM: number };

// The target was measured with an error of its own, so a smaller radius might never be reached.
const MIN_ARRIVAL_RADIUS_M = 5;

export function getGuidance(
  fix: Fix,
  speedMs: number | null,
  target: Position,
): Guidance {
  const { distanceM, bearingDeg } = getDistanceAndBearing(fix, target);
  const isAccurate = toUsableFix(fix) !== null;

  if (distanceM <= Math.max(fix.accuracyM, MIN_ARRIVAL_RADIUS_M)) {
    return { status: isAccurate ? 'arrived' : 'uncertain', distanceM };
  }

  const hasSpeed = isAccurate && speedMs !== null && isMoving(speedMs);
  return {
    status: 'enRoute',
    distanceM,
    bearingDeg,
    durationS: hasSpeed ? distanceM / speedMs : null,
  };
}
