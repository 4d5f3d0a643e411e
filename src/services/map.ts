import type { ComponentType } from 'react';

import type { Position } from '~/lib/geo/types';
import type { MapType, ThemeName } from '~/lib/settings/schema';

import type { Viewport } from './geocoder';
import type { Unsubscribe } from './types';

/** 'apple' has no terrain type. 'none' is an Android build without a Google Maps key. */
export type MapProvider = 'google' | 'apple' | 'none';

export interface MapCamera {
  center: Position;
  /** The Web Mercator zoom level. null keeps the present one. */
  zoom: number | null;
}

export interface MapMarker extends Position {
  id: string;
  name: string;
  color: string;
}

/** Drawn over a halo. A new `positions` array rebuilds the whole line. */
export interface MapLine {
  id: string;
  /** At least two, and no step across the antimeridian. */
  positions: readonly Position[];
  color: string;
  width: number;
  hasEndDot: boolean;
}

export interface MapUser extends Position {
  accuracyM: number;
  color: string;
}

/** The direction of the cone on the user's dot. Only the cone subscribes, so a turn does not render the map. */
export interface HeadingSource {
  /** Clockwise from true north. null hides the cone. */
  getHeadingDeg: () => number | null;
  watchHeading: (onChange: () => void) => Unsubscribe;
}

export interface MapViewProps {
  /** The map jumps to it whenever it is a new object. In between, the user moves the map freely. */
  camera: MapCamera;
  mapType: MapType;
  themeName: ThemeName;
  /** The scale of the last reported viewport, for a cone that must be sized in metres. */
  metresPerPoint: number;
  /** A later line covers an earlier one. */
  lines: readonly MapLine[];
  user: MapUser | null;
  heading: HeadingSource;
  markers: readonly MapMarker[];
  onMarkerPress: (marker: MapMarker) => void;
  /** Called during and after every move, whatever its cause. `center` is the middle of the view. */
  onViewportChange: (viewport: Viewport) => void;
  /** Called while the user pans or pinches, and never for a change of `camera`. */
  onGesture: () => void;
}

export interface MapService {
  getProvider(): MapProvider;
  /** The view fills its parent, north up. With the provider 'none' it crashes when mounted. */
  loadMapView(): ComponentType<MapViewProps>;
}
