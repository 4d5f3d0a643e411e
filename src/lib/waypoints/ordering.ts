import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';

import type { Waypoint } from './types';

/** Nearest first, by spherical distance. Without a position the order is unchanged. */
export function sortByDistance(
  waypoints: readonly Waypoint[],
  from: Position | null,
): readonly Waypoint[] {
  if (!from) return waypoints;

  // Each key holds a distance and an index. A typed array sorts without a comparator, whose calls take most of the time.
  const count = waypoints.length;
  const keys = Float64Array.from(waypoints, (waypoint, index) => {
    const distanceCm = Math.round(
      100 * getApproximateDistanceM(from, waypoint),
    );
    return distanceCm * count + index;
  });
  return Array.from(keys.sort(), key => waypoints[key % count]).filter(
    waypoint => waypoint !== undefined,
  );
}
