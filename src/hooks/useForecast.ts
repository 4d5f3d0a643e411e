import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { awaitWithTimeout } from '~/lib/async/timeout';
import type { Position } from '~/lib/geo/types';
import { getFixAgeMs, STALE_FIX_AGE_MS } from '~/lib/location/fixAge';
import { findCachedForecast } from '~/lib/weather/cache';
import {
  isRequestDue,
  requestForecast,
  type RequestFailure,
  type RequestResult,
} from '~/lib/weather/request';
import { selectForecast } from '~/lib/weather/selectForecast';
import { useServices } from '~/services/context';
import { useDatabase } from './useRuntime';
import { useAppSelector } from '~/store/hooks';
import { MINUTE_MS } from '~/util/time';

import { useIsSceneActive } from './useIsSceneActive';
import { useTimeMs } from './useTimeMs';

/** One key for all positions, so that every scene shares the request in flight and its throttle. */
const REQUEST_QUERY_KEY = ['weather', 'request'];
const CACHE_READ_TIMEOUT_MS = 3000;
const MAX_FIX_WAIT_MS = 4000;

const useCacheQuery = (position: Position | null, isEnabled: boolean) => {
  const { clock } = useServices();
  const database = useDatabase();

  const readCache = (at: Position) =>
    awaitWithTimeout(
      findCachedForecast(database, at, clock.getTimeMs()),
      'weather cache read',
      CACHE_READ_TIMEOUT_MS / 1000,
    );

  return useQuery({
    queryKey: ['weather', 'cache', position],
    queryFn: position ? () => readCache(position) : skipToken,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // The database may have a newer row by the time that the user returns to a position.
    gcTime: 0,
  });
};

const useRequestQuery = (position: Position | null, isOnline: boolean) => {
  const { fetch, clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();

  const sendRequest = (at: Position) =>
    requestForecast(
      { fetch, database, clock },
      {
        position: at,
        isOnline,
        lastResult: queryClient.getQueryData<RequestResult>(REQUEST_QUERY_KEY),
      },
    );

  return useQuery({
    queryKey: REQUEST_QUERY_KEY,
    queryFn: position ? () => sendRequest(position) : skipToken,
    // `isRequestDue` replaces `staleTime`, which knows neither the position nor the stored rows.
    enabled: false,
  });
};

/** On return to the foreground the last fix can be far behind, and a request for it would delay the right one by 5 minutes. */
const useAutomaticRequest = (isDue: boolean, sendRequest: () => unknown) => {
  const { clock } = useServices();
  const isWaitingForFix = useAppSelector(
    ({ location: { observedAtMs } }) =>
      isDue &&
      observedAtMs !== null &&
      getFixAgeMs(observedAtMs, clock.getTimeMs()) > STALE_FIX_AGE_MS,
  );

  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(
      sendRequest,
      isWaitingForFix ? MAX_FIX_WAIT_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isDue, isWaitingForFix, sendRequest]);
};

/** The best forecast for `position`, kept up to date while the scene is active. Pass a position that changes rarely. */
export const useForecast = (position: Position | null) => {
  const nowMs = useTimeMs(MINUTE_MS);
  const isOnline = useAppSelector(state => state.system.isOnline);
  const isStartupComplete = useAppSelector(
    state => state.system.isStartupComplete,
  );
  const isEnabled = useIsSceneActive() && isStartupComplete;

  const cache = useCacheQuery(position, isEnabled);
  const {
    data: lastResult,
    isFetching,
    refetch,
  } = useRequestQuery(position, isOnline);

  const candidates = [cache.data, lastResult?.forecast].filter(
    candidate => candidate !== null && candidate !== undefined,
  );
  const forecast = position && selectForecast(candidates, position, nowMs);

  /** Sends a request, or joins the one in flight. */
  const refetchForecast = useCallback(async () => {
    const { data } = await refetch({ cancelRefetch: false });
    return data?.failure ?? null;
  }, [refetch]);

  const shouldRequest =
    position !== null &&
    isEnabled &&
    isOnline &&
    cache.isFetched &&
    !isFetching &&
    isRequestDue({ position, nowMs, forecast, lastResult });

  useAutomaticRequest(shouldRequest, refetchForecast);

  const failure: RequestFailure | null = isOnline
    ? (lastResult?.failure ?? null)
    : 'offline';

  return {
    forecast,
    nowMs,
    /** Why the forecast cannot be updated. */
    failure,
    isFetching: isFetching || shouldRequest,
    /** The first read of the cache has not finished. */
    isPending: cache.isPending,
    refetchForecast,
  };
};
