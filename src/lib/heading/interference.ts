import type { LevelledMagneticField } from './types';

// The Earth's field is between about 22 and 67 µT everywhere.
const MIN_STRENGTH_UT = 20;
const MAX_STRENGTH_UT = 70;
/** Above the calibration error of a phone, which is a few µT. */
const MAX_MODEL_DISTANCE_UT = 10;
/** A warning clears only this far inside the limits: twice a magnetometer's noise. */
const HYSTERESIS_UT = 1;
/** A shorter change, such as passing a lamp post, neither raises nor clears the warning. */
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

/** A flag that follows its input once the input has differed from it for DEBOUNCE_S. */
function createDebouncedFlag(initialValue: boolean) {
  let value = initialValue;
  let differingDurationS = 0;

  return function updateFlag(input: boolean, intervalS: number): boolean {
    differingDurationS = input === value ? 0 : differingDurationS + intervalS;
    if (differingDurationS >= DEBOUNCE_S) {
      value = input;
      differingDurationS = 0;
    }
    return value;
  };
}

export function createInterferenceDetector() {
  const updateFlag = createDebouncedFlag(false);
  let hasInterference = false;

  return {
    /** Returns whether to warn of interference. */
    addField(
      field: LevelledMagneticField,
      intervalS: number,
      expectedField: LevelledMagneticField | null,
    ): boolean {
      const marginUt = hasInterference ? HYSTERESIS_UT : 0;
      const strengthUt = Math.hypot(field.horizontalUt, field.downUt);
      const isOutOfRange =
        strengthUt < MIN_STRENGTH_UT + marginUt ||
        strengthUt > MAX_STRENGTH_UT - marginUt;
      const differsFromModel =
        expectedField !== null &&
        getFieldDistanceUt(field, expectedField) >
          MAX_MODEL_DISTANCE_UT - marginUt;

      hasInterference = updateFlag(isOutOfRange || differsFromModel, intervalS);
      return hasInterference;
    },
  };
}
