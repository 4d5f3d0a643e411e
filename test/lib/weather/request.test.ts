import { findCachedForecast, writeForecast } from '~/lib/weather/cache';
import {
  isRequestDue,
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
  LONDON,
  parseLondonTime,
} from '~test/support/weather';

const NOW_MS = parseLondonTime('14:32');
const OPTIONS = { position: LONDON, isOnline: true, lastResult: undefined };

function createResult(changes: Partial<RequestResult> = {}): RequestResult {
  return {
    position: LONDON,
    requestedAtMs: parseLondonTime('14:30'),
    failure: null,
    forecast: createForecast(),
    ...changes,
  };
}

async function createServices(fetch: Fetch, nowMs = NOW_MS) {
  const database = await createMigratedDatabase();
  return { fetch, database, clock: { getTimeMs: () => nowMs } };
}

describe('requestForecast', () => {
  const validFetch = createJsonFetch(createResponseBody());
  const rejectingFetch: Fetch = () =>
    Promise.reject(new TypeError('Network request failed'));
  const failures = [
    ['a lost connection', rejectingFetch, 'noResponse'],
    ['status 429', createTextFetch('{"error":true}', 429), 'errorStatus'],
    ['HTML', createTextFetch('<!doctype html>'), 'malformedResponse'],
    ['an empty object', createJsonFetch({}), 'malformedResponse'],
  ] as const;

  it('caches the forecast', async () => {
    const services = await createServices(validFetch);

    await requestForecast(services, OPTIONS);

    expect(
      await findCachedForecast(services.database, LONDON, NOW_MS),
    ).toMatchObject({
      fetchedAtMs: NOW_MS,
      current: { tempC: 12.4 },
    });
  });

  it.each(failures)('names the failure for %s', async (_, fetch, expected) => {
    const result = await requestForecast(await createServices(fetch), OPTIONS);

    expect(result.failure).toBe(expected);
  });

  it.each(failures)('keeps the cached row after %s', async (_, fetch) => {
    const services = await createServices(fetch);
    await writeForecast(services.database, createForecast());

    await requestForecast(services, OPTIONS);

    expect(await findCachedForecast(services.database, LONDON, NOW_MS)).toEqual(
      createForecast(),
    );
  });

  it('carries the last forecast through a failure', async () => {
    const lastResult = createResult();

    const result = await requestForecast(await createServices(rejectingFetch), {
      ...OPTIONS,
      lastResult,
    });

    expect(result.forecast).toBe(lastResult.forecast);
  });

  it('blames the clock for a forecast that does not cover the present', async () => {
    const services = await createServices(validFetch, Date.parse('2020-01-01'));

    expect((await requestForecast(services, OPTIONS)).failure).toBe(
      'wrongClock',
    );
  });
});

describe('isRequestDue', () => {
  const isDueAt = (time: string, lat: number, lastResult = createResult()) =>
    isRequestDue({
      position: { ...LONDON, lat },
      nowMs: parseLondonTime(time),
      forecast: lastResult.forecast,
      lastResult,
    });

  it('is true with no forecast and no earlier request', () => {
    expect(isRequestDue({ ...OPTIONS, nowMs: NOW_MS, forecast: null })).toBe(
      true,
    );
  });

  it('waits until the forecast for the position is 30 minutes old', () => {
    expect([isDueAt('14:59', 51.5), isDueAt('15:00', 51.5)]).toEqual([
      false,
      true,
    ]);
  });

  it('waits 5 minutes in another cache key', () => {
    expect([isDueAt('14:34', 51.6), isDueAt('14:35', 51.6)]).toEqual([
      false,
      true,
    ]);
  });

  it('waits 5 minutes after a failure', () => {
    const failed = createResult({ failure: 'errorStatus' });

    expect([
      isDueAt('14:34', 51.5, failed),
      isDueAt('14:35', 51.5, failed),
    ]).toEqual([false, true]);
  });

  it('does not wait after an attempt made offline', () => {
    expect(isDueAt('14:31', 51.5, createResult({ failure: 'offline' }))).toBe(
      true,
    );
  });

  it('does not wait after a jump of over 50 km', () => {
    expect(isDueAt('14:31', 52)).toBe(true);
  });

  it('does not wait for a clock that was set back', () => {
    expect(isDueAt('09:00', 51.5)).toBe(true);
  });
});
