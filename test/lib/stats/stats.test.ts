import { getDestination } from '~/lib/geo/geodesic';
import {
  applyFix,
  createStatsState,
  getAverageSpeedMs,
} from '~/lib/stats/stats';

import { addPositionNoise } from './noise';
import {
  applyFixes,
  createFix,
  createTrack,
  createWalk,
  createWalkingFix,
} from './tracks';
import { WALK_STATS } from './walkStats';

describe('before the first fix', () => {
  it('has no speed, course or altitude', () => {
    expect(applyFixes([])).toMatchObject({
      speedMs: null,
      courseDeg: null,
      stats: { distanceM: 0, minAltM: null, maxAltM: null },
    });
  });

  it('has no average speed', () => {
    expect(getAverageSpeedMs(applyFixes([]).stats)).toBeNull();
  });
});

describe('with a reported speed', () => {
  it('shows the speed and course of the fix', () => {
    expect(applyFixes([createWalkingFix(0)])).toMatchObject({
      speedMs: 1.5,
      courseDeg: 90,
    });
  });

  it('shows no course at 0.5 m/s', () => {
    expect(
      applyFixes([createWalkingFix(0, { speedMs: 0.5 })]).courseDeg,
    ).toBeNull();
  });

  it('accumulates a walk', () => {
    expect(applyFixes(createWalk()).stats).toEqual(WALK_STATS);
  });

  it('keeps the highest speed that two fixes report', () => {
    expect(
      applyFixes(createWalk([5, 6], { speedMs: 2.5 })).stats.maxSpeedMs,
    ).toBe(2.5);
  });

  it('leaves a pause out of the average speed', () => {
    const pause = createTrack(30, timeS =>
      createFix(21 + timeS, 30, { speedMs: 0 }),
    );

    expect(
      getAverageSpeedMs(applyFixes([...createWalk(), ...pause]).stats),
    ).toBeCloseTo(1.5, 3);
  });

  it('adds no distance for drift at rest', () => {
    const fixes = createTrack(60, timeS =>
      createFix(timeS, timeS * 0.3, { speedMs: 0.1 }),
    );

    expect(applyFixes(fixes).stats).toMatchObject({
      totalDistanceM: 0,
      movingSeconds: 0,
    });
  });

  it('does not add sideways noise to the distance', () => {
    const fixes = createTrack(20, timeS => {
      const fix = createWalkingFix(timeS);
      return { ...fix, ...getDestination(fix, 0, (timeS % 2) * 2) };
    });

    expect(applyFixes(fixes).stats.distanceM).toBeCloseTo(30, 0);
  });

  it('counts both legs of a walk out and back', () => {
    const fixes = createTrack(40, timeS =>
      createFix(timeS, 30 - Math.abs(20 - timeS) * 1.5, { speedMs: 1.5 }),
    );

    expect(applyFixes(fixes).stats.distanceM).toBeCloseTo(60, 1);
  });

  it('loses no distance when some fixes have no speed', () => {
    expect(applyFixes(createWalk([3, 4, 11], { speedMs: null })).stats).toEqual(
      WALK_STATS,
    );
  });
});

describe('without a reported speed', () => {
  const createSteadyTrack = (durationS: number, speedMs: number) =>
    createTrack(durationS, timeS => createFix(timeS, timeS * speedMs));

  it('shows no speed while the displacement is within the accuracy', () => {
    expect(applyFixes([createFix(0, 0), createFix(1, 4)]).speedMs).toBeNull();
  });

  it('derives the speed from the displacement, but no course', () => {
    expect(applyFixes([createFix(0, 0), createFix(10, 30)])).toMatchObject({
      speedMs: expect.closeTo(3, 3),
      courseDeg: null,
    });
  });

  it('measures a walk whose steps are shorter than the accuracy', () => {
    expect(applyFixes(createSteadyTrack(62, 1.5)).stats).toMatchObject({
      distanceM: expect.closeTo(93, 2),
      movingSeconds: 62,
    });
  });

  it('keeps showing the walking speed between derivations', () => {
    expect(applyFixes(createSteadyTrack(9, 1.5)).speedMs).toBeCloseTo(1.5, 3);
  });

  it('measures a flight that is under way at the first fix', () => {
    expect(applyFixes(createSteadyTrack(10, 250)).stats).toMatchObject({
      distanceM: expect.closeTo(2500, 1),
      maxSpeedMs: expect.closeTo(250, 1),
    });
  });

  it('adds no distance for noise at rest', () => {
    const fixes = createTrack(120, timeS => createFix(timeS, (timeS % 3) * 4));

    expect(applyFixes(fixes).stats).toMatchObject({
      distanceM: 0,
      maxSpeedMs: 0,
    });
  });

  it('does not keep showing a speed that is no longer reported', () => {
    expect(applyFixes([...createWalk(), createFix(21, 30)]).speedMs).toBeNull();
  });

  it('shows 0 once the device has stayed in one position', () => {
    const pause = createTrack(20, timeS => createFix(21 + timeS, 30));

    expect(applyFixes([...createWalk(), ...pause]).speedMs).toBe(0);
  });
});

describe.each([
  { sigmaM: 3, correlationS: 0 },
  { sigmaM: 10, correlationS: 20 },
])(
  'with $sigmaM m of noise correlated over $correlationS s, and no reported speed',
  noise => {
    const SEEDS = [1, 2, 3, 4, 5];

    /** Over 10 minutes, of which the first `walkDurationS` are a walk at 1.4 m/s. */
    function getMeanDistanceM(walkDurationS: number): number {
      const fixes = createTrack(600, timeS =>
        createFix(timeS, Math.min(timeS, walkDurationS) * 1.4),
      );
      const distancesM = SEEDS.map(
        seed =>
          applyFixes(addPositionNoise(fixes, noise, seed)).stats.totalDistanceM,
      );
      return (
        distancesM.reduce((sum, distanceM) => sum + distanceM) / SEEDS.length
      );
    }

    it('adds under 15 m in 10 minutes at rest', () => {
      expect(getMeanDistanceM(0)).toBeLessThan(15);
    });

    it('stops adding distance after a walk of 84 m', () => {
      expect(getMeanDistanceM(60)).toBeLessThan(100);
    });

    it('measures a walk of 840 m to within 5%', () => {
      expect(Math.abs(getMeanDistanceM(600) - 840)).toBeLessThan(42);
    });
  },
);

describe('altitude', () => {
  it('keeps the lowest and highest value, and skips fixes without one', () => {
    const fixes = [12, null, 12, 12, -3, -3, 7].map((altM, timeS) =>
      createFix(timeS, 0, { altM }),
    );

    expect(applyFixes(fixes).stats).toMatchObject({ minAltM: -3, maxAltM: 12 });
  });
});

describe('after a restart', () => {
  it('adds to the stored statistics', () => {
    const restored = {
      ...createStatsState(new Date(0)),
      stats: applyFixes(createWalk()).stats,
    };

    expect(createWalk().reduce(applyFix, restored).stats).toMatchObject({
      distanceM: expect.closeTo(60, 2),
      movingSeconds: 40,
    });
  });
});
