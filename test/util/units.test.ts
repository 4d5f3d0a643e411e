import {
  createUnitFormatter,
  formatNumber,
  joinMeasurement,
  type UnitPreferences,
} from '~/util/units';

const createFormatter = (preferences: Partial<UnitPreferences>) =>
  createUnitFormatter({
    units: 'metric',
    tempUnit: 'C',
    language: 'en',
    ...preferences,
  });

it.each([
  ['metric', '36.0 km/h'],
  ['imperial', '22.4 mph'],
  ['nautical', '19.4 kn'],
] as const)('formats 10 m/s in %s units', (units, expected) => {
  expect(joinMeasurement(createFormatter({ units }).formatSpeed(10))).toBe(
    expected,
  );
});

it.each([
  ['metric', 999.4, '999 m'],
  ['metric', 999.6, '1.00 km'],
  ['metric', 9996, '10.0 km'],
  ['metric', 123_456, '123 km'],
  ['imperial', 100, '328 ft'],
  ['imperial', 1609.344, '1.00 mi'],
  ['nautical', 150, '150 m'],
  ['nautical', 1852, '1.00 NM'],
] as const)(
  'formats a %s distance of %d m as %s',
  (units, distanceM, expected) => {
    expect(
      joinMeasurement(createFormatter({ units }).formatDistance(distanceM)),
    ).toBe(expected);
  },
);

it('converts altitude to feet', () => {
  expect(createFormatter({ units: 'imperial' }).formatAltitude(1000)).toEqual({
    value: '3281',
    unit: 'ft',
  });
});

it('converts temperature to Fahrenheit', () => {
  expect(createFormatter({ tempUnit: 'F' }).formatTemperature(20)).toEqual({
    value: '68',
    unit: '°F',
  });
});

it('rounds accuracy up', () => {
  expect(createFormatter({}).formatAccuracy(4.1)).toBe('±5 m');
});

it('shows a missing value without its unit', () => {
  expect(joinMeasurement(createFormatter({}).formatAltitude(null))).toBe('—');
});

it('never shows a negative zero', () => {
  expect(formatNumber(-0.3, 0, 'en')).toBe('0');
});

it('uses a decimal comma in German', () => {
  expect(formatNumber(-1009.84, 1, 'de')).toBe('−1009,8');
});
