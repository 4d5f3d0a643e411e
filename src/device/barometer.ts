import { Barometer } from 'expo-sensors';

import type { BarometerService } from '~/services/sensors';

/** Applies to Android; iOS reports about once a second whatever the setting. */
const UPDATE_INTERVAL_MS = 1000;

/** iOS sends neither a reading nor an error when the user refuses the motion permission. */
const FIRST_READING_TIMEOUT_MS = 5000;

export const barometerService: BarometerService = {
  watchPressure({ onPressure, onUnavailable }) {
    // The listener stays after the timeout, because the permission prompt may still be open.
    const timer = setTimeout(onUnavailable, FIRST_READING_TIMEOUT_MS);

    Barometer.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Barometer.addListener(({ pressure }) => {
      if (!(pressure > 0)) return;
      clearTimeout(timer);
      onPressure(pressure);
    });

    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  },
};
