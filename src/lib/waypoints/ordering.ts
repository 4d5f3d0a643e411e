import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { foldText } from '~/lib/text/foldText';

import type { Waypoint } from './types';

// Folding costs more than matching, so each waypoint is folded once and not at every keystroke.
const searchTexts = new WeakMap<Waypoint, string>();

function getSearchText(waypoint: Waypoint): string {
  let searchText = searchTexts.get(waypoint);
  if (searchText === undefined) {
    // Folding expands "St" to "saint", so the name as written is searched too.
    searchText = `${foldText(waypoint.name)} ${waypoint.name.toLowerCase()}`;
    searchTexts.set(waypoint, searchText);
  }
  return searchText;
}

/** Keeps the waypoints whose name contains every word of `query`, ignoring case and accents. */
export function filterByName(
  waypoints: readonly Waypoint[],
  query: string,
): readonly Waypoint[] {
  const foldedQuery = foldText(query);
  if (foldedQuery === '') return waypoints;

  const words = foldedQuery.split(/\s+/);
  return waypoints.filter(waypoint => {
    const searchText = getSearchText(waypoint);
    return words.every(word => searchText.includes(word));
  });
}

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
