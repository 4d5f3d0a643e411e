import type { ImageSize } from './types';

export const MIN_ZOOM = 1;
export const MAX_ZOOM = 30;
export const ZOOM_STOPS = [MIN_ZOOM, 2, 5, 10, MAX_ZOOM];
const STOP_INTERVAL_COUNT = ZOOM_STOPS.length - 1;

// A 15x crop of 12 MP is 269 pixels wide, which is too few for legible text.
const MIN_LONG_EDGE_PX = 1920;

/** In the camera's own units. */
export interface DeviceZoomRange {
  /** The value that gives 1x. It is above 1 where the iOS camera starts at an ultra-wide lens. */
  baseZoom: number;
  maxZoom: number;
}

export interface ZoomSplit {
  deviceZoom: number;
  /** The preview's scale and the photo's centre crop; 1 within the camera's range. */
  cropFactor: number;
}

export function splitZoom(
  zoom: number,
  { baseZoom, maxZoom }: DeviceZoomRange,
): ZoomSplit {
  if (!(zoom >= MIN_ZOOM && zoom <= MAX_ZOOM)) {
    throw new RangeError(
      `zoom must be between ${MIN_ZOOM} and ${MAX_ZOOM}, received ${zoom}`,
    );
  }
  const deviceZoom = Math.min(zoom * baseZoom, maxZoom);
  return { deviceZoom, cropFactor: (zoom * baseZoom) / deviceZoom };
}

/** Returns the nearest factor in range that the screen can show exactly: tenths below 10x, whole numbers above. */
export function snapZoom(zoom: number): number {
  const clampedZoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
  return Number(clampedZoom.toFixed(clampedZoom < 10 ? 1 : 0));
}

function getStopPair(index: number) {
  return {
    lower: ZOOM_STOPS[index] ?? MIN_ZOOM,
    upper: ZOOM_STOPS[index + 1] ?? MAX_ZOOM,
  };
}

/** The slider's positions are 0 to 1. Its stops are equally spaced, and it is logarithmic between them. */
export function getSliderPosition(zoom: number): number {
  const index = ZOOM_STOPS.slice(1).findIndex(stop => zoom <= stop);
  const { lower, upper } = getStopPair(index);
  const fraction = Math.log(zoom / lower) / Math.log(upper / lower);
  return (index + fraction) / STOP_INTERVAL_COUNT;
}

/** A `position` within `snapDistance` of a stop gives that stop. */
export function getSliderZoom(position: number, snapDistance = 0): number {
  const offset = Math.min(1, Math.max(0, position)) * STOP_INTERVAL_COUNT;
  const stopIndex = Math.round(offset);
  if (Math.abs(offset - stopIndex) <= snapDistance * STOP_INTERVAL_COUNT) {
    return getStopPair(stopIndex).lower;
  }
  const { lower, upper } = getStopPair(Math.floor(offset));
  return snapZoom(lower * (upper / lower) ** (offset % 1));
}

export function scaleSize(size: ImageSize, factor: number): ImageSize {
  'worklet';
  return {
    width: Math.round(size.width * factor),
    height: Math.round(size.height * factor),
  };
}

/** Returns the centred area to keep, and the size at which to save it. */
export function getCropLayout(source: ImageSize, cropFactor: number) {
  'worklet';
  const crop = scaleSize(source, 1 / cropFactor);
  const minScale = Math.min(
    1,
    MIN_LONG_EDGE_PX / Math.max(source.width, source.height),
  );
  return {
    cropRect: {
      x: Math.round((source.width - crop.width) / 2),
      y: Math.round((source.height - crop.height) / 2),
      ...crop,
    },
    outputSize: scaleSize(source, Math.max(1 / cropFactor, minScale)),
  };
}
