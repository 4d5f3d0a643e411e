import { buildForecastUrl } from '~/lib/weather/openMeteo';
import { responseSchema } from '~/lib/weather/openMeteoResponse';
import { getOpenMeteoResponseBody } from '~dev/services/openMeteoServer';

const REQUEST_URL =
  'https://api.open-meteo.com/v1/forecast?latitude=0&longitude=0&wind_speed_unit=ms&timeformat=unixtime&timezone=auto';
const REGION = { lat: 51.5, lon: -0.12, altM: 128, timeZone: 'Europe/London' };

function getForecast(
  lat: number,
  lon: number,
  time: string,
  altM: number | null = null,
) {
  const url = new URL(buildForecastUrl({ lat, lon, altM, isPlace: true }));
  return responseSchema.parse(
    getOpenMeteoResponseBody(url, Date.parse(time), REGION),
  );
}

it('answers only the requested variables', () => {
  const body = getOpenMeteoResponseBody(
    new URL(`${REQUEST_URL}&current=is_day`),
    0,
    REGION,
  );

  expect(body).toHaveProperty('current', { time: 0, interval: 900, is_day: 0 });
  expect(body).not.toHaveProperty('hourly');
});

it('throws for a variable that it does not simulate', () => {
  expect(() =>
    getOpenMeteoResponseBody(new URL(`${REQUEST_URL}&hourly=cape`), 0, REGION),
  ).toThrow('variable cape is not simulated');
});

it('starts the hours 12 hours ago', () => {
  const { startMs } = getForecast(39.74, -104.99, '2027-01-10T03:20Z');

  expect(startMs).toBe(Date.parse('2027-01-09T15:00Z'));
});

it.each([
  [-0.12, 'Europe/London', 60],
  [139.7, 'Etc/GMT-9', 540],
])('at longitude %d uses the zone %s', (lon, name, utcOffsetMinutes) => {
  const { zone } = getForecast(51.5, lon, '2027-06-12T12:00Z');

  expect(zone).toEqual({ name, utcOffsetMinutes });
});

it('is 6.5 °C colder 1000 m higher', () => {
  const getTempC = (altM: number) =>
    getForecast(46, 8, '2027-06-12T12:00Z', altM).current.tempC ?? NaN;

  expect(getTempC(1000) - getTempC(2000)).toBeCloseTo(6.5);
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
