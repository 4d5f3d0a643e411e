import { quat, vec3 } from 'gl-matrix';

import { toRadians } from '~/lib/geo/angles';
import type {
  LevelledMagneticField,
  MotionSample,
  Vector3,
} from '~/lib/heading/types';

const GRAVITY_MPS2 = 9.81;

export interface Pose {
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** The rotation from device coordinates to east, magnetic north and up. */
export function getAttitude({ headingDeg, pitchDeg, rollDeg }: Pose): quat {
  const attitude: quat = [0, 0, 0, 1];
  quat.rotateZ(attitude, attitude, toRadians(-headingDeg));
  quat.rotateX(attitude, attitude, toRadians(pitchDeg));
  return quat.rotateY(attitude, attitude, toRadians(rollDeg));
}

function toDeviceFrame(worldVector: vec3, attitude: quat): Vector3 {
  const [x, y, z] = vec3.transformQuat(
    [0, 0, 0],
    worldVector,
    quat.conjugate([0, 0, 0, 1], attitude),
  );
  return [x, y, z];
}

/** The constant rate that turns `from` into `to` within `intervalS`. */
export function getRotationRate(
  from: quat,
  to: quat,
  intervalS: number,
): Vector3 {
  const [x, y, z, w] = quat.multiply(
    [0, 0, 0, 1],
    quat.conjugate([0, 0, 0, 1], from),
    to,
  );
  const sinHalfAngle = Math.hypot(x, y, z);
  if (sinHalfAngle === 0) return [0, 0, 0];

  const scale = (2 * Math.atan(sinHalfAngle / w)) / sinHalfAngle / intervalS;
  return [x * scale, y * scale, z * scale];
}

/** What the accelerometer and magnetometer read at `attitude`. The interference points east. */
export function getFieldVectors(
  attitude: quat,
  { horizontalUt, downUt }: LevelledMagneticField,
  interferenceUt: number,
): Pick<MotionSample, 'accelerationMps2' | 'magneticFieldUt'> {
  return {
    accelerationMps2: toDeviceFrame([0, 0, GRAVITY_MPS2], attitude),
    magneticFieldUt: toDeviceFrame(
      [interferenceUt, horizontalUt, -downUt],
      attitude,
    ),
  };
}
