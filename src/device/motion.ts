import { logError } from '~/lib/diagnostics/logError';
import type { MotionSample, Vector3 } from '~/lib/heading/types';
import type { MotionService } from '~/services/sensors';
import type { Unsubscribe } from '~/services/types';

import {
  hasRotationRateSensor,
  watchAcceleration,
  watchMagneticField,
  watchRotationRate,
  type SensorReading,
} from './motionSensors';

/**
 * The timeout detects a missing sensor on both platforms. isAvailableAsync does not: on iOS the
 * magnetometer's tests device motion.
 */
const FIRST_SAMPLE_TIMEOUT_MS = 3000;

/** A sensor with no reading for this long has stopped. Android's slowest rate has intervals of 0.2 s. */
const MAX_READING_AGE_S = 0.5;

function getCurrentVector(
  reading: SensorReading | null,
  timestampS: number,
): Vector3 | null {
  return reading && timestampS - reading.timestampS <= MAX_READING_AGE_S
    ? reading.vector
    : null;
}

/**
 * Emits one sample per gyroscope reading, so that each rate is integrated once over its own
 * interval, with the latest reading of the other two sensors. While the gyroscope is silent, it
 * emits one sample per magnetometer reading.
 */
function watchMergedSensors(
  isGyroscopeEnabled: boolean,
  onSample: (sample: MotionSample) => void,
): Unsubscribe {
  let acceleration: SensorReading | null = null;
  let magneticField: SensorReading | null = null;
  let rotationRate: SensorReading | null = null;

  function emitSample(timestampS: number, rotationRateRadS: Vector3 | null) {
    const accelerationMps2 = getCurrentVector(acceleration, timestampS);
    const magneticFieldUt = getCurrentVector(magneticField, timestampS);
    if (accelerationMps2 === null || magneticFieldUt === null) return;

    onSample({
      timestampS,
      accelerationMps2,
      rotationRateRadS,
      magneticFieldUt,
    });
  }

  const subscriptions = [
    watchAcceleration(reading => {
      acceleration = reading;
    }),
    watchMagneticField(reading => {
      magneticField = reading;
      if (getCurrentVector(rotationRate, reading.timestampS) === null) {
        emitSample(reading.timestampS, null);
      }
    }),
  ];
  if (isGyroscopeEnabled) {
    subscriptions.push(
      watchRotationRate(reading => {
        rotationRate = reading;
        emitSample(reading.timestampS, reading.vector);
      }),
    );
  }

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

export const motionService: MotionService = {
  hasGyroscope: () =>
    hasRotationRateSensor().catch(error => {
      logError('hasGyroscope', error);
      return false;
    }),

  watchSamples({ isGyroscopeEnabled, onSample, onUnavailable }) {
    // The sensors stay on after the timeout: an uncalibrated iPhone starts to report once it moves.
    const timer = setTimeout(onUnavailable, FIRST_SAMPLE_TIMEOUT_MS);
    let hasSample = false;

    const stopSensors = watchMergedSensors(isGyroscopeEnabled, sample => {
      if (!hasSample) clearTimeout(timer);
      hasSample = true;
      onSample(sample);
    });

    return () => {
      clearTimeout(timer);
      stopSensors();
    };
  },
};
