import { quat, vec3 } from 'gl-matrix';

import type { Vector3 } from './types';

// These wrappers pass gl-matrix plain arrays as outputs. Its create() returns a Float32Array, whose
// rounding would accumulate in the integrated attitude.

export type Quaternion = readonly [x: number, y: number, z: number, w: number];

function createVector(): [number, number, number] {
  return [0, 0, 0];
}

function createQuaternion(): [number, number, number, number] {
  return [0, 0, 0, 1];
}

/** Sensors report a failed reading as a zero vector or with a NaN component. */
export function hasDirection(vector: Vector3): boolean {
  const length = vec3.length(vector);
  return Number.isFinite(length) && length > 0;
}

export function normalizeVector(vector: Vector3): Vector3 {
  const result = createVector();
  vec3.normalize(result, vector);
  return result;
}

/** Returns `a + b × scale`. */
export function addScaledVector(
  a: Vector3,
  b: Vector3,
  scale: number,
): Vector3 {
  const result = createVector();
  vec3.scaleAndAdd(result, a, b, scale);
  return result;
}

export function getCrossProduct(a: Vector3, b: Vector3): Vector3 {
  const result = createVector();
  vec3.cross(result, a, b);
  return result;
}

export function interpolateVectors(
  from: Vector3,
  to: Vector3,
  fraction: number,
): Vector3 {
  const result = createVector();
  vec3.lerp(result, from, to, fraction);
  return result;
}

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  const result = createVector();
  vec3.transformQuat(result, vector, rotation);
  return result;
}

export function invertRotation(rotation: Quaternion): Quaternion {
  const result = createQuaternion();
  quat.conjugate(result, rotation);
  return result;
}

/** Returns the rotation that applies `first`, then `second`. */
export function combineRotations(
  first: Quaternion,
  second: Quaternion,
): Quaternion {
  const result = createQuaternion();
  quat.multiply(result, second, first);
  quat.normalize(result, result);
  return result;
}

/** Returns the rotation about `axis` by its length times `scale`, in radians. */
export function createRotation(axis: Vector3, scale: number): Quaternion {
  const result = createQuaternion();
  quat.setAxisAngle(result, normalizeVector(axis), vec3.length(axis) * scale);
  return result;
}

export function integrateRotationRate(
  rateRadS: Vector3,
  intervalS: number,
): Quaternion {
  return createRotation(rateRadS, intervalS);
}

/** Returns the shortest rotation from the direction of `from` to that of `to`. */
export function getRotationBetween(from: Vector3, to: Vector3): Quaternion {
  const result = createQuaternion();
  quat.rotationTo(result, normalizeVector(from), normalizeVector(to));
  return result;
}
