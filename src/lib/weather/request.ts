import { ZodError } from 'zod';

import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { HttpStatusError } from '~/lib/http/fetchJson';
import type { ClockService } from '~/services/clock';
import type { Fetch } from '~/services/network';
import type { SqlDatabase } from '~/services/storage';
import { MINUTE_MS } from '~/util/time';

import { writeForecast } from './cache';
import { hasSameCacheKey, type Forecast } from './forecast';
import { fetchForecast } from './openMeteo';
import { coversTime, isFresh, MAX_FORECAST_DISTANCE_M } from './selectForecast';

const MIN_REQUEST_INTERVAL_MS = 5 * MINUTE_MS;

export type RequestFailure =
  'offline' | 'noResponse' | 'errorStatus' | 'malformedResponse' | 'wrongClock';

/** The outcome of one request. A failure is a value, because it too delays the next request. */
export interface RequestResult {
  position: Position;
  requestedAtMs: number;
  failure: RequestFailure | null;
  /** From the last request that succeeded. It stays available when the database cannot store it. */
  forecast: Forecast | null;
}

interface RequestServices {
  fetch: Fetch;
  database: SqlDatabase;
  clock: Pick<ClockService, 'getTimeMs'>;
}

interface RequestOptions {
  position: Position;
  isOnline: boolean;
  lastResult: RequestResult | undefined;
}

function classifyError(error: unknown): RequestFailure {
  if (error instanceof HttpStatusError) return 'errorStatus';
  return error instanceof SyntaxError || error instanceof ZodError
    ? 'malformedResponse'
    : 'noResponse';
}

/** Fetches a forecast and caches it. It never rejects, and a failure leaves the cache as it was. */
export async function requestForecast(
  { fetch, database, clock }: RequestServices,
  { position, isOnline, lastResult }: RequestOptions,
): Promise<RequestResult> {
  const requestedAtMs = clock.getTimeMs();
  const createFailedResult = (failure: RequestFailure) => ({
    position,
    requestedAtMs,
    failure,
    forecast: lastResult?.forecast ?? null,
  });

  try {
    const forecast = await fetchForecast(fetch, position, requestedAtMs);
    if (!coversTime(forecast, requestedAtMs)) {
      return createFailedResult('wrongClock');
    }

    // The forecast is shown whether or not the write succeeds or finishes.
    writeForecast(database, forecast).catch(() => undefined);
    return { position, requestedAtMs, failure: null, forecast };
  } catch (error) {
    return createFailedResult(isOnline ? classifyError(error) : 'offline');
  }
}

interface RequestState {
  position: Position;
  nowMs: number;
  /** The forecast on display. */
  forecast: Forecast | null;
  lastResult: RequestResult | undefined;
}

function isThrottled({ position, nowMs, lastResult }: RequestState): boolean {
  // Only the user starts a request while offline, and it reaches no server.
  if (!lastResult || lastResult.failure === 'offline') return false;

  // No vehicle on the ground leaves this radius within the interval, but the first fix after a flight does.
  const distanceM = getApproximateDistanceM(position, lastResult.position);
  return (
    distanceM <= MAX_FORECAST_DISTANCE_M &&
    Math.abs(nowMs - lastResult.requestedAtMs) < MIN_REQUEST_INTERVAL_MS
  );
}

/** Whether to send a request that the user did not ask for. */
export function isRequestDue(state: RequestState): boolean {
  const { position, nowMs, forecast, lastResult } = state;
  const isUpToDate =
    forecast !== null &&
    hasSameCacheKey(forecast, position) &&
    isFresh(forecast, nowMs) &&
    !lastResult?.failure;

  return !isUpToDate && !isThrottled(state);
}
