import { buildForecastUrl } from '~/lib/weather/openMeteo';
import { responseSchema } from '~/lib/weather/openMeteoResponse';
import { getOpenMeteoResponseBody } from '~dev/services/openMeteoServer';

const REQUEST_URL =
  'https://api.open-meteo.com/v1/forecast?latitude=0&longitude=0&wind_speed_unit=ms&timeformat=unixtime';

function getForecast(lat: number, lon: number, time: string) {
  const url = new URL(buildForecastUrl({ lat, lon }));
  return responseSchema.parse(getOpenMeteoResponseBody(url, Date.parse(time)));
}

it('answers only the requested variables', () => {
  const body = getOpenMeteoResponseBody(
    new URL(`${REQUEST_URL}&current=is_day`),
    0,
  );

  expect(body).toHaveProperty('current', { time: 0, interval: 900, is_day: 0 });
  expect(body).not.toHaveProperty('hourly');
});

it('throws for a variable that it does not simulate', () => {
  expect(() =>
    getOpenMeteoResponseBody(new URL(`${REQUEST_URL}&hourly=cape`), 0),
  ).toThrow('variable cape is not simulated');
});

it('starts the hours at local midnight', () => {
  const { startMs } = getForecast(39.74, -104.99, '2027-01-10T03:00Z');

  expect(startMs).toBe(Date.parse('2027-01-09T00:00-07:00'));
});

it('has opposite seasons in the two hemispheres', () => {
  const getTempC = (lat: number) =>
    getForecast(lat, 0, '2027-01-15T12:00Z').current.tempC;

  expect(getTempC(60)).toBeLessThan(2);
  expect(getTempC(-34)).toBeGreaterThan(20);
});

it('varies over the week', () => {
  const { daily } = getForecast(51.5, -0.12, '2027-06-12T12:00Z');

  expect(new Set(daily.map(day => day.code)).size).toBeGreaterThan(2);
});
