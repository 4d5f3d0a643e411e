import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { findCachedPlace, type CachedPlace } from '~/lib/geocoding/cache';
import { reverseGeocode, searchPlaces } from '~/lib/geocoding/cachedLookups';
import { useServices } from '~/services/context';
import type { Viewport } from '~/services/geocoder';

import { useLanguage } from '../useFormatters';
import { useDatabase } from '../useRuntime';
import { useSetting } from '../useSettings';

// Each delay is longer than the last, because Nominatim's policy forbids periodic requests.
const FIRST_RETRY_DELAY_MS = 10_000;
const RETRY_DELAY_FACTOR = 3;

export interface SearchRequest {
  query: string;
  viewport: Viewport;
}

const useServerOptions = () => ({
  serverUrl: useSetting('geocoderUrl'),
  language: useLanguage(),
});

/** Returns `reverseGeocode` through the cache. Its identity changes with the server and the language. */
export const useReverseGeocoder = () => {
  const { geocoder, clock } = useServices();
  const database = useDatabase();
  const { serverUrl, language } = useServerOptions();

  return useCallback(
    (position: Position, signal: AbortSignal) =>
      reverseGeocode({ geocoder, database, clock }, position, {
        serverUrl,
        language,
        signal,
      }),
    [geocoder, database, clock, serverUrl, language],
  );
};

/** Looks up the names of `position`, and retries a failure. A change of `position` aborts its queued request. */
export const useReverseLookup = (position: Position | null) => {
  const lookUpPosition = useReverseGeocoder();

  return useQuery({
    queryKey: ['reverseLookup', useServerOptions(), position],
    queryFn: position
      ? ({ signal }) => lookUpPosition(position, signal)
      : skipToken,
    staleTime: Infinity,
    refetchInterval: ({ state }) =>
      state.status === 'error' &&
      FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** (state.errorUpdateCount - 1),
  });
};

export const useSearchResults = (request: SearchRequest | null) => {
  const { geocoder, clock } = useServices();
  const database = useDatabase();
  const options = useServerOptions();

  return useQuery({
    queryKey: ['placeSearch', options, request],
    queryFn: request
      ? ({ signal }) =>
          searchPlaces(
            { geocoder, database, clock },
            request.query,
            request.viewport,
            {
              ...options,
              signal,
            },
          )
      : skipToken,
    staleTime: Infinity,
  });
};

/** The nearest earlier lookup within `radiusM` of `position`. It sends no request. */
export const useCachedPlace = (
  position: Position | null,
  radiusM: number,
): CachedPlace | null => {
  const database = useDatabase();
  const options = { radiusM, language: useLanguage() };

  const { data: place } = useQuery({
    queryKey: ['cachedPlace', options, position?.lat, position?.lon],
    queryFn: position
      ? () => findCachedPlace(database, position, options)
      : skipToken,
    // The previous place stays while the query for a nearby position runs.
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return place &&
    position &&
    getApproximateDistanceM(place, position) <= radiusM
    ? place
    : null;
};
