import fc from 'fast-check';

import {
  formatViewbox,
  normalizeQuery,
  roundPosition,
} from '~/lib/geocoding/requestParameters';

it('collapses the white space of a pasted address', () => {
  expect(normalizeQuery(' 10 Downing\u00a0St\r\n\tLondon ')).toBe(
    '10 Downing St London',
  );
});

it('wraps the longitude of a map panned around the world', () => {
  expect(roundPosition({ lat: 10, lon: 359.88 })).toEqual({
    lat: 10,
    lon: -0.12,
  });
});

describe('formatViewbox', () => {
  it.each([
    ['ends at the antimeridian in the east', 179, 4, '177,-18,180,-16'],
    ['ends at the antimeridian in the west', -179, 4, '-180,-18,-177,-16'],
    ['widens a span of zero', 20, 0, '19.99,-18,20.01,-16'],
  ])('%s', (_, lon, lonSpanDeg, expected) => {
    const center = { lat: -17, lon };

    expect(formatViewbox({ center, latSpanDeg: 2, lonSpanDeg })).toBe(expected);
  });

  it('returns a box of positive size within the world for any viewport', () => {
    const createRange = (min: number, max: number) =>
      fc.double({ min, max, noNaN: true });
    const viewports = fc.record({
      center: fc.record({
        lat: createRange(-90, 90),
        lon: createRange(-540, 540),
      }),
      latSpanDeg: createRange(0, 180),
      lonSpanDeg: createRange(-360, 720),
    });

    fc.assert(
      fc.property(viewports, viewport => {
        const [west = NaN, south = NaN, east = NaN, north = NaN] =
          formatViewbox(viewport).split(',').map(Number);

        expect(-180 <= west && west < east && east <= 180).toBe(true);
        expect(-90 <= south && south < north && north <= 90).toBe(true);
      }),
    );
  });
});
