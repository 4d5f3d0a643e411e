import { vec3 } from 'gl-matrix';

import { toDegrees } from '~/lib/geo/angles';

import { createFieldMean } from './fieldMean';
import {
  differsFromModel,
  getDeflectionDeg,
  getFieldDistanceUt,
  getModelErrorDeg,
  isOutOfRange,
} from './interference';
import { isAccelerating } from './motionClassifier';
import {
  createOrientation,
  levelMagneticField,
  type OrientationFilter,
} from './orientation';
import { createRunningMean } from './smoothing';
import type { LevelledMagneticField, MotionSample } from './types';
import { getCrossProduct, interpolateVectors } from './vectors';

const ALPHA = 0.15;
/** ALPHA applies per this interval, so that the response is the same at every sample rate. */
const ALPHA_INTERVAL_S = 0.02;

/** Spans a pair of steps. */
const RESIDUAL_TIME_CONSTANT_S = 1;
/** The calibration error that the fusion averages over poses, and this filter does not. */
const UNAVERAGED_ERROR_UT = 3;
/** Long enough to average out a jolt in the first samples. */
const REFERENCE_SETTLING_S = 1;

/**
 * The substitute for the model without a fix: the first plausible field. It adapts only while the
 * device moves, so that a magnet beside a resting device never becomes the reference.
 */
function createReferenceField() {
  let mean: ReturnType<typeof createFieldMean> | null = null;
  let elapsedS = 0;

  return {
    addField(
      field: LevelledMagneticField,
      intervalS: number,
      isMoving: boolean,
    ): LevelledMagneticField {
      if (
        !isOutOfRange(field) &&
        (isMoving || elapsedS < REFERENCE_SETTLING_S)
      ) {
        mean ??= createFieldMean(field);
        mean.addField(field, intervalS);
        elapsedS += intervalS;
      }
      return mean?.getField() ?? field;
    },
  };
}

/**
 * A tilt-compensated compass without a gyroscope. It smooths the two vectors rather than the
 * angle, which is discontinuous at north.
 */
export function createLowPassFilter(
  firstSample: MotionSample,
): OrientationFilter {
  let gravityMps2 = firstSample.accelerationMps2;
  let fieldUt = firstSample.magneticFieldUt;
  const squaredResidual = createRunningMean(RESIDUAL_TIME_CONSTANT_S);
  const reference = createReferenceField();

  return {
    addSample({ accelerationMps2, magneticFieldUt }, intervalS, expectedField) {
      const gain = 1 - (1 - ALPHA) ** (intervalS / ALPHA_INTERVAL_S);
      gravityMps2 = interpolateVectors(gravityMps2, accelerationMps2, gain);
      fieldUt = interpolateVectors(fieldUt, magneticFieldUt, gain);
      const orientation = createOrientation(gravityMps2, fieldUt);

      // The angle to the unfiltered sample measures both the noise and the filter's lag.
      const residualRad = vec3.angle(
        orientation.east,
        getCrossProduct(magneticFieldUt, accelerationMps2),
      );
      squaredResidual.addValue(toDegrees(residualRad) ** 2, intervalS);

      const field = levelMagneticField(fieldUt, orientation.up);
      const referenceField =
        expectedField ??
        reference.addField(field, intervalS, isAccelerating(accelerationMps2));
      // The eastward error is unobservable, and taken to be as large as the other two components'.
      const eastErrorUt =
        UNAVERAGED_ERROR_UT + getFieldDistanceUt(field, referenceField);

      return {
        orientation,
        accuracyDeg: Math.hypot(
          Math.sqrt(squaredResidual.getMean()),
          getDeflectionDeg(eastErrorUt, referenceField),
          getModelErrorDeg(field, referenceField),
        ),
        hasFieldChanged:
          expectedField === null && differsFromModel(field, referenceField),
      };
    },
  };
}
