import type { ComponentType } from 'react';

import type { Position } from '~/lib/geo/types';
import type { MapType } from '~/lib/settings/schema';

import type { Viewport } from './geocoder';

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

export interface MapViewProps {
  /** The map jumps to it whenever it is a new object. In between, the user moves the map freely. */
  camera: MapCamera;
  mapType: MapType;
  isDark: boolean;
  /** Needs the location permission; without it iOS prompts. */
  showsUserLocation: boolean;
  markers: readonly MapMarker[];
  onMarkerPress: (marker: MapMarker) => void;
  /** Called during and after every move, whatever its cause. `center` is the middle of the view. */
  onViewportChange: (viewport: Viewport) => void;
}

export interface MapService {
  getProvider(): MapProvider;
  /** The view fills its parent, north up. With the provider 'none' it crashes when mounted. */
  loadMapView(): ComponentType<MapViewProps>;
}
