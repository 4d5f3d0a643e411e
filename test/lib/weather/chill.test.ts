import { getChill } from '~/lib/weather/chill';

it.each([
  [-10, 20, -17.9],
  [10, 4.9, 9.8],
  [-40, 60, -64.2],
])(
  'computes the wind chill at %d °C and %d km/h',
  (tempC, windKmh, expected) => {
    expect(getChill({ tempC, windMs: windKmh / 3.6, feelsLikeC: 0 })).toEqual({
      kind: 'windChill',
      tempC: expect.closeTo(expected, 1),
    });
  },
);

it.each([
  ['above 10 °C', 10.1, 10],
  ['at 4.8 km/h', 0, 4.8 / 3.6],
  ['without a temperature', null, 10],
  ['without a wind speed', 0, null],
])('returns the feels-like value %s', (_, tempC, windMs) => {
  expect(getChill({ tempC, windMs, feelsLikeC: 7 })).toEqual({
    kind: 'feelsLike',
    tempC: 7,
  });
});
