import type { Position } from '~/lib/geo/types';

/** A position that the user saved. */
export interface Waypoint extends Position {
  id: string;
  name: string;
  /** Above mean sea level. */
  altM: number | null;
  /** Empty without a note. */
  note: string;
  /** null for a position that was not measured, such as a typed one. */
  accuracyM: number | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
}

/** A waypoint before it is saved. */
export interface WaypointDraft
  extends Position, Partial<Pick<Waypoint, 'altM' | 'note' | 'accuracyM'>> {
  /** Without one, the waypoint is named after the time. */
  name?: string | null;
}
