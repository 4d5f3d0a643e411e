import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useGeocoding } from '~/hooks/useGeocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { parseCoordinates } from '~/lib/geo/parseCoordinates';
import { suggestCities } from '~/lib/geocoding/cityIndex';
import {
  MIN_QUERY_LENGTH,
  normalizeQuery,
} from '~/lib/geocoding/requestParameters';
import type { Viewport } from '~/services/geocoder';

const SUGGESTION_DEBOUNCE_MS = 400;

interface SearchRequest {
  query: string;
  viewport: Viewport;
  /** Part of the query key, so that submitting again repeats a failed request. */
  attemptCount: number;
}

/** Typing searches on the device. Only `searchAllPlaces` sends a request, as Nominatim's policy requires. */
export const usePlaceSearch = (viewport: Viewport, isOpen: boolean) => {
  const geocoding = useGeocoding();
  const isActive = useIsSceneActive();
  const [text, setText] = useState('');
  const [request, setRequest] = useState<SearchRequest | null>(null);

  const query = normalizeQuery(text);
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const coordinates = useMemo(() => parseCoordinates(text), [text]);

  const [settledQuery] = useDebounce(query, SUGGESTION_DEBOUNCE_MS);
  const suggestions = useMemo(
    () => (isSearchable ? suggestCities(settledQuery, viewport.center) : []),
    [isSearchable, settledQuery, viewport],
  );

  const activeRequest = isOpen && isActive ? request : null;
  const { data, status } = useQuery({
    queryKey: [...geocoding.queryKey, 'search', activeRequest],
    queryFn: activeRequest
      ? ({ signal }) =>
          geocoding.searchPlaces(
            activeRequest.query,
            activeRequest.viewport,
            signal,
          )
      : skipToken,
    staleTime: Infinity,
  });

  return {
    text,
    query,
    isSearchable,
    coordinates,
    suggestions,
    status: request === null ? ('idle' as const) : status,
    results: data ?? [],

    changeText(newText: string) {
      setText(newText);
      setRequest(null);
    },

    searchAllPlaces() {
      if (request !== null && status !== 'error') return;
      const attemptCount = (request?.attemptCount ?? 0) + 1;
      setRequest({ query, viewport, attemptCount });
    },
  };
};

export type PlaceSearchState = ReturnType<typeof usePlaceSearch>;
