import { createI18n } from '~/lib/i18n';
import {
  formatAngle,
  formatCompassPoint,
  formatDirection,
  formatHeadingAccuracy,
  isHeadingAccuracyPoor,
  roundDirectionDeg,
} from '~/util/direction';

const { t } = createI18n('en');

it.each([
  [11.2, 'N'],
  [11.3, 'NNE'],
  [247, 'WSW'],
  [359, 'N'],
])('names %d° %s', (angleDeg, expected) => {
  expect(formatCompassPoint(angleDeg, t)).toBe(expected);
});

it('never formats a direction as 360°', () => {
  expect(formatDirection({ angleDeg: 359.6, reference: 'true' })).toBe('0° T');
});

it.each([
  [247, '247'],
  [427.5, '67.5'],
  [359.96, '0'],
])('formats the angle %d as %s', (angleDeg, expected) => {
  expect(formatAngle(angleDeg, 'en')).toBe(expected);
});

it.each([
  [359.6, 0, 0],
  [359.4, 0, 359],
  [-0.4, 0, 0],
  [247.34, 1, 247.3],
  [359.996, 2, 0],
])(
  'rounds %d° to %d fraction digits as %d°',
  (directionDeg, fractionDigits, expectedDeg) => {
    expect(roundDirectionDeg(directionDeg, fractionDigits)).toBe(expectedDeg);
  },
);

it('rounds an accuracy up', () => {
  expect(formatHeadingAccuracy(4.1)).toBe('±5°');
});

it.each([
  [14, false],
  [14.1, true],
])(
  'counts an accuracy of %d° as poor only if it reads 15° or more: %s',
  (accuracyDeg, expected) => {
    expect(isHeadingAccuracyPoor(accuracyDeg)).toBe(expected);
  },
);
