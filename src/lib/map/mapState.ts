import type { Position } from '~/lib/geo/types';
import type { Waypoint } from '~/lib/waypoints/types';
import type { Viewport } from '~/services/geocoder';
import type { MapCamera } from '~/services/map';

import { estimateViewport, isNearCenter, ZOOM_LEVELS } from './viewport';

/** A position, with what is known about it without a lookup. */
export interface MapPoint extends Position {
  name?: string;
  address?: string;
  waypointId?: string;
}

export interface MapState {
  camera: MapCamera;
  viewport: Viewport;
  /** The point to which the app last moved the map. null on the initial world view. */
  selection: MapPoint | null;
}

export type MapAction =
  | { type: 'pointSelected'; point: MapPoint; zoom: number | null }
  | { type: 'locationAcquired'; position: Position }
  | { type: 'viewportChanged'; viewport: Viewport };

const WORLD_CENTER = { lat: 20, lon: 0 };
// Each platform adjusts the world view to fit its screen, so these limits are wide.
const WORLD_VIEW_SPAN_FRACTION = 0.15;
const MIN_WORLD_VIEW_SPAN_DEG = 45;

/** About one point on the screen. */
const CROSS_SPAN_FRACTION = 0.002;

const WORLD_STATE: MapState = {
  camera: { center: WORLD_CENTER, zoom: ZOOM_LEVELS.world },
  viewport: estimateViewport(WORLD_CENTER, ZOOM_LEVELS.world),
  selection: null,
};

function selectPoint(
  state: MapState,
  point: MapPoint,
  zoom: number | null,
): MapState {
  const center = { lat: point.lat, lon: point.lon };
  return {
    camera: { center, zoom },
    viewport:
      zoom === null
        ? { ...state.viewport, center }
        : estimateViewport(center, zoom),
    selection: point,
  };
}

function isInitialWorldView({ selection, viewport }: MapState): boolean {
  return (
    selection === null &&
    viewport.lonSpanDeg >= MIN_WORLD_VIEW_SPAN_DEG &&
    isNearCenter(viewport, WORLD_CENTER, WORLD_VIEW_SPAN_FRACTION)
  );
}

export function createMapState(position: Position | null): MapState {
  if (position === null) return WORLD_STATE;

  const { lat, lon } = position;
  return selectPoint(WORLD_STATE, { lat, lon }, ZOOM_LEVELS.street);
}

export function reduceMapState(state: MapState, action: MapAction): MapState {
  switch (action.type) {
    case 'pointSelected':
      return selectPoint(state, action.point, action.zoom);
    case 'locationAcquired':
      return isInitialWorldView(state)
        ? createMapState(action.position)
        : state;
    case 'viewportChanged':
      return { ...state, viewport: action.viewport };
  }
}

/**
 * The point under the cross. A map rounds its centre to a pixel, so the selection keeps its exact
 * coordinates and its name for as long as the cross is on it.
 */
export function getCrossPoint({ selection, viewport }: MapState): MapPoint {
  return selection && isNearCenter(viewport, selection, CROSS_SPAN_FRACTION)
    ? selection
    : viewport.center;
}

/** The waypoint of the tapped marker, or else the first one at exactly this position. */
export function findWaypointAt(
  waypoints: readonly Waypoint[],
  { lat, lon, waypointId }: MapPoint,
): Waypoint | undefined {
  const matches = waypoints.filter(
    waypoint => waypoint.lat === lat && waypoint.lon === lon,
  );
  return matches.find(({ id }) => id === waypointId) ?? matches[0];
}
