import { getShortestTurnDeg } from '~/lib/geo/angles';
import type { Viewport } from '~/services/geocoder';

import type { Waypoint } from './types';

const GRID_SIZE = 10;
const MAX_MARKER_COUNT = GRID_SIZE * GRID_SIZE;

// A power of two stays the same while the span varies slightly, as it does during a pan.
function getCellSizeDeg(spanDeg: number): number {
  return 2 ** Math.ceil(Math.log2(spanDeg / (GRID_SIZE - 1)));
}

/** Keeps the first waypoint of each grid cell. The grid is fixed to the Earth, so a pan keeps its markers. */
function thinByGrid(
  waypoints: readonly Waypoint[],
  { center, latSpanDeg, lonSpanDeg }: Viewport,
): Waypoint[] {
  const cellHeightDeg = getCellSizeDeg(latSpanDeg);
  const cellWidthDeg = getCellSizeDeg(lonSpanDeg);
  const waypointsByCell = new Map<number, Waypoint>();

  for (const waypoint of waypoints) {
    const unwrappedLon =
      center.lon + getShortestTurnDeg(center.lon, waypoint.lon);
    const row = Math.floor(waypoint.lat / cellHeightDeg);
    const column = Math.floor(unwrappedLon / cellWidthDeg);
    // The viewport spans at most GRID_SIZE columns, so this is unique within it.
    const cell = row * GRID_SIZE + column;
    if (!waypointsByCell.has(cell)) waypointsByCell.set(cell, waypoint);
  }
  return [...waypointsByCell.values()];
}

/**
 * Returns at most 100 of the waypoints in `viewport`, spread over it when there are more, and in addition
 * the one with `selectedId`.
 */
export function selectMarkers(
  waypoints: readonly Waypoint[],
  viewport: Viewport,
  selectedId?: string,
): Waypoint[] {
  const { center, latSpanDeg, lonSpanDeg } = viewport;
  const visible = waypoints.filter(
    ({ lat, lon }) =>
      Math.abs(lat - center.lat) <= latSpanDeg / 2 &&
      Math.abs(getShortestTurnDeg(center.lon, lon)) <= lonSpanDeg / 2,
  );
  const markers =
    visible.length > MAX_MARKER_COUNT ? thinByGrid(visible, viewport) : visible;
  const selected = waypoints.filter(({ id }) => id === selectedId);

  return [...new Set([...markers, ...selected])];
}
