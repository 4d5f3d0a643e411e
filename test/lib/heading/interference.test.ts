import {
  removeRotationRate,
  runScenario,
  type Scenario,
} from '~test/support/motion';
import { isCompassUnreliable } from '~/lib/heading/interference';

const MODES: (Partial<Scenario> & { name: string })[] = [
  { name: 'the low-pass filter', transformSample: removeRotationRate },
  { name: 'gyroscope fusion' },
];

describe.each(MODES)('hasInterference with $name', mode => {
  /** Returns the times, to 0.1 s, at which the warning appears and clears. */
  function getChangeTimesS(
    getAddedDownUt: (timeS: number) => number,
    conditions: Partial<Scenario> = {},
  ): number[] {
    const steps = runScenario({
      ...mode,
      ...conditions,
      durationS: 10,
      getState: timeS => ({
        headingDeg: 30,
        disturbanceUt: [0, 0, -getAddedDownUt(timeS)],
      }),
    });
    return steps
      .filter(
        (step, index) =>
          step.hasInterference !== (steps[index - 1]?.hasInterference ?? false),
      )
      .map(({ timeS }) => Math.round(timeS * 10) / 10);
  }

  const createPulse =
    (fieldUt: number, fromS: number, toS: number) => (timeS: number) =>
      timeS >= fromS && timeS < toS ? fieldUt : 0;

  it.each([
    { strengthUt: 19, expectedTimesS: [0] },
    { strengthUt: 20.5, expectedTimesS: [] },
    { strengthUt: 69.5, expectedTimesS: [] },
    { strengthUt: 71, expectedTimesS: [0] },
  ])(
    'applies the 20–70 µT range to $strengthUt µT without a fix',
    ({ strengthUt, expectedTimesS }) => {
      const earthField = { horizontalUt: strengthUt, downUt: 0 };

      expect(
        getChangeTimesS(() => 0, { earthField, fixTimeS: Infinity }),
      ).toEqual(expectedTimesS);
    },
  );

  it('appears at once above 70 µT, and clears 1 s after the field does', () => {
    expect(getChangeTimesS(createPulse(40, 2, 5))).toEqual([2, 6]);
  });

  it('appears after 1 s at 12 µT from the model', () => {
    expect(getChangeTimesS(createPulse(12, 2, 5))).toEqual([3, 6]);
  });

  it('ignores 12 µT from the model for 0.8 s', () => {
    expect(getChangeTimesS(createPulse(12, 2, 2.8))).toEqual([]);
  });

  it('ignores 8 µT from the model', () => {
    expect(getChangeTimesS(() => 8)).toEqual([]);
  });

  it('stays while the field returns to just inside the limit', () => {
    expect(getChangeTimesS(timeS => (timeS < 3 ? 12 : 9.5))).toEqual([1]);
  });

  it('compares with the model from the time of the first fix', () => {
    expect(getChangeTimesS(() => 12, { fixTimeS: 4 })).toEqual([5]);
  });

  it('stays off while the phone turns and tilts', () => {
    const steps = runScenario({
      ...mode,
      durationS: 10,
      getState: timeS => ({ headingDeg: 90 * timeS, pitchDeg: 20 * timeS }),
    });

    expect(steps.some(({ hasInterference }) => hasInterference)).toBe(false);
  });
});

describe('isCompassUnreliable', () => {
  it('is true under 2 µT of horizontal field', () => {
    expect(isCompassUnreliable({ horizontalUt: 1.9, downUt: 57 })).toBe(true);
  });

  it('is false at 2 µT', () => {
    expect(isCompassUnreliable({ horizontalUt: 2, downUt: 57 })).toBe(false);
  });
});
