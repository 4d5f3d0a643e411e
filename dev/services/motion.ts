import { getMagneticField } from '~/lib/geo/magneticModel';
import type { MotionSample, Vector3 } from '~/lib/heading/types';
import type { ClockService } from '~/services/clock';
import type { BarometerService, MotionService } from '~/services/sensors';
import {
  getAttitude,
  getFieldVectors,
  getRotationRate,
} from '~dev/simulator/physics';
import { watchField, type Simulator } from '~dev/simulator/state';

const SAMPLE_INTERVAL_MS = 20;
const SAMPLE_INTERVAL_S = SAMPLE_INTERVAL_MS / 1000;

export interface SimulatedMotion extends MotionService {
  /** Plays the samples in a loop in place of the simulated pose; null ends the replay. */
  replaySamples(samples: MotionSample[] | null): void;
  getSubscriberCount(): number;
}

function addNoise([x, y, z]: Vector3, amplitude: number): Vector3 {
  const getNoise = () => (Math.random() * 2 - 1) * amplitude;
  return [x + getNoise(), y + getNoise(), z + getNoise()];
}

/** Returns a function that yields the next sample of the simulated pose on each call. */
function createPoseSampler(simulator: Simulator, clock: ClockService) {
  // A phone's timestamps run on between subscriptions.
  let timestampS = performance.now() / 1000;
  let previousAttitude = getAttitude(simulator.getState());
  let model = { key: '', field: { horizontalUt: 0, downUt: 0 } };

  function getEarthField() {
    const { lat, lon } = simulator.getState();
    const key = `${lat.toFixed(1)},${lon.toFixed(1)}`;
    if (key !== model.key) {
      model = {
        key,
        field: getMagneticField({ lat, lon }, 0, new Date(clock.getTimeMs())),
      };
    }
    return model.field;
  }

  return function getNextSample(): MotionSample {
    const { headingDeg, turnRateDegS, interferenceUt, hasSensorNoise } =
      simulator.getState();
    if (turnRateDegS !== 0) {
      simulator.setState({
        headingDeg: (headingDeg + turnRateDegS * SAMPLE_INTERVAL_S + 360) % 360,
      });
    }

    const attitude = getAttitude(simulator.getState());
    const rotationRateRadS = getRotationRate(
      previousAttitude,
      attitude,
      SAMPLE_INTERVAL_S,
    );
    const vectors = getFieldVectors(attitude, getEarthField(), interferenceUt);
    const noiseScale = hasSensorNoise ? 1 : 0;
    previousAttitude = attitude;
    timestampS += SAMPLE_INTERVAL_S;

    return {
      timestampS,
      accelerationMps2: addNoise(vectors.accelerationMps2, 0.3 * noiseScale),
      rotationRateRadS: addNoise(rotationRateRadS, 0.01 * noiseScale),
      magneticFieldUt: addNoise(vectors.magneticFieldUt, 1.5 * noiseScale),
    };
  };
}

export function createSimulatedMotion(
  simulator: Simulator,
  clock: ClockService,
): SimulatedMotion {
  let recording: MotionSample[] | null = null;
  let recordingIndex = 0;
  let subscriberCount = 0;

  return {
    hasGyroscope: async () => simulator.getState().hasGyroscope,

    watchSamples({ isGyroscopeEnabled, onSample, onUnavailable }) {
      const getPoseSample = createPoseSampler(simulator, clock);
      let timer: ReturnType<typeof setInterval> | undefined;

      const emitSample = () => {
        const sample =
          recording?.[recordingIndex++ % recording.length] ?? getPoseSample();
        const hasRate = isGyroscopeEnabled && simulator.getState().hasGyroscope;
        onSample(hasRate ? sample : { ...sample, rotationRateRadS: null });
      };

      const unsubscribe = watchField(
        simulator,
        'hasMagnetometer',
        hasMagnetometer => {
          clearInterval(timer);
          if (hasMagnetometer)
            timer = setInterval(emitSample, SAMPLE_INTERVAL_MS);
          else onUnavailable();
        },
      );
      subscriberCount++;

      return () => {
        subscriberCount--;
        clearInterval(timer);
        unsubscribe();
      };
    },

    replaySamples(samples) {
      recording = samples;
      recordingIndex = 0;
    },

    getSubscriberCount: () => subscriberCount,
  };
}

export function createSimulatedBarometer(
  simulator: Simulator,
): BarometerService {
  return {
    watchPressure({ onPressure, onUnavailable }) {
      const reportPressure = () => {
        const { hasBarometer, pressureHpa } = simulator.getState();
        if (hasBarometer) onPressure(pressureHpa);
        else onUnavailable();
      };

      reportPressure();
      return simulator.subscribe(reportPressure);
    },
  };
}
