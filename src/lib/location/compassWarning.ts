import { isCompassUnreliable } from '~/lib/heading/interference';
import type {
  HeadingEstimate,
  LevelledMagneticField,
} from '~/lib/heading/types';

export type CompassWarning = 'pole' | 'calibration' | 'interference';

/** The estimator cannot observe these two faults, so each sets a lower bound on the accuracy. */
const MIN_ACCURACIES_DEG = {
  // The World Magnetic Model gives no error bound in its blackout zone.
  pole: 90,
  // iOS reports "low" accuracy from 35° of uncertainty.
  calibration: 35,
  interference: 0,
};

/** Returns the warning of the highest priority, or null. */
export function getCompassWarning(
  { hasInterference }: HeadingEstimate,
  expectedField: LevelledMagneticField | null,
  needsCalibration: boolean,
): CompassWarning | null {
  if (expectedField && isCompassUnreliable(expectedField)) return 'pole';
  // An uncalibrated sensor also reads a wrong field strength, so its remedy comes first.
  if (needsCalibration) return 'calibration';
  return hasInterference ? 'interference' : null;
}

export function limitAccuracy(
  estimate: HeadingEstimate,
  warning: CompassWarning | null,
): HeadingEstimate {
  if (warning === null) return estimate;

  const accuracyDeg = Math.max(
    estimate.accuracyDeg,
    MIN_ACCURACIES_DEG[warning],
  );
  return { ...estimate, accuracyDeg };
}
