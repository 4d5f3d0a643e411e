import { getShortestTurnDeg } from '~/lib/geo/angles';

import {
  differsFromModel,
  getFieldDistanceUt,
  isOutOfRange,
} from './interference';
import type { LevelledMagneticField, NorthMeasurement } from './types';

/** Three times a magnetometer's noise. */
const UNCHANGED_FIELD_DISTANCE_UT = 2;
/** A calibration error can bring a disturbed field this much closer to the model by chance. */
const MIN_IMPROVEMENT_UT = 3;
/** Longer than it takes to walk past a disturbance. */
const SHORT_RESTART_DELAY_S = 3;
/** Bounds the time for which the heading depends on the gyroscope alone. */
const LONG_RESTART_DELAY_S = 30;
/** Within this angle of its previous direction, the field has returned. */
const MAX_RETURNED_DEG = 5;
/** Of acceleration, which is about 15 s of walking. A local disturbance is not uniform that far. */
const CONFIRMING_MOVEMENT_S = 5;

/** A rotation of the field that the gyroscope did not measure. Either direction may be north. */
export interface Disagreement {
  /** The accepted field before the rotation. */
  previousField: LevelledMagneticField;
  /** The angle by which the estimate has since followed the field. */
  correctionDeg: number;
  /** The duration of movement in which the field has agreed with the estimate. */
  movementS: number;
}

function hasFieldReturned(
  { correctionDeg }: Disagreement,
  innovationDeg: number,
): boolean {
  return (
    Math.abs(getShortestTurnDeg(-correctionDeg, innovationDeg)) <
    MAX_RETURNED_DEG
  );
}

function isUnchanged(a: LevelledMagneticField, b: LevelledMagneticField) {
  return getFieldDistanceUt(a, b) < UNCHANGED_FIELD_DISTANCE_UT;
}

/** Whether `field` alone is in the Earth's range, or is three times as close to `referenceField`. */
function isMorePlausible(
  field: LevelledMagneticField,
  otherField: LevelledMagneticField,
  referenceField: LevelledMagneticField | null,
): boolean {
  if (isOutOfRange(field)) return false;
  if (referenceField === null) return isOutOfRange(otherField);
  return (
    3 * getFieldDistanceUt(field, referenceField) <
    getFieldDistanceUt(otherField, referenceField)
  );
}

/** Returns how long `field` must disagree with the estimate before it replaces the estimate. */
export function getRestartDelayS(
  disagreement: Disagreement,
  innovationDeg: number,
  { field, isCarried }: NorthMeasurement,
  acceptedField: LevelledMagneticField,
  expectedField: LevelledMagneticField | null,
): number {
  // Along a route, the field meets these two conditions by chance.
  if (!isCarried) {
    // A magnet rarely changes the azimuth alone, so the gyroscope has missed a rotation.
    if (isUnchanged(field, acceptedField)) return SHORT_RESTART_DELAY_S;

    // The estimate was made inside a disturbance, which has now cleared.
    if (hasFieldReturned(disagreement, innovationDeg))
      return SHORT_RESTART_DELAY_S;
  }

  const { previousField } = disagreement;
  const referenceField =
    expectedField ?? (isOutOfRange(previousField) ? null : previousField);
  if (isMorePlausible(field, acceptedField, referenceField))
    return SHORT_RESTART_DELAY_S;

  return isOutOfRange(field) || differsFromModel(field, expectedField)
    ? Infinity
    : LONG_RESTART_DELAY_S;
}

/** Whether there is evidence that an estimate made from `acceptedField` points north. */
export function isResolved(
  disagreement: Disagreement,
  innovationDeg: number,
  acceptedField: LevelledMagneticField,
  expectedField: LevelledMagneticField | null,
): boolean {
  const { previousField, correctionDeg, movementS } = disagreement;
  const hasReturned =
    Math.abs(correctionDeg) < MAX_RETURNED_DEG &&
    hasFieldReturned(disagreement, innovationDeg);
  const hasImproved =
    isMorePlausible(acceptedField, previousField, expectedField) &&
    getFieldDistanceUt(acceptedField, previousField) > MIN_IMPROVEMENT_UT;

  return hasReturned || hasImproved || movementS > CONFIRMING_MOVEMENT_S;
}

/** Whether `field`, the first after a gap, is still the disturbed `lastField`. */
export function isSameDisturbance(
  { previousField }: Disagreement,
  field: LevelledMagneticField,
  lastField: LevelledMagneticField,
): boolean {
  return (
    isUnchanged(field, lastField) &&
    getFieldDistanceUt(field, lastField) <
      getFieldDistanceUt(field, previousField)
  );
}
