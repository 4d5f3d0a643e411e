import { createI18n } from '~/lib/i18n';
import { describeComingHours } from '~/lib/weather/describeComingHours';
import { getRemainingHours } from '~/lib/weather/hours';
import { formatTime } from '~/util/time';
import { createForecast, parseLondonTime } from '~test/support/weather';

const { t } = createI18n('en');

const RAIN = { weather_code: 63, precipitation: 2 };
const SNOW = { weather_code: 73, precipitation: 1 };
const STORM = { weather_code: 95, precipitation: 6 };
const NO_VALUES = { weather_code: null, precipitation: null };
const FOG = { weather_code: 45 };

/** `rows` are keyed by the hour at which the provider reports them, which ends their interval. */
function describeAt16(rows: Record<number, object>, otherRows = {}) {
  const forecast = createForecast({}, index => rows[index] ?? otherRows);
  const { hours } = getRemainingHours(forecast, parseLondonTime('16:10'));

  return describeComingHours(hours, {
    t,
    formatClockTime: timeMs =>
      formatTime({ timeMs, utcOffsetMinutes: 60 }, 'time'),
    formatSpeed: speedMs => `${Math.round(speedMs * 3.6)} km/h`,
  });
}

it.each([
  [
    'Rain from 18:00 to 21:00. Gusts to 64 km/h.',
    { 19: RAIN, 20: { ...RAIN, wind_gusts_10m: 17.8 }, 21: RAIN },
  ],
  ['Rain until 18:00.', { 17: RAIN, 18: RAIN }],
  ['Snow from 02:00.', { 27: SNOW, 28: SNOW }],
  ['Rain at times from 17:00 to 23:00.', { 18: RAIN, 23: RAIN }],
  [
    'Rain until 17:00. Thunderstorms from 21:00 to 22:00.',
    { 17: RAIN, 20: SNOW, 22: STORM },
  ],
  ['Rain from 19:00 to 20:00.', { 20: { precipitation: 0.1 } }],
  [
    'Snow from 19:00 to 20:00.',
    { 19: { temperature_2m: -6 }, 20: { precipitation: 0.1 } },
  ],
  ['Rain from 23:00 to 01:00.', { 24: RAIN, 25: RAIN }],
  ['Fog from 22:00 to 00:00.', { 22: FOG, 23: FOG }],
  [
    'Up to 45% chance of precipitation.',
    { 20: { precipitation_probability: 45 } },
  ],
  ['Dry for the next 12 hours.', { 29: STORM }],
])('says "%s"', (expected, rows) => {
  expect(describeAt16(rows)).toBe(expected);
});

it('names no end for rain that lasts', () => {
  expect(describeAt16({}, RAIN)).toBe('Rain for the next 12 hours.');
});

it('does not call hours without values dry', () => {
  expect(describeAt16({}, NO_VALUES)).toBe('');
});

it('names no end for rain after which the values are missing', () => {
  expect(describeAt16({ 16: {}, 17: {}, 18: RAIN }, NO_VALUES)).toBe(
    'Rain from 17:00.',
  );
});
