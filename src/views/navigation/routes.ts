import type {
  NavigationProp,
  NavigatorScreenParams,
} from '@react-navigation/native';

import type { Position } from '~/lib/geo/types';
import type { ExternalDocument } from '~/services/documentPicker';

export type TabRoutes = {
  Compass: undefined;
  Weather:
    { point: Position & { name: string; altM: number | null } } | undefined;
  Map:
    | { center: Position; name?: string; waypointId?: string }
    | { trackId: string }
    | { query: string }
    | undefined;
  Camera: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Gallery: undefined;
  /** Swiping moves through the photos of `projectName`, or through all of them. */
  Photo: { photoId: string; projectName: string | null };
  Waypoints: undefined;
  Waypoint: { waypointId: string };
  Track: { trackId: string };
  About: undefined;
  BearingEditor: undefined;
  /** Without a `waypointId` it adds a waypoint from typed coordinates. */
  WaypointEditor: { waypointId: string; isRenaming?: boolean } | undefined;
  WaypointOffset: { waypointId: string } | undefined;
  PositionAverage: undefined;
  TrackEditor: { trackId: string; name: string };
  GpxImport: { document: ExternalDocument };
  ProjectEditor: undefined;
  PhotoNoteEditor: { photoId: string; projectName?: string | null };
  PhotoMove: { photoIds: string[] };
  PhotoExport: { photoIds: string[] };
  GeocoderServerEditor: undefined;
};

export type AppNavigation = NavigationProp<StackRoutes>;
