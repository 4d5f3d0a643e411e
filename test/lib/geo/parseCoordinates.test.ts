import fc from 'fast-check';

import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import { COORDINATE_FORMATS, type Position } from '~/lib/geo/types';

import { createPositionArbitrary } from './positionArbitrary';

const LONDON = { lat: 51.5, lon: -0.12 };
const SHARE_LINK =
  'https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000';

function parsePosition(text: string): Position {
  const result = parseCoordinates(text);
  if (result.status !== 'valid')
    throw new Error(`"${text}" is ${JSON.stringify(result)}`);
  return result.position;
}

function getErrorM(text: string, expected: Position): number {
  return getDistanceAndBearing(parsePosition(text), expected).distanceM;
}

describe('angles', () => {
  it.each([
    '51.5, -0.12',
    '51.5 -0.12',
    '51.5,-0.12',
    '+51.5 / -0.12',
    '51,5; -0,12',
    '51,5, -0,12',
    '51,5 -0,12',
    '51.5, −0.12',
    '51.5N 0.12W',
    '0.12W 51.5N',
    'n51.5 w0.12',
    '51.5° N, 0.12° W',
    '51.5°, -0.12°',
    '51.5 north 0.12 west',
    'N 51 30.000 W 0 07.200',
    'N51°30,000′ W000°07,200′',
    '51 30.000, -0 07.200',
    '51°30′00.0″N 0°07′12.0″W',
    `51°30'00"n, 0°07'12"w`,
    '51°30’00”N 0°07’12”W',
    '51 30 00 N 0 07 12 W',
    '51:30:00N 0:07:12W',
    `51°30', -0°07'12"`,
    `51 deg 30' 0.00" N, 0 deg 7' 12.00" W`,
  ])('reads the typed form %s', text => {
    expect(getErrorM(text, LONDON)).toBeLessThan(0.001);
  });

  it.each([
    ['non-breaking spaces', '51.5,\u00A0-0.12\u202F'],
    ['direction marks', '\u200E51.5, \u200E-0.12\u202C'],
    ['a line break', '51.5\r\n-0.12\n'],
    ['an en dash as the minus sign', '51.5, –0.12'],
    ['full-width characters', '５１．５，－０．１２'],
    ['an ordinal indicator as the degree sign', '51º30′N 0º07.2′W'],
    ['two apostrophes as the seconds mark', "51°30'00''N 0°07'12''W"],
    ['a full stop at the end', '51.5, -0.12.'],
    ['parentheses', '(51.5, -0.12),'],
    ['square brackets', '[51.5, -0.12]'],
    ['quotation marks', '“51.5, -0.12”'],
    ['labels', 'Latitude: 51.5 Longitude: -0.12'],
    ['labels with longitude first', 'lon=-0.12, lat=51.5'],
    ['one label for both values', 'Lat/Long: 51.5, -0.12'],
    ['JSON keys', '{"lng": -0.12, "lat": 51.5}'],
  ])('reads pasted text with %s', (_, text) => {
    expect(getErrorM(text, LONDON)).toBeLessThan(0.001);
  });

  it('reads the southern and eastern hemispheres', () => {
    expect(parsePosition('33°30′S 151°15′E')).toEqual({
      lat: -33.5,
      lon: 151.25,
    });
  });

  it('reads whole degrees', () => {
    expect(parsePosition('51, 5')).toEqual({ lat: 51, lon: 5 });
  });

  it('returns no negative zero', () => {
    expect(parsePosition('0°S 0°W')).toEqual({ lat: 0, lon: 0 });
  });
});

