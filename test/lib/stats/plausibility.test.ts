import fc from 'fast-check';

import { getDestination } from '~/lib/geo/geodesic';

import {
  applyFixes,
  createFix,
  createTrack,
  createWalk,
  createWalkingFix,
  LONDON,
} from './tracks';
import { WALK_STATS } from './walkStats';

const NULL_ISLAND = { lat: 0, lon: 0 };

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

describe('isPausedByCoarseFix', () => {
  it('is true after a coarse fix', () => {
    expect(
      applyFixes(createWalk([20], { accuracyM: 51 })).isPausedByCoarseFix,
    ).toBe(true);
  });

  it('is false after the next accurate fix', () => {
    expect(
      applyFixes(createWalk([19], { accuracyM: 51 })).isPausedByCoarseFix,
    ).toBe(false);
  });
});

describe.each([0, 1, 10, 20])('one outlier at %i s', timeS => {
  it('is not the maximum speed', () => {
    expect(applyFixes(createWalk([timeS], { speedMs: 290 })).stats).toEqual(
      WALK_STATS,
    );
  });

  it.each([320, -280])('is not an extreme altitude of %i m', altM => {
    expect(applyFixes(createWalk([timeS], { altM })).stats).toEqual(WALK_STATS);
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

  it('ignores a first fix that proves to be the outlier', () => {
    expect(
      applyFixes([createFix(-1, 0, OUTLIER), ...createWalk()]).stats,
    ).toEqual(WALK_STATS);
  });

  it('does not count the jumps to and from two outliers in a row', () => {
    expect(
      applyFixes(createWalk([10, 11], NULL_ISLAND)).stats.totalDistanceM,
    ).toBeCloseTo(27, 2);
  });

  it('ignores a jump that comes with a matching speed', () => {
    const fixes = createWalk([10], {
      ...getDestination(LONDON, 0, 250),
      speedMs: 290,
    });

    expect(applyFixes(fixes).stats).toEqual(WALK_STATS);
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

  it('counts the time at rest', () => {
    const fixes = createTrack(30, timeS => createFix(timeS, 0, { speedMs: 0 }));

    expect(applyFixes(fixes).stats.countedSeconds).toBe(30);
  });

  it('does not count two minutes of coarse fixes', () => {
    const fixes = createTrack(140, timeS =>
      createWalkingFix(timeS, {
        accuracyM: timeS > 10 && timeS < 130 ? 200 : 5,
      }),
    );

    expect(applyFixes(fixes).stats.countedSeconds).toBe(20);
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
