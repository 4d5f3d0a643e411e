import { toRadians } from '~/lib/geo/angles';
import type { Position } from '~/lib/geo/types';

const EARTH_RADIUS_M = 6_371_000;

export const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;

/** Within 0.6% of the geodesic, and cheap enough to rank thousands of positions. Not for display. */
export function getSphericalDistanceM(from: Position, to: Position): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the candidate nearest to `position`, or null if none is within `radiusM`. */
export function findNearest<Candidate extends Position>(
  candidates: readonly Candidate[],
  position: Position,
  radiusM: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistanceM = radiusM;

  for (const candidate of candidates) {
    const distanceM = getSphericalDistanceM(position, candidate);
    if (distanceM <= nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}
