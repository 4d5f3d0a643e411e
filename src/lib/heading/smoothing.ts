/** Returns the fraction of a value that remains after decaying exponentially for `intervalS`. */
export function getDecayFactor(
  intervalS: number,
  timeConstantS: number,
): number {
  return Math.exp(-intervalS / timeConstantS);
}

/** Returns the gain of a first-order low-pass filter for one step of `intervalS`. */
export function getLowPassGain(
  intervalS: number,
  timeConstantS: number,
): number {
  return 1 - getDecayFactor(intervalS, timeConstantS);
}

/** A weighted mean in which old values decay exponentially. It is 0 before the first weight. */
export function createRunningMean(timeConstantS: number) {
  let mean = 0;
  let weightSum = 0;

  return {
    getMean: () => mean,

    addValue(value: number, intervalS: number, weight = 1) {
      weightSum *= getDecayFactor(intervalS, timeConstantS);
      weightSum += weight;
      mean += ((value - mean) * weight) / weightSum;
    },
  };
}
