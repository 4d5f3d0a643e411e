import { addPositionNoise } from '~test/lib/stats/noise';
import { createFix, createTrack, LONDON } from '~test/lib/stats/tracks';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { averageFixes } from '~/lib/location/positionAverage';

const createRest = (durationS: number) =>
  createTrack(durationS, timeS => createFix(timeS, 0));

function getErrorM(fixes: Fix[]): number {
  const average = averageFixes(fixes);
  return average ? getApproximateDistanceM(LONDON, average.position) : NaN;
}

it('returns null without fixes', () => {
  expect(averageFixes([])).toBeNull();
});

it('returns one fix with its own accuracy', () => {
  expect(averageFixes([createFix(0, 0)])).toEqual({
    position: {
      lat: expect.closeTo(LONDON.lat, 9),
      lon: expect.closeTo(LONDON.lon, 9),
    },
    altM: 20,
    accuracyM: expect.closeTo(5),
    spreadM: expect.closeTo(0),
    count: 1,
    rejectedCount: 0,
  });
});

it('reports the RMS distance as the spread', () => {
  expect(
    averageFixes([createFix(0, -3), createFix(1, 3)])?.spreadM,
  ).toBeCloseTo(3, 1);
});

it('weights fixes by their accuracy', () => {
  expect(
    getErrorM([createFix(0, 0), createFix(1, 10, { accuracyM: 15 })]),
  ).toBeCloseTo(1, 1);
});

it.each([50, 5_000_000])('rejects a first fix that is %i m away', eastM => {
  expect(averageFixes([createFix(-1, eastM), ...createRest(9)])).toMatchObject({
    spreadM: expect.closeTo(0),
    count: 10,
    rejectedCount: 1,
  });
});

it('averages across the antimeridian', () => {
  const fixes = [179.99999, -179.99999].map((lon, timeS) =>
    createFix(timeS, 0, { lon }),
  );

  expect(Math.abs(averageFixes(fixes)?.position.lon ?? 0)).toBeCloseTo(180, 6);
});

it.each([
  { altitudesM: [20, 320, null, 22], expectedM: 22 },
  { altitudesM: [null, null], expectedM: null },
])(
  'takes $expectedM as the altitude of $altitudesM',
  ({ altitudesM, expectedM }) => {
    const fixes = altitudesM.map((altM, timeS) =>
      createFix(timeS, 0, { altM }),
    );

    expect(averageFixes(fixes)?.altM).toBe(expectedM);
  },
);

describe('accuracyM', () => {
  it.each([
    { durationS: 60, expectedM: 4.9 },
    { durationS: 3600, expectedM: 3.3 },
  ])(
    'is $expectedM m after $durationS s of 5 m fixes',
    ({ durationS, expectedM }) => {
      expect(averageFixes(createRest(durationS))?.accuracyM).toBeCloseTo(
        expectedM,
        1,
      );
    },
  );

  it('follows the spread if the reported accuracy is lower', () => {
    expect(
      averageFixes([createFix(0, -10), createFix(1, 10), createFix(2, 0)])
        ?.accuracyM,
    ).toBeGreaterThan(8);
  });

  it('covers over 68% of 10-minute averages of noise that is correlated over 5 minutes', () => {
    const rest = createRest(600).filter((_, timeS) => timeS % 10 === 0);
    const coveredRuns = Array.from({ length: 100 }, (_, index) =>
      addPositionNoise(rest, { sigmaM: 3, correlationS: 300 }, index + 1),
    ).filter(
      fixes => getErrorM(fixes) <= (averageFixes(fixes)?.accuracyM ?? 0),
    );

    expect(coveredRuns.length).toBeGreaterThan(68);
  });
});
