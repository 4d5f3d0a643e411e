import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { getAverageSpeedMs } from '~/lib/stats/stats';

import { addPositionNoise, createNormalGenerator } from './noise';
import { applyFixes, createFix, createTrack } from './tracks';

/** Adds 3 m of correlated position noise, 0.1 m/s of speed noise and 2 m of altitude noise. */
function addReceiverNoise(fixes: Fix[]): Fix[] {
  const getNormal = createNormalGenerator(2);
  return addPositionNoise(fixes, { sigmaM: 3, correlationS: 30 }, 1).map(
    fix => ({
      ...fix,
      speedMs: Math.abs((fix.speedMs ?? 0) + 0.1 * getNormal()),
      altM: (fix.altM ?? 0) + 2 * getNormal(),
    }),
  );
}

const getTotalDistanceM = (fixes: Fix[]) =>
  applyFixes(fixes).stats.totalDistanceM;
const getRelativeError = (actual: number, expected: number) =>
  Math.abs(actual / expected - 1);

describe('a reported speed', () => {
  it('measures six legs of 21 m back and forth', () => {
    const fixes = createTrack(90, timeS =>
      createFix(timeS, 21 - Math.abs(15 - (timeS % 30)) * 1.4, {
        speedMs: 1.4,
        accuracyM: 10,
      }),
    );

    expect(getTotalDistanceM(fixes)).toBeCloseTo(126, 0);
  });

  it('measures a walk whose positions oscillate sideways', () => {
    const fixes = createTrack(120, timeS => {
      const fix = createFix(timeS, 1.2 * timeS, { speedMs: 1.2 });
      return {
        ...fix,
        ...getDestination(fix, 0, 3 * Math.sin((Math.PI * timeS) / 6)),
      };
    });

    expect(getTotalDistanceM(fixes)).toBeCloseTo(144, 0);
  });

  it('stops counting once the positions refute it', () => {
    const fixes = createTrack(600, timeS =>
      createFix(timeS, 0, { speedMs: 1.5 }),
    );

    expect(getTotalDistanceM(fixes)).toBeLessThan(25);
  });

  it('adds nothing for an hour of noise at rest', () => {
    const fixes = createTrack(3600, timeS =>
      createFix(timeS, 0, { speedMs: 0 }),
    );

    expect(getTotalDistanceM(addReceiverNoise(fixes))).toBeLessThan(10);
  });

  it('limits the average where sparse positions imply a higher speed', () => {
    const fixes = [0, 6, 12, 18].map(timeS =>
      createFix(timeS, 1.5 * timeS, { speedMs: 1.2 }),
    );

    expect(getAverageSpeedMs(applyFixes(fixes).stats)).toBe(1.2);
  });
});

describe('a slow climb', () => {
  const createClimb = (durationS: number, speedMs: number | null) =>
    createTrack(durationS, timeS => createFix(timeS, 0.4 * timeS, { speedMs }));

  it('counts towards the total distance only', () => {
    expect(applyFixes(createClimb(300, 0.4)).stats).toMatchObject({
      totalDistanceM: expect.closeTo(120, 0),
      distanceM: 0,
      movingSeconds: 0,
    });
  });

  it('is within 3% over 7.2 km with noise', () => {
    const distanceM = getTotalDistanceM(
      addReceiverNoise(createClimb(18_000, 0.4)),
    );

    expect(getRelativeError(distanceM, 7200)).toBeLessThan(0.03);
  });

  it.each([0, null])(
    'is measured by position if the reported speed is %s',
    speedMs => {
      expect(
        getRelativeError(getTotalDistanceM(createClimb(1800, speedMs)), 720),
      ).toBeLessThan(0.03);
    },
  );
});

describe('a 3-hour, 14 km walk with noise', () => {
  // An hour at 1.6 m/s, 30 minutes at 0.4 m/s, 10 minutes on the summit and 80 minutes down.
  const getSpeedMs = (timeS: number) => {
    if (timeS <= 3600) return 1.6;
    if (timeS <= 5400) return 0.4;
    return timeS <= 6000 ? 0 : 7520 / 4800;
  };
  const getAltM = (timeS: number) =>
    1500 - 0.15 * Math.max(0, Math.abs(timeS - 5700) - 300);

  let eastM = 0;
  const fixes = createTrack(10_800, timeS => {
    eastM += getSpeedMs(timeS);
    return createFix(timeS, eastM, {
      speedMs: getSpeedMs(timeS),
      altM: getAltM(timeS),
    });
  });
  const { stats } = applyFixes(addReceiverNoise(fixes));

  it('is within 3% in distance', () => {
    expect(getRelativeError(stats.totalDistanceM, 14_000)).toBeLessThan(0.03);
  });

  it('has the summit to within 10 m', () => {
    expect(Math.abs((stats.maxAltM ?? 0) - 1500)).toBeLessThan(10);
  });

  it('counts the whole time', () => {
    expect(stats.countedSeconds).toBe(10_800);
  });
});
