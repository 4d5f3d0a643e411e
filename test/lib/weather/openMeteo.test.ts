import { ZodError } from 'zod';

import { buildForecastUrl, fetchForecast } from '~/lib/weather/openMeteo';
import {
  createJsonFetch,
  createResponseBody,
  LONDON_POINT,
  parseLondonTime,
} from '~test/support/weather';

const fetchBody = (body: unknown) =>
  fetchForecast(createJsonFetch(body), LONDON_POINT, 0);

describe('buildForecastUrl', () => {
  it('requests 12 past hours and a week, in m/s and Unix time', () => {
    const url = new URL(buildForecastUrl(LONDON_POINT));
    const variables =
      'temperature_2m,apparent_temperature,relative_humidity_2m,pressure_msl,wind_speed_10m,wind_gusts_10m,wind_direction_10m,weather_code,is_day';

    expect(url.origin + url.pathname).toBe(
      'https://api.open-meteo.com/v1/forecast',
    );
    expect(Object.fromEntries(url.searchParams)).toEqual({
      latitude: '51.5',
      longitude: '-0.12',
      current: variables,
      hourly: `${variables},precipitation_probability,precipitation,visibility,freezing_level_height`,
      daily:
        'temperature_2m_min,temperature_2m_max,precipitation_probability_max,weather_code',
      wind_speed_unit: 'ms',
      forecast_days: '7',
      past_hours: '12',
      forecast_hours: '168',
      timezone: 'auto',
      timeformat: 'unixtime',
    });
  });

  it('requests at most 30 variables', () => {
    const { searchParams } = new URL(buildForecastUrl(LONDON_POINT));

    const names = ['current', 'hourly', 'daily'].flatMap(block =>
      searchParams.get(block)?.split(','),
    );

    expect(names.length).toBeLessThanOrEqual(30);
  });

  it.each([2320, 0, -400])('sends a height of %d m', altM => {
    expect(buildForecastUrl({ ...LONDON_POINT, altM })).toContain(
      `&elevation=${altM}&`,
    );
  });
});

describe('fetchForecast', () => {
  it.each([
    ['the device clock', '14:44', '14:44'],
    ['the provider when the device clock is ahead', '19:30', '14:45'],
  ])('dates the forecast by %s', async (_, deviceTime, expectedTime) => {
    const { fetchedAtMs } = await fetchForecast(
      createJsonFetch(createResponseBody()),
      LONDON_POINT,
      parseLondonTime(deviceTime),
    );

    expect(fetchedAtMs).toBe(parseLondonTime(expectedTime));
  });

  it('maps the current conditions', async () => {
    const { current } = await fetchBody(createResponseBody());

    expect(current).toEqual({
      timeMs: Date.parse('2027-06-12T13:30:00Z'),
      tempC: 12.4,
      feelsLikeC: 10.9,
      humidityPct: 71,
      pressureHpa: 1009.8,
      windMs: 4.2,
      gustMs: 7.8,
      windDirDeg: 230,
      precipitationPct: null,
      precipitationMm: null,
      visibilityM: null,
      freezingLevelM: null,
      code: 3,
      isDay: true,
    });
  });

  it('maps the values that only hours have', async () => {
    const { hourly } = await fetchBody(
      createResponseBody({}, () => ({ precipitation: 1.4 })),
    );

    expect(hourly[0]).toMatchObject({
      precipitationPct: 20,
      precipitationMm: 1.4,
      visibilityM: 24_000,
      freezingLevelM: 2400,
    });
  });

  it.each([
    [128, 128],
    [undefined, null],
  ])('maps a terrain height of %s', async (elevation, expected) => {
    const forecast = await fetchBody({ ...createResponseBody(), elevation });

    expect(forecast.elevationM).toBe(expected);
  });

  it('keeps all 168 hours', async () => {
    const forecast = await fetchBody(createResponseBody());

    expect(forecast.hourly).toHaveLength(168);
    expect(forecast.endMs).toBe(Date.parse('2027-06-18T23:00:00Z'));
  });

  it('dates a day at the offset of the response', async () => {
    const { daily } = await fetchBody(createResponseBody());

    expect(daily[0]).toEqual({
      date: '2027-06-12',
      minC: 8,
      maxC: 14,
      precipitationPct: 70,
      code: 61,
    });
  });

  it('keeps the values around a null', async () => {
    const body = createResponseBody({}, index =>
      index === 1 ? { temperature_2m: null } : {},
    );

    const { hourly } = await fetchBody(body);

    expect(hourly.slice(0, 3).map(hour => hour.tempC)).toEqual([0, null, 2]);
  });

  const body = createResponseBody();

  it.each([
    ['null', null],
    ['an error object', { error: true, reason: 'Invalid' }],
    ['no current block', { ...body, current: undefined }],
    ['text in place of a number', createResponseBody({ pressure_msl: '1010' })],
    ['an ISO time', createResponseBody({ time: '2027-06-12T14:30' })],
    ['no hours', { ...body, hourly: { time: [] } }],
    ['a missing variable', { ...body, daily: { time: body.daily.time } }],
    ['a short array', { ...body, hourly: { ...body.hourly, is_day: [1] } }],
  ])('rejects a body with %s', async (_, malformedBody) => {
    await expect(fetchBody(malformedBody)).rejects.toThrow(ZodError);
  });
});
