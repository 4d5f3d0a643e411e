import {
  formatCoordinates,
  formatCoordinatesForDisplay,
} from '~/lib/geo/formatCoordinates';

import { getErrorM, parsePosition } from './parseHelpers';

const BRITISH = /^[A-Z]{2} \d{4} \d{4}$/;
const IRISH = /^[A-Z] \d{4} \d{4}$/;
const SWISS = /^2\d{6} 1\d{6}$/;
const UTM = /^\d\d[A-Z] \d{6} \d{7}$/;

describe('the national format', () => {
  it.each([
    [56.79685, -5.00351, 'NN 1667 7128'],
    [54.597, -5.93, 'J 3383 7405'],
    [46, 8.95, '2717083 1095398'],
  ])('prints %d, %d as %s', (lat, lon, expected) => {
    expect(formatCoordinates({ lat, lon }, 'NATIONAL')).toBe(expected);
  });

  it.each([
    ['Rathlin Island', 55.3, -6.17, IRISH],
    ['the Ards Peninsula', 54.49, -5.44, IRISH],
    ['Fastnet', 51.39, -9.6, IRISH],
    ['the Mull of Kintyre', 55.31, -5.8, BRITISH],
    ['Islay', 55.59, -6.32, BRITISH],
    ['the Isle of Man', 54.05, -4.82, BRITISH],
    ['St Kilda', 57.81, -8.58, BRITISH],
    ['Unst', 60.85, -0.88, BRITISH],
    ['Dover', 51.13, 1.35, BRITISH],
    ['Calais', 50.96, 1.85, UTM],
    ['Cap Gris-Nez', 50.87, 1.58, UTM],
    ['Alderney', 49.72, -2.2, UTM],
    ['Geneva', 46.2, 6.14, SWISS],
    ['Chiasso', 45.83, 9.03, SWISS],
    ['Liechtenstein', 47.1, 9.61, SWISS],
    ['Milan', 45.46, 9.19, UTM],
    ['Chamonix', 45.92, 6.87, UTM],
    ['Bregenz', 47.5, 9.75, UTM],
  ])('uses the local grid at %s', (_, lat, lon, expected) => {
    expect(formatCoordinates({ lat, lon }, 'NATIONAL')).toMatch(expected);
  });
});

describe('a typed national reference', () => {
  it.each([
    ['NN 16677 71281', 'NN 1667 7128'],
    ['nn166712', 'NN 1665 7125'],
    ['NN 166 712', 'NN 1665 7125'],
    ['Summit cairn at NN 166 712 by noon', 'NN 1665 7125'],
    ['NN 16 71', 'NN 1650 7150'],
    ['JV 154 000', 'JV 1545 0005'],
    ['NN 1 7', 'NN 1500 7500'],
    ['J338740', 'J 3385 7405'],
    ['Grid ref J 338 740', 'J 3385 7405'],
    ['J 33 74', 'J 3350 7450'],
    ['2600 1199', '2600500 1199500'],
    ['2600.5 / 1199.9', '2600550 1199950'],
  ])('%s is the centre of its square', (text, centre) => {
    expect(getErrorM(text, parsePosition(centre))).toBeLessThan(7.2);
  });

  it.each([
    '2783494 1187387',
    '2’783’494 / 1’187’387',
    '2 783 494, 1 187 387',
    'E 2783494.9 N 1187387.7',
    'N 1187387 E 2783494',
    '783 494 / 187 387',
    'LV03 783494 187387',
  ])('%s is Swiss', text => {
    expect(getErrorM(text, { lat: 46.81234, lon: 9.84321 })).toBeLessThan(1);
  });
});

it.each(['UTM', 'MGRS', 'NATIONAL'] as const)(
  'shows degrees where %s is not available',
  format => {
    expect(formatCoordinatesForDisplay({ lat: 85, lon: 10 }, format)).toBe(
      'n/a · 85.000000, 10.000000',
    );
  },
);
