import { hasLocalTemperature } from '~/lib/weather/localWeather';
import { HOUR_MS, MINUTE_MS } from '~/util/time';
import { createPositionReading } from '~test/support/positionReading';
import { createForecast, parseLondonTime } from '~test/support/weather';

it.each([
  ['a forecast that is 6 hours old', '20:30', {}, 0, true],
  ['an older one', '20:31', {}, 0, false],
  ['one from over 15 km away', '14:45', { lat: 51.65 }, 0, false],
  ['a user 200 m above it', '14:45', { altM: 328 }, 0, true],
  ['a user 201 m above it', '14:45', { altM: 329 }, 0, false],
  ['a user 201 m below it', '14:45', { altM: -73 }, 0, false],
  [
    'one from 4 km away at the user’s height',
    '14:45',
    { lat: 51.536 },
    0,
    true,
  ],
  [
    'one from 4 km away for a user without a height',
    '14:45',
    { lat: 51.536, altM: null },
    0,
    false,
  ],
  [
    'one from here for a user without a height',
    '14:45',
    { altM: null },
    0,
    true,
  ],
  ['a fix that is 3 hours old', '14:45', {}, 3 * HOUR_MS, false],
  [
    'a fix lost 20 min ago at 30 m/s',
    '14:45',
    { speedMs: 30 },
    20 * MINUTE_MS,
    false,
  ],
])('judges %s', (_, time, fix, ageMs, expected) => {
  const reading = createPositionReading(fix, ageMs);

  expect(
    hasLocalTemperature(createForecast(), reading, parseLondonTime(time)),
  ).toBe(expected);
});

it('rejects a forecast from 4 km away that was stored without its height', () => {
  const forecast = { ...createForecast(), elevationM: null };
  const reading = createPositionReading({ lat: 51.536, altM: 1280 }, 0);

  expect(hasLocalTemperature(forecast, reading, parseLondonTime('14:45'))).toBe(
    false,
  );
});
