import { runTaskSync } from '~/lib/async/task';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { buildFollowedPath } from '~/lib/tracks/following/followedPath';
import {
  createPathFollower,
  createTrackFollower,
} from '~/lib/tracks/following/follower';
import type { TrackPoint } from '~/lib/tracks/types';
import { addPositionNoise } from '~test/lib/stats/noise';
import {
  createFix,
  createPoint,
  createPoints,
  createWalk,
  RIDGE_CORNERS,
  samplePoints,
  type Offset,
} from '~test/support/tracks';

const NOISE = { sigmaM: 5, correlationS: 30 };

const parseCorners = (text: string) =>
  text.split(' ').map(pair => pair.split(',').map(Number) as Offset);

const STRAIGHT = createPoints(parseCorners('0,0 0,1000'));
const LOOP = createPoints(parseCorners('0,0 0,500 500,500 500,0 0,0'));
const OUT_AND_BACK = createPoints(parseCorners('0,0 0,1000 0,0'));
const SHAPES = {
  'a loop': LOOP,
  'an out-and-back track': OUT_AND_BACK,
  'a figure of eight that starts at its crossing': createPoints(
    parseCorners('0,0 200,200 200,-200 -200,200 -200,-200 0,0'),
  ),
  'a spur': createPoints(parseCorners('0,0 0,600 200,600 0,600 0,1200')),
  'switchbacks 20 m apart': createPoints(
    Array.from({ length: 20 }, (_, index) => [
      (Math.ceil(index / 2) % 2) * 150,
      Math.floor(index / 2) * 20,
    ]),
  ),
  'a track across the antimeridian': createPoints(
    parseCorners('0,0 900,100 0,300'),
    { lat: -17, lon: 179.996 },
  ),
};

type WalkFix = Fix & { distanceM: number };

function addFixes(points: TrackPoint[], fixes: Fix[]) {
  const follower = createTrackFollower(points);
  return fixes.map(fix => follower.addFix(fix));
}

function getLastProgress(points: TrackPoint[], fixes: Fix[]) {
  return addFixes(points, fixes).at(-1);
}

function getProgressAt(points: TrackPoint[], offset: Offset, accuracyM = 5) {
  const fix = createFix(createPoint(offset), 0, accuracyM);
  return createTrackFollower(points).addFix(fix);
}

/** The error of the remaining distance at each fix of `walk`, once noise is added. */
function getErrorsM(corners: TrackPoint[], walk: WalkFix[]): number[] {
  const lengthM = walk.at(-1)?.distanceM ?? NaN;
  const noisyWalk = addPositionNoise(walk, NOISE, 1);
  return addFixes(samplePoints(corners, 5), noisyWalk).map((progress, index) =>
    Math.abs(
      lengthM - (walk[index]?.distanceM ?? NaN) - progress.remainingDistanceM,
    ),
  );
}

describe.each(Object.entries(SHAPES))('on %s', (_name, corners) => {
  const walk = createWalk(corners);

  it('keeps the progress from start to end', () => {
    expect(Math.max(...getErrorsM(corners, walk))).toBeLessThan(60);
  });

  it.each([0.3, 0.7])('finds a user who joins at %d of it', fraction => {
    const errorsM = getErrorsM(corners, walk.slice(walk.length * fraction));

    expect(Math.max(...errorsM.slice(45))).toBeLessThan(60);
  });

  it('continues after ten minutes without fixes', () => {
    const interrupted = [...walk.slice(0, 400), ...walk.slice(1000)];

    expect(Math.max(...getErrorsM(corners, interrupted))).toBeLessThan(60);
  });

  it('finishes only at the end', () => {
    const index = addFixes(corners, walk).findIndex(each => each.isFinished);

    expect(walk.length - index).toBeLessThan(20);
  });
});

