import { createRunningMean, getDecayFactor } from './smoothing';
import type { LevelledMagneticField, NorthMeasurement, Vector3 } from './types';

/** A vertical error does not deflect the azimuth. It only suggests a horizontal one. */
const DOWN_ERROR_FACTOR = 1 / 3;
/** A disturbed field can pass through the reference's values, so the mismatch is peak-held. */
const MISMATCH_DECAY_TIME_S = 0.5;
/** The Earth's field is constant in the levelled frame, up to this much noise and sensor latency. */
const CHANGE_TOLERANCE_UT = 3;
const CHANGE_TIME_CONSTANT_S = 0.5;

/** The mismatch that halves the weight of a stationary device's field. */
const STATIONARY_MISMATCH_SCALE_UT = 5;
/** The same for a carried device's field, if it is constant. */
const CARRIED_MISMATCH_SCALE_UT = 0.5;
/** Each µT of change adds this to the square of either scale. */
const DECORRELATION_UT = 2;

/** Returns 1 for a zero `deviation`, 1/4 at `scale`, and falls with the fourth power beyond. */
export function getOutlierWeight(deviation: number, scale: number): number {
  return 1 / (1 + (deviation / scale) ** 2) ** 2;
}

function getMismatchUt(a: LevelledMagneticField, b: LevelledMagneticField) {
  return Math.hypot(
    a.horizontalUt - b.horizontalUt,
    DOWN_ERROR_FACTOR * (a.downUt - b.downUt),
  );
}

/**
 * An error averages out only as fast as the field changes, so along a route a constant mismatch is
 * one measurement repeated. A stationary device needs the repetitions, which measure the drift.
 */
function getMismatchWeight(
  mismatchUt: number,
  changeUt: number,
  isCarried: boolean,
): number {
  const scaleUt = isCarried
    ? CARRIED_MISMATCH_SCALE_UT
    : STATIONARY_MISMATCH_SCALE_UT;
  return (
    1 / (1 + mismatchUt ** 2 / (scaleUt ** 2 + DECORRELATION_UT * changeUt))
  );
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

/** Weights each measurement, from 0 to 1, by the evidence that its field is the Earth's. */
export function createFieldWeighting() {
  const changeMeter = createChangeMeter();
  let peakMismatchUt = 0;

  return {
    addMeasurement(
      {
        vectorUt,
        field,
        isCarried,
      }: Pick<NorthMeasurement, 'vectorUt' | 'field' | 'isCarried'>,
      intervalS: number,
      referenceField: LevelledMagneticField,
    ): number {
      peakMismatchUt = Math.max(
        getMismatchUt(field, referenceField),
        peakMismatchUt * getDecayFactor(intervalS, MISMATCH_DECAY_TIME_S),
      );
      const changeUt = changeMeter.addVector(vectorUt, intervalS);
      const excessChangeUt = Math.max(0, changeUt - CHANGE_TOLERANCE_UT);

      return (
        getMismatchWeight(peakMismatchUt, changeUt, isCarried) *
        getOutlierWeight(excessChangeUt, CHANGE_TOLERANCE_UT)
      );
    },
  };
}
