import { Geodesic } from 'geographiclib-geodesic';

import { normalizeDeg, toRadians } from './angles';
import type { Position } from './types';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;

/** The shortest path on the WGS84 ellipsoid. `bearingDeg` is its true bearing at `from`. */
export function getDistanceAndBearing(
  from: Position,
  to: Position,
): { distanceM: number; bearingDeg: number } {
  // The library types every output as optional; its default output mask includes these.
  const { s12 = NaN, azi1 = NaN } = Geodesic.WGS84.Inverse(
    from.lat,
    from.lon,
    to.lat,
    to.lon,
  );
  return { distanceM: s12, bearingDeg: normalizeDeg(azi1) };
}

/** The end of the WGS84 geodesic that leaves `from` on the true bearing `bearingDeg`. */
export function getDestination(
  from: Position,
  bearingDeg: number,
  distanceM: number,
): Position {
  const { lat2 = NaN, lon2 = NaN } = Geodesic.WGS84.Direct(
    from.lat,
    from.lon,
    bearingDeg,
    distanceM,
  );
  return { lat: lat2, lon: lon2 };
}

/** Haversine distance, within 0.6% of the geodesic. For sorting and thresholds, not for display. */
export function getApproximateDistanceM(from: Position, to: Position): number {
  const latSine = Math.sin(toRadians(to.lat - from.lat) / 2);
  const lonSine = Math.sin(toRadians(to.lon - from.lon) / 2);
  const latCosines =
    Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat));
  const haversine = latSine * latSine + latCosines * lonSine * lonSine;

  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}
