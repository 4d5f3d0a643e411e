import type { Position } from '~/lib/geo/types';

/** A position that the user saved. */
export interface Waypoint extends Position {
  id: string;
  name: string;
  /** Above mean sea level. */
  altM: number | null;
  /** ISO 8601, in UTC. */
  createdAt: string;
}
