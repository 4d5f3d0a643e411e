import { toDegrees, toRadians } from '~/lib/geo/angles';

import { createAttitudeTracker, LEVELLED_UP } from './attitudeTracker';
import { createCarryDetector, isAccelerating } from './motionClassifier';
import type { NorthTracker } from './northTracker';
import {
  createOrientation,
  type FilterOutput,
  type OrientationFilter,
} from './orientation';
import type { LevelledMagneticField, MotionSample } from './types';
import { invertRotation, rotateVector } from './vectors';

/** The gyroscope carries rotation, the accelerometer defines up and the magnetometer north. */
export function createFusionFilter(
  firstSample: MotionSample,
  northTracker: NorthTracker,
): OrientationFilter {
  let attitudeTracker = createAttitudeTracker(firstSample.accelerationMps2);
  const carryDetector = createCarryDetector();
  northTracker.resetFrame();

  function addSample(
    sample: MotionSample,
    intervalS: number,
    expectedField: LevelledMagneticField | null,
  ): FilterOutput {
    const rotationRateRadS = sample.rotationRateRadS ?? [0, 0, 0];
    const levelling = attitudeTracker.addSample(
      sample.accelerationMps2,
      rotationRateRadS,
      intervalS,
    );
    if (levelling === null) {
      // North was relative to the lost attitude, so both restart with this as their first sample.
      attitudeTracker = createAttitudeTracker(sample.accelerationMps2);
      northTracker.resetFrame();
      return addSample(sample, 0, expectedField);
    }

    const { attitude, tiltErrorDeg } = levelling;
    const vectorUt = rotateVector(sample.magneticFieldUt, attitude);
    const [x, y, z] = vectorUt;
    const measurement = {
      vectorUt,
      azimuthDeg: toDegrees(Math.atan2(x, y)),
      field: { horizontalUt: Math.hypot(x, y), downUt: -z },
      tiltErrorDeg,
      isCarried: carryDetector.addRotationRate(rotationRateRadS, intervalS),
      isAccelerating: isAccelerating(sample.accelerationMps2),
    };
    const { northDeg, accuracyDeg, hasFieldChanged } =
      northTracker.addMeasurement(measurement, intervalS, expectedField);

    const northRad = toRadians(northDeg);
    const toDevice = invertRotation(attitude);
    const orientation = createOrientation(
      rotateVector(LEVELLED_UP, toDevice),
      rotateVector([Math.sin(northRad), Math.cos(northRad), 0], toDevice),
    );
    return { orientation, accuracyDeg, hasFieldChanged };
  }

  return { addSample };
}
