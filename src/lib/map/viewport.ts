import { getShortestTurnDeg, toRadians } from '~/lib/geo/angles';
import type { Position } from '~/lib/geo/types';
import type { Viewport } from '~/services/geocoder';

export const ZOOM_LEVELS = { world: 2, city: 11, district: 14, street: 16 };

/** A Web Mercator map ends at this latitude. */
export const MAX_MAP_LAT = 85;

/** The size in points of the map on a typical phone. */
export const TYPICAL_MAP_SIZE = { width: 390, height: 670 };

/** The width of the whole world in points. */
export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** What a typical phone shows at `zoom`. It serves until the map reports its viewport, and where there is no map. */
export function estimateViewport(center: Position, zoom: number): Viewport {
  const lonDegPerPoint = 360 / getWorldSize(zoom);
  const lat = Math.min(Math.abs(center.lat), MAX_MAP_LAT);
  const latDegPerPoint = lonDegPerPoint * Math.cos(toRadians(lat));

  return {
    center,
    latSpanDeg: TYPICAL_MAP_SIZE.height * latDegPerPoint,
    lonSpanDeg: TYPICAL_MAP_SIZE.width * lonDegPerPoint,
  };
}

/** Whether `position` is within `spanFraction` of the viewport's size from its centre. */
export function isNearCenter(
  { center, latSpanDeg, lonSpanDeg }: Viewport,
  { lat, lon }: Position,
  spanFraction: number,
): boolean {
  return (
    Math.abs(lat - center.lat) <= latSpanDeg * spanFraction &&
    Math.abs(getShortestTurnDeg(center.lon, lon)) <= lonSpanDeg * spanFraction
  );
}
