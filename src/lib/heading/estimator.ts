import { vec3 } from 'gl-matrix';

import { createFusionFilter } from './fusionFilter';
import { createInterferenceDetector, getDeflectionDeg } from './interference';
import { createLowPassFilter } from './lowPassFilter';
import { createNorthTracker } from './northTracker';
import {
  CAMERA_AXIS,
  getAzimuthDeg,
  getCameraRollDeg,
  getElevationDeg,
  levelMagneticField,
  TOP_EDGE_AXIS,
  type OrientationFilter,
} from './orientation';
import { getNextPose, type Pose } from './pose';
import type {
  HeadingEstimate,
  LevelledMagneticField,
  MotionSample,
} from './types';
import { getCrossProduct, hasDirection } from './vectors';

/** The rotation during a longer gap is unknown. Android's slowest rate has intervals of 0.2 s. */
const MAX_INTERVAL_S = 0.5;
/** The offset that a good calibration leaves. No filter can observe it at rest. */
const CALIBRATION_ERROR_UT = 1;
const MAX_ACCURACY_DEG = 180;

export interface HeadingEstimator {
  /** Sets the world magnetic model's field at the fix, or null without one. Call it at any time. */
  setExpectedMagneticField(field: LevelledMagneticField | null): void;
  /** An invalid sample returns the previous estimate, which is null before the first valid one. */
  addSample(sample: MotionSample): HeadingEstimate | null;
}

function isValidSample(sample: MotionSample): boolean {
  // East is undefined if either vector is zero or not finite, or if they are parallel.
  const east = getCrossProduct(sample.magneticFieldUt, sample.accelerationMps2);
  return (
    hasDirection(east) &&
    Number.isFinite(sample.timestampS) &&
    (sample.rotationRateRadS?.every(Number.isFinite) ?? true)
  );
}

function hasRotationRate(sample: MotionSample): boolean {
  return sample.rotationRateRadS !== null;
}

function isContinuous(previous: MotionSample, next: MotionSample): boolean {
  return (
    Math.abs(next.timestampS - previous.timestampS) <= MAX_INTERVAL_S &&
    hasRotationRate(next) === hasRotationRate(previous)
  );
}

export function createHeadingEstimator(): HeadingEstimator {
  const interferenceDetector = createInterferenceDetector();
  const northTracker = createNorthTracker();
  let expectedField: LevelledMagneticField | null = null;
  let run: { filter: OrientationFilter; lastSample: MotionSample } | null =
    null;
  let pose: Pose = 'flat';
  let estimate: HeadingEstimate | null = null;

  return {
    setExpectedMagneticField(field) {
      expectedField = field;
    },

    addSample(sample) {
      if (!isValidSample(sample)) return estimate;

      if (run === null || !isContinuous(run.lastSample, sample)) {
        const filter = hasRotationRate(sample)
          ? createFusionFilter(sample, northTracker)
          : createLowPassFilter(sample);
        run = { filter, lastSample: sample };
      }
      const intervalS = sample.timestampS - run.lastSample.timestampS;
      if (intervalS < 0) return estimate;
      run.lastSample = sample;

      const { orientation, accuracyDeg, hasFieldChanged } =
        run.filter.addSample(sample, intervalS, expectedField);
      const topEdgeAzimuthDeg = getAzimuthDeg(TOP_EDGE_AXIS, orientation);
      const cameraAzimuthDeg = getAzimuthDeg(CAMERA_AXIS, orientation);
      const cameraElevationDeg = getElevationDeg(CAMERA_AXIS, orientation);
      pose = getNextPose(pose, cameraElevationDeg);

      const field = levelMagneticField(sample.magneticFieldUt, orientation.up);
      const calibrationErrorDeg = getDeflectionDeg(
        CALIBRATION_ERROR_UT,
        expectedField ?? field,
      );

      estimate = {
        headingDeg: pose === 'flat' ? topEdgeAzimuthDeg : cameraAzimuthDeg,
        accuracyDeg: Math.min(
          Math.hypot(accuracyDeg, calibrationErrorDeg),
          MAX_ACCURACY_DEG,
        ),
        pose,
        topEdgeAzimuthDeg,
        cameraAzimuthDeg,
        cameraElevationDeg,
        cameraRollDeg: getCameraRollDeg(orientation),
        fieldStrengthUt: vec3.length(sample.magneticFieldUt),
        hasInterference: interferenceDetector.addField(
          field,
          intervalS,
          expectedField,
          hasFieldChanged,
        ),
      };
      return estimate;
    },
  };
}
