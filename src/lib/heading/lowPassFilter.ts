import { createOrientation, type OrientationFilter } from './orientation';
import type { MotionSample } from './types';
import { interpolateVectors } from './vectors';

const ALPHA = 0.15;
/** ALPHA applies per this interval, so that the response is the same at every sample rate. */
const ALPHA_INTERVAL_S = 0.02;

/**
 * A tilt-compensated compass without a gyroscope. It smooths the two vectors rather than the
 * angle, which is discontinuous at north.
 */
export function createLowPassFilter(
  firstSample: MotionSample,
): OrientationFilter {
  let gravityMps2 = firstSample.accelerationMps2;
  let fieldUt = firstSample.magneticFieldUt;

  return {
    addSample({ accelerationMps2, magneticFieldUt }, intervalS) {
      const gain = 1 - (1 - ALPHA) ** (intervalS / ALPHA_INTERVAL_S);
      gravityMps2 = interpolateVectors(gravityMps2, accelerationMps2, gain);
      fieldUt = interpolateVectors(fieldUt, magneticFieldUt, gain);
      return createOrientation(gravityMps2, fieldUt);
    },
  };
}
