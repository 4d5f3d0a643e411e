import { parseLengthM } from '~/lib/waypoints/parseLength';
import { UNITS } from '~/util/units';

it.each([
  [' 1250 ', 'en', 1250],
  ['12,5', 'en', 12.5],
  ['−3.5', 'de', -3.5],
  ['1.250', 'en', 1.25],
  ['1,250', 'de', 1.25],
  ['0,250', 'en', 0.25],
] as const)(
  'reads "%s" in language %s as %d m',
  (text, language, expectedM) => {
    expect(parseLengthM(text, UNITS.metric.length, language)).toBe(expectedM);
  },
);

it.each([
  ['', 'en'],
  ['12 ft', 'en'],
  ['1e3', 'en'],
  ['1,250', 'en'],
  ['1.250', 'de'],
  ['1,250.5', 'en'],
] as const)('refuses "%s" in language %s', (text, language) => {
  expect(parseLengthM(text, UNITS.metric.length, language)).toBeNull();
});

it('converts the unit to metres', () => {
  expect(parseLengthM('0.5', UNITS.nautical.distance, 'en')).toBeCloseTo(926);
});
