import { createTemperatureScale } from '~/lib/weather/temperatureScale';

it('spans the known temperatures', () => {
  const getLevel = createTemperatureScale([-10, null, 10]);

  expect([-10, 0, 10, null].map(getLevel)).toEqual([0, 0.5, 1, null]);
});

it('centres a constant temperature', () => {
  expect(createTemperatureScale([7, 7])(7)).toBe(0.5);
});

it('clamps a temperature outside the range', () => {
  expect([-5, 25].map(createTemperatureScale([0, 20]))).toEqual([0, 1]);
});

it('has no level without a known temperature', () => {
  expect(createTemperatureScale([null])(7)).toBeNull();
});
