import type { Task } from '~/lib/async/task';
import { wrapLongitude } from '~/lib/geo/position';

import { measureLine, type HeightPoint } from './measureLine';
import { buildProfile } from './profile';
import type {
  PathVertex,
  ProfileSample,
  TrackHeights,
  TrackSegments,
} from './types';

/** A track with its noise filtered out. */
interface TrackPath {
  /** One for each segment that has points. */
  lines: PathVertex[][];
  lengthM: number;
  /** Empty for a track without heights. */
  profile: ProfileSample[];
  heights: TrackHeights | null;
}

export function* buildPath(segments: TrackSegments): Task<TrackPath> {
  const lines: PathVertex[][] = [];
  const heightSegments: HeightPoint[][] = [];
  let lengthM = 0;

  for (const points of segments) {
    const { vertices, heightPoints } = yield* measureLine(points, lengthM);
    const end = vertices[vertices.length - 1];
    if (!end) continue;

    lines.push(vertices);
    heightSegments.push(heightPoints);
    lengthM = end.distanceM;
  }
  return { lines, lengthM, ...(yield* buildProfile(heightSegments)) };
}

/** Gives a track that never moves one leg of no length. */
export function ensureLeg(vertices: PathVertex[]): PathVertex[] {
  return vertices.length === 1 ? [...vertices, ...vertices] : vertices;
}

/** The index of the first item beyond `distanceM`, or the item count. `items` is ordered by distance. */
export function findIndexAfter(
  items: readonly { distanceM: number }[],
  distanceM: number,
): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((items[middle]?.distanceM ?? Infinity) > distanceM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The items on either side of `distanceM`, and its fraction of the way between them. Clamps to the ends. */
function findInterval<Item extends { distanceM: number }>(
  items: readonly Item[],
  distanceM: number,
) {
  const index = findIndexAfter(items, distanceM);
  const start = items[Math.max(index - 1, 0)];
  if (!start) throw new RangeError('items must not be empty');

  const end = items[index] ?? start;
  const spanM = end.distanceM - start.distanceM;
  const fraction = spanM > 0 ? (distanceM - start.distanceM) / spanM : 0;
  return { start, end, fraction };
}

export function interpolateVertex(
  vertices: readonly PathVertex[],
  distanceM: number,
): PathVertex {
  const { start, end, fraction } = findInterval(vertices, distanceM);
  const lonChange = wrapLongitude(end.lon - start.lon);
  return {
    lat: start.lat + (end.lat - start.lat) * fraction,
    lon: wrapLongitude(start.lon + lonChange * fraction),
    distanceM,
  };
}

export function interpolateProfile(
  profile: readonly ProfileSample[],
  distanceM: number,
): ProfileSample {
  const { start, end, fraction } = findInterval(profile, distanceM);
  const interpolateField = (field: keyof ProfileSample) =>
    start[field] + (end[field] - start[field]) * fraction;

  return {
    distanceM,
    altM: interpolateField('altM'),
    ascentM: interpolateField('ascentM'),
    descentM: interpolateField('descentM'),
  };
}
