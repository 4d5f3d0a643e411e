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

function isOutOfRange(field: LevelledMagneticField, marginUt = 0): boolean {
  const strengthUt = Math.hypot(field.horizontalUt, field.downUt);
  return (
    strengthUt < MIN_STRENGTH_UT + marginUt ||
    strengthUt > MAX_STRENGTH_UT - marginUt
  );
}

export function createInterferenceDetector() {
  let hasInterference = false;
  /** How long the field has contradicted hasInterference. */
  let contradictionS = 0;

  return {
    /** Returns whether to warn of interference. */
    addField(
      field: LevelledMagneticField,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
    ): boolean {
      const marginUt = hasInterference ? HYSTERESIS_UT : 0;
      const isDisturbed =
        isOutOfRange(field, marginUt) ||
        differsFromModel(field, expectedField, marginUt);

      contradictionS =
        isDisturbed === hasInterference ? 0 : contradictionS + intervalS;
      if (contradictionS >= DEBOUNCE_S || isOutOfRange(field)) {
        hasInterference = isDisturbed;
        contradictionS = 0;
      }
      return hasInterference;
    },
  };
}
