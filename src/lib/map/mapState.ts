import type { Position } from '~/lib/geo/types';
import type { Waypoint } from '~/lib/waypoints/types';
import type { Viewport } from '~/services/geocoder';
import type { MapCamera } from '~/services/map';

import {
  estimateViewport,
  isNearCenter,
  isSimilarViewport,
  ZOOM_LEVELS,
} from './viewport';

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
  /** Each fix moves the map, the first one included. */
  isFollowing: boolean;
}

export type MapAction =
  | { type: 'pointSelected'; point: MapPoint; zoom: number | null }
  | { type: 'followingStarted'; position: Position }
  | { type: 'followingStopped' }
  | { type: 'userMoved'; position: Position }
  | { type: 'viewportChanged'; viewport: Viewport };

const WORLD_CENTER = { lat: 20, lon: 0 };

/** About one point on the screen. */
const CROSS_SPAN_FRACTION = 0.002;

/** Following keeps the zoom of a view up to this wide, about that of a city. */
const MAX_FOLLOWED_SPAN_DEG = 0.5;

const WORLD_STATE: MapState = {
  camera: { center: WORLD_CENTER, zoom: ZOOM_LEVELS.world },
  viewport: estimateViewport(WORLD_CENTER, ZOOM_LEVELS.world),
  selection: null,
  isFollowing: true,
};

function selectPoint(
  { viewport }: MapState,
  point: MapPoint,
  zoom: number | null,
): MapState {
  const center = { lat: point.lat, lon: point.lon };
  return {
    camera: { center, zoom },
    viewport:
      zoom === null ? { ...viewport, center } : estimateViewport(center, zoom),
    selection: point,
    isFollowing: false,
  };
}

function startFollowing(state: MapState, { lat, lon }: Position): MapState {
  const isZoomedOut = state.viewport.lonSpanDeg > MAX_FOLLOWED_SPAN_DEG;
  const zoom = isZoomedOut ? ZOOM_LEVELS.street : null;
  return { ...selectPoint(state, { lat, lon }, zoom), isFollowing: true };
}

function followUser(state: MapState, { lat, lon }: Position): MapState {
  const center = { lat, lon };
  if (state.selection === null) return startFollowing(state, center);
  if (isNearCenter(state.viewport, center, CROSS_SPAN_FRACTION)) return state;

  return {
    ...state,
    // The zoom is repeated, because a map that was not ready has not applied it.
    camera: { ...state.camera, center },
    viewport: { ...state.viewport, center },
    selection: center,
  };
}

/** The map reports each move that a fix caused. Ignoring that report saves a second render. */
function isRedundantReport(state: MapState, reported: Viewport): boolean {
  return (
    state.isFollowing &&
    isSimilarViewport(state.viewport, reported, CROSS_SPAN_FRACTION)
  );
}

/** Opens on `point` if there is one, and otherwise follows the user, who has no `position` before the first fix. */
export function createMapState(
  point: MapPoint | null,
  position: Position | null,
): MapState {
  if (point) return selectPoint(WORLD_STATE, point, ZOOM_LEVELS.street);
  return position ? startFollowing(WORLD_STATE, position) : WORLD_STATE;
}

export function reduceMapState(state: MapState, action: MapAction): MapState {
  switch (action.type) {
    case 'pointSelected':
      return selectPoint(state, action.point, action.zoom);
    case 'followingStarted':
      return startFollowing(state, action.position);
    case 'followingStopped':
      return state.isFollowing ? { ...state, isFollowing: false } : state;
    case 'userMoved':
      return state.isFollowing ? followUser(state, action.position) : state;
    case 'viewportChanged':
      return isRedundantReport(state, action.viewport)
        ? state
        : { ...state, viewport: action.viewport };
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

/** The chosen waypoint, or else the first one at exactly this position. */
export function findWaypointAt(
  waypoints: readonly Waypoint[],
  { lat, lon, waypointId }: MapPoint,
): Waypoint | undefined {
  const matches = waypoints.filter(
    waypoint => waypoint.lat === lat && waypoint.lon === lon,
  );
  return matches.find(({ id }) => id === waypointId) ?? matches[0];
}
