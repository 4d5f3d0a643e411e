import { getShortestTurnDeg, toDegrees, toRadians } from '~/lib/geo/angles';

import type { ImageSize } from './types';

/** The 35 mm equivalent of a typical main lens, for a camera that does not report its own. */
const DEFAULT_FOCAL_LENGTH_MM = 26;
const FULL_FRAME_DIAGONAL_MM = Math.hypot(36, 24);

/** Directions further from the camera's axis are drawn at this angle, which is outside any frame. */
const MAX_PROJECTED_ANGLE_DEG = 80;

const MIN_LABEL_SPACING = 60;
const COARSEST_TAPE_SCALE = { labelStepDeg: 20, tickCount: 4 };

/** Each step divides 360°. `tickCount` is per label. */
const TAPE_SCALES = [
  { labelStepDeg: 0.5, tickCount: 5 },
  { labelStepDeg: 1, tickCount: 5 },
  { labelStepDeg: 2, tickCount: 4 },
  { labelStepDeg: 5, tickCount: 5 },
  { labelStepDeg: 10, tickCount: 5 },
];

const MAX_SLOPE_PERCENT = 999;

/** Returns the focal length in the unit of `frame`. A 35 mm equivalent is defined by the frame's diagonal. */
export function getFocalLength(
  frame: ImageSize,
  zoom: number,
  focalLengthMm: number | null,
): number {
  return (
    (Math.hypot(frame.width, frame.height) *
      zoom *
      (focalLengthMm ?? DEFAULT_FOCAL_LENGTH_MM)) /
    FULL_FRAME_DIAGONAL_MM
  );
}

/** Returns how far right of the crosshair an azimuth crosses the level line, in the unit of `focalLength`. */
export function projectAzimuth(
  azimuthDeg: number,
  camera: { azimuthDeg: number; elevationDeg: number },
  focalLength: number,
): number {
  'worklet';
  const turnDeg = getShortestTurnDeg(camera.azimuthDeg, azimuthDeg);
  const limitedTurnDeg =
    Math.sign(turnDeg) * Math.min(Math.abs(turnDeg), MAX_PROJECTED_ANGLE_DEG);
  return (
    focalLength *
    Math.cos(toRadians(camera.elevationDeg)) *
    Math.tan(toRadians(limitedTurnDeg))
  );
}

/** Returns the finest scale whose labels stay apart, and how many labels either side of the centre can be in view. */
export function getTapeScale(focalLength: number, frameWidth: number) {
  const getSpacing = (stepDeg: number) => focalLength * toRadians(stepDeg);
  const scale =
    TAPE_SCALES.find(
      ({ labelStepDeg }) => getSpacing(labelStepDeg) >= MIN_LABEL_SPACING,
    ) ?? COARSEST_TAPE_SCALE;

  // At an elevation of 60°, the steepest with a tape, it is compressed to half its width.
  const halfSpanDeg = toDegrees(Math.atan(frameWidth / focalLength));
  return {
    ...scale,
    labelSpacing: getSpacing(scale.labelStepDeg),
    sideLabelCount: Math.ceil(halfSpanDeg / scale.labelStepDeg) + 1,
  };
}

/** Returns the rise over the horizontal distance, or null where the camera is nearly vertical. */
export function getSlopePercent(elevationDeg: number): number | null {
  const slopePercent = 100 * Math.tan(toRadians(elevationDeg));
  return Math.abs(slopePercent) <= MAX_SLOPE_PERCENT ? slopePercent : null;
}
