import { toDegrees } from '~/lib/geo/angles';

import type { LevelledMagneticField } from './types';

// The Earth's field is between about 22 and 67 µT everywhere.
const MIN_STRENGTH_UT = 20;
const MAX_STRENGTH_UT = 70;
/** Above the calibration error of a phone, which is a few µT. */
const MAX_MODEL_DISTANCE_UT = 10;
/** A warning clears only this far inside the limits: twice a magnetometer's noise. */
const HYSTERESIS_UT = 1;
/** The delay of every change of the warning, except that a strength out of range raises it at once. */
const DEBOUNCE_S = 1;
/** The horizontal component of a calibrated phone's field is within this distance of the model's. */
const HORIZONTAL_TOLERANCE_UT = 3;
/** An eastward error, which alone deflects the field, changes its strength by far less than its size. */
const EAST_ERROR_PER_HORIZONTAL_ERROR = 3;
/** The World Magnetic Model's "blackout zone" around each magnetic pole. */
const MIN_RELIABLE_HORIZONTAL_UT = 2;

/** Whether the model's `field` is too close to vertical to define north. */
export function isCompassUnreliable(field: LevelledMagneticField): boolean {
  return field.horizontalUt < MIN_RELIABLE_HORIZONTAL_UT;
}

export function getFieldDistanceUt(
  a: LevelledMagneticField,
  b: LevelledMagneticField,
): number {
  return Math.hypot(a.horizontalUt - b.horizontalUt, a.downUt - b.downUt);
}

/** Returns the angle by which `errorUt` across the horizontal component deflects `field`. */
export function getDeflectionDeg(
  errorUt: number,
  field: LevelledMagneticField,
): number {
  return toDegrees(Math.atan2(errorUt, field.horizontalUt));
}

/** Returns the deflection that is likely in a field whose horizontal strength differs from the model's. */
export function getModelErrorDeg(
  field: LevelledMagneticField,
  expectedField: LevelledMagneticField,
): number {
  const errorUt = Math.abs(field.horizontalUt - expectedField.horizontalUt);
  const excessUt = Math.max(0, errorUt - HORIZONTAL_TOLERANCE_UT);
  return getDeflectionDeg(
    EAST_ERROR_PER_HORIZONTAL_ERROR * excessUt,
    expectedField,
  );
}

/** Whether `field` is further from the model than a calibration error explains. */
export function differsFromModel(
  field: LevelledMagneticField,
  expectedField: LevelledMagneticField | null,
  marginUt = 0,
): boolean {
  return (
    expectedField !== null &&
    getFieldDistanceUt(field, expectedField) > MAX_MODEL_DISTANCE_UT - marginUt
  );
}

export function isOutOfRange(
  field: LevelledMagneticField,
  marginUt = 0,
): boolean {
  const strengthUt = Math.hypot(field.horizontalUt, field.downUt);
  return (
    strengthUt < MIN_STRENGTH_UT + marginUt ||
    strengthUt > MAX_STRENGTH_UT - marginUt
  );
}

export function createInterferenceDetector() {
  let hasInterference = false;
  /** The time for which the undebounced result has differed from hasInterference. */
  let debounceElapsedS = 0;

  return {
    /** Returns whether to warn of interference. */
    addField(
      field: LevelledMagneticField,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
      hasFieldChanged: boolean,
    ): boolean {
      const marginUt = hasInterference ? HYSTERESIS_UT : 0;
      const isDisturbed =
        hasFieldChanged ||
        isOutOfRange(field, marginUt) ||
        differsFromModel(field, expectedField, marginUt);

      debounceElapsedS =
        isDisturbed === hasInterference ? 0 : debounceElapsedS + intervalS;
      if (debounceElapsedS >= DEBOUNCE_S || isOutOfRange(field)) {
        hasInterference = isDisturbed;
        debounceElapsedS = 0;
      }
      return hasInterference;
    },
  };
}
