import { getShortestTurnDeg } from '~/lib/geo/angles';

import { createDriftingAngleFilter } from './driftingAngleFilter';
import { differsFromModel, getFieldDistanceUt } from './interference';
import { getDecayFactor } from './smoothing';
import type { LevelledMagneticField } from './types';

/** A calibrated phone in a building is typically within this distance of the model. */
const DISTANCE_SCALE_UT = 8;
/** A disturbed field can pass through the model's values, so the distance is peak-held. */
const DISTANCE_DECAY_TIME_S = 1;
/** Calibration errors alone deflect the azimuth by up to this angle. */
const ERROR_SCALE_DEG = 20;
/** An error within this many standard deviations may be the estimate's own. */
const ERROR_DEVIATION_COUNT = 3;
/** Walking stays below it. A vehicle that accelerates exceeds it, and a wrong tilt deflects the azimuth. */
const TILT_ERROR_SCALE_DEG = 1.5;

/** A smaller disagreement is left to the filter, which still gives it a large weight. */
const RESTART_ERROR_DEG = 15;
/** Longer than it takes to walk past a disturbance. */
const SHORT_RESTART_DELAY_S = 3;
/** Bounds the time for which the heading contradicts the magnetometer without a warning. */
const LONG_RESTART_DELAY_S = 30;
/** Three times a magnetometer's noise. */
const UNCHANGED_FIELD_DISTANCE_UT = 2;
/** About the period that the filter's estimate depends on. */
const ACCEPTED_FIELD_TIME_CONSTANT_S = 20;

/** Returns 1 for a zero `deviation`, 1/4 at `scale`, and falls with the fourth power beyond. */
function getWeight(deviation: number, scale: number): number {
  return 1 / (1 + (deviation / scale) ** 2) ** 2;
}

/** The weighted mean of the fields from which the estimate was made. */
function createAcceptedFieldMean(firstField: LevelledMagneticField) {
  const mean = { ...firstField };
  let weightSum = 0;

  return {
    getField: (): LevelledMagneticField => mean,

    addField(field: LevelledMagneticField, weight: number, intervalS: number) {
      weightSum *= getDecayFactor(intervalS, ACCEPTED_FIELD_TIME_CONSTANT_S);
      weightSum += weight;
      const gain = weight / weightSum;
      mean.horizontalUt += (field.horizontalUt - mean.horizontalUt) * gain;
      mean.downUt += (field.downUt - mean.downUt) * gain;
    },
  };
}

/** Returns how long `field` must disagree with the estimate before it replaces the estimate. */
function getRestartDelayS(
  field: LevelledMagneticField,
  acceptedField: LevelledMagneticField,
  expectedField: LevelledMagneticField | null,
): number {
  // A magnet rarely changes the azimuth alone, so the gyroscope has missed a rotation.
  const isUnchanged =
    getFieldDistanceUt(field, acceptedField) < UNCHANGED_FIELD_DISTANCE_UT;
  // The estimate was made inside a disturbance, which has now cleared.
  const isTwiceAsCloseToModel =
    expectedField !== null &&
    2 * getFieldDistanceUt(field, expectedField) <
      getFieldDistanceUt(acceptedField, expectedField);

  if (isUnchanged || isTwiceAsCloseToModel) return SHORT_RESTART_DELAY_S;
  return differsFromModel(field, expectedField)
    ? Infinity
    : LONG_RESTART_DELAY_S;
}

interface NorthMeasurement {
  /** The direction of the horizontal field in the levelled frame, clockwise from its y axis. */
  azimuthDeg: number;
  field: LevelledMagneticField;
  tiltErrorDeg: number;
}

function createEstimate({ azimuthDeg, field }: NorthMeasurement) {
  return {
    north: createDriftingAngleFilter(azimuthDeg),
    acceptedField: createAcceptedFieldMean(field),
    /** The elapsed fraction of the restart delay. */
    restartProgress: 0,
  };
}

/**
 * Tracks the azimuth of magnetic north in the levelled frame. A measurement counts for less the
 * further its field is from the model's, the further its azimuth is from the estimate, and the
 * larger the tilt error. Without a model, the fields accepted so far are the reference.
 */
export function createNorthTracker() {
  let estimate: ReturnType<typeof createEstimate> | null = null;
  let peakDistanceUt = 0;

  return {
    /** Returns the azimuth of north, in degrees. */
    addMeasurement(
      measurement: NorthMeasurement,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
    ): number {
      if (estimate === null || estimate.restartProgress >= 1) {
        estimate = createEstimate(measurement);
      }
      const { azimuthDeg, field, tiltErrorDeg } = measurement;
      const { north, acceptedField } = estimate;

      north.predictAngle(intervalS);
      const errorDeg = getShortestTurnDeg(north.getAngleDeg(), azimuthDeg);

      if (Math.abs(errorDeg) > RESTART_ERROR_DEG) {
        estimate.restartProgress +=
          intervalS /
          getRestartDelayS(field, acceptedField.getField(), expectedField);
      } else {
        estimate.restartProgress = 0;
      }

      peakDistanceUt = Math.max(
        getFieldDistanceUt(field, expectedField ?? acceptedField.getField()),
        peakDistanceUt * getDecayFactor(intervalS, DISTANCE_DECAY_TIME_S),
      );
      const errorScaleDeg = Math.hypot(
        ERROR_SCALE_DEG,
        ERROR_DEVIATION_COUNT * north.getStandardDeviationDeg(),
      );
      const fieldWeight = getWeight(peakDistanceUt, DISTANCE_SCALE_UT);
      const weight =
        fieldWeight *
        getWeight(errorDeg, errorScaleDeg) *
        getWeight(tiltErrorDeg, TILT_ERROR_SCALE_DEG);

      // A disturbance that changes along the route resembles drift, so it changes the drift less.
      north.correctAngle(azimuthDeg, weight * intervalS, fieldWeight);
      acceptedField.addField(field, weight, intervalS);
      return north.getAngleDeg();
    },
  };
}
