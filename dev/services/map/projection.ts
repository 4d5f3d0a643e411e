import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';
import {
  clampLatitude,
  fromMercatorDeg,
  getOffsetFromCenter,
  getWorldSize,
  toMercatorDeg,
} from '~/lib/map/viewport';
import type { Viewport } from '~/services/geocoder';

/** The visible part of a Web Mercator map. Sizes and screen coordinates are in points. */
export interface MapFrame {
  center: Position;
  zoom: number;
  width: number;
  height: number;
}

export function getPointsPerDeg({ zoom }: MapFrame): number {
  return getWorldSize(zoom) / 360;
}

export function projectPosition(frame: MapFrame, position: Position) {
  const { center, width, height } = frame;
  const lonSpanDeg = width / getPointsPerDeg(frame);
  const { x, y } = getOffsetFromCenter(position, { center, lonSpanDeg }, width);
  return { x: width / 2 + x, y: height / 2 + y };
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
    lat: clampLatitude(fromMercatorDeg(mercatorDeg)),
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

/** Keeps the line in one piece where it passes the meridian opposite the centre. */
export function projectLine(frame: MapFrame, line: readonly Position[]) {
  const [start = frame.center] = line;
  const startX = projectPosition(frame, start).x;
  return line.map(position => ({
    x: startX + (position.lon - start.lon) * getPointsPerDeg(frame),
    y: projectPosition(frame, position).y,
  }));
}
