import type { Waypoint } from '../types';
import { MAX_GPX_WAYPOINT_COUNT } from './types';

/** Returns the waypoints of each exported file. No file has more than an import accepts. */
export function splitIntoExportParts(
  waypoints: readonly Waypoint[],
): Waypoint[][] {
  const parts: Waypoint[][] = [];
  for (
    let start = 0;
    start < waypoints.length;
    start += MAX_GPX_WAYPOINT_COUNT
  ) {
    parts.push(waypoints.slice(start, start + MAX_GPX_WAYPOINT_COUNT));
  }
  return parts;
}
