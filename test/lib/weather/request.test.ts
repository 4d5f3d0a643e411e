import { findCachedForecast, writeForecast } from '~/lib/weather/cache';
import {
  getRequestDelayMs,
  isUpToDate,
  requestForecast,
  type RequestResult,
} from '~/lib/weather/request';
import type { Fetch } from '~/services/network';
import { createMigratedDatabase } from '~test/support/database';
import {
  createForecast,
  createJsonFetch,
  createResponseBody,
  createTextFetch,
  LONDON_POINT,
  parseLondonTime,
} from '~test/support/weather';

const NOW_MS = parseLondonTime('14:32');

const LAST_RESULT: RequestResult = {
  point: LONDON_POINT,
  requestedAtMs: parseLondonTime('14:30'),
  intervalMs: 300_000,
  failure: null,
  forecast: createForecast(),
};

async function createServices(fetch: Fetch, nowMs = NOW_MS) {
  const database = await createMigratedDatabase();
  return { fetch, database, clock: { getTimeMs: () => nowMs } };
}

describe('requestForecast', () => {
  const validFetch = createJsonFetch(createResponseBody());
  const rejectingFetch: Fetch = () =>
    Promise.reject(new TypeError('Network request failed'));
  const errorFetch = createTextFetch('{"error":true}', 503);
  const nullFetch = createJsonFetch(
    createResponseBody({ temperature_2m: null }, () => ({
      temperature_2m: null,
    })),
  );
  const failures = [
    ['a lost connection', rejectingFetch, { cause: 'noResponse' }],
    ['status 503', errorFetch, { cause: 'errorStatus', status: 503 }],
    ['HTML', createTextFetch('<!doctype html>'), { cause: 'notJson' }],
    ['an empty object', createJsonFetch({}), { cause: 'noForecast' }],
    ['a reply of nulls', nullFetch, { cause: 'noForecast' }],
  ] as const;

  it('caches the forecast', async () => {
    const services = await createServices(validFetch);

    await requestForecast(services, LONDON_POINT);

    expect(
      await findCachedForecast(services.database, LONDON_POINT, NOW_MS),
    ).toMatchObject({ fetchedAtMs: NOW_MS, current: { tempC: 12.4 } });
  });

  it.each(failures)('names the failure for %s', async (_, fetch, expected) => {
    const services = await createServices(fetch);

    const { failure } = await requestForecast(services, LONDON_POINT);

    expect(failure).toEqual(expected);
  });

  it.each(failures)('keeps the cached row after %s', async (_, fetch) => {
    const services = await createServices(fetch);
    await writeForecast(services.database, createForecast(), LONDON_POINT);

    await requestForecast(services, LONDON_POINT);

    expect(
      await findCachedForecast(services.database, LONDON_POINT, NOW_MS),
    ).toEqual(createForecast());
  });

  it('carries the last forecast through a failure', async () => {
    const services = await createServices(rejectingFetch);

    const result = await requestForecast(services, LONDON_POINT, LAST_RESULT);

    expect(result.forecast).toBe(LAST_RESULT.forecast);
  });

  it('reports a wrong clock for a forecast that does not cover the present', async () => {
    const services = await createServices(validFetch, Date.parse('2020-01-01'));

    const { failure } = await requestForecast(services, LONDON_POINT);

    expect(failure).toEqual({ cause: 'wrongClock' });
  });

  it.each([
    ['a forecast', validFetch, 300_000],
    ['an error status', errorFetch, 300_000],
    ['no response', rejectingFetch, 30_000],
  ])('sets the interval after %s', async (_, fetch, expectedMs) => {
    const services = await createServices(fetch);

    const { intervalMs } = await requestForecast(services, LONDON_POINT);

    expect(intervalMs).toBe(expectedMs);
  });
});

describe('isUpToDate', () => {
  it.each([
    ['a fresh forecast for the point', {}, '14:59', true],
    ['one that is 30 minutes old', {}, '15:00', false],
    ['another cell', { lat: 51.51 }, '14:32', false],
    ['a user 72 m higher', { altM: 200 }, '14:32', true],
    ['a user 122 m higher', { altM: 250 }, '14:32', false],
    ['a place 72 m higher', { altM: 200, isPlace: true }, '14:32', false],
  ])('judges %s', (_, changes, time, expected) => {
    const point = { ...LONDON_POINT, ...changes };

    expect(isUpToDate(createForecast(), point, parseLondonTime(time))).toBe(
      expected,
    );
  });
});

describe('getRequestDelayMs', () => {
  it('is zero without an earlier request', () => {
    expect(getRequestDelayMs(LONDON_POINT, undefined, NOW_MS)).toBe(0);
  });

  it.each([
    ['the rest of the interval in another cell', 51.6, '14:32', 180_000],
    ['zero after the interval', 51.6, '14:35', 0],
    ['zero after a jump of over 50 km', 52, '14:31', 0],
    ['zero after the clock is set back', 51.5, '09:00', 0],
  ])('is %s', (_, lat, time, expectedMs) => {
    const point = { ...LONDON_POINT, lat };

    expect(getRequestDelayMs(point, LAST_RESULT, parseLondonTime(time))).toBe(
      expectedMs,
    );
  });
});
