import { getShortestTurnDeg } from '~/lib/geo/angles';

import { createDriftingAngleFilter } from './driftingAngleFilter';
import { createFieldMean } from './fieldMean';
import { getFieldDistanceUt, getModelErrorDeg } from './interference';
import { createRunningMean, getDecayFactor } from './smoothing';
import type { LevelledMagneticField, Vector3 } from './types';

/** A calibrated phone in a building is typically within this distance of the model. */
const DISTANCE_SCALE_UT = 8;
/** A disturbed field can pass through the model's values, so the distance is peak-held. */
const DISTANCE_DECAY_TIME_S = 1;
/** The Earth's field is constant in the levelled frame, up to this much noise and sensor latency. */
const CHANGE_TOLERANCE_UT = 3;
const CHANGE_TIME_CONSTANT_S = 0.5;
/** Calibration errors alone deflect the azimuth by up to this angle. */
const INNOVATION_SCALE_DEG = 20;
/** An innovation within this many standard deviations may be the estimate's own error. */
const INNOVATION_DEVIATION_COUNT = 3;
/** Walking stays below it. A vehicle that accelerates exceeds it, and a wrong tilt deflects the azimuth. */
const TILT_ERROR_SCALE_DEG = 2;

/** 1.64 would cover 90% of a normal error, but the filter treats correlated errors as independent. */
const ACCURACY_DEVIATION_COUNT = 2;
const RMS_INNOVATION_TIME_CONSTANT_S = 10;
const MEAN_INNOVATION_TIME_CONSTANT_S = 3;

export interface NorthMeasurement {
  /** The magnetic field in the levelled frame. */
  vectorUt: Vector3;
  /** The direction of its horizontal component, clockwise from the frame's y axis. */
  azimuthDeg: number;
  field: LevelledMagneticField;
  tiltErrorDeg: number;
  isAccelerating: boolean;
}

/** Returns 1 for a zero `deviation`, 1/4 at `scale`, and falls with the fourth power beyond. */
function getWeight(deviation: number, scale: number): number {
  return 1 / (1 + (deviation / scale) ** 2) ** 2;
}

/** Measures the peak-held distance of a vector from its own recent mean. */
function createChangeMeter() {
  const meanX = createRunningMean(CHANGE_TIME_CONSTANT_S);
  const meanY = createRunningMean(CHANGE_TIME_CONSTANT_S);
  const meanZ = createRunningMean(CHANGE_TIME_CONSTANT_S);
  let peakUt = 0;

  return {
    addVector([x, y, z]: Vector3, intervalS: number): number {
      meanX.addValue(x, intervalS);
      meanY.addValue(y, intervalS);
      meanZ.addValue(z, intervalS);
      peakUt = Math.max(
        Math.hypot(
          x - meanX.getMean(),
          y - meanY.getMean(),
          z - meanZ.getMean(),
        ),
        peakUt * getDecayFactor(intervalS, CHANGE_TIME_CONSTANT_S),
      );
      return peakUt;
    },
  };
}

/**
 * Estimates the azimuth of magnetic north in the levelled frame, and its accuracy. The innovation is
 * the angle from the estimate to a measurement.
 */
export function createNorthEstimate(firstMeasurement: NorthMeasurement) {
  const filter = createDriftingAngleFilter(firstMeasurement.azimuthDeg);
  const acceptedField = createFieldMean(firstMeasurement.field);
  const squaredInnovation = createRunningMean(RMS_INNOVATION_TIME_CONSTANT_S);
  const innovation = createRunningMean(MEAN_INNOVATION_TIME_CONSTANT_S);
  const changeMeter = createChangeMeter();
  let peakDistanceUt = 0;

  return {
    getAzimuthDeg: filter.getAngleDeg,
    /** The weighted mean of the fields from which the estimate was made. */
    getAcceptedField: acceptedField.getField,
    predictAzimuth: filter.predictAngle,

    getAccuracyDeg: (expectedField: LevelledMagneticField | null) =>
      Math.hypot(
        ACCURACY_DEVIATION_COUNT * filter.getStandardDeviationDeg(),
        Math.sqrt(squaredInnovation.getMean()),
        innovation.getMean(),
        expectedField
          ? getModelErrorDeg(acceptedField.getField(), expectedField)
          : 0,
      ),

    correctAzimuth(
      { vectorUt, azimuthDeg, field, tiltErrorDeg }: NorthMeasurement,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
      isDriftFrozen: boolean,
    ) {
      const innovationDeg = getShortestTurnDeg(
        filter.getAngleDeg(),
        azimuthDeg,
      );
      const innovationScaleDeg = Math.hypot(
        INNOVATION_SCALE_DEG,
        INNOVATION_DEVIATION_COUNT * filter.getStandardDeviationDeg(),
      );
      peakDistanceUt = Math.max(
        getFieldDistanceUt(field, expectedField ?? acceptedField.getField()),
        peakDistanceUt * getDecayFactor(intervalS, DISTANCE_DECAY_TIME_S),
      );
      const excessChangeUt = Math.max(
        0,
        changeMeter.addVector(vectorUt, intervalS) - CHANGE_TOLERANCE_UT,
      );

      const distanceWeight = getWeight(peakDistanceUt, DISTANCE_SCALE_UT);
      const fieldWeight =
        distanceWeight * getWeight(excessChangeUt, CHANGE_TOLERANCE_UT);
      const weight =
        fieldWeight *
        getWeight(innovationDeg, innovationScaleDeg) *
        getWeight(tiltErrorDeg, TILT_ERROR_SCALE_DEG);

      squaredInnovation.addValue(innovationDeg ** 2, intervalS, distanceWeight);
      innovation.addValue(innovationDeg, intervalS, distanceWeight);
      acceptedField.addField(field, intervalS, weight);
      // A disturbance that changes along the route resembles drift, so it changes the drift less.
      filter.correctAngle(
        azimuthDeg,
        weight * intervalS,
        isDriftFrozen ? 0 : fieldWeight,
      );
    },
  };
}

export type NorthEstimate = ReturnType<typeof createNorthEstimate>;
