import { ZodError } from 'zod';

import { logError } from '~/lib/diagnostics/logError';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import { HttpStatusError } from '~/lib/http/fetchJson';
import type { ClockService } from '~/services/clock';
import type { Fetch } from '~/services/network';
import type { SqlDatabase } from '~/services/storage';
import { MINUTE_MS, SECOND_MS } from '~/util/time';

import { writeForecast } from './cache';
import type { Forecast } from './forecast';
import { fetchForecast } from './openMeteo';
import { isForPoint, type ForecastPoint } from './point';
import { coversTime, isFresh, MAX_FORECAST_DISTANCE_M } from './selectForecast';

const REQUEST_INTERVAL_MS = 5 * MINUTE_MS;
/** For a request that did not reach the provider. The system reports no event when a weak signal recovers. */
const RETRY_INTERVAL_MS = 30 * SECOND_MS;

export type RequestFailure =
  | { cause: 'errorStatus'; status: number }
  | {
      cause: 'offline' | 'noResponse' | 'notJson' | 'noForecast' | 'wrongClock';
    };

/** The outcome of one request. A failure is a value, because it too delays the next request. */
export interface RequestResult {
  point: ForecastPoint;
  requestedAtMs: number;
  /** The minimum time from this request to the next automatic one. */
  intervalMs: number;
  failure: RequestFailure | null;
  /** From the last request that succeeded. It stays available when the database cannot store it. */
  forecast: Forecast | null;
}

interface RequestServices {
  fetch: Fetch;
  database: SqlDatabase;
  clock: Pick<ClockService, 'getTimeMs'>;
}

function classifyError(error: unknown): RequestFailure {
  if (error instanceof HttpStatusError) {
    return { cause: 'errorStatus', status: error.status };
  }
  if (error instanceof ZodError) return { cause: 'noForecast' };
  return { cause: error instanceof SyntaxError ? 'notJson' : 'noResponse' };
}

/** Any value of a valid response can be null, even all of them. */
function hasComingTemperature({ current, hourly }: Forecast): boolean {
  return hourly.some(
    ({ timeMs, tempC }) => timeMs >= current.timeMs && tempC !== null,
  );
}

/** Fetches a forecast and caches it. It never rejects, and a failure leaves the cache as it was. */
export async function requestForecast(
  { fetch, database, clock }: RequestServices,
  point: ForecastPoint,
  lastResult?: RequestResult,
): Promise<RequestResult> {
  const requestedAtMs = clock.getTimeMs();
  const request = { point, requestedAtMs, intervalMs: REQUEST_INTERVAL_MS };

  const createFailedResult = (failure: RequestFailure): RequestResult => ({
    ...request,
    ...((failure.cause === 'noResponse' || failure.cause === 'notJson') && {
      intervalMs: RETRY_INTERVAL_MS,
    }),
    failure,
    forecast: lastResult?.forecast ?? null,
  });

  try {
    const forecast = await fetchForecast(fetch, point, requestedAtMs);
    if (!hasComingTemperature(forecast)) {
      return createFailedResult({ cause: 'noForecast' });
    }
    if (!coversTime(forecast, requestedAtMs)) {
      return createFailedResult({ cause: 'wrongClock' });
    }

    // The forecast is shown whether or not the write succeeds.
    writeForecast(database, forecast, point).catch(error =>
      logError('writeForecast', error),
    );
    return { ...request, failure: null, forecast };
  } catch (error) {
    logError('fetchForecast', error);
    return createFailedResult(classifyError(error));
  }
}

export function isUpToDate(
  forecast: Forecast | null,
  point: ForecastPoint,
  nowMs: number,
): boolean {
  return (
    forecast !== null && isForPoint(forecast, point) && isFresh(forecast, nowMs)
  );
}

/** The time until a request that the user did not ask for may be sent. */
export function getRequestDelayMs(
  point: ForecastPoint,
  lastResult: RequestResult | undefined,
  nowMs: number,
): number {
  if (!lastResult) return 0;

  // No vehicle on the ground leaves this radius within the interval, but the first fix after a flight does.
  const distanceM = getApproximateDistanceM(point, lastResult.point);
  if (distanceM > MAX_FORECAST_DISTANCE_M) return 0;

  const elapsedMs = Math.abs(nowMs - lastResult.requestedAtMs);
  return Math.max(lastResult.intervalMs - elapsedMs, 0);
}