describe('grid references', () => {
  it.each([
    '30U 699889 5709362',
    '30 u 699889mE 5709362mN',
    'UTM Zone 30U 699889.8, 5709362.3',
    '30N 699889 5709362',
    '30UXC9988909362',
    '30u xc 99889 09362',
    'MGRS: 30U XC 9988909362',
  ])('reads %s', text => {
    expect(getErrorM(text, LONDON)).toBeLessThan(1);
  });

  it('returns the centre of a 100 m MGRS square', () => {
    expect(formatCoordinates(parsePosition('30U XC 998 093'), 'UTM')).toMatch(
      /^30U 6998(49|50) 57093(49|50)$/,
    );
  });

  it('reads S as a northern latitude band', () => {
    expect(parsePosition('43S 500000 4305152').lat).toBeCloseTo(38.895247, 4);
  });

  it('keeps the typed metres at the edge of a zone', () => {
    expect(formatCoordinates(parsePosition('18M 167288 9446578'), 'UTM')).toBe(
      '18M 167288 9446578',
    );
  });
});

describe('links', () => {
  it.each([
    'geo:51.5,-0.12',
    'GEO:51.5,-0.12,35;crs=wgs84;u=10',
    'geo:51.5,-0.12?z=17',
    'geo:0,0?q=51.5,-0.12(Big%20Ben)',
    'https://www.openstreetmap.org/#map=17/51.5/-0.12&layers=C',
    'https://www.google.com/maps/@51.5,-0.12,17z',
    'https://maps.google.co.uk/?q=loc:51.5,-0.12',
    'https://www.google.com/maps/search/?api=1&query=51.5%2C-0.12',
    'https://www.google.com/maps/search/51.5,+-0.12?entry=tts',
    'https://www.google.com/maps/dir/?api=1&origin=48.8,2.3&destination=51.5,-0.12',
    'https://maps.apple.com/?q=10%2020&ll=51.5,-0.12',
    'https://maps.apple.com/place?coordinate=51.5%2C-0.12&name=Marked%20Location',
    'Meet me here (https://maps.apple.com/?ll=51.5,-0.12).',
  ])('reads %s', text => {
    expect(parsePosition(text)).toEqual(LONDON);
  });

  it.each([
    'https://www.openstreetmap.org/?mlat=51.5&mlon=-0.12#map=9/51.9/-0.7',
    'https://www.google.com/maps/place/Big+Ben/@51.9,-0.7,9z/data=!4m6!3m5!8m2!3d51.5!4d-0.12!16z',
    "https://www.google.com/maps/place/51%C2%B030'00.0%22N+0%C2%B007'12.0%22W/@51.9,-0.7,9z",
  ])('prefers the marker to the centre of the view in %s', text => {
    expect(getErrorM(text, LONDON)).toBeLessThan(0.001);
  });

  it.each([
    'https://www.google.com/maps/place/Big+Ben/@51.9,-0.7,9z',
    'https://www.google.com/maps/search/cafe/@51.9,-0.7,9z',
    'https://maps.google.com/?q=Big+Ben&ll=51.9,-0.7',
    'https://maps.apple.com/?daddr=Big+Ben&ll=51.9,-0.7',
    'https://maps.apple.com/search?query=cafe&center=51.9,-0.7',
    'https://www.openstreetmap.org/node/123#map=5/51.9/-0.7',
    'https://www.openstreetmap.org/search?query=paris#map=5/51.9/-0.7',
  ])('does not take the centre of the view for the named place in %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
  });

  it('reads the comma between whole degrees as a separator', () => {
    expect(parsePosition('geo:51,5')).toEqual({ lat: 51, lon: 5 });
  });

  it.each([
    'geo:0,0?q=10+Downing+Street',
    'geo:51.5,-0.12;crs=moon',
    'https://maps.app.goo.gl/AbC123',
    'https://www.google.com/maps/dir/Paris/London/@50.1,1.1,7z',
    'https://www.openstreetmap.org/directions?route=48.8,2.3;51.5,-0.12#map=7/50.1/1.1',
    'https://maps.apple.com/?q=cafe&sll=51.5,-0.12',
    'https://maps.google.com/?q=51.5%2',
    'https://example.com/?q=51.5,-0.12',
  ])('finds no position in %s', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
  });
});

