import type { Task } from '~/lib/async/task';
import { toRadians } from '~/lib/geo/angles';
import { getDeclinationDeg } from '~/lib/geo/magneticModel';
import { convertFromMagnetic } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import type { Photo } from '~/lib/photos/types';
import { createPlane } from '~/lib/tracks/plane';

import type { Box, Point } from './style';
import type { Entry } from './types';

export const BADGE_RADIUS = 8;
export const DOT_RADIUS = 2.25;
export const DIRECTION_LENGTH = 24;

/** Keeps the points' badges and directions inside the frame, and clear of the scale and the north arrow. */
const PADDING = 64;

/** Points that are closer together than this are not spread over the page, because their spread is noise. */
const MIN_EXTENT_M = 40;

const BADGE_SPACING = 2 * BADGE_RADIUS + 2;

/** The last ring is as wide as the page. */
const MAX_RING_COUNT = 64;

export interface Marker {
  number: number;
  dot: Point;
  badge: Point;
  /** From true north. */
  directionDeg: number | null;
  accuracyRadius: number;
}

const getPosition = ({ lat, lon }: Photo): Position => ({
  lat: lat ?? NaN,
  lon: lon ?? NaN,
});

function getTrueHeadingDeg(photo: Photo): number | null {
  if (photo.headingDeg === null) return null;
  if (photo.northReference === 'true') return photo.headingDeg;

  const declinationDeg = getDeclinationDeg(
    getPosition(photo),
    photo.altM ?? 0,
    new Date(photo.takenAt),
  );
  return convertFromMagnetic(photo.headingDeg, {
    reference: 'true',
    declinationDeg,
  }).angleDeg;
}

/** Returns the point at `distance` from `origin`, clockwise from the page's top. */
export function movePoint(
  origin: Point,
  angleDeg: number,
  distance: number,
): Point {
  return {
    x: origin.x + distance * Math.sin(toRadians(angleDeg)),
    y: origin.y - distance * Math.cos(toRadians(angleDeg)),
  };
}

function getRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { middle: (min + max) / 2, extent: max - min };
}

/** Fits the positions into `frame`, with north at the top. */
function createProjection(positions: Position[], frame: Box) {
  const { projectPosition } = createPlane({
    lat: getRange(positions.map(({ lat }) => lat)).middle,
    lon: positions[0]?.lon ?? 0,
  });
  const points = positions.map(projectPosition);
  const east = getRange(points.map(({ x }) => x));
  const north = getRange(points.map(({ y }) => y));
  const pointsPerMetre = Math.min(
    (frame.width - 2 * PADDING) / Math.max(east.extent, MIN_EXTENT_M),
    (frame.height - 2 * PADDING) / Math.max(north.extent, MIN_EXTENT_M),
  );

  return {
    pointsPerMetre,
    projectToPage(position: Position): Point {
      const { x, y } = projectPosition(position);
      return {
        x: frame.x + frame.width / 2 + (x - east.middle) * pointsPerMetre,
        y: frame.y + frame.height / 2 - (y - north.middle) * pointsPerMetre,
      };
    },
  };
}

/** Searches rings around the dot. The first starts behind the direction of view; the others ahead, which pairs number and direction in a cluster. */
function* findBadgePosition(
  { dot, directionDeg }: Omit<Marker, 'badge'>,
  isFree: (point: Point) => boolean,
): Task<Point> {
  for (let ring = 0; ring < MAX_RING_COUNT; ring++) {
    const distance = (ring + 2) * BADGE_RADIUS;
    const startDeg = (directionDeg ?? 180) + (ring === 0 ? 180 : 0);
    const stepCount = Math.ceil((Math.PI * distance) / BADGE_RADIUS);

    for (let step = 0; step < stepCount; step++) {
      // The steps alternate between the two sides: 0, -1, 1, -2, 2…
      const offset = step % 2 === 0 ? step / 2 : -(step + 1) / 2;
      const point = movePoint(
        dot,
        startDeg + (offset * 360) / stepCount,
        distance,
      );
      if (isFree(point)) return point;
    }
    yield;
  }
  return dot;
}

const isWithin = (first: Point, second: Point, distance: number) =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < distance ** 2;

/** Positions each entry, which must have a position, and its number, so that no number covers another, a point or a direction. */
export function* layOutOverview(
  entries: readonly Entry[],
  frame: Box,
): Task<{ markers: Marker[]; pointsPerMetre: number }> {
  const { pointsPerMetre, projectToPage } = createProjection(
    entries.map(({ photo }) => getPosition(photo)),
    frame,
  );
  const points: Omit<Marker, 'badge'>[] = [];
  const obstacles: Point[] = [];
  const markers: Marker[] = [];

  for (const { photo, number } of entries) {
    const dot = projectToPage(getPosition(photo));
    const directionDeg = getTrueHeadingDeg(photo);
    const accuracyRadius = (photo.accuracyM ?? 0) * pointsPerMetre;
    points.push({ number, dot, directionDeg, accuracyRadius });
    obstacles.push(dot);
    if (directionDeg !== null) {
      obstacles.push(movePoint(dot, directionDeg, 0.75 * DIRECTION_LENGTH));
    }
    yield;
  }

  const isFree = (point: Point) =>
    Math.abs(point.x - frame.x - frame.width / 2) <
      frame.width / 2 - BADGE_SPACING &&
    Math.abs(point.y - frame.y - frame.height / 2) <
      frame.height / 2 - PADDING + BADGE_SPACING &&
    !markers.some(({ badge }) => isWithin(point, badge, BADGE_SPACING)) &&
    !obstacles.some(obstacle => isWithin(point, obstacle, BADGE_RADIUS + 5));

  for (const point of points) {
    markers.push({ ...point, badge: yield* findBadgePosition(point, isFree) });
    yield;
  }
  return { markers, pointsPerMetre };
}
