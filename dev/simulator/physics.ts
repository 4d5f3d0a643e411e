import { toRadians } from '~/lib/geo/angles';
import type {
  LevelledMagneticField,
  MotionSample,
  Vector3,
} from '~/lib/heading/types';
import {
  combineRotations,
  createRotation,
  invertRotation,
  rotateVector,
  type Quaternion,
} from '~/lib/heading/vectors';

const GRAVITY_MPS2 = 9.81;

interface Pose {
  headingDeg: number;
  pitchDeg: number;
  rollDeg: number;
}

/** The rotation from device coordinates to east, magnetic north and up. */
export function getAttitude({
  headingDeg,
  pitchDeg,
  rollDeg,
}: Pose): Quaternion {
  const roll = createRotation([0, 1, 0], toRadians(rollDeg));
  const pitch = createRotation([1, 0, 0], toRadians(pitchDeg));
  const yaw = createRotation([0, 0, 1], toRadians(-headingDeg));
  return combineRotations(combineRotations(roll, pitch), yaw);
}

/** The constant rate that turns `from` into `to` within `intervalS`. */
export function getRotationRate(
  from: Quaternion,
  to: Quaternion,
  intervalS: number,
): Vector3 {
  const [x, y, z, w] = combineRotations(to, invertRotation(from));
  const sinHalfAngle = Math.hypot(x, y, z);
  if (sinHalfAngle === 0) return [0, 0, 0];

  const scale = (2 * Math.atan(sinHalfAngle / w)) / sinHalfAngle / intervalS;
  return [x * scale, y * scale, z * scale];
}

/** What the accelerometer and magnetometer read at `attitude`. The interference points east. */
export function getFieldVectors(
  attitude: Quaternion,
  { horizontalUt, downUt }: LevelledMagneticField,
  interferenceUt: number,
): Pick<MotionSample, 'accelerationMps2' | 'magneticFieldUt'> {
  const toDevice = invertRotation(attitude);
  return {
    accelerationMps2: rotateVector([0, 0, GRAVITY_MPS2], toDevice),
    magneticFieldUt: rotateVector(
      [interferenceUt, horizontalUt, -downUt],
      toDevice,
    ),
  };
}
