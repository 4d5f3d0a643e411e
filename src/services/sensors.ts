import type { MotionSample } from '~/lib/heading/types';

import type { Unsubscribe } from './types';

export interface MotionService {
  hasGyroscope(): Promise<boolean>;
  /** Samples arrive at about 50 Hz. Their rotation rate is null unless a gyroscope exists and is requested. */
  watchSamples(subscriber: {
    isGyroscopeEnabled: boolean;
    onSample: (sample: MotionSample) => void;
    /** The magnetometer or accelerometer is missing, or sent no first sample in time. */
    onUnavailable: () => void;
  }): Unsubscribe;
}

export interface BarometerService {
  watchPressure(subscriber: {
    onPressure: (pressureHpa: number) => void;
    onUnavailable: () => void;
  }): Unsubscribe;
}