describe('progress', () => {
  it('gives the distance, the climb and the time that are left', () => {
    expect(getProgressAt(RIDGE_CORNERS, [0, 500])).toMatchObject({
      remainingDistanceM: expect.closeTo(1500, 0),
      remainingAscentM: expect.closeTo(150, 0),
      // 30 min for the heights, and half of 22.5 min for the distance.
      remainingTimeS: expect.closeTo(41.25 * 60, -1),
    });
  });

  it('has no climb on a track without heights', () => {
    expect(getProgressAt(STRAIGHT, [0, 500]).remainingAscentM).toBeNull();
  });

  it('counts the laps of a circuit', () => {
    const laps = [...LOOP, ...LOOP.slice(1), ...LOOP.slice(1)];

    expect(Math.max(...getErrorsM(laps, createWalk(laps)))).toBeLessThan(60);
  });

  it('begins with the first lap when the user starts 25 m before it', () => {
    const laps = [...LOOP, ...LOOP.slice(1)];
    const walk = createWalk(createPoints(parseCorners('25,0 0,0 0,100')));

    expect(getLastProgress(laps, walk)?.doneDistanceM).toBeCloseTo(100, 0);
  });

  it('stays on the way out during an hour of rest', () => {
    const rest = Array.from({ length: 3600 }, (_, index) =>
      createFix(createPoint([0, 500]), 400 + index),
    );
    const fixes = [...createWalk(OUT_AND_BACK).slice(0, 400), ...rest];

    const progress = getLastProgress(
      OUT_AND_BACK,
      addPositionNoise(fixes, NOISE, 1),
    );

    expect(progress?.remainingDistanceM).toBeCloseTo(1500, -2);
  });

  it('stays on the way out when the user walks 50 m back', () => {
    const walk = createWalk(createPoints(parseCorners('0,0 0,500 0,450')));

    expect(getLastProgress(OUT_AND_BACK, walk)?.remainingDistanceM).toBeCloseTo(
      1550,
      0,
    );
  });

  it('changes to the way back when the user turns around early', () => {
    const walk = createWalk(createPoints(parseCorners('0,0 0,500 0,300')));

    expect(getLastProgress(OUT_AND_BACK, walk)?.remainingDistanceM).toBeCloseTo(
      300,
      0,
    );
  });

  it('changes to the way back within 40 m of a gap that began at the same point', () => {
    const walk = createWalk(OUT_AND_BACK);
    const fixes = [...walk.slice(0, 501), ...walk.slice(1100, 1133)];

    expect(
      getLastProgress(OUT_AND_BACK, fixes)?.remainingDistanceM,
    ).toBeCloseTo(585, 0);
  });

  it('stays on the way out after a rest of ten minutes without fixes', () => {
    const walk = createWalk(OUT_AND_BACK).map((fix, index) =>
      index < 500 ? fix : { ...fix, time: fix.time + 600_000 },
    );

    expect(Math.max(...getErrorsM(OUT_AND_BACK, walk))).toBeLessThan(60);
  });

  it('stays on the way out after a detour of ten minutes', () => {
    const detour = parseCorners('0,0 0,600 400,600 400,650 0,650');

    const progress = getLastProgress(
      OUT_AND_BACK,
      createWalk(createPoints(detour)),
    );

    expect(progress?.remainingDistanceM).toBeCloseTo(1350, 0);
  });

  it('takes a shortcut to a later part', () => {
    const walk = createWalk(createPoints(parseCorners('0,0 0,250 500,250')));

    expect(getLastProgress(LOOP, walk)?.remainingDistanceM).toBeCloseTo(750, 0);
  });

  it('is not moved by one fix on another switchback', () => {
    const corners = SHAPES['switchbacks 20 m apart'];
    const walk = createWalk(corners).slice(0, 60);
    const outlier = createFix(createPoint([75, 80]), 60);

    expect(
      getLastProgress(corners, [...walk, outlier])?.doneDistanceM,
    ).toBeLessThan(80);
  });

  it('continues on the way back from a checkpoint', () => {
    const path = runTaskSync(buildFollowedPath(OUT_AND_BACK));
    const follower = createPathFollower(path);
    createWalk(OUT_AND_BACK).slice(0, 1201).forEach(follower.addFix);

    const progress = createPathFollower(path, follower.getCheckpoint()).addFix(
      createFix(createPoint([0, 500]), 5000),
    );

    expect(progress.remainingDistanceM).toBeCloseTo(500, 0);
  });

  it('follows the geodesic on a leg of 300 km', () => {
    const route = createPoints(parseCorners('0,0 300000,0'));

    expect(getProgressAt(route, [123_000, 0])).toMatchObject({
      offTrackDistanceM: expect.closeTo(0, -0.5),
      remainingDistanceM: expect.closeTo(177_000, -1),
    });
  });

  it('guides to a track of one point', () => {
    const progress = getProgressAt(createPoints([[0, 0]]), [0, -300]);

    expect(progress).toMatchObject({ isOffTrack: true, isFinished: false });
    expect(progress.offTrackDistanceM).toBeCloseTo(300);
  });

  it('refuses a track without points', () => {
    expect(() => createTrackFollower([])).toThrow(RangeError);
  });
});

