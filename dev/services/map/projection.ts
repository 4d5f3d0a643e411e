import { getShortestTurnDeg, toDegrees, toRadians } from '~/lib/geo/angles';
import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';
import { getWorldSize, MAX_MAP_LAT } from '~/lib/map/viewport';
import type { Viewport } from '~/services/geocoder';

/** The visible part of a Web Mercator map. Sizes and screen coordinates are in points. */
export interface MapFrame {
  center: Position;
  zoom: number;
  width: number;
  height: number;
}

export function clampLatitude(lat: number): number {
  return Math.max(-MAX_MAP_LAT, Math.min(MAX_MAP_LAT, lat));
}

/** The distance north of the equator, in degrees of longitude. */
export function toMercatorDeg(lat: number): number {
  return toDegrees(Math.asinh(Math.tan(toRadians(clampLatitude(lat)))));
}

export function getPointsPerDeg({ zoom }: MapFrame): number {
  return getWorldSize(zoom) / 360;
}

export function projectPosition(frame: MapFrame, { lat, lon }: Position) {
  const { center, width, height } = frame;
  const scale = getPointsPerDeg(frame);
  return {
    x: width / 2 + getShortestTurnDeg(center.lon, lon) * scale,
    y: height / 2 - (toMercatorDeg(lat) - toMercatorDeg(center.lat)) * scale,
  };
}

/** The position that lies `right` and `down` of the centre. */
export function getOffsetPosition(
  frame: MapFrame,
  right: number,
  down: number,
): Position {
  const scale = getPointsPerDeg(frame);
  const mercatorDeg = toMercatorDeg(frame.center.lat) - down / scale;
  return {
    lat: clampLatitude(toDegrees(Math.atan(Math.sinh(toRadians(mercatorDeg))))),
    lon: wrapLongitude(frame.center.lon + right / scale),
  };
}

export function getViewport(frame: MapFrame): Viewport {
  const top = getOffsetPosition(frame, 0, -frame.height / 2);
  const bottom = getOffsetPosition(frame, 0, frame.height / 2);
  return {
    center: frame.center,
    latSpanDeg: top.lat - bottom.lat,
    lonSpanDeg: frame.width / getPointsPerDeg(frame),
  };
}
