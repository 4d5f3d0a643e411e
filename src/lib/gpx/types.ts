import type { Position } from '~/lib/geo/types';
import type { TrackPoint } from '~/lib/tracks/types';

interface GpxItem {
  name: string | null;
  /** The name or the note was longer than the app stores. */
  isShortened: boolean;
  /** Heights and times that were present but could not be read. */
  invalidValueCount: number;
}

/** A field is null when the file omits it or its value is invalid. */
export interface GpxWaypoint extends GpxItem {
  note: string;
  position: Position | null;
  altM: number | null;
  accuracyM: number | null;
  /** Epoch milliseconds. */
  time: number | null;
}

export interface GpxTrack extends GpxItem {
  /** None is empty. */
  segments: TrackPoint[][];
  /** Points that were left out because they have no position. */
  invalidPointCount: number;
}

export interface GpxContent {
  waypoints: GpxWaypoint[];
  namedRoutePoints: GpxWaypoint[];
  /** Tracks and routes, in the file's order. A route has one segment. */
  tracks: GpxTrack[];
  /** Tracks and routes without a valid point. */
  emptyTracks: GpxTrack[];
  /** The first few kinds of element in points and tracks that the app does not store, such as "sym". */
  ignoredElementNames: string[];
}

export const NOTICE_REASONS = [
  'duplicate',
  'noPosition',
  'tooFewPoints',
  'invalidPoints',
  'invalidValues',
  'unnamed',
  'shortened',
  'undecodable',
  'ignoredElements',
] as const;

export type NoticeReason = (typeof NOTICE_REASONS)[number];

/** One kind of thing that an import dropped or replaced. */
export interface ImportNotice {
  reason: NoticeReason;
  count: number;
  /** Of the waypoints, tracks or elements concerned. */
  names: string[];
}

export interface ImportReport {
  addedWaypointIds: string[];
  addedTrackIds: string[];
  notices: ImportNotice[];
}
