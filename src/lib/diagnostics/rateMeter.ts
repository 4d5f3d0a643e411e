/** A longer interval is a pause of the subscription, not the sensor's rate. */
const MAX_INTERVAL_S = 10;

/** Measures a sensor's mean rate from the timestamps of its events. */
export function createRateMeter() {
  let previousTimeS = -Infinity;
  let intervalCount = 0;
  let totalS = 0;

  return {
    addEvent(timeS: number) {
      const intervalS = timeS - previousTimeS;
      previousTimeS = timeS;
      if (intervalS < 0 || intervalS > MAX_INTERVAL_S) return;

      intervalCount++;
      totalS += intervalS;
    },

    /** null before the second event. */
    getRateHz: () => (totalS > 0 ? intervalCount / totalS : null),
  };
}
