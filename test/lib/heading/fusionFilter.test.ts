import {
  createBiasTransform,
  getMaxErrorDeg,
  runScenario,
  SOUTHERN_FIELD,
  type MotionState,
  type Scenario,
} from '~test/support/motion';
import type { MotionSample, Vector3 } from '~/lib/heading/types';

const WITH_FIX = [
  { name: 'at 10 Hz', rateHz: 10 },
  { name: 'at 25 Hz', rateHz: 25 },
  { name: 'at 50 Hz', rateHz: 50 },
  { name: 'at 100 Hz', rateHz: 100 },
  { name: 'in the southern hemisphere', earthField: SOUTHERN_FIELD },
];
const WITHOUT_FIX = { name: 'without a fix', fixTimeS: Infinity };

const getRestState = (): MotionState => ({ headingDeg: 70 });

function createDisturbance(disturbanceUt: Vector3, fromS: number, toS: number) {
  return (timeS: number): MotionState => ({
    headingDeg: 70,
    disturbanceUt: timeS >= fromS && timeS < toS ? disturbanceUt : [0, 0, 0],
  });
}

function zeroRotationRate(sample: MotionSample): MotionSample {
  return { ...sample, rotationRateRadS: [0, 0, 0] };
}

describe.each([...WITH_FIX, WITHOUT_FIX])('$name', conditions => {
  const runUnderConditions = (scenario: Scenario) =>
    runScenario({ ...conditions, ...scenario });

  it('gives the heading from the first sample', () => {
    const steps = runUnderConditions({
      durationS: 0,
      getState: () => ({ headingDeg: 250, pitchDeg: 20, rollDeg: -15 }),
    });

    expect(steps[0]?.headingDeg).toBeCloseTo(250, 1);
  });

  it('follows a fast turn with changing tilt without lag', () => {
    const steps = runUnderConditions({
      durationS: 10,
      getState: timeS => ({
        headingDeg: 120 * timeS,
        pitchDeg: 20 * Math.sin(timeS),
        rollDeg: 20 * Math.cos(2 * timeS),
      }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(0.1);
  });

  it('corrects a 90° step that the gyroscope missed within 5 s', () => {
    const steps = runUnderConditions({
      durationS: 30,
      getState: timeS => ({ headingDeg: timeS < 20 ? 10 : 100 }),
      transformSample: zeroRotationRate,
    });

    expect(getMaxErrorDeg(steps, 25)).toBeLessThan(1);
  });

  it.each<{ axis: string; biasDegS: Vector3 }>([
    { axis: 'x', biasDegS: [0.5, 0, 0] },
    { axis: 'y', biasDegS: [0, 0.5, 0] },
    { axis: 'z', biasDegS: [0, 0, 0.5] },
  ])('stays within 2° at rest with 0.5°/s of bias on $axis', ({ biasDegS }) => {
    const steps = runUnderConditions({
      durationS: 60,
      getState: getRestState,
      transformSample: createBiasTransform(biasDegS),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(2);
  });

  it('does not take a steady turn of 0.5°/s for bias', () => {
    const steps = runUnderConditions({
      durationS: 120,
      getState: timeS => ({ headingDeg: 0.5 * Math.min(timeS, 90) }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(0.1);
  });

  it('restarts after a gap in the samples', () => {
    const steps = runUnderConditions({
      durationS: 13,
      getState: timeS => ({ headingDeg: timeS < 11 ? 10 : 200 }),
      transformSample: sample =>
        sample.timestampS > 10 && sample.timestampS < 12 ? null : sample,
    });

    expect(getMaxErrorDeg(steps, 12)).toBeLessThan(0.1);
  });
});

describe.each(WITH_FIX)('near a magnet $name', conditions => {
  it.each([1, 20])(
    'moves under 3° when 40 µT is added eastward for 5 s after %i s',
    fromS => {
      const steps = runScenario({
        ...conditions,
        durationS: 40,
        getState: createDisturbance([40, 0, 0], fromS, fromS + 5),
      });

      expect(getMaxErrorDeg(steps)).toBeLessThan(3);
    },
  );

  it.each([10, 20, 40, 200])(
    'is within 3° 5 s after a start inside %i µT clears',
    eastUt => {
      const steps = runScenario({
        ...conditions,
        durationS: 30,
        getState: createDisturbance([eastUt, 0, 0], 0, 10),
      });

      expect(getMaxErrorDeg(steps, 15)).toBeLessThan(3);
    },
  );
});

describe('disturbances', () => {
  it('follows a turn through 20 s of disturbance', () => {
    const steps = runScenario({
      durationS: 40,
      getState: timeS => ({
        ...createDisturbance([40, 0, 20], 15, 35)(timeS),
        headingDeg: 30 * timeS,
      }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(1);
  });

  it('rejects a passing magnet without a fix', () => {
    const steps = runScenario({
      durationS: 20,
      fixTimeS: Infinity,
      getState: createDisturbance([40, 0, 0], 10, 15),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(3);
  });

  it('recovers from a disturbed start within 5 s of a late first fix', () => {
    const steps = runScenario({
      durationS: 20,
      fixTimeS: 10,
      getState: createDisturbance([40, 0, 0], 0, 8),
    });

    expect(getMaxErrorDeg(steps, 15)).toBeLessThan(3);
  });

  it('recovers from a disturbed start within 31 s without a fix', () => {
    const steps = runScenario({
      durationS: 50,
      fixTimeS: Infinity,
      getState: createDisturbance([40, 0, 0], 0, 10),
    });

    expect(getMaxErrorDeg(steps, 41)).toBeLessThan(3);
  });

  it('corrects a missed step where the field is 7 µT from the model', () => {
    const steps = runScenario({
      durationS: 30,
      getState: timeS => ({
        headingDeg: timeS < 20 ? 10 : 100,
        disturbanceUt: [0, 0, 7],
      }),
      transformSample: zeroRotationRate,
    });

    expect(getMaxErrorDeg(steps, 25)).toBeLessThan(1);
  });

  it('leaves a disturbed start within 2 s while the device is carried', () => {
    const steps = runScenario({
      durationS: 30,
      getState: timeS => ({
        ...createDisturbance([10, 0, 0], 0, 20)(timeS),
        headingDeg: 30 * timeS,
      }),
    });

    expect(getMaxErrorDeg(steps, 22)).toBeLessThan(10);
  });

  it('holds north while a carried device passes a field that only differs in azimuth', () => {
    const steps = runScenario({
      durationS: 35,
      getState: timeS => ({
        ...createDisturbance([20, -20, 0], 20, 25)(timeS),
        headingDeg: 30 * timeS,
      }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(3);
  });

  it('keeps the tilt when a magnet passes', () => {
    const steps = runScenario({
      durationS: 10,
      getState: createDisturbance([100, -50, 80], 2, 20),
    });

    expect(steps.at(-1)?.cameraElevationDeg).toBeCloseTo(-90, 1);
  });
});

describe('motion', () => {
  it('removes a bias on all three axes within 30 s', () => {
    const steps = runScenario({
      durationS: 60,
      getState: getRestState,
      transformSample: createBiasTransform([0.5, 0.5, -0.5]),
    });

    expect(getMaxErrorDeg(steps, 30)).toBeLessThan(0.5);
  });

  it('follows a slow turn of a boat that rolls gently', () => {
    const steps = runScenario({
      durationS: 120,
      getState: timeS => ({
        headingDeg: 0.3 * timeS,
        rollDeg: 2 * Math.sin(timeS / 2),
      }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(0.1);
  });

  it('stays within 1° under the accelerations of a walk', () => {
    const steps = runScenario({
      durationS: 30,
      getState: timeS => ({
        headingDeg: 70,
        linearAccelerationMps2: [
          2 * Math.sin(4 * Math.PI * timeS),
          0,
          3 * Math.cos(4 * Math.PI * timeS),
        ],
      }),
    });

    expect(getMaxErrorDeg(steps, 10)).toBeLessThan(1);
  });

  it('stays within 3° on a boat that rolls and sways in waves', () => {
    const steps = runScenario({
      durationS: 120,
      getState: timeS => ({
        headingDeg: 0,
        rollDeg: 15 * Math.sin(timeS),
        linearAccelerationMps2: [Math.sin(timeS), 0, 0],
      }),
    });

    expect(getMaxErrorDeg(steps, 20)).toBeLessThan(3);
  });

  it('stays within 5° in a vehicle that accelerates at 2 m/s² for 5 s', () => {
    const steps = runScenario({
      durationS: 60,
      getState: timeS => ({
        headingDeg: 90,
        linearAccelerationMps2: [timeS > 20 && timeS < 25 ? 2 : 0, 0, 0],
      }),
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(5);
  });

  it('integrates irregular intervals by their timestamps', () => {
    const steps = runScenario({
      durationS: 10,
      rateHz: 100,
      getState: timeS => ({ headingDeg: 90 * timeS }),
      transformSample: sample =>
        Math.sin(1000 * sample.timestampS) > 0 ? null : sample,
    });

    expect(getMaxErrorDeg(steps)).toBeLessThan(0.1);
  });

  it('recovers within 2 s from a tilt and turn that the gyroscope missed', () => {
    const steps = runScenario({
      durationS: 40,
      getState: timeS =>
        timeS < 10 ? { headingDeg: 10 } : { headingDeg: 100, pitchDeg: 90 },
      transformSample: zeroRotationRate,
    });

    expect(getMaxErrorDeg(steps, 12)).toBeLessThan(1);
  });
});
