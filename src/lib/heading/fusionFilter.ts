import { toDegrees, toRadians } from '~/lib/geo/angles';

import { createAttitudeTracker, LEVELLED_UP } from './attitudeTracker';
import { createNorthTracker } from './northTracker';
import {
  createOrientation,
  type Orientation,
  type OrientationFilter,
} from './orientation';
import type { LevelledMagneticField, MotionSample } from './types';
import { invertRotation, rotateVector } from './vectors';

/** The gyroscope carries rotation, the accelerometer defines up and the magnetometer north. */
export function createFusionFilter(
  firstSample: MotionSample,
): OrientationFilter {
  let attitudeTracker = createAttitudeTracker(firstSample.accelerationMps2);
  let northTracker = createNorthTracker();

  function addSample(
    sample: MotionSample,
    intervalS: number,
    expectedField: LevelledMagneticField | null,
  ): Orientation {
    const levelling = attitudeTracker.addSample(
      sample.accelerationMps2,
      sample.rotationRateRadS ?? [0, 0, 0],
      intervalS,
    );
    if (levelling === null) {
      // North was relative to the lost attitude, so both restart with this as their first sample.
      attitudeTracker = createAttitudeTracker(sample.accelerationMps2);
      northTracker = createNorthTracker();
      return addSample(sample, 0, expectedField);
    }

    const { attitude, tiltErrorDeg } = levelling;
    const [x, y, z] = rotateVector(sample.magneticFieldUt, attitude);
    const measurement = {
      azimuthDeg: toDegrees(Math.atan2(x, y)),
      field: { horizontalUt: Math.hypot(x, y), downUt: -z },
      tiltErrorDeg,
    };
    const northRad = toRadians(
      northTracker.addMeasurement(measurement, intervalS, expectedField),
    );

    const toDevice = invertRotation(attitude);
    return createOrientation(
      rotateVector(LEVELLED_UP, toDevice),
      rotateVector([Math.sin(northRad), Math.cos(northRad), 0], toDevice),
    );
  }

  return { addSample };
}
