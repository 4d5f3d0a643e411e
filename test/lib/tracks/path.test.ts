import { runTaskSync } from '~/lib/async/task';
import { buildPath } from '~/lib/tracks/path';
import { buildShape } from '~/lib/tracks/shape';
import type { TrackPoint } from '~/lib/tracks/types';
import { estimateWalkingTimeS } from '~/lib/tracks/walkingTime';
import { addPositionNoise, createNormalGenerator } from '~test/lib/stats/noise';
import {
  createLongTrack,
  createPoint,
  createPoints,
  createWalk,
  RIDGE_CORNERS,
  samplePoints,
} from '~test/support/tracks';

const RIDGE = samplePoints(RIDGE_CORNERS, 5);

const measure = (...segments: TrackPoint[][]) =>
  runTaskSync(buildPath(segments));

const mapHeights = (getAltM: (altM: number, index: number) => number | null) =>
  RIDGE.map((point, index) => ({
    ...point,
    altM: getAltM(point.altM ?? NaN, index),
  }));

describe('length', () => {
  it.each([
    ['sparse', RIDGE_CORNERS],
    ['dense', RIDGE],
  ])('is exact for %s points', (_name, points) => {
    expect(measure(points).lengthM).toBeCloseTo(2000, 0);
  });

  it('is within 4% for a fix a second with noise', () => {
    const noise = { sigmaM: 3, correlationS: 30 };
    const fixes = addPositionNoise(createWalk(RIDGE_CORNERS), noise, 1);

    expect(Math.abs(measure(fixes).lengthM - 2000)).toBeLessThan(80);
  });

  it('includes a return along the same line', () => {
    const corners = createPoints([
      [0, 0],
      [0, 100],
      [0, 0],
      [0, 100],
    ]);

    expect(measure(samplePoints(corners, 5)).lengthM).toBeCloseTo(300, 0);
  });

  it('leaves out the gap between segments', () => {
    const first = createPoints([
      [0, 0],
      [0, 100],
    ]);
    const second = createPoints([
      [0, 900],
      [0, 1000],
    ]);

    expect(measure(first, second).lengthM).toBeCloseTo(200, 0);
  });

  it('takes the short way across the antimeridian', () => {
    const points = createPoints(
      [
        [0, 0],
        [1000, 0],
      ],
      { lat: 60, lon: 179.995 },
    );

    expect(measure(points).lengthM).toBeCloseTo(1000, 0);
  });
});

describe('heights', () => {
  it('counts the whole climb and descent of a sparse route', () => {
    expect(measure(RIDGE_CORNERS).heights).toMatchObject({
      ascentM: 300,
      descentM: 100,
      minAltM: 1000,
    });
  });

  it('finds the summit among dense points', () => {
    expect(measure(RIDGE).heights?.highestPoint).toEqual({
      lat: expect.closeTo(createPoint([0, 1000]).lat, 6),
      lon: expect.closeTo(8, 6),
      altM: expect.closeTo(1300),
    });
  });

  it('filters noise of ±6 m out of the totals', () => {
    const points = mapHeights((altM, index) => altM + 6 * Math.sin(index ** 2));

    const { ascentM = NaN, descentM = NaN } = measure(points).heights ?? {};

    expect(Math.abs(ascentM - 300)).toBeLessThan(12);
    expect(Math.abs(descentM - 100)).toBeLessThan(12);
  });

  it.each([
    ['level ground', 0],
    ['a climb', 400],
  ])('counts no satellite drift as descent on %s', (_name, climbM) => {
    const getNormal = createNormalGenerator(1);
    const corners = createPoints([
      [0, 0, 500],
      [0, 10_000, 500 + climbM],
    ]);
    // The drift has a standard deviation of 8 m and a correlation length of 100 m.
    let driftM = 0;
    const points = samplePoints(corners, 5).map(point => {
      driftM = 0.95 * driftM + 2.5 * getNormal();
      return { ...point, altM: (point.altM ?? NaN) + driftM };
    });

    expect(measure(points).heights?.descentM).toBeLessThan(50);
  });

  it('counts hills of 12 m on a track without noise', () => {
    const corners = createPoints(
      Array.from({ length: 21 }, (_, index) => [
        0,
        200 * index,
        500 + 12 * (index % 2),
      ]),
    );

    expect(measure(samplePoints(corners, 50.01)).heights?.ascentM).toBeCloseTo(
      120,
      -1,
    );
  });

  it.each([0, 150])('ignores a spike at point %d', spikeIndex => {
    const points = mapHeights((altM, index) =>
      index === spikeIndex ? altM + 800 : altM,
    );

    expect(measure(points).heights).toMatchObject({
      descentM: expect.closeTo(100, -1),
      highestPoint: { altM: expect.closeTo(1300) },
    });
  });

  it('ignores a stretch of zeros', () => {
    const points = mapHeights((altM, index) =>
      index > 50 && index < 120 ? 0 : altM,
    );

    expect(measure(points).heights).toMatchObject({
      ascentM: expect.closeTo(300, -1),
      minAltM: 1000,
    });
  });

  it('ignores a stretch of zeros near sea level', () => {
    const points = mapHeights((_altM, index) =>
      index > 50 && index < 120 ? 0 : 22,
    );

    expect(measure(points).heights?.ascentM).toBe(0);
  });

  it('ignores a stretch of 9999', () => {
    const points = mapHeights((altM, index) =>
      index > 50 && index < 120 ? 9999 : altM,
    );

    expect(measure(points).heights?.ascentM).toBeCloseTo(300, -1);
  });

  it('counts a climb from sea level', () => {
    expect(measure(mapHeights(altM => altM - 1000)).heights?.minAltM).toBe(0);
  });

  it.each([null, 0])('is absent when every height is %s', altM => {
    expect(measure(mapHeights(() => altM)).heights).toBeNull();
  });
});

describe('walking time', () => {
  it.each([
    [8000, null, 2],
    [4000, { ascentM: 800, descentM: 0 }, 2.5],
    [12_000, { ascentM: 400, descentM: 800 }, 4],
  ])('for %d m with %j is %d h', (distanceM, climb, hours) => {
    expect(estimateWalkingTimeS(distanceM, climb)).toBe(hours * 3600);
  });
});

describe('shape', () => {
  it('has at most 3000 vertices', () => {
    const zigzag = createLongTrack(8000).map((point, index) => ({
      ...point,
      lon: point.lon + (index % 2) * 1e-4,
    }));

    expect(
      runTaskSync(buildShape([zigzag])).vertices.length,
    ).toBeLessThanOrEqual(3000);
  });

  it('keeps segments apart', () => {
    const segments = [RIDGE.slice(0, 100), RIDGE.slice(200)];

    expect(runTaskSync(buildShape(segments)).lines).toHaveLength(2);
  });
});
