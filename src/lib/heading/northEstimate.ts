import { getShortestTurnDeg } from '~/lib/geo/angles';

import { createDriftingAngleFilter } from './driftingAngleFilter';
import { createFieldMean } from './fieldMean';
import { createFieldWeighting, getOutlierWeight } from './fieldWeight';
import { getDeflectionDeg, getModelErrorDeg } from './interference';
import { createRunningMean } from './smoothing';
import type { LevelledMagneticField, NorthMeasurement } from './types';

/** An innovation within this many standard deviations may be the estimate's own error, which has heavy tails. */
const INNOVATION_DEVIATION_COUNT = 10;
/** Walking stays below it. A vehicle that accelerates exceeds it, and a wrong tilt deflects the azimuth. */
const TILT_ERROR_SCALE_DEG = 2;

/** With the other terms, this covers 90% of the error. */
const ACCURACY_DEVIATION_COUNT = 1.5;
/** Without a model, a constant disturbance cannot be detected. */
const UNCHECKED_ERROR_UT = 3;
const RMS_INNOVATION_TIME_CONSTANT_S = 10;

/**
 * Estimates the azimuth of magnetic north in the levelled frame, and its accuracy. The innovation is
 * the angle from the estimate to a measurement.
 */
export function createNorthEstimate(firstMeasurement: NorthMeasurement) {
  const filter = createDriftingAngleFilter(firstMeasurement.azimuthDeg);
  const acceptedField = createFieldMean(firstMeasurement.field);
  const squaredInnovation = createRunningMean(RMS_INNOVATION_TIME_CONSTANT_S);
  const fieldWeighting = createFieldWeighting();

  return {
    getAzimuthDeg: filter.getAngleDeg,
    /** The weighted mean of the fields from which the estimate was made. */
    getAcceptedField: acceptedField.getField,
    predictAzimuth: filter.predictAngle,

    getAccuracyDeg: (expectedField: LevelledMagneticField | null) =>
      Math.hypot(
        ACCURACY_DEVIATION_COUNT * filter.getStandardDeviationDeg(),
        Math.sqrt(squaredInnovation.getMean()),
        expectedField
          ? getModelErrorDeg(acceptedField.getField(), expectedField)
          : getDeflectionDeg(UNCHECKED_ERROR_UT, acceptedField.getField()),
      ),

    correctAzimuth(
      measurement: NorthMeasurement,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
      isDriftFrozen: boolean,
    ) {
      const { azimuthDeg, field, tiltErrorDeg } = measurement;
      const innovationDeg = getShortestTurnDeg(
        filter.getAngleDeg(),
        azimuthDeg,
      );
      const innovationScaleDeg =
        INNOVATION_DEVIATION_COUNT * filter.getStandardDeviationDeg();
      const fieldWeight = fieldWeighting.addMeasurement(
        measurement,
        intervalS,
        expectedField ?? acceptedField.getField(),
      );
      const weight =
        fieldWeight *
        getOutlierWeight(innovationDeg, innovationScaleDeg) *
        getOutlierWeight(tiltErrorDeg, TILT_ERROR_SCALE_DEG);

      squaredInnovation.addValue(innovationDeg ** 2, intervalS, fieldWeight);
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
