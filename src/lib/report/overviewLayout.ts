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

/** Keeps the points' badges and directions inside the frame, and clear of the scale and the north arrow. */
const PADDING = 64;

/** Points that are closer together than this are not spread over the page, because their spread is noise. */
const MIN_EXTENT_M = 40;

const BADGE_SPACING = 2 * BADGE_RADIUS + 2;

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

/** Searches rings around the dot, starting behind the direction of view. A page has room for every badge. */
function* findBadgePosition(
  { dot, directionDeg }: Omit<Marker, 'badge'>,
  isFree: (point: Point) => boolean,
): Task<Point> {
  for (let distance = BADGE_RADIUS + 7; ; distance += BADGE_RADIUS) {
    const stepCount = Math.ceil((Math.PI * distance) / BADGE_RADIUS);
    for (let step = 0; step <= stepCount; step++) {
      // The steps alternate between the two sides: 0, -1, 1, -2, 2…
      const offset = step % 2 === 0 ? step / 2 : -(step + 1) / 2;
      const angleDeg = (directionDeg ?? 180) + 180 + (offset * 360) / stepCount;
      const point = movePoint(dot, angleDeg, distance);
      if (isFree(point)) return point;
    }
    yield;
  }
}

const isWithin = (first: Point, second: Point, distance: number) =>
  (first.x - second.x) ** 2 + (first.y - second.y) ** 2 < distance ** 2;

/** Positions each entry, which must have a position, and its number, so that no number covers another or a point. */
export function* layOutOverview(
  entries: readonly Entry[],
  frame: Box,
): Task<{ markers: Marker[]; pointsPerMetre: number }> {
  const { pointsPerMetre, projectToPage } = createProjection(
    entries.map(({ photo }) => getPosition(photo)),
    frame,
  );
  const dots = entries.map(({ photo }) => projectToPage(getPosition(photo)));
  const markers: Marker[] = [];

  const isFree = (point: Point) =>
    Math.abs(point.x - frame.x - frame.width / 2) <
      frame.width / 2 - BADGE_SPACING &&
    Math.abs(point.y - frame.y - frame.height / 2) <
      frame.height / 2 - PADDING + BADGE_SPACING &&
    !markers.some(({ badge }) => isWithin(point, badge, BADGE_SPACING)) &&
    !dots.some(dot => isWithin(point, dot, BADGE_RADIUS + DOT_RADIUS + 1));

  for (const { photo, number } of entries) {
    const marker = {
      number,
      dot: projectToPage(getPosition(photo)),
      directionDeg: getTrueHeadingDeg(photo),
      accuracyRadius: (photo.accuracyM ?? 0) * pointsPerMetre,
    };
    markers.push({
      ...marker,
      badge: yield* findBadgePosition(marker, isFree),
    });
    yield;
  }
  return { markers, pointsPerMetre };
}
