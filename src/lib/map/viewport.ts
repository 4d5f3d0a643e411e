import { getShortestTurnDeg, toDegrees, toRadians } from '~/lib/geo/angles';
import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';
import type { Viewport } from '~/services/geocoder';

export const ZOOM_LEVELS = { world: 2, city: 11, district: 14, street: 16 };

/** A Web Mercator map ends at this latitude. */
export const MAX_MAP_LAT = 85;

const METRES_PER_EQUATOR_DEG = 111_319.5;

/** In points. */
export interface MapSize {
  width: number;
  height: number;
}

export const TYPICAL_MAP_SIZE: MapSize = { width: 390, height: 570 };

export function clampLatitude(lat: number): number {
  return Math.max(-MAX_MAP_LAT, Math.min(MAX_MAP_LAT, lat));
}

/** The distance north of the equator on the map, in degrees of longitude. */
export function toMercatorDeg(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(clampLatitude(lat)))));
}

export function fromMercatorDeg(mercatorDeg: number): number {
  return toDegrees(Math.atan(Math.sinh(toRadians(mercatorDeg))));
}

/** The width of the whole world in points. */
export function getWorldSize(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** What a typical phone shows at `zoom`. It serves until the map reports its viewport, and where there is no map. */
export function estimateViewport(center: Position, zoom: number): Viewport {
  const lonDegPerPoint = 360 / getWorldSize(zoom);
  const lat = clampLatitude(center.lat);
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

/** Whether the second viewport differs by less than `spanFraction` of the first, in position and in width. */
export function isSimilarViewport(
  first: Viewport,
  second: Viewport,
  spanFraction: number,
): boolean {
  return (
    isNearCenter(first, second.center, spanFraction) &&
    Math.abs(second.lonSpanDeg / first.lonSpanDeg - 1) < spanFraction
  );
}

/** The scale at the centre of a map that is `width` points wide. */
export function getMetresPerPoint(
  { center, lonSpanDeg }: Viewport,
  width: number,
): number {
  const metresPerDeg =
    METRES_PER_EQUATOR_DEG * Math.cos(toRadians(clampLatitude(center.lat)));
  return (lonSpanDeg * metresPerDeg) / width;
}

/** How far right of and below the centre `position` lies, on a map that is `width` points wide. */
export function getOffsetFromCenter(
  { lat, lon }: Position,
  { center, lonSpanDeg }: Pick<Viewport, 'center' | 'lonSpanDeg'>,
  width: number,
) {
  const pointsPerDeg = width / lonSpanDeg;
  return {
    x: getShortestTurnDeg(center.lon, lon) * pointsPerDeg,
    y: (toMercatorDeg(center.lat) - toMercatorDeg(lat)) * pointsPerDeg,
  };
}

/** The camera that shows the whole of `line` within `size`, at street level or further out. */
export function fitCamera(
  line: readonly Position[],
  { width, height }: MapSize,
): { center: Position; zoom: number } {
  // Longitudes are unwrapped, so that a line across the antimeridian stays in one piece.
  let unwrappedLon = line[0]?.lon ?? 0;
  const xs = line.map(
    ({ lon }) => (unwrappedLon += getShortestTurnDeg(unwrappedLon, lon)),
  );
  const ys = line.map(({ lat }) => toMercatorDeg(lat));
  const [west, east] = [Math.min(...xs), Math.max(...xs)];
  const [south, north] = [Math.min(...ys), Math.max(...ys)];
  const pointsPerDeg = Math.min(
    width / (east - west),
    height / (north - south),
  );

  return {
    center: {
      lat: fromMercatorDeg((south + north) / 2),
      lon: wrapLongitude((west + east) / 2),
    },
    zoom: Math.min(
      Math.log2((pointsPerDeg * 360) / getWorldSize(0)),
      ZOOM_LEVELS.street,
    ),
  };
}
