import { createI18n } from '~/lib/i18n';
import { describeWeather, getWeatherKind } from '~/lib/weather/weatherCodes';

const { t } = createI18n('en');

const PROVIDER_CODES = [
  0, 1, 2, 3, 45, 48, 51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 71, 73, 75, 77,
  80, 81, 82, 85, 86, 95, 96, 99,
];

it('has an icon for every code of the provider', () => {
  expect(PROVIDER_CODES.filter(code => getWeatherKind(code) === null)).toEqual(
    [],
  );
});

it('has a different description for every code of the provider', () => {
  expect(
    new Set(PROVIDER_CODES.map(code => describeWeather(code, t))).size,
  ).toBe(28);
});

it.each([
  [0, 'Clear sky'],
  [67, 'Freezing rain'],
  [42, 'Unknown conditions'],
])('describes code %s as "%s"', (code, expected) => {
  expect(describeWeather(code, t)).toBe(expected);
});
