import type { Position } from '~/lib/geo/types';

/** A `Fix` is a valid point. */
export interface TrackPoint extends Position {
  /** Above mean sea level. */
  altM: number | null;
  /** Epoch milliseconds. */
  time?: number;
}

/** Nothing is known of the way from the end of one segment to the start of the next. */
export type TrackSegments = readonly (readonly TrackPoint[])[];

export interface TrackHeights {
  ascentM: number;
  descentM: number;
  minAltM: number;
  highestPoint: Position & { altM: number };
}

/** Derived from the points when the track is stored. Gaps between segments count toward no total. */
export interface TrackSummary {
  pointCount: number;
  /** Equal for tracks with equal positions and heights. */
  checksum: number;
  /** The time of the first point, in epoch milliseconds. */
  startTime: number | null;
  lengthM: number;
  heights: TrackHeights | null;
  /** A few dozen positions from the start to the end, for a thumbnail. */
  outline: Position[];
}

/** A stored line, without its points. */
export interface Track extends TrackSummary {
  id: string;
  name: string;
  /** When it was imported or saved. ISO 8601, in UTC. */
  createdAt: string;
}

export interface NewTrack extends Pick<Track, 'id' | 'name' | 'createdAt'> {
  segments: TrackSegments;
}

export interface PathVertex extends Position {
  /** From the start of the track, along it. */
  distanceM: number;
}

export interface ProfileSample {
  distanceM: number;
  altM: number;
  /** The totals from the start of the track. */
  ascentM: number;
  descentM: number;
}
