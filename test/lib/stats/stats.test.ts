import fc from 'fast-check';

import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import {
  applyFix,
  createStatsState,
  getAverageSpeedMs,
  type StatsState,
} from '~/lib/stats/stats';

const LONDON = { lat: 51.5, lon: -0.12 };
const STARTED_AT = new Date('2027-01-10T12:00:00Z');
const NULL_ISLAND = { lat: 0, lon: 0 };

/** A fix `eastM` east of London, with no speed unless `overrides` has one. */
function createFix(
  timeS: number,
  eastM: number,
  overrides: Partial<Fix> = {},
): Fix {
  return {
    ...getDestination(LONDON, 90, eastM),
    accuracyM: 5,
    altM: 20,
    speedMs: null,
    courseDeg: null,
    time: STARTED_AT.getTime() + timeS * 1000,
    ...overrides,
  };
}

/** One fix a second, from 0 s to `durationS`. */
function createTrack(
  durationS: number,
  createTrackFix: (timeS: number) => Fix,
): Fix[] {
  return Array.from({ length: durationS + 1 }, (_, timeS) =>
    createTrackFix(timeS),
  );
}

function createWalkingFix(timeS: number, overrides: Partial<Fix> = {}): Fix {
  return createFix(timeS, timeS * 1.5, {
    speedMs: 1.5,
    courseDeg: 90,
    ...overrides,
  });
}

/** A 30 m walk in 20 s, with `overrides` applied to the fixes at `timesS`. */
function createWalk(
  timesS: number[] = [],
  overrides: Partial<Fix> = {},
): Fix[] {
  return createTrack(20, timeS =>
    createWalkingFix(timeS, timesS.includes(timeS) ? overrides : {}),
  );
}

function applyFixes(fixes: Fix[]): StatsState {
  return fixes.reduce(applyFix, createStatsState(STARTED_AT));
}

const WALK_STATS = {
  startedAt: '2027-01-10T12:00:00.000Z',
  distanceM: expect.closeTo(30, 2),
  movingSeconds: 20,
  maxSpeedMs: 1.5,
  minAltM: 20,
  maxAltM: 20,
};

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

  it('keeps the highest speed', () => {
    expect(applyFixes(createWalk([5], { speedMs: 2.5 })).stats.maxSpeedMs).toBe(
      2.5,
    );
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
      distanceM: 0,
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

describe('altitude', () => {
  it('keeps the lowest and highest value, and skips fixes without one', () => {
    const fixes = [12, null, -3, 7].map((altM, timeS) =>
      createFix(timeS, 0, { altM }),
    );

    expect(applyFixes(fixes).stats).toMatchObject({ minAltM: -3, maxAltM: 12 });
  });
});

describe('accuracy limit', () => {
  it('accepts a fix at 50 m', () => {
    expect(applyFixes([createWalkingFix(0, { accuracyM: 50 })]).speedMs).toBe(
      1.5,
    );
  });

  it('shows no speed or course for a coarser fix', () => {
    expect(applyFixes(createWalk([20], { accuracyM: 51 }))).toMatchObject({
      speedMs: null,
      courseDeg: null,
    });
  });

  it('leaves a coarser fix out of the statistics', () => {
    expect(
      applyFixes(createWalk([10], { accuracyM: 51, speedMs: 9, altM: 900 }))
        .stats,
    ).toEqual(WALK_STATS);
  });
});

describe('position jumps', () => {
  const OUTLIER = { ...NULL_ISLAND, speedMs: 90, altM: 0 };

  it('ignores one fix at 0, 0', () => {
    expect(applyFixes(createWalk([10], OUTLIER)).stats).toEqual(WALK_STATS);
  });

  it.each([1.5, null])(
    'ignores a jump of 40 m with reported speed %s',
    speedMs => {
      const fixes = createWalk([10], {
        ...getDestination(LONDON, 0, 40),
        speedMs,
      });

      expect(applyFixes(fixes).stats).toEqual(WALK_STATS);
    },
  );

  it('undoes a first fix that proves to be the outlier', () => {
    expect(
      applyFixes([createFix(-1, 0, OUTLIER), ...createWalk()]).stats,
    ).toEqual(WALK_STATS);
  });

  it('adds no distance for two outliers in a row', () => {
    expect(
      applyFixes(createWalk([10, 11], NULL_ISLAND)).stats.distanceM,
    ).toBeCloseTo(25.5, 2);
  });

  it('continues after a lasting shift without counting it', () => {
    const fixes = createTrack(20, timeS =>
      createFix(timeS, timeS * 1.5 + (timeS > 10 ? 500 : 0), { speedMs: 1.5 }),
    );

    expect(applyFixes(fixes).stats).toMatchObject({
      distanceM: expect.closeTo(28.5, 2),
      movingSeconds: 19,
    });
  });
});

describe('time', () => {
  it('counts an interval of 60 s', () => {
    expect(
      applyFixes([createWalkingFix(0), createWalkingFix(60)]).stats
        .movingSeconds,
    ).toBe(60);
  });

  it('does not count an interval of 61 s', () => {
    expect(
      applyFixes([createWalkingFix(0), createWalkingFix(61)]).stats
        .movingSeconds,
    ).toBe(0);
  });

  it('adds nothing for an hour in the background that ends 5 km away', () => {
    expect(
      applyFixes([...createWalk(), createFix(3620, 5030, { speedMs: 1.5 })])
        .stats,
    ).toEqual(WALK_STATS);
  });

  it('ignores duplicate fixes', () => {
    expect(applyFixes(createWalk().flatMap(fix => [fix, fix])).stats).toEqual(
      WALK_STATS,
    );
  });

  it('ignores a fix that arrives out of order', () => {
    expect(applyFixes([...createWalk(), createWalkingFix(12)]).stats).toEqual(
      WALK_STATS,
    );
  });

  it('continues after the clock is set back', () => {
    const secondWalk = createTrack(20, timeS =>
      createFix(timeS - 3600, 30 + timeS * 1.5, { speedMs: 1.5 }),
    );

    expect(
      applyFixes([...createWalk(), ...secondWalk]).stats.distanceM,
    ).toBeCloseTo(60, 2);
  });
});

describe('invalid values', () => {
  it.each(['lat', 'lon', 'accuracyM', 'altM', 'speedMs', 'time'])(
    'is unaffected by NaN in %s',
    field => {
      expect(applyFixes(createWalk([10], { [field]: NaN })).stats).toEqual(
        WALK_STATS,
      );
    },
  );

  it.each([-1, 5000])('treats a speed of %d m/s as unreported', speedMs => {
    expect(applyFixes([createWalkingFix(0, { speedMs })])).toMatchObject({
      speedMs: null,
      courseDeg: null,
    });
  });

  it('keeps the state serializable for any sequence of fixes', () => {
    const createValueArbitrary = (max: number) =>
      fc.oneof(fc.nat(max), fc.constantFrom(NaN, Infinity, -1));
    const fixArbitrary = fc
      .tuple(
        fc.nat(100),
        fc.nat(300),
        fc.record({
          accuracyM: fc.nat(60),
          altM: fc.option(createValueArbitrary(100)),
          speedMs: fc.option(createValueArbitrary(30)),
          courseDeg: fc.option(createValueArbitrary(359)),
        }),
      )
      .map(([timeS, eastM, overrides]) => createFix(timeS, eastM, overrides));

    fc.assert(
      fc.property(fc.array(fixArbitrary, { maxLength: 30 }), fixes => {
        const state = applyFixes(fixes);

        expect(JSON.parse(JSON.stringify(state))).toEqual(state);
      }),
    );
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
