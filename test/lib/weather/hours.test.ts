import { getRemainingHours } from '~/lib/weather/hours';
import {
  createForecast,
  parseLondonTime,
  type GetHourValues,
} from '~test/support/weather';

const getHoursAt = (time: string, getHourValues?: GetHourValues) =>
  getRemainingHours(createForecast({}, getHourValues), parseLondonTime(time));

it.each([
  ['15:30', 12.4, false],
  ['15:31', 15, true],
])('at %s presents %d °C', (time, tempC, isPresentForecast) => {
  expect(getHoursAt(time)).toMatchObject({
    present: { tempC },
    isPresentForecast,
  });
});

it('presents the hour’s forecast when the current temperature is null', () => {
  const forecast = createForecast();
  forecast.current.tempC = null;

  const { present } = getRemainingHours(forecast, parseLondonTime('14:32'));

  expect(present.tempC).toBe(14);
});

it('lists the remaining hours at the end of the forecast', () => {
  const nowMs = Date.parse('2027-06-18T22:10:00+01:00');

  const { hours } = getRemainingHours(createForecast(), nowMs);

  expect(hours.map(hour => hour.tempC)).toEqual([22, 23]);
});

it('gives the rain and gusts reported at 19:00 to the hour from 18:00', () => {
  const { hours } = getHoursAt('18:10', index =>
    index === 19
      ? { precipitation: 3.1, wind_gusts_10m: 18, weather_code: 63 }
      : {},
  );

  expect(hours.slice(0, 2)).toMatchObject([
    { tempC: 18, precipitationMm: 3.1, gustMs: 18, code: 63 },
    { tempC: 19, precipitationMm: 0, gustMs: 7.8, code: 3 },
  ]);
});

it('keeps fog at the hour at which it is reported', () => {
  const { hours } = getHoursAt('18:10', index =>
    index === 19 ? { weather_code: 45 } : {},
  );

  expect(hours.slice(0, 2).map(hour => hour.code)).toEqual([3, 45]);
});

it('shows a thunderstorm later in the present hour in that hour only', () => {
  const { present, hours } = getHoursAt('14:32', index =>
    index === 15 ? { weather_code: 95 } : {},
  );

  expect([present.code, hours[0]?.code]).toEqual([3, 95]);
});
