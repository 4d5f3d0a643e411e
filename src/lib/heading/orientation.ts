import { vec3 } from 'gl-matrix';

import { normalizeDeg, toDegrees } from '~/lib/geo/angles';

import type { LevelledMagneticField, MotionSample, Vector3 } from './types';
import { getCrossProduct, normalizeVector } from './vectors';

/** The unit vectors of magnetic east, magnetic north and up, in device coordinates. */
export interface Orientation {
  east: Vector3;
  north: Vector3;
  up: Vector3;
}

export interface FilterOutput {
  orientation: Orientation;
  /** The 90% bound of the azimuth's error, without the magnetometer's calibration error. */
  accuracyDeg: number;
  /** Whether the field has changed in a way that the device's motion does not explain. */
  hasFieldChanged: boolean;
}

export interface OrientationFilter {
  /** `intervalS` is the time since the previous sample, and 0 for the first. */
  addSample(
    sample: MotionSample,
    intervalS: number,
    expectedField: LevelledMagneticField | null,
  ): FilterOutput;
}

export const TOP_EDGE_AXIS: Vector3 = [0, 1, 0];
export const CAMERA_AXIS: Vector3 = [0, 0, -1];

/** Only the component of `northward` that is perpendicular to `upward` is used. */
export function createOrientation(
  upward: Vector3,
  northward: Vector3,
): Orientation {
  const up = normalizeVector(upward);
  const east = normalizeVector(getCrossProduct(northward, up));
  return { east, north: getCrossProduct(up, east), up };
}

export function getAzimuthDeg(
  axis: Vector3,
  { east, north }: Orientation,
): number {
  return normalizeDeg(
    toDegrees(Math.atan2(vec3.dot(axis, east), vec3.dot(axis, north))),
  );
}

export function getElevationDeg(axis: Vector3, { up }: Orientation): number {
  return 90 - toDegrees(vec3.angle(axis, up));
}

export function getCameraRollDeg({ up: [x, y] }: Orientation): number {
  return toDegrees(Math.atan2(-x, y));
}

export function levelMagneticField(
  fieldUt: Vector3,
  up: Vector3,
): LevelledMagneticField {
  return {
    horizontalUt: vec3.length(getCrossProduct(fieldUt, up)),
    downUt: -vec3.dot(fieldUt, up),
  };
}
