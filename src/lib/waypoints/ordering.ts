import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';

import type { Waypoint } from './types';

/** Nearest first, by spherical distance. Without a position the order is unchanged. */
export function sortByDistance(
  waypoints: readonly Waypoint[],
  from: Position | null,
): readonly Waypoint[] {
  if (!from) return waypoints;

  return waypoints
    .map(waypoint => ({
      waypoint,
      distanceM: getApproximateDistanceM(from, waypoint),
    }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ waypoint }) => waypoint);
}
