import { createFieldWeighting } from '~/lib/heading/fieldWeight';
import type { Vector3 } from '~/lib/heading/types';

const MODEL_FIELD = { horizontalUt: 20, downUt: 45 };
const INTERVAL_S = 0.02;

/** Returns the weight after 5 s in the model's field plus an error (east, north, up). */
function getFinalWeight(
  getErrorUt: (timeS: number) => Vector3,
  isCarried = true,
): number {
  const weighting = createFieldWeighting();
  let weight = NaN;

  for (let timeS = 0; timeS < 5; timeS += INTERVAL_S) {
    const [eastUt, northErrorUt, upErrorUt] = getErrorUt(timeS);
    const northUt = MODEL_FIELD.horizontalUt + northErrorUt;
    const downUt = MODEL_FIELD.downUt - upErrorUt;
    const measurement = {
      vectorUt: [eastUt, northUt, -downUt] satisfies Vector3,
      field: { horizontalUt: Math.hypot(eastUt, northUt), downUt },
      isCarried,
    };
    weight = weighting.addMeasurement(measurement, INTERVAL_S, MODEL_FIELD);
  }
  return weight;
}

it('is 1 in the model’s field', () => {
  expect(getFinalWeight(() => [0, 0, 0])).toBe(1);
});

it('is 1/2 for a stationary device with a horizontal mismatch of 5 µT', () => {
  expect(getFinalWeight(() => [0, 5, 0], false)).toBeCloseTo(0.5);
});

it('is 1/100 for a carried device with a constant horizontal mismatch of 5 µT', () => {
  expect(getFinalWeight(() => [0, 5, 0])).toBeCloseTo(0.01, 3);
});

it('counts a vertical mismatch as a third of a horizontal one', () => {
  expect(getFinalWeight(() => [0, 0, 9])).toBeCloseTo(
    getFinalWeight(() => [0, 3, 0]),
    6,
  );
});

it('is larger for a mismatch that varies along the route than for a constant one', () => {
  const varyingWeight = getFinalWeight(timeS => [
    2 * Math.sin(3 * timeS),
    5,
    0,
  ]);

  expect(varyingWeight).toBeGreaterThan(5 * getFinalWeight(() => [0, 5, 0]));
});

it('is under 1/100 while the field rotates fast at the model’s strength', () => {
  const weight = getFinalWeight(timeS => [
    20 * Math.sin(3 * timeS),
    20 * Math.cos(3 * timeS) - 20,
    0,
  ]);

  expect(weight).toBeLessThan(0.01);
});
