import { getOffSiteDistanceM } from '~/lib/photos/projectDistance';
import { buildPhoto, buildPositionReading } from '~test/support/photos';

const PHOTO = buildPhoto('a', { lat: 0, lon: 0 });

it('gives the distance beyond 1 km', () => {
  const position = buildPositionReading({ lat: 0, lon: 0.01 });

  expect(getOffSiteDistanceM(position, PHOTO)).toBeCloseTo(1113, 0);
});

it.each([
  ['within 1 km', { lon: 0.008 }],
  ['that may be within 1 km', { lon: 0.01, accuracyM: 200 }],
  ['that is out of date', { lon: 1, ageMs: 61_000 }],
])('gives none for a position %s', (_, overrides) => {
  const position = buildPositionReading({ lat: 0, ...overrides });

  expect(getOffSiteDistanceM(position, PHOTO)).toBeNull();
});