describe('share text', () => {
  it.each([
    `My location: 51.500000, -0.120000 – ${SHARE_LINK}`,
    `My location: 10, Downing Street, 12.5, 3, 51.500000, -0.120000 – ${SHARE_LINK}`,
    `Mein Standort: Café geo:1,2, 51.500000, -0.120000 – ${SHARE_LINK}`,
    'My location: Pier 39, 2, 51.500000, -0.120000',
  ])('reads %s', text => {
    expect(parsePosition(text)).toEqual(LONDON);
  });
});

describe('refusal', () => {
  it.each([
    ['91, 10', 'latitude'],
    ['90°00′01″N 0°E', 'latitude'],
    ['geo:91,10', 'latitude'],
    ['10, -180.5', 'longitude'],
    ['51°61′N 0°W', 'minutes'],
    ['51°30′60″N 0°W', 'seconds'],
    ['61U 699889 5709362', 'zone'],
    ['00UXC9988909362', 'zone'],
    ['30I 699889 5709362', 'band'],
    ['30T 699889 5709362', 'band'],
    ['56S 334000 6252000', 'band'],
    ['30U 69988 5709362', 'easting'],
    ['30U 699889 57093620', 'northing'],
    ['30UAC9988909362', 'gridSquare'],
    ['30UXN9988909362', 'gridSquare'],
  ])('reports %s with its out-of-range %s', (text, field) => {
    expect(parseCoordinates(text)).toEqual({ status: 'outOfRange', field });
  });

  it.each([
    '',
    '10 Downing Street',
    'n/a',
    '51.5',
    '114 55',
    '01 23 45 67',
    '10-12',
    '12 rue 34',
    '10 E 5',
    '699889 5709362',
  ])('does not read "%s" as coordinates', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
  });

  it.each([
    ['one decimal or two integers', '51,5'],
    ['commas in both roles', '51,5,12'],
    ['both decimal separators', '51.5 0,12'],
    ['a third number', '51.5, -0.12, 35'],
    ['a dash that may be a separator', '51.5 - 0.12'],
    ['a sign and a hemisphere', '51.5N -0.12W'],
    ['two latitudes', '51.5N 0.12S'],
    ['a label against its hemisphere', 'lat 0.12W lon 51.5N'],
    ['O for east or west', '51,5N 0,12O'],
    ['degrees and minutes of one angle', '51° 30'],
    ['minutes after decimal degrees', '51.5°30′N 0°W'],
    ['longitude named first in one label', 'lon, lat: -0.120000, 51.500000'],
    ['axis names in another language', 'Länge, Breite: 7.120000, 51.500000'],
    ['an odd count of MGRS digits', '30UXC998890936'],
    ['MGRS groups of different lengths', '30U XC 99889 093'],
  ])('does not guess at %s', (_, text) => {
    expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
  });

  it('refuses text over 2000 characters', () => {
    expect(parseCoordinates('51.5, -0.12'.padEnd(2001))).toEqual({
      status: 'unrecognized',
    });
  });

  it('never throws', () => {
    const fragment = fc.constantFrom(
      ...'0159.,-+ °′″NSEWUXC%&'.split(''),
      'geo:',
      '30U',
      '?q=',
    );

    fc.assert(
      fc.property(fc.string({ unit: fragment, maxLength: 30 }), text => {
        expect(() => parseCoordinates(text)).not.toThrow();
      }),
    );
  });
});

describe('round trip', () => {
  // Half of the diagonal of each format's last digit.
  const MAX_ERROR_M = { DD: 0.08, DMS: 2.2, DDM: 1.4, UTM: 0.8, MGRS: 0.9 };

  it.each(COORDINATE_FORMATS)(
    'reads back every position printed as %s',
    format => {
      const isGridFormat = format === 'UTM' || format === 'MGRS';
      const positions = isGridFormat
        ? createPositionArbitrary(-80, 84)
        : createPositionArbitrary();

      fc.assert(
        fc.property(positions, position => {
          expect(
            getErrorM(formatCoordinates(position, format), position),
          ).toBeLessThan(MAX_ERROR_M[format]);
        }),
        { numRuns: 2000 },
      );
    },
  );
});
