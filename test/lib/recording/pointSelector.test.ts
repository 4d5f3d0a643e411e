import { runTaskSync } from '~/lib/async/task';
import type { Fix } from '~/lib/geo/types';
import {
  createPointSelector,
  splitSegments,
} from '~/lib/recording/pointSelector';
import { encodeTrack } from '~/lib/tracks/encodeTrack';
import { addPositionNoise } from '~test/lib/stats/noise';
import {
  createFix,
  createTrack,
  createWalkingFix,
} from '~test/lib/stats/tracks';

function recordSegments(fixes: Fix[]) {
  const { addFix } = createPointSelector({
    startedAtMs: 0,
    distanceM: 0,
    durationS: 0,
  });
  return splitSegments(fixes.flatMap(addFix));
}

function getSavedLengthM(fixes: Fix[]): number {
  const segments = recordSegments(fixes);
  const newTrack = { id: '', name: '', createdAt: '', segments };
  return runTaskSync(encodeTrack(newTrack)).track.lengthM;
}

describe.each([
  ['with reported speeds', {}],
  ['without speeds, as Android can report', { speedMs: null }],
])('a 1.8 km walk %s', (_name, overrides) => {
  const walk = createTrack(1200, timeS => createWalkingFix(timeS, overrides));

  it.each([
    ['in the open', { sigmaM: 3, correlationS: 60 }],
    ['under trees', { sigmaM: 10, correlationS: 30 }],
  ])('is saved within 6%% of its length %s', (_place, noise) => {
    const lengthM = getSavedLengthM(addPositionNoise(walk, noise, 1));

    expect(Math.abs(lengthM / 1800 - 1)).toBeLessThan(0.06);
  });
});

it('adds no length for a shift of the position', () => {
  const fixes = createTrack(200, timeS =>
    createWalkingFix(timeS, timeS > 100 ? { lat: 51.51 } : {}),
  );

  expect(getSavedLengthM(fixes)).toBeLessThan(300);
});

it('leaves out a position jump that lasts three fixes', () => {
  const fixes = createTrack(200, timeS =>
    createWalkingFix(timeS, Math.abs(timeS - 100) <= 1 ? { lat: 51.6 } : {}),
  );

  const latitudes = recordSegments(fixes)
    .flat()
    .map(({ lat }) => lat);

  expect(Math.max(...latitudes)).toBeCloseTo(51.5, 4);
});

it('selects no point for a phone at rest whose signal has gaps', () => {
  const fixes = [0, 1, 2, 100, 101, 102].map(timeS => createFix(timeS, 0));

  expect(recordSegments(fixes)).toEqual([]);
});
