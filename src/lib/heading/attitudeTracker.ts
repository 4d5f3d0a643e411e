import { vec3 } from 'gl-matrix';

import { toDegrees } from '~/lib/geo/angles';

import { createMotionClassifier } from './motionClassifier';
import { getLowPassGain } from './smoothing';
import type { Vector3 } from './types';
import {
  addScaledVector,
  combineRotations,
  createRotation,
  getCrossProduct,
  getRotationBetween,
  integrateRotationRate,
  interpolateVectors,
  invertRotation,
  normalizeVector,
  rotateVector,
  type Quaternion,
} from './vectors';

export const LEVELLED_UP: Vector3 = [0, 0, 1];

// The tilt time constants apply to both the gravity filter and the tilt correction.
/** Long enough for the accelerations of steps and of short waves to cancel. */
const MOVING_TILT_TIME_CONSTANT_S = 2;
/** At rest the accelerometer measures gravity alone. */
const REST_TILT_TIME_CONSTANT_S = 0.5;
/** Several times REST_TILT_TIME_CONSTANT_S, so that the bias estimate does not oscillate. */
const BIAS_TIME_CONSTANT_S = 3;

interface Levelling {
  attitude: Quaternion;
  /** The angle between the filtered gravity and the estimated vertical. */
  tiltErrorDeg: number;
}

/**
 * Integrates the gyroscope into a rotation from device coordinates to the levelled frame, whose z
 * axis is up and whose yaw is arbitrary. The magnetometer has no part in it, so that a magnet
 * cannot change the tilt.
 */
export function createAttitudeTracker(firstAccelerationMps2: Vector3) {
  const motionClassifier = createMotionClassifier();
  let attitude = getRotationBetween(firstAccelerationMps2, LEVELLED_UP);
  /** In the levelled frame, where filtering it does not delay the response to a rotation. */
  let gravityMps2 = rotateVector(firstAccelerationMps2, attitude);
  let biasRadS: Vector3 = [0, 0, 0];
  let sampleCount = 0;
  let elapsedS = 0;

  /** Returns the axis about which the levelled frame is tilted, scaled by the angle. */
  function measureTiltError(levelledMps2: Vector3, gain: number): Vector3 {
    gravityMps2 = interpolateVectors(gravityMps2, levelledMps2, gain);
    return getCrossProduct(normalizeVector(gravityMps2), LEVELLED_UP);
  }

  function correctTilt(errorRad: Vector3, gain: number) {
    const correction = createRotation(errorRad, gain);
    attitude = combineRotations(attitude, correction);
    gravityMps2 = rotateVector(gravityMps2, correction);
  }

  /** At rest, a tilt error that keeps returning is the bias about the horizontal axes. */
  function correctBias(errorRad: Vector3, gain: number) {
    biasRadS = addScaledVector(
      biasRadS,
      rotateVector(errorRad, invertRotation(attitude)),
      -gain / BIAS_TIME_CONSTANT_S,
    );
  }

  return {
    /** Returns null if the attitude is lost, after which the tracker must be replaced. */
    addSample(
      accelerationMps2: Vector3,
      rotationRateRadS: Vector3,
      intervalS: number,
    ): Levelling | null {
      const rateRadS = addScaledVector(rotationRateRadS, biasRadS, -1);
      attitude = combineRotations(
        integrateRotationRate(rateRadS, intervalS),
        attitude,
      );
      const levelledMps2 = rotateVector(accelerationMps2, attitude);
      const motion = motionClassifier.addSample(
        levelledMps2,
        rotationRateRadS,
        intervalS,
      );
      if (motion === 'misaligned') return null;
      const isAtRest = motion === 'resting';

      sampleCount += 1;
      elapsedS += intervalS;
      if (!isAtRest && elapsedS < MOVING_TILT_TIME_CONSTANT_S) {
        // The first sample may include a jolt, so start from the plain mean of all samples.
        correctTilt(measureTiltError(levelledMps2, 1 / sampleCount), 1);
        return { attitude, tiltErrorDeg: 0 };
      }

      const gain = getLowPassGain(
        intervalS,
        isAtRest ? REST_TILT_TIME_CONSTANT_S : MOVING_TILT_TIME_CONSTANT_S,
      );
      const errorRad = measureTiltError(levelledMps2, gain);
      if (isAtRest) correctBias(errorRad, gain);
      correctTilt(errorRad, gain);
      return { attitude, tiltErrorDeg: toDegrees(vec3.length(errorRad)) };
    },
  };
}
