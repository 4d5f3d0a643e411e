import { findPlaceName, isLookupDue } from '~/lib/photos/placeName';

const CENTER = { lat: 51.5, lon: -0.12 };
const AREA = { placeName: 'Lambeth', center: CENTER };

const moveNorth = (distanceM: number) => ({
  ...CENTER,
  lat: CENTER.lat + distanceM / 111_195,
});

it.each([
  [99, 'Lambeth'],
  [101, null],
])('at %d m from the lookup finds the name %p', (distanceM, expected) => {
  expect(findPlaceName([AREA], moveNorth(distanceM))).toBe(expected);
});

it('skips an area without a name', () => {
  expect(findPlaceName([{ ...AREA, placeName: null }, AREA], CENTER)).toBe(
    'Lambeth',
  );
});

it.each([
  { distanceM: 101, elapsedS: 60, expected: true },
  { distanceM: 101, elapsedS: 59, expected: false },
  { distanceM: 99, elapsedS: 3600, expected: false },
  { distanceM: 101, elapsedS: -3600, expected: true },
])(
  'after $distanceM m and $elapsedS s, a lookup is due: $expected',
  ({ distanceM, elapsedS, expected }) => {
    const lookup = { position: moveNorth(distanceM), timeMs: elapsedS * 1000 };

    expect(isLookupDue({ position: CENTER, timeMs: 0 }, lookup)).toBe(expected);
  },
);
