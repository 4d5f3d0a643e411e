import { getShortestTurnDeg, toDegrees, toRadians } from '~/lib/geo/angles';

import { getFieldDistanceUt } from './interference';
import { createOrientation, type OrientationFilter } from './orientation';
import { getDecayFactor, getLowPassGain } from './smoothing';
import type { MotionSample, Vector3 } from './types';
import {
  combineRotations,
  getRotationBetween,
  integrateRotationRate,
  interpolateVectors,
  invertRotation,
  rotateVector,
} from './vectors';

const UP: Vector3 = [0, 0, 1];
const GRAVITY_TIME_CONSTANT_S = 2;
const NORTH_TIME_CONSTANT_S = 10;
const HALF_WEIGHT_DISTANCE_UT = 8;
const RESTART_ERROR_DEG = 25;
const RESTART_DELAY_S = 3;

/** The gyroscope carries rotation, the accelerometer defines up and the magnetometer north. */
export function createFusionFilter(
  firstSample: MotionSample,
): OrientationFilter {
  let attitude = getRotationBetween(firstSample.accelerationMps2, UP);
  let gravityMps2 = UP;
  let sampleCount = 0;
  let northDeg = 0;
  let weightSum = 0;
  let disagreementS = 0;

  return {
    addSample(sample, intervalS, expectedField) {
      const rateRadS = sample.rotationRateRadS ?? [0, 0, 0];
      attitude = combineRotations(
        integrateRotationRate(rateRadS, intervalS),
        attitude,
      );
      sampleCount += 1;
      gravityMps2 = interpolateVectors(
        gravityMps2,
        rotateVector(sample.accelerationMps2, attitude),
        Math.max(
          1 / sampleCount,
          getLowPassGain(intervalS, GRAVITY_TIME_CONSTANT_S),
        ),
      );
      const levelling = getRotationBetween(gravityMps2, UP);
      attitude = combineRotations(attitude, levelling);
      gravityMps2 = rotateVector(gravityMps2, levelling);

      const [x, y, z] = rotateVector(sample.magneticFieldUt, attitude);
      const field = { horizontalUt: Math.hypot(x, y), downUt: -z };
      const distanceUt = expectedField
        ? getFieldDistanceUt(field, expectedField)
        : 0;
      const weight = (1 + (distanceUt / HALF_WEIGHT_DISTANCE_UT) ** 2) ** -2;
      const errorDeg = getShortestTurnDeg(
        northDeg,
        toDegrees(Math.atan2(x, y)),
      );
      const disagrees = weight > 0.5 && Math.abs(errorDeg) > RESTART_ERROR_DEG;
      disagreementS = disagrees ? disagreementS + intervalS : 0;
      if (disagreementS > RESTART_DELAY_S) weightSum = 0;
      weightSum =
        weightSum * getDecayFactor(intervalS, NORTH_TIME_CONSTANT_S) + weight;
      northDeg += (errorDeg * weight) / weightSum;

      const toDevice = invertRotation(attitude);
      const northRad = toRadians(northDeg);
      return createOrientation(
        rotateVector(UP, toDevice),
        rotateVector([Math.sin(northRad), Math.cos(northRad), 0], toDevice),
      );
    },
  };
}
