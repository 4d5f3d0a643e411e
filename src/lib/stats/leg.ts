import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';

import { isMoving, MIN_PROGRESS_SPEED_MS, type Travel } from './motion';

// Lengths as multiples of the fixes' accuracy.
/** Noise alone puts 1 pair of fixes in 10,000 this far apart. */
const LEG_LENGTH_PER_ACCURACY = 4;
const MIN_CONFIRMING_EXTENT_PER_ACCURACY = 2;

/**
 * A stretch just longer than the position error, over which the positions verify the speeds.
 * A receiver at rest can report a low speed, or repeat its last one.
 */
export interface Leg {
  startFix: Fix;
  /** The largest displacement from `startFix`. */
  extentM: number;
  /** The distance according to the speeds. */
  travelledM: number;
  /** The part of `travelledM` that counts only if this leg is confirmed. */
  deferredM: number;
  /** What the positions showed of the previous leg's speeds. */
  verification: 'confirmed' | 'inconclusive' | 'refuted';
}

interface LegUpdate {
  leg: Leg;
  /** Whether the fix's own travel counts now. */
  isTravelCounted: boolean;
  /** Earlier progress that the fix confirms. */
  confirmedM: number;
}

export function startLeg(
  startFix: Fix,
  verification: Leg['verification'] = 'inconclusive',
): Leg {
  return { startFix, extentM: 0, travelledM: 0, deferredM: 0, verification };
}

/** Travel at a moving speed counts unless it was refuted; slower travel must be confirmed. */
export function updateLeg(leg: Leg, fix: Fix, travel: Travel): LegUpdate {
  const { startFix, verification } = leg;
  const isTravelCounted = isMoving(travel.speedMs)
    ? verification !== 'refuted'
    : verification === 'confirmed';
  const extentM = Math.max(leg.extentM, getApproximateDistanceM(startFix, fix));
  const travelledM = leg.travelledM + travel.distanceM;
  const deferredM = leg.deferredM + (isTravelCounted ? 0 : travel.distanceM);

  const accuracyM = Math.max(startFix.accuracyM, fix.accuracyM);
  const lengthM = LEG_LENGTH_PER_ACCURACY * accuracyM;
  const hasTimedOut =
    (fix.time - startFix.time) / 1000 > lengthM / MIN_PROGRESS_SPEED_MS;
  if (Math.max(extentM, travelledM) <= lengthM && !hasTimedOut) {
    return {
      leg: { ...leg, extentM, travelledM, deferredM },
      isTravelCounted,
      confirmedM: 0,
    };
  }

  if (extentM < MIN_CONFIRMING_EXTENT_PER_ACCURACY * accuracyM) {
    const isRefuted = extentM < accuracyM && travelledM > lengthM;
    return {
      leg: startLeg(fix, isRefuted ? 'refuted' : 'inconclusive'),
      isTravelCounted,
      confirmedM: 0,
    };
  }

  // Some receivers report a speed of 0, or none, for slow progress. The positions then measure it.
  const isUnreported =
    extentM > lengthM &&
    travelledM < extentM / 2 &&
    !isMoving(extentM / ((fix.time - startFix.time) / 1000));
  return {
    leg: startLeg(fix, 'confirmed'),
    isTravelCounted,
    confirmedM: deferredM + (isUnreported ? extentM - travelledM : 0),
  };
}
