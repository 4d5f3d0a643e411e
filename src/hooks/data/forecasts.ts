import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useDatabase, useRuntime } from '~/hooks/useRuntime';
import { useTimeMs } from '~/hooks/useTimeMs';
import { findCachedForecast } from '~/lib/weather/cache';
import type { isLocalForecast } from '~/lib/weather/localWeather';
import {
  getUserPoint,
  isSameUserPoint,
  type ForecastPoint,
} from '~/lib/weather/point';
import {
  getRequestDelayMs,
  isUpToDate,
  type RequestFailure,
} from '~/lib/weather/request';
import { selectForecast } from '~/lib/weather/selectForecast';
import { findTargetPlace } from '~/lib/weather/targetPlace';
import { getRequestQueryOptions } from '~/runtime/forecastUpdates';
import { useServices } from '~/services/context';
import type { RootState } from '~/store';
import { useAppSelector } from '~/store/hooks';
import { selectIsFixStale, selectPositionReading } from '~/store/selectors';
import { MINUTE_MS } from '~/util/time';

/** On return to the foreground the last fix can be far behind, and a request for it would delay the right one. */
const MAX_FIX_WAIT_MS = 4000;

const OFFLINE: RequestFailure = { cause: 'offline' };

function selectUserPoint(state: RootState): ForecastPoint | null {
  const reading = selectPositionReading(state);
  return reading && getUserPoint(reading);
}

/** null without a fix. It keeps its identity until the user enters another cell or climbs. */
export const useUserPoint = () =>
  useAppSelector(selectUserPoint, isSameUserPoint);

const useCacheQuery = (point: ForecastPoint | null, isEnabled: boolean) => {
  const { clock } = useServices();
  const database = useDatabase();

  return useQuery({
    queryKey: ['cachedForecast', point],
    queryFn: () => findCachedForecast(database, point, clock.getTimeMs()),
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    // The database may have a newer row by the time that the user returns to a point.
    gcTime: 0,
  });
};

/**
 * The best forecast for `point`, kept up to date while the scene is active. Without a `point` it is the latest for an
 * earlier position of the user, and no request is sent. `point` must keep its identity between renders.
 */
export const useForecast = (point: ForecastPoint | null) => {
  const runtime = useRuntime();
  const { clock } = runtime.services;
  const nowMs = useTimeMs(MINUTE_MS);
  const isOnline = useAppSelector(state => state.system.isOnline);
  const isStartupComplete = useAppSelector(
    state => state.system.isStartupComplete,
  );
  const isEnabled = useIsSceneActive() && isStartupComplete;

  const cache = useCacheQuery(point, isEnabled);
  // The effect below replaces `staleTime`, which knows neither the point nor the stored rows.
  const {
    data: lastResult,
    isFetching,
    refetch,
  } = useQuery({ ...getRequestQueryOptions(runtime, point), enabled: false });

  const candidates = [cache.data, lastResult?.forecast].filter(
    candidate => candidate !== null && candidate !== undefined,
  );
  const forecast = selectForecast(candidates, point, nowMs);
  const lastFailure = lastResult?.failure ?? null;

  const isRequestNeeded =
    point !== null &&
    isEnabled &&
    isOnline &&
    cache.isFetched &&
    !isFetching &&
    (lastFailure !== null || !isUpToDate(forecast, point, nowMs));
  const isWaitingForFix = useAppSelector(
    state => isRequestNeeded && !point.isPlace && selectIsFixStale(state),
  );

  useEffect(() => {
    if (!isRequestNeeded) return;

    const delayMs = Math.max(
      getRequestDelayMs(point, lastResult, clock.getTimeMs()),
      isWaitingForFix ? MAX_FIX_WAIT_MS : 0,
    );
    const timer = setTimeout(() => refetch({ cancelRefetch: false }), delayMs);
    return () => clearTimeout(timer);
  }, [isRequestNeeded, isWaitingForFix, point, lastResult, clock, refetch]);

  return {
    forecast,
    nowMs,
    /** Why the forecast cannot be updated. */
    failure: isOnline ? lastFailure : OFFLINE,
    isFetching,
    /** The first read of the cache has not finished. */
    isPending: cache.isPending,
  };
};

/** The user's forecast while `isLocal` accepts it, for a screen that has no room for its age, distance and height. */
export const useLocalForecast = (isLocal: typeof isLocalForecast) => {
  const { forecast, nowMs } = useForecast(useUserPoint());
  const localForecast = useAppSelector(state => {
    const reading = selectPositionReading(state);
    return forecast && reading && isLocal(forecast, reading, nowMs)
      ? forecast
      : null;
  });

  return { forecast: localForecast, nowMs };
};

/** Sends a request, or joins the one in flight, and resolves to its failure or null. */
export const useRefreshForecast = () => {
  const runtime = useRuntime();

  return useMutation({
    mutationKey: ['refreshForecast'],
    async mutationFn({ point }: { point: ForecastPoint; isPull: boolean }) {
      const { failure } = await runtime.queryClient.fetchQuery(
        getRequestQueryOptions(runtime, point),
      );
      const { isOnline } = runtime.store.getState().system;
      return failure && (isOnline ? failure : OFFLINE);
    },
  });
};

/** The place whose forecast was fetched for the target. */
export const useTargetPlace = () => {
  const database = useDatabase();
  const target = useAppSelector(state => state.target);

  return useQuery({
    queryKey: ['targetPlace', target],
    queryFn: () => findTargetPlace(database, target),
  });
};
