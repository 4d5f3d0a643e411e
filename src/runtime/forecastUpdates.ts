import { queryOptions, skipToken } from '@tanstack/react-query';

import { logError } from '~/lib/diagnostics/logError';
import type { Target } from '~/lib/settings/target';
import { hasForecastSince } from '~/lib/weather/cache';
import { getPlacePoint, type ForecastPoint } from '~/lib/weather/point';
import { requestForecast, type RequestResult } from '~/lib/weather/request';
import { FRESH_DURATION_MS } from '~/lib/weather/selectForecast';
import { findTargetPlace } from '~/lib/weather/targetPlace';
import type { Unsubscribe } from '~/services/types';
import type { RootState } from '~/store';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

const REQUEST_QUERY_KEY = ['forecastRequest'];

/** Everything that requests `point` shares this query. The user's positions share one, and with it one request interval. */
export function getRequestQueryOptions(
  { services: { fetch, clock }, database, queryClient }: RuntimeContext,
  point: ForecastPoint | null,
) {
  const queryKey = [...REQUEST_QUERY_KEY, point?.isPlace ? point : 'user'];

  return queryOptions({
    queryKey,
    queryFn: point
      ? () =>
          requestForecast(
            { fetch, database, clock },
            point,
            queryClient.getQueryData<RequestResult>(queryKey),
          )
      : skipToken,
  });
}

/** Requests the target's forecast unless it has been stored since the target was set, and repeats a failed request. */
function prefetchTarget(context: RuntimeContext, target: Target): Unsubscribe {
  const { database, queryClient } = context;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isCancelled = false;

  async function fetchUnlessStored() {
    const place = await findTargetPlace(database, target);
    if (!place) return;

    const point = getPlacePoint(place);
    const sinceMs = Date.parse(target.setAt) - FRESH_DURATION_MS;
    const isStored = await hasForecastSince(database, point, sinceMs);
    if (isStored || isCancelled) return;

    const { failure, intervalMs } = await queryClient.fetchQuery(
      getRequestQueryOptions(context, point),
    );
    if (failure && !isCancelled) retryTimer = setTimeout(prefetch, intervalMs);
  }

  function prefetch() {
    fetchUnlessStored().catch(error => logError('prefetchForecast', error));
  }

  prefetch();
  return () => {
    isCancelled = true;
    clearTimeout(retryTimer);
  };
}

const selectIsOnline = (state: RootState) => state.system.isOnline;

const selectTargetToPrefetch = ({ system, target }: RootState) =>
  system.isOnline && system.isForeground && system.isStartupComplete
    ? target
    : null;

/** Fetches the forecast for each new target, and lets failed requests repeat as soon as the connection returns. */
export function startForecastUpdates(context: RuntimeContext) {
  const { store, queryClient } = context;

  watchSelector(store, selectIsOnline, isOnline => {
    if (!isOnline) return;
    queryClient.setQueriesData<RequestResult>(
      { queryKey: REQUEST_QUERY_KEY },
      result =>
        result?.failure ? { ...result, failure: null, intervalMs: 0 } : result,
    );
  });

  watchSelector(store, selectTargetToPrefetch, target => {
    if (target) return prefetchTarget(context, target);
  });
}
