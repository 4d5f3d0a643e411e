/** Keeps a difference of a degree from filling the chart. */
const MIN_SPAN_C = 6;

/** Gives a temperature's level in a chart, clamped to 0–1, or null if it is unknown. */
export type TemperatureScale = (tempC: number | null) => number | null;

/** Returns the scale that spans `temperaturesC`. */
export function createTemperatureScale(
  temperaturesC: readonly (number | null)[],
): TemperatureScale {
  const knownC = temperaturesC.filter(tempC => tempC !== null);
  if (knownC.length === 0) return () => null;

  const minC = Math.min(...knownC);
  const maxC = Math.max(...knownC);
  const middleC = (minC + maxC) / 2;
  const spanC = Math.max(maxC - minC, MIN_SPAN_C);

  return tempC =>
    tempC === null
      ? null
      : Math.min(Math.max(0.5 + (tempC - middleC) / spanC, 0), 1);
}
