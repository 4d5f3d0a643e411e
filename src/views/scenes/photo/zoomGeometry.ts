import type { ImageSize } from '~/lib/photos/types';

// The 'worklet' directives let the gestures call these functions on the UI thread.

const MAX_SCALE = 8;

/** A swipe turns the page if it would pass half the width after coasting for this long. */
const COAST_TIME_S = 0.2;

/** The scale and the offset of the image's centre from the viewport's. */
export type Zoom = {
  scale: number;
  x: number;
  y: number;
};

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset so that the image's edge never moves inside the viewport. */
export function clampZoom(
  zoom: Zoom,
  image: ImageSize,
  viewport: ImageSize,
): Zoom {
  'worklet';
  const fitScale = Math.min(
    viewport.width / image.width,
    viewport.height / image.height,
  );
  const scale = fitScale * zoom.scale;
  const maxX = Math.max(0, (image.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * scale - viewport.height) / 2);
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x, -maxX, maxX),
    y: clampValue(zoom.y, -maxY, maxY),
  };
}

/** Scales by `factor` and keeps the pixel under `focus`, in viewport coordinates, in position. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: ImageSize,
): Zoom {
  'worklet';
  const scale = clampValue(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return {
    scale,
    x: focusX - (focusX - zoom.x) * ratio,
    y: focusY - (focusY - zoom.y) * ratio,
  };
}

/** Returns the page on which a swipe from `index` ends. */
export function getSwipeIndex(
  { translationX, velocityX }: { translationX: number; velocityX: number },
  {
    index,
    pageCount,
    width,
  }: { index: number; pageCount: number; width: number },
): number {
  'worklet';
  const pageOffset = -(translationX + velocityX * COAST_TIME_S) / width;
  const step = clampValue(Math.round(pageOffset), -1, 1);
  return clampValue(index + step, 0, pageCount - 1);
}
