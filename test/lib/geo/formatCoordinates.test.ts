import { formatCoordinates } from '~/lib/geo/formatCoordinates';

describe('formatCoordinates', () => {
  it.each([
    ['DD', '51.500000, -0.120000'],
    ['DMS', '51°30′00.0″N 0°07′12.0″W'],
    ['DDM', '51°30.000′N 0°07.200′W'],
    ['UTM', '30U 699889 5709362'],
    ['MGRS', '30UXC9988909362'],
  ] as const)('formats London as %s', (format, expected) => {
    expect(formatCoordinates({ lat: 51.5, lon: -0.12 }, format)).toBe(expected);
  });

  it('names the southern and eastern hemispheres', () => {
    expect(formatCoordinates({ lat: -33.8568, lon: 151.2153 }, 'DMS')).toBe(
      '33°51′24.5″S 151°12′55.1″E',
    );
  });

  it.each([
    ['DMS', '42°00′00.0″N 0°00′00.0″E'],
    ['DDM', '42°00.000′N 0°00.000′E'],
  ] as const)('carries rounding into the degree in %s', (format, expected) => {
    expect(formatCoordinates({ lat: 41.99999444, lon: 0 }, format)).toBe(
      expected,
    );
  });

  it.each([
    ['DD', '0.000000, 180.000000'],
    ['DMS', '0°00′00.0″N 180°00′00.0″E'],
  ] as const)(
    'gives a value that rounds to zero no negative sign in %s',
    (format, expected) => {
      expect(formatCoordinates({ lat: -0.0000001, lon: 180 }, format)).toBe(
        expected,
      );
    },
  );

  it('wraps a longitude from a map panned across the antimeridian', () => {
    expect(formatCoordinates({ lat: 10, lon: 190 }, 'DD')).toBe(
      '10.000000, -170.000000',
    );
  });

  it('puts longitude 180 in UTM zone 1', () => {
    expect(formatCoordinates({ lat: -0.0000001, lon: 180 }, 'UTM')).toBe(
      '1M 166021 9999999',
    );
  });

  it('uses the widened zone 32V in western Norway', () => {
    expect(formatCoordinates({ lat: 61.296661, lon: 5.015308 }, 'UTM')).toMatch(
      /^32V /,
    );
  });

  it('pads the MGRS zone to two digits', () => {
    expect(formatCoordinates({ lat: -34.809967727, lon: 180 }, 'MGRS')).toBe(
      '01HBB2556943926',
    );
  });

  it('uses the Svalbard zones at exactly 84°N', () => {
    expect(formatCoordinates({ lat: 84, lon: 10 }, 'MGRS')).toMatch(/^33X/);
  });

  it.each([
    [84.000001, 'UTM'],
    [-80.000001, 'UTM'],
    [84.000001, 'MGRS'],
    [-80.000001, 'MGRS'],
  ] as const)('gives "n/a" at latitude %d in %s', (lat, format) => {
    expect(formatCoordinates({ lat, lon: 0 }, format)).toBe('n/a');
  });
});
