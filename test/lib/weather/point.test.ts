import {
  getPlacePoint,
  getUserPoint,
  isSameUserPoint,
} from '~/lib/weather/point';
import { createPositionReading } from '~test/support/positionReading';

const getPointAt = (altM: number) =>
  getUserPoint(createPositionReading({ altM }));

it('rounds the user’s position to 2 decimals and the height to 50 m', () => {
  const reading = createPositionReading({ lat: 51.507351, altM: 1282 });

  expect(getUserPoint(reading)).toMatchObject({ lat: 51.51, altM: 1300 });
});

it('omits the height of a coarse fix', () => {
  const reading = createPositionReading({ accuracyM: 2000 });

  expect(getUserPoint(reading).altM).toBeNull();
});

it('keeps a place’s height to the metre', () => {
  const place = { name: 'Hut', lat: 46.5771, lon: 8.0053, altM: 2319.6 };

  expect(getPlacePoint(place)).toMatchObject({ lon: 8.01, altM: 2320 });
});

it.each([
  [126, true],
  [180, false],
])('compares a height of 124 m with %d m', (altM, expected) => {
  expect(isSameUserPoint(getPointAt(124), getPointAt(altM))).toBe(expected);
});
