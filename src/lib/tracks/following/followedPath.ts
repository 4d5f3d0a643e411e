import type { Task } from '~/lib/async/task';
import { getDestination, getDistanceAndBearing } from '~/lib/geo/geodesic';

import { buildPath, ensureLeg } from '../path';
import type { PathVertex, ProfileSample, TrackPoint } from '../types';
import { buildLegTree, type LegTree } from './legTree';

/** A straight line in degrees stays within 1 m of a geodesic of this length, up to latitude 60°. */
const MAX_LEG_LENGTH_M = 5000;
const MAX_ADDED_VERTEX_COUNT = 10_000;

/** One line through all of a track's points, in the direction of travel. */
export interface FollowedPath {
  /** At least two. */
  vertices: PathVertex[];
  lengthM: number;
  profile: ProfileSample[];
  tree: LegTree;
}

function* subdivideLongLegs(
  vertices: PathVertex[],
  lengthM: number,
): Task<PathVertex[]> {
  const stepM = Math.max(MAX_LEG_LENGTH_M, lengthM / MAX_ADDED_VERTEX_COUNT);
  const subdivided: PathVertex[] = [];

  for (const end of vertices) {
    const start = subdivided[subdivided.length - 1] ?? end;
    const legLengthM = end.distanceM - start.distanceM;

    for (let offsetM = stepM; offsetM < legLengthM; offsetM += stepM) {
      const { bearingDeg } = getDistanceAndBearing(start, end);
      const { lat, lon } = getDestination(start, bearingDeg, offsetM);
      subdivided.push({ lat, lon, distanceM: start.distanceM + offsetM });
      yield;
    }
    if (subdivided.push(end) % 1000 === 0) yield;
  }
  return subdivided;
}

export function* buildFollowedPath(
  points: readonly TrackPoint[],
): Task<FollowedPath> {
  const { lines, lengthM, profile } = yield* buildPath([points]);
  const [line] = lines;
  if (!line) throw new RangeError('points must hold at least one point');

  const vertices = yield* subdivideLongLegs(ensureLeg(line), lengthM);
  return { vertices, lengthM, profile, tree: yield* buildLegTree(vertices) };
}
