import fc from 'fast-check';

import { formatCoordinates } from '~/lib/geo/formatCoordinates';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';

import { getErrorM, parseChoices, parsePosition } from './parseHelpers';

const LONDON = { lat: 51.5, lon: -0.12 };
const HUT = { lat: 46.81234, lon: 9.84321 };
const SHARE_LINK =
  'https://www.openstreetmap.org/?mlat=51.500000&mlon=-0.120000#map=17/51.500000/-0.120000';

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

  it('reads a hemisphere between a label and its value', () => {
    expect(parsePosition('Latitud Sur 33.5, Longitud Oeste 70.5')).toEqual({
      lat: -33.5,
      lon: -70.5,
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

  it('keeps the typed metres at the edge of a zone', () => {
    expect(formatCoordinates(parsePosition('18M 167288 9446578'), 'UTM')).toBe(
      '18M 167288 9446578',
    );
  });
});

describe('other notations', () => {
  it.each([
    'N 46° 48.740 | E 9° 50.593',
    "N 46* 48.740' E 9* 50.593'",
    'N46°48′44″, E9°50′36″',
    'N 46° 48.740 E 9° 50. 593',
    '46-48.740N 009-50.593E',
    '46-48-44N 009-50-36E',
    'N46-48.740 E009-50.593',
    "46°48'.740N 9°50'.593E",
    "46°48,740'N - 009°50,593'E",
    '46.48.44N 9.50.36E',
    '4648.740,N,00950.593,E',
    '464844N0095036E',
    '46d48m44sN 9d50m36sE',
    '46 deg 48 min 44 sec N, 9 deg 50 min 36 sec E',
    '46,81234 Nord 9,84321 Ost',
    '32T E 564329 N 5184656',
    '32T N 5184656 E 564329',
    'Zone 32T, Easting: 564329, Northing: 5184656',
    '32T 564329,10 5184656,21',
    '32T 564329,5184656',
    '32 North 564 329 5 184 656',
    'POINT(9.84321 46.81234)',
    '{"type": "Point", "coordinates": [9.84321, 46.81234]}',
    '<coordinates>9.84321,46.81234,0</coordinates>',
    'geom: POINT (9.84321 46.81234)',
    '46,81234,9,84321',
    '+46.81234+009.84321+1562/',
    'φ 46.81234 λ 9.84321',
    'Latitude (deg): 46.81234 Longitude (deg): 9.84321',
    `GPS Latitude : 46 deg 48' 44" N\nGPS Longitude : 9 deg 50' 36" E`,
    '9.84321 longitude, 46.81234 latitude',
    '46°48′44″ north latitude, 9°50′36″ east longitude',
    '46°48′44″ de latitude nord, 9°50′36″ de longitude est',
    '46° 48′ 44″ nördlicher Breite, 9° 50′ 36″ östlicher Länge',
    '46 grados, 48 minutos, 44 segundos norte, 9 grados, 50 minutos, 36 segundos este',
    `46o48'44"N 9o50'36"E`,
    "46°48'740 N 9°50'593 E",
    "46°48',740 N 9°50',593 E",
    '46°48·740N 9°50·593E',
    '46N48.740 9E50.593',
    'N4648.740 E00950.593',
    'N464844 E0095036',
    '564329mE 5184656mN Zone 32T',
    'Zone 32, Band T, 564329 E, 5184656 N',
    '32T5643295184656',
    '32T 564,329 5,184,656',
    '<wpt lat="46.81234" lon="9.84321">',
  ])('reads %s', text => {
    expect(getErrorM(text, HUT)).toBeLessThan(20);
  });
});

describe('a position within other text', () => {
  it.each([
    'Position: 46.812340, 9.843210, 12.500000',
    '46.81234, 9.84321, 1562',
    '46.812340, 9.843210 ±4 m',
    '46°48′44.4″N 9°50′35.6″E ±4 m',
    'Meet me at 46.81234, 9.84321',
    "It's 46.81234, 9.84321, by 12.30",
    'Meeting point (46.81234 9.84321)',
    'Upper hut - 46.81234, 9.84321',
    'Ma position est 46.81234, 9.84321',
    'Treffpunkt 46,81234 9,84321 am 12.06.',
    'Stage2: N46 48.740 / E09 50.593',
    'Hut 3 N 46.81234 E 9.84321',
    '46°48’44.424"N, 9°50’35.556"E upper hut',
    'Latitude 46.81234 and longitude 9.84321, roughly',
    'Camp at 32T 564329 5184656 tonight',
    'Camp at 32T NS 64329 84656 tonight',
  ])('is read from %s', text => {
    expect(getErrorM(text, HUT)).toBeLessThan(2);
  });

  it('takes the more precise form of a position that is written twice', () => {
    expect(
      parsePosition('46°48′44″N 9°50′36″E / 46.81234°N 9.84321°E'),
    ).toEqual(HUT);
  });

  it.each([
    'From 46.81234, 9.84321 to 47.37690, 8.54170',
    '46.81234, 9.84321, 47.37690, 8.54170',
    '46.81N 9.84E 47.38N 8.54E',
    'N 46.81 E 9.84 N 47.38 E 8.54',
    '32T 564329 5184656 or 47.37690, 8.54170',
    'geo:46.81234,9.84321 or 47.37690, 8.54170',
  ])('offers both positions of %s', text => {
    expect(parseChoices(text)).toEqual(['46.81, 9.84', '47.38, 8.54']);
  });

  it('offers both pairs of three numbers whose first is the least precise', () => {
    expect(parseChoices('km 12.345, 46.812340, 9.843210')).toEqual([
      '12.35, 46.81',
      '46.81, 9.84',
    ]);
  });

  it('reports a mistyped pair beside a valid one', () => {
    expect(parseCoordinates('From 46°61′N 9°50′E to 47.3769, 8.5417')).toEqual({
      status: 'outOfRange',
      field: 'minutes',
    });
  });

  it('refuses a table of positions', () => {
    expect(parseCoordinates('46.81234, 9.84321\n'.repeat(7))).toEqual({
      status: 'unrecognized',
    });
  });
});

describe('S after a UTM zone', () => {
  const text = '19S 372361 4107915';

  it('offers the southern hemisphere first in Chile', () => {
    expect(parseChoices(text, { near: { lat: -33, lon: -71 } })).toEqual([
      '-53.16, -70.91',
      '37.11, -70.44',
    ]);
  });

  it('offers the band first in Boston', () => {
    expect(parseChoices(text, { near: { lat: 42, lon: -71 } })).toEqual([
      '37.11, -70.44',
      '-53.16, -70.91',
    ]);
  });

  it.each(['34S 261878 6243186', '34 South 261878 6243186'])(
    'is south in %s, which is outside the band',
    southernText => {
      expect(
        getErrorM(southernText, { lat: -33.92487, lon: 18.42406 }),
      ).toBeLessThan(2);
    },
  );

  it('is south when it is spelled out', () => {
    expect(parsePosition('19 South 372361 4107915').lat).toBeCloseTo(-53.16);
  });
});

describe('O as a hemisphere', () => {
  const EAST = '48.40, 4.50';
  const WEST = '48.40, -4.50';

  it.each([
    ['de', [EAST, WEST]],
    ['fr', [WEST, EAST]],
    ['es', [WEST, EAST]],
  ] as const)('has its meaning in %s first', (language, expected) => {
    expect(parseChoices('48,4N 4,5O', { language, near: HUT })).toEqual(
      expected,
    );
  });

  it('has the nearer position first in English', () => {
    expect(
      parseChoices('48°24′N 4°30′O', { language: 'en', near: LONDON }),
    ).toEqual([WEST, EAST]);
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
    ['56S 334000 252000', 'band'],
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
    'Flat 4, 12 Mill Road',
    'A9 km 12.5',
    '12/14',
    '10-12 North Street',
    '100 N 200 E',
    '1200 N 1500 E',
    '25 W 45 St, New York',
    '350 S 400 E, Salt Lake City',
    'Calle 12 # 4-56 Sur',
    'Flat B 101 102 Mill Road',
    'Order no 123456',
    'NN16',
    'SE1 2',
    'SW1A 1AA',
    'B4009',
    'D 1211',
    '12 Jun 2027',
    '12.06.2027 15.30',
    'Open 9.30, 17.30',
    '192.168.100.200',
    'St.Anton/Arlberg',
    '+41 81 415 21 21',
    '216677 771281',
    '12:30',
    '10:30 11:45',
    '+44 20',
    '+33 1 23 45 67 89',
    '1,250,000',
    'Preis 12.500 13.750 Euro',
    '15 rue 1234',
  ])('does not read "%s" as coordinates', text => {
    expect(parseCoordinates(text)).toEqual({ status: 'unrecognized' });
  });

  it.each([
    ['one decimal or two integers', '51,5'],
    ['commas in both roles', '51,5,12'],
    ['both decimal separators', '51.5 0,12'],
    ['three short numbers', '51.5, 0.12, 35'],
    ['a dash that may be a separator', '51.5 - 0.12'],
    ['both hemispheres after the pair', '33.92487, 70.42406 SW'],
    ['a point whose axis order is unknown', 'Point(9.84321, 46.81234)'],
    ['a sign and a hemisphere', '51.5N -0.12W'],
    ['one hemisphere letter before', 'at S 33.92487, 18.42406'],
    ['one hemisphere letter after', 'at 39.73915, 104.98470 W'],
    [
      'an uncertain pair beside a clear one',
      'S 33.925, 18.424 to 47.377, 8.542',
    ],
    ['a letter in place of a digit', 'N 46° 48.740 E 9° 50.5X3'],
    ['a detached fraction', 'N 46° 48.740 E 9° 50, 593'],
    ['a detached minus sign', '- 33.92487, 18.42406'],
    ['a hyphen after a word', 'Hut-46.81234, 9.84321'],
    ['a number that may be the degrees', 'at 46 48 44N 9 50E'],
    ['a number that may be the seconds', 'at N46 48 E9 50 36'],
    ['a line of points', 'LINESTRING(9.84321 46.81234, 9.85321 46.82234)'],
    ['an easting label without a band', '32 E 564329 N 3184656'],
    ['two latitudes', '51.5N 0.12S'],
    ['a label against its hemisphere', 'lat 0.12W lon 51.5N'],
    ['degrees and minutes of one angle', '51° 30'],
    ['minutes after decimal degrees', '51.5°30′N 0°W'],
    ['longitude named first in one label', 'lon, lat: -0.120000, 51.500000'],
    ['longitude named first after the pair', '9.84321, 46.81234 (lon, lat)'],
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
