import {
  createBiasTransform,
  getMaxErrorDeg,
  removeRotationRate,
  runScenario,
  type MotionState,
  type Scenario,
} from '~test/support/motion';
import type { MotionSample } from '~/lib/heading/types';

type Steps = ReturnType<typeof runScenario>;

const LONDON = { earthField: { horizontalUt: 19.5, downUt: 45 }, rateHz: 25 };
const FIX_CONDITIONS = [
  { name: 'with a fix', fixTimeS: 0 },
  { name: 'without a fix', fixTimeS: Infinity },
];

/** A device that points east, with `eastUt` added from `fromS` to `toS`. */
function createMagnet(eastUt: number, fromS: number, toS = Infinity) {
  return (timeS: number): MotionState => ({
    headingDeg: 90,
    disturbanceUt: [timeS >= fromS && timeS < toS ? eastUt : 0, 0, 0],
  });
}

const runInLondon = (scenario: Scenario) =>
  runScenario({ ...LONDON, ...scenario });
const getStepsFrom = (steps: Steps, fromS: number) =>
  steps.filter(({ timeS }) => timeS >= fromS);
const findUncoveredStep = (steps: Steps) =>
  steps.find(({ errorDeg, accuracyDeg }) => Math.abs(errorDeg) > accuracyDeg);

function summarizeLastStep(steps: Steps) {
  const step = steps.at(-1);
  return (
    step && {
      hasInterference: step.hasInterference,
      isAccurate: step.accuracyDeg < 10,
    }
  );
}

const RESOLVED = { hasInterference: false, isAccurate: true };

describe.each([
  { name: 'gyroscope fusion', transformSample: undefined },
  { name: 'the low-pass filter', transformSample: removeRotationRate },
])('accuracyDeg with $name', ({ transformSample }) => {
  const getFinalAccuracyDeg = (scenario: Partial<Scenario>) =>
    runInLondon({
      durationS: 10,
      getState: () => ({ headingDeg: 90 }),
      transformSample,
      ...scenario,
    }).at(-1)?.accuracyDeg;

  it('is under 10° in an undisturbed field', () => {
    expect(getFinalAccuracyDeg({})).toBeLessThan(10);
  });

  it('is over 30° where the horizontal field is 1 µT', () => {
    expect(
      getFinalAccuracyDeg({ earthField: { horizontalUt: 1, downUt: 57 } }),
    ).toBeGreaterThan(30);
  });

  it('is over 30° after a start in 20 µT', () => {
    expect(
      getFinalAccuracyDeg({ getState: createMagnet(20, 0) }),
    ).toBeGreaterThan(30);
  });

  it('covers the error from 45 µT without a fix', () => {
    const steps = runInLondon({
      durationS: 120,
      fixTimeS: Infinity,
      getState: createMagnet(45, 10),
      transformSample,
    });

    expect(findUncoveredStep(steps.slice(-1))).toBeUndefined();
  });

  it('covers the lag in a turn', () => {
    const steps = runInLondon({
      durationS: 5,
      getState: timeS => ({ headingDeg: 120 * timeS }),
      transformSample,
    });

    expect(findUncoveredStep(steps)).toBeUndefined();
  });
});

