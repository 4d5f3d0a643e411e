import type { Fix, Position } from '~/lib/geo/types';

import { findIndexAfter, interpolateVertex } from '../path';
import { createPlane } from '../plane';
import type { FollowedPath } from './followedPath';

const MIN_LOOK_AHEAD_M = 30;
const LOOK_AHEAD_S = 10;

/** On a straight leg a farther point gives a steadier bearing. */
const STRAIGHT_LOOK_AHEAD_M = 100;

/** The bearing to a nearer point is noise, as within the scribble that a rest leaves in a recording. */
const MIN_OFFSET_M = 10;
const MAX_VERTEX_COUNT = 200;

/**
 * The point to steer for from `distanceM`. It is the one farthest from the fix within the look-ahead,
 * so that the bearing reaches a turning point before it reverses.
 */
export function findPointAhead(
  { vertices, lengthM }: FollowedPath,
  distanceM: number,
  fix: Fix,
): Position {
  const nextIndex = findIndexAfter(vertices, distanceM);
  const legLeftM = (vertices[nextIndex]?.distanceM ?? lengthM) - distanceM;
  const lookAheadM = Math.max(
    MIN_LOOK_AHEAD_M,
    Math.min(legLeftM, STRAIGHT_LOOK_AHEAD_M),
    2 * fix.accuracyM,
    LOOK_AHEAD_S * (fix.speedMs ?? 0),
  );

  const { projectPosition } = createPlane(fix);
  const getOffsetM = (position: Position) => {
    const { x, y } = projectPosition(position);
    return Math.hypot(x, y);
  };

  const endM = Math.min(distanceM + lookAheadM, lengthM);
  let farthest = interpolateVertex(vertices, endM);
  let maxOffsetM = getOffsetM(farthest);

  for (const vertex of vertices.slice(
    nextIndex,
    nextIndex + MAX_VERTEX_COUNT,
  )) {
    if (vertex.distanceM > endM && maxOffsetM >= MIN_OFFSET_M) break;

    const offsetM = getOffsetM(vertex);
    if (offsetM > maxOffsetM) {
      farthest = vertex;
      maxOffsetM = offsetM;
    }
  }
  return farthest;
}
