import simplify from 'simplify-js';

import type { Task } from '~/lib/async/task';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';

import { createPlane, getPlaneDistanceM, type PlanePoint } from './plane';
import type { PathVertex, TrackPoint } from './types';

/** Sideways movement below this is treated as GPS noise, and adds no length. */
const NOISE_TOLERANCE_M = 3;

/** Douglas–Peucker is quadratic at worst, so it runs on batches. */
const BATCH_POINT_COUNT = 128;

/** Beyond this distance from its origin, the plane is too inexact for lengths. */
const MAX_PLANE_RANGE_M = 2000;

/** Douglas–Peucker drops a return along the same line, which shows as a leg this much shorter than its points. */
const MAX_SHORTENING_M = 30;

export interface HeightPoint {
  point: TrackPoint;
  altM: number;
  distanceM: number;
}

interface BatchPoint extends PlanePoint {
  point: TrackPoint;
  index: number;
  /** From the start of the batch, through every point. */
  rawDistanceM: number;
}

function projectBatch(origin: TrackPoint, points: readonly TrackPoint[]) {
  const { projectPosition } = createPlane(origin);
  let previous = { x: 0, y: 0, rawDistanceM: 0 };

  return points.map((point, index): BatchPoint => {
    const { x, y } = projectPosition(point);
    const rawDistanceM =
      previous.rawDistanceM + Math.hypot(x - previous.x, y - previous.y);
    const projected = { x, y, rawDistanceM, point, index };
    previous = projected;
    return projected;
  });
}

/** Calls `visitLeg` for each leg of the simplified line from `firstIndex` to `lastIndex`. */
function visitLegs(
  batch: BatchPoint[],
  firstIndex: number,
  lastIndex: number,
  visitLeg: (start: BatchPoint, end: BatchPoint) => void,
): void {
  const range = batch.slice(firstIndex, lastIndex + 1);
  // The library returns the objects that it was given.
  const vertices = simplify(range, NOISE_TOLERANCE_M, true) as BatchPoint[];

  vertices.forEach((end, index) => {
    const start = vertices[index - 1];
    if (!start) return;

    const rawLengthM = end.rawDistanceM - start.rawDistanceM;
    const isFaithful =
      rawLengthM < MAX_PLANE_RANGE_M &&
      rawLengthM - getPlaneDistanceM(start, end) < MAX_SHORTENING_M;
    if (isFaithful || end.index - start.index === 1) {
      return visitLeg(start, end);
    }

    const middleIndex = Math.floor((start.index + end.index) / 2);
    visitLegs(batch, start.index, middleIndex, visitLeg);
    visitLegs(batch, middleIndex, end.index, visitLeg);
  });
}

function getLegLengthM(start: BatchPoint, end: BatchPoint): number {
  return end.rawDistanceM < MAX_PLANE_RANGE_M
    ? getPlaneDistanceM(start, end)
    : getDistanceAndBearing(start.point, end.point).distanceM;
}

/** Simplifies one segment, and gives its vertices and heights their distance along it, counted from `startDistanceM`. */
export function* measureLine(
  points: readonly TrackPoint[],
  startDistanceM: number,
): Task<{ vertices: PathVertex[]; heightPoints: HeightPoint[] }> {
  const vertices: PathVertex[] = [];
  const heightPoints: HeightPoint[] = [];
  let distanceM = startDistanceM;

  const addVertex = ({ lat, lon }: TrackPoint) =>
    vertices.push({ lat, lon, distanceM });

  const addHeight = (point: TrackPoint, offsetM: number) => {
    if (point.altM === null) return;
    heightPoints.push({
      point,
      altM: point.altM,
      distanceM: distanceM + offsetM,
    });
  };

  for (let index = 0; index < points.length; index += BATCH_POINT_COUNT) {
    // Consecutive batches share a point.
    const batchPoints = points.slice(index, index + BATCH_POINT_COUNT + 1);
    const [origin] = batchPoints;
    if (!origin) break;
    if (index === 0) {
      addVertex(origin);
      addHeight(origin, 0);
    }

    const batch = projectBatch(origin, batchPoints);
    visitLegs(batch, 0, batch.length - 1, (start, end) => {
      const lengthM = getLegLengthM(start, end);
      const scale = lengthM / (end.rawDistanceM - start.rawDistanceM) || 0;
      for (const each of batch.slice(start.index + 1, end.index + 1)) {
        addHeight(each.point, (each.rawDistanceM - start.rawDistanceM) * scale);
      }
      distanceM += lengthM;
      if (lengthM > 0) addVertex(end.point);
    });
    yield;
  }
  return { vertices, heightPoints };
}