describe.each(FIX_CONDITIONS)(
  'a field that rotates while the gyroscope does not, $name',
  ({ fixTimeS }) => {
    describe.each([10, 20, 45, 60])(
      '%i µT eastward for two minutes',
      eastUt => {
        const steps = runInLondon({
          durationS: 170,
          fixTimeS,
          getState: createMagnet(eastUt, 20, 140),
        });

        it('raises a warning within 2 s, which stays', () => {
          expect(
            getStepsFrom(steps, 22).find(step => !step.hasInterference)?.timeS,
          ).toBeGreaterThan(140);
        });

        it('keeps the error within accuracyDeg', () => {
          expect(findUncoveredStep(steps)).toBeUndefined();
        });

        it('is within 3° 5 s after the magnet is removed', () => {
          expect(getMaxErrorDeg(steps, 145)).toBeLessThan(3);
        });

        it('clears the warning and the accuracy within 10 s of the removal', () => {
          expect(
            summarizeLastStep(steps.filter(({ timeS }) => timeS < 150)),
          ).toEqual(RESOLVED);
        });
      },
    );

    it('raises a warning for a magnet that approaches over 5 s', () => {
      const steps = runInLondon({
        durationS: 90,
        fixTimeS,
        getState: timeS =>
          createMagnet(Math.min(20, 4 * (timeS - 20)), 20)(timeS),
      });

      expect(steps.at(-1)?.hasInterference).toBe(true);
    });

    it('recovers within 6 s of the removal where the field is 7 µT from the model', () => {
      const steps = runInLondon({
        durationS: 100,
        fixTimeS,
        getState: timeS => ({
          headingDeg: 90,
          disturbanceUt: [timeS > 20 && timeS < 80 ? 15 : 0, 0, 7],
        }),
      });

      expect(getMaxErrorDeg(steps, 86)).toBeLessThan(3);
    });

    it('keeps a rotation at constant strength in accuracyDeg', () => {
      const steps = runInLondon({
        durationS: 60,
        fixTimeS,
        getState: timeS => ({
          headingDeg: 90,
          disturbanceUt: timeS < 20 ? [0, 0, 0] : [19.5, -19.5, 0],
        }),
      });

      expect(steps.at(-1)?.accuracyDeg).toBeGreaterThan(90);
    });

    it('accepts a new field that stays constant during a walk', () => {
      const steps = runInLondon({
        durationS: 70,
        fixTimeS,
        getState: timeS => ({
          ...createMagnet(20, 0, 10)(timeS),
          linearAccelerationMps2: [0, 0, 2 * Math.sin(4 * Math.PI * timeS)],
        }),
      });

      expect(summarizeLastStep(steps)).toEqual(RESOLVED);
    });

    it('accepts the field after a start outside the Earth’s range', () => {
      expect(
        summarizeLastStep(
          runInLondon({
            durationS: 20,
            fixTimeS,
            getState: createMagnet(80, 0, 10),
          }),
        ),
      ).toEqual(RESOLVED);
    });

    it('raises no warning for a gyroscope bias of 1°/s', () => {
      const steps = runInLondon({
        durationS: 60,
        fixTimeS,
        getState: () => ({ headingDeg: 90 }),
        transformSample: createBiasTransform([0, 0, 1]),
      });

      expect(steps.some(({ hasInterference }) => hasInterference)).toBe(false);
    });

    describe('across a gap', () => {
      const omitGap = (sample: MotionSample) =>
        sample.timestampS > 20 && sample.timestampS < 30 ? null : sample;
      const runWithMagnetUntil = (toS: number) =>
        runInLondon({
          durationS: 45,
          fixTimeS,
          getState: createMagnet(20, 10, toS),
          transformSample: omitGap,
        });

      it('keeps the error within accuracyDeg while the magnet stays', () => {
        expect(findUncoveredStep(runWithMagnetUntil(Infinity))).toBeUndefined();
      });

      it('clears the warning if the magnet was removed meanwhile', () => {
        expect(summarizeLastStep(runWithMagnetUntil(25))).toEqual(RESOLVED);
      });
    });
  },
);

it('covers the error from a start in 3 µT without a fix', () => {
  const steps = runInLondon({
    durationS: 30,
    fixTimeS: Infinity,
    getState: createMagnet(3, 0),
  });

  expect(findUncoveredStep(steps)).toBeUndefined();
});

it('warns of 45 µT without a fix or a gyroscope', () => {
  const steps = runInLondon({
    durationS: 120,
    fixTimeS: Infinity,
    getState: createMagnet(45, 10),
    transformSample: removeRotationRate,
  });

  expect(steps.at(-1)?.hasInterference).toBe(true);
});
