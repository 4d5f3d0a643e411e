/** Returns the middle value, or the lower of the two middle values. NaN if `values` is empty. */
export function getMedian(values: number[]): number {
  return Float64Array.from(values).sort()[(values.length - 1) >> 1] ?? NaN;
}
