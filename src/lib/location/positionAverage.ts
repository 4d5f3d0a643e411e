import { vec3 } from 'gl-matrix';

import { toDegrees, toRadians } from '~/lib/geo/angles';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix, Position } from '~/lib/geo/types';
import { getMedian } from '~/lib/stats/median';

/** The upper end of the correlation times of multipath errors. */
const CORRELATION_TIME_S = 600;
/** The fraction of a fix's error that persists for hours, and that no average removes. */
const PERSISTENT_ERROR_FRACTION = 0.5;
/** A normal error exceeds three times its median once in 500 fixes. */
const OUTLIER_FACTOR = 3;
/** Bounds the weight of a fix that reports an accuracy of 0. */
const MIN_ACCURACY_M = 1;

export interface PositionAverage {
  position: Position;
  /** The median of the accepted fixes' altitudes. */
  altM: number | null;
  /** A 68% radius, like a fix's accuracy. */
  accuracyM: number;
  /** The weighted RMS distance of the accepted fixes from `position`. */
  spreadM: number;
  /** The number of accepted fixes. */
  count: number;
  rejectedCount: number;
}

type Vector = [x: number, y: number, z: number];

// Unit vectors average correctly across the antimeridian and at the poles.
function toUnitVector({ lat, lon }: Position): Vector {
  const latRad = toRadians(lat);
  const lonRad = toRadians(lon);
  const cosLat = Math.cos(latRad);
  return [
    cosLat * Math.cos(lonRad),
    cosLat * Math.sin(lonRad),
    Math.sin(latRad),
  ];
}

function toPosition([x, y, z]: Vector): Position {
  return {
    lat: toDegrees(Math.atan2(z, Math.hypot(x, y))),
    lon: toDegrees(Math.atan2(y, x)),
  };
}

function getWeight({ accuracyM }: Fix): number {
  return 1 / Math.max(accuracyM, MIN_ACCURACY_M) ** 2;
}

/** Keeps at least half of `fixes`. */
function rejectOutliers(fixes: Fix[]): Fix[] {
  const vectors = fixes.map(toUnitVector);
  const getAxisMedian = (axis: 0 | 1 | 2) =>
    getMedian(vectors.map(vector => vector[axis]));
  const center = toPosition([
    getAxisMedian(0),
    getAxisMedian(1),
    getAxisMedian(2),
  ]);

  const distancesM = fixes.map(fix => getApproximateDistanceM(center, fix));
  const typicalErrorM = Math.max(
    getMedian(distancesM),
    getMedian(fixes.map(fix => fix.accuracyM)),
  );
  return fixes.filter(
    (_, index) => (distancesM[index] ?? 0) <= OUTLIER_FACTOR * typicalErrorM,
  );
}

/**
 * Returns the number of independent fixes that `fixes` are worth. Each counts for its interval,
 * scaled by its weight, so that minutes of coarse fixes do not improve on one accurate fix.
 */
function getEffectiveCount(fixes: Fix[], typicalWeight: number): number {
  return fixes.reduce((count, fix, index) => {
    const intervalS =
      Math.abs(fix.time - (fixes[index - 1] ?? fix).time) / 1000;
    const independence = Math.min(1, intervalS / (2 * CORRELATION_TIME_S));
    return count + independence * Math.min(1, getWeight(fix) / typicalWeight);
  }, 1);
}

/** Averages the fixes of a stationary device, given in time order. Returns null if there are none. */
export function averageFixes(fixes: Fix[]): PositionAverage | null {
  if (fixes.length === 0) return null;
  const accepted = rejectOutliers(fixes);

  const vectorSum: Vector = [0, 0, 0];
  for (const fix of accepted)
    vec3.scaleAndAdd(vectorSum, vectorSum, toUnitVector(fix), getWeight(fix));
  const position = toPosition(vectorSum);

  const weightSum = accepted.reduce((sum, fix) => sum + getWeight(fix), 0);
  const getWeightedMean = (getValue: (fix: Fix) => number) =>
    accepted.reduce((sum, fix) => sum + getWeight(fix) * getValue(fix), 0) /
    weightSum;
  const spreadM = Math.sqrt(
    getWeightedMean(fix => getApproximateDistanceM(position, fix) ** 2),
  );
  const reportedErrorM = getWeightedMean(fix =>
    Math.max(fix.accuracyM, MIN_ACCURACY_M),
  );

  const effectiveCount = getEffectiveCount(accepted, 1 / reportedErrorM ** 2);
  const persistentVariance = PERSISTENT_ERROR_FRACTION ** 2;
  const varianceFraction =
    persistentVariance + (1 - persistentVariance) / effectiveCount;
  const altitudesM = accepted
    .map(fix => fix.altM)
    .filter(altM => altM !== null);

  return {
    position,
    altM: altitudesM.length > 0 ? getMedian(altitudesM) : null,
    // The spread exposes a receiver whose reported accuracy is too low.
    accuracyM: Math.max(reportedErrorM, spreadM) * Math.sqrt(varianceFraction),
    spreadM,
    count: accepted.length,
    rejectedCount: fixes.length - accepted.length,
  };
}