describe('bearing', () => {
  it('cuts the corner that is just ahead', () => {
    // The point 30 m ahead is 10 m north and 20 m east.
    expect(getProgressAt(LOOP, [0, 490]).bearingDeg).toBeCloseTo(63.4, 0);
  });

  it('leads to a turning point before it reverses', () => {
    const walk = createWalk(createPoints(parseCorners('0,0 0,985')));

    const bearingDeg = getLastProgress(OUT_AND_BACK, walk)?.bearingDeg ?? NaN;

    expect(Math.cos((bearingDeg * Math.PI) / 180)).toBeCloseTo(1);
  });

  it('points to the nearest part from far away', () => {
    const progress = getProgressAt(STRAIGHT, [0, -900_000]);
    const fix = createPoint([0, -900_000]);

    expect(progress.offTrackDistanceM).toBeCloseTo(900_000, 0);
    expect(progress.bearingDeg).toBeCloseTo(
      getDistanceAndBearing(fix, createPoint([0, 0])).bearingDeg,
    );
  });
});

describe('off the track', () => {
  it('says how far, and points back', () => {
    expect(getProgressAt(STRAIGHT, [60, 500])).toMatchObject({
      isOffTrack: true,
      offTrackDistanceM: expect.closeTo(60, 1),
      bearingDeg: expect.closeTo(270, 0),
    });
  });

  it.each([
    [39, 5, false],
    [41, 5, true],
    [59, 30, false],
    [61, 30, true],
  ])('at %d m with a fix of ±%d m is %s', (offsetM, accuracyM, isOffTrack) => {
    expect(getProgressAt(STRAIGHT, [offsetM, 500], accuracyM)).toMatchObject({
      isOffTrack,
    });
  });

  it('ends only well within the threshold', () => {
    const fixes = [45, 35, 25].map((offsetM, index) =>
      createFix(createPoint([offsetM, 500]), index),
    );

    expect(addFixes(STRAIGHT, fixes).map(each => each.isOffTrack)).toEqual([
      true,
      true,
      false,
    ]);
  });
});

describe('finish', () => {
  it('is not reached at the start of a loop, on the side of its end', () => {
    expect(getProgressAt(LOOP, [15, 0])).toMatchObject({
      isFinished: false,
      remainingDistanceM: expect.closeTo(2000, -1),
    });
  });

  it('is not reached by approaching a loop along its last leg', () => {
    const approach = createWalk(createPoints(parseCorners('120,0 0,0')));

    expect(getLastProgress(LOOP, approach)).toMatchObject({
      isFinished: false,
      remainingDistanceM: expect.closeTo(2000, -1),
    });
  });

  it.each([1, 2, 3, 4])(
    'is not reached by approaching the crossing that starts a figure of eight (seed %d)',
    seed => {
      const corners = SHAPES['a figure of eight that starts at its crossing'];
      const walk = createWalk(
        createPoints(parseCorners('-70,-70 0,0 100,100')),
      );

      const progress = addFixes(corners, addPositionNoise(walk, NOISE, seed));

      expect(progress.filter(each => each.isFinished)).toEqual([]);
    },
  );

  it('is reached where a recording ends with a rest', () => {
    const rest = parseCorners(
      '0,0 0,1000 8,1008 -8,1008 8,1000 -8,1000 0,1008',
    );
    const walk = createWalk(STRAIGHT);

    expect(getLastProgress(createPoints(rest), walk)?.isFinished).toBe(true);
  });

  it('is not reached with a coarse fix', () => {
    expect(getProgressAt(STRAIGHT, [0, 1000], 80).isFinished).toBe(false);
  });

  it('stays reached when the user walks on', () => {
    const walk = createWalk(createPoints(parseCorners('0,0 0,1200')));

    expect(getLastProgress(STRAIGHT, walk)).toMatchObject({
      isFinished: true,
      isOffTrack: false,
    });
  });

  it('does not stay reached for a user who began there', () => {
    const walk = createWalk([...STRAIGHT].reverse());

    expect(getLastProgress(STRAIGHT, walk)?.isFinished).toBe(false);
  });
});
