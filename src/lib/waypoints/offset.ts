import { getDestination } from '~/lib/geo/geodesic';
import { getDeclinationDeg } from '~/lib/geo/magneticModel';
import type { Direction } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';

export const MAX_OFFSET_DISTANCE_M = 1_000_000;

export interface Offset {
  bearing: Direction;
  distanceM: number;
}

/** A magnetic bearing uses the declination at `origin` on `date`, wherever the user is. */
export function getOffsetPosition(
  origin: Position & { altM: number | null },
  { bearing, distanceM }: Offset,
  date: Date,
): Position {
  const declinationDeg =
    bearing.reference === 'magnetic'
      ? getDeclinationDeg(origin, origin.altM ?? 0, date)
      : 0;
  return getDestination(origin, bearing.angleDeg + declinationDeg, distanceM);
}
