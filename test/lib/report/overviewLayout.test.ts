import fc from 'fast-check';

import { runTaskSync } from '~/lib/async/task';
import type { Photo } from '~/lib/photos/types';
import { BADGE_RADIUS, layOutOverview } from '~/lib/report/overviewLayout';
import { buildPhoto } from '~test/support/photos';

const FRAME = { x: 0, y: 0, width: 528, height: 528 };

function layOutPhotos(overrides: Partial<Photo>[]) {
  const entries = overrides.map((fields, index) => ({
    photo: buildPhoto(String(index), fields),
    number: index + 1,
    heading: '',
  }));
  return runTaskSync(layOutOverview(entries, FRAME));
}

const listDots = (overrides: Partial<Photo>[]) =>
  layOutPhotos(overrides).markers.map(({ dot }) => [
    Math.round(dot.x),
    Math.round(dot.y),
  ]);

it('has north at the top', () => {
  expect(listDots([{ lat: 50 }, { lat: 50.01 }])).toEqual([
    [264, 464],
    [264, 64],
  ]);
});

it('has east on the right across the antimeridian', () => {
  expect(listDots([{ lon: 179.999 }, { lon: -179.999 }])).toEqual([
    [64, 264],
    [464, 264],
  ]);
});

it('spreads 1,112 m over 400 pt', () => {
  const { pointsPerMetre } = layOutPhotos([{ lat: 50 }, { lat: 50.01 }]);

  expect(400 / pointsPerMetre).toBeCloseTo(1112, 0);
});

it('centres a single photo, with its accuracy to scale', () => {
  expect(layOutPhotos([{ accuracyM: 4 }]).markers).toMatchObject([
    { dot: { x: 264, y: 264 }, accuracyRadius: 40 },
  ]);
});

it('converts a magnetic heading to true north', () => {
  const { markers } = layOutPhotos([
    {
      lat: 47.6,
      lon: -122.33,
      takenAt: '2027-01-10T12:00:00Z',
      headingDeg: 105.2,
      northReference: 'magnetic',
    },
  ]);

  expect(markers[0]?.directionDeg).toBeCloseTo(120, 0);
});

it('keeps up to 100 numbers apart and inside the frame', () => {
  const offset = fc.integer({ min: 0, max: 5 }).map(step => step * 1e-4);
  const position = fc.record({ lat: offset, lon: offset });
  const examples: [Partial<Photo>[]][] = [[Array(100).fill({})]];

  fc.assert(
    fc.property(
      fc.array<Partial<Photo>>(position, {
        minLength: 2,
        maxLength: 100,
        size: 'max',
      }),
      photos => {
        const badges = layOutPhotos(photos).markers.map(({ badge }) => badge);

        const gaps = badges.flatMap((first, index) =>
          badges
            .slice(index + 1)
            .map(second => Math.hypot(first.x - second.x, first.y - second.y)),
        );
        const offsets = badges.flatMap(({ x, y }) => [x - 264, y - 264]);
        expect(Math.min(...gaps)).toBeGreaterThan(2 * BADGE_RADIUS);
        expect(Math.max(...offsets.map(Math.abs))).toBeLessThan(256);
      },
    ),
    { numRuns: 10, examples },
  );
});
