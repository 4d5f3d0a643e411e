import { vec3 } from 'gl-matrix';

import { toRadians } from '~/lib/geo/angles';

import { createRunningMean } from './smoothing';
import { STANDARD_GRAVITY_MPS2, type Vector3 } from './types';

/**
 * 'resting': the gyroscope is still and the accelerometer agrees with the estimated tilt.
 * 'misaligned': the accelerometer measures gravity alone, far from the estimated vertical, so the
 * gyroscope has missed a rotation.
 */
type Motion = 'moving' | 'resting' | 'misaligned';

/** Above any residual bias. */
const MAX_REST_RATE_RAD_S = toRadians(2);
/** Above an accelerometer's noise and offset. Horizontally it equals a tilt of 3°. */
const ACCELERATION_TOLERANCE_MPS2 = 0.5;
/** A vehicle that deflects gravity by this angle also raises its magnitude past the tolerance. */
const MISALIGNMENT_RAD = toRadians(20);
/** Longer than the pause at each end of a boat's roll. */
const MIN_DURATION_S = 1;

/** Steps exceed it; a hand that is held still and an accelerometer's offset do not. */
const MIN_MOVEMENT_ACCELERATION_MPS2 = 1;
/** Even a slow walk exceeds this mean rate. */
const MIN_CARRIED_RATE_RAD_S = toRadians(5);
const CARRIED_RATE_TIME_CONSTANT_S = 1;

/** Whether the device is changing its position, as opposed to resting or only rotating. */
export function isAccelerating(accelerationMps2: Vector3): boolean {
  const excessMps2 = vec3.length(accelerationMps2) - STANDARD_GRAVITY_MPS2;
  return Math.abs(excessMps2) > MIN_MOVEMENT_ACCELERATION_MPS2;
}

/** Detects the continual small turns of a device that is carried, as opposed to lying or held still. */
export function createCarryDetector() {
  const rateRadS = createRunningMean(CARRIED_RATE_TIME_CONSTANT_S);

  return {
    addRotationRate(rotationRateRadS: Vector3, intervalS: number): boolean {
      rateRadS.addValue(vec3.length(rotationRateRadS), intervalS);
      return rateRadS.getMean() > MIN_CARRIED_RATE_RAD_S;
    },
  };
}

function classifySample(levelledMps2: Vector3, rateRadS: Vector3): Motion {
  const [x, y, z] = levelledMps2;
  const horizontalMps2 = Math.hypot(x, y);

  if (Math.atan2(horizontalMps2, z) > MISALIGNMENT_RAD) {
    const excessMps2 = vec3.length(levelledMps2) - STANDARD_GRAVITY_MPS2;
    return Math.abs(excessMps2) < ACCELERATION_TOLERANCE_MPS2
      ? 'misaligned'
      : 'moving';
  }
  return horizontalMps2 < ACCELERATION_TOLERANCE_MPS2 &&
    vec3.length(rateRadS) < MAX_REST_RATE_RAD_S
    ? 'resting'
    : 'moving';
}

export function createMotionClassifier() {
  let latestMotion: Motion = 'moving';
  let durationS = 0;

  return {
    /** Returns 'moving' unless another class has lasted for MIN_DURATION_S. */
    addSample(
      levelledAccelerationMps2: Vector3,
      rotationRateRadS: Vector3,
      intervalS: number,
    ): Motion {
      const motion = classifySample(levelledAccelerationMps2, rotationRateRadS);
      durationS = motion === latestMotion ? durationS + intervalS : 0;
      latestMotion = motion;
      return durationS >= MIN_DURATION_S ? motion : 'moving';
    },
  };
}
