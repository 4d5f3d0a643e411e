import { getDays } from '~/lib/weather/days';
import { getRemainingHours } from '~/lib/weather/hours';
import {
  createForecast,
  parseLondonTime,
  type GetHourValues,
} from '~test/support/weather';

const NOW_MS = parseLondonTime('16:10');

function getDaysAt(nowMs: number, getHourValues?: GetHourValues) {
  const forecast = createForecast({}, getHourValues);
  const { hours } = getRemainingHours(forecast, nowMs);
  return getDays(forecast.daily, hours, timeMs => ({
    timeMs,
    utcOffsetMinutes: 60,
  }));
}

it('describes today by the hours that remain', () => {
  const [today] = getDaysAt(NOW_MS, index =>
    index === 3
      ? { weather_code: 63, precipitation_probability: 90 }
      : { weather_code: 0, precipitation_probability: 0 },
  );

  expect(today).toMatchObject({
    isToday: true,
    code: 0,
    precipitationPct: 0,
    minC: 16,
    maxC: 23,
  });
});

it('gives a day the strongest wind of its hours, with that direction', () => {
  const [, tomorrow] = getDaysAt(NOW_MS, index =>
    index === 36
      ? { wind_speed_10m: 11, wind_gusts_10m: 19, wind_direction_10m: 10 }
      : {},
  );

  expect(tomorrow).toMatchObject({ windMs: 11, gustMs: 19, windDirDeg: 10 });
});

it('divides the hours at local midnight', () => {
  expect(getDaysAt(NOW_MS).map(day => day.hours.length)).toEqual([
    8, 24, 24, 24, 24, 24, 24,
  ]);
});

it('drops the days that have passed', () => {
  const days = getDaysAt(Date.parse('2027-06-17T00:10:00+01:00'));

  expect(days.map(day => day.date)).toEqual(['2027-06-17', '2027-06-18']);
});
