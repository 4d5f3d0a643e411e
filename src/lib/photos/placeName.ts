import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { MINUTE_MS } from '~/util/time';

/** A photo is never stamped with a name that was looked up further away. */
export const PLACE_RADIUS_M = 100;

/** The circle of `PLACE_RADIUS_M` in which a name may be stamped. */
export interface NamedArea {
  placeName: string | null;
  center: Position;
}

export interface PlaceLookup {
  position: Position;
  timeMs: number;
}

/** Returns the name of the first named area that contains `position`. */
export function findPlaceName(
  areas: readonly NamedArea[],
  position: Position,
): string | null {
  const area = areas.find(
    ({ placeName, center }) =>
      placeName !== null &&
      getApproximateDistanceM(center, position) <= PLACE_RADIUS_M,
  );
  return area?.placeName ?? null;
}

export function isLookupDue(
  previous: PlaceLookup | null,
  { position, timeMs }: PlaceLookup,
): boolean {
  return (
    previous === null ||
    (getApproximateDistanceM(previous.position, position) > PLACE_RADIUS_M &&
      // The absolute value keeps a clock that was set back from suspending lookups.
      Math.abs(timeMs - previous.timeMs) >= MINUTE_MS)
  );
}
