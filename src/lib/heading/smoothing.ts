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
