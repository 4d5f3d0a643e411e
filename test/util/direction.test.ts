import { createI18n } from '~/lib/i18n';
import {
  formatAngle,
  formatCompassPoint,
  formatDirection,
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
