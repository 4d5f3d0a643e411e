import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';

import { interpolateVertex } from '../path';
import type { FollowedPath } from './followedPath';

/** The radius is twice the fix's accuracy, within these bounds. */
const MIN_RADIUS_M = 20;
const MAX_RADIUS_M = 30;
const MAX_ACCURACY_M = 50;

const MAX_TAIL_VERTEX_COUNT = 1000;

/** Returns a function that tests whether a fix, placed at `distanceM`, is at the end of the path. */
export function createFinishZone({ vertices, lengthM }: FollowedPath) {
  const end = interpolateVertex(vertices, lengthM);

  // A recording that ends with a rest has a long tail that never leaves the end.
  let tailStartM = lengthM;
  for (const vertex of vertices.slice(-MAX_TAIL_VERTEX_COUNT).reverse()) {
    if (getApproximateDistanceM(vertex, end) > MIN_RADIUS_M) break;
    tailStartM = vertex.distanceM;
  }

  return function isInFinishZone(fix: Fix, distanceM: number): boolean {
    const radiusM = Math.min(
      Math.max(2 * fix.accuracyM, MIN_RADIUS_M),
      MAX_RADIUS_M,
    );
    return (
      fix.accuracyM <= MAX_ACCURACY_M &&
      distanceM >= Math.max(tailStartM - radiusM, lengthM / 2) &&
      getApproximateDistanceM(fix, end) <= radiusM
    );
  };
}
