import { getApproximateDistanceM } from './geodesic';
import type { Position } from './types';

/** Returns the candidate nearest to `position`, or null if none is within `radiusM`. */
export function findNearest<Candidate extends Position>(
  candidates: readonly Candidate[],
  position: Position,
  radiusM: number,
): Candidate | null {
  let nearest: Candidate | null = null;
  let nearestDistanceM = radiusM;

  for (const candidate of candidates) {
    const distanceM = getApproximateDistanceM(position, candidate);
    if (distanceM <= nearestDistanceM) {
      nearest = candidate;
      nearestDistanceM = distanceM;
    }
  }
  return nearest;
}
