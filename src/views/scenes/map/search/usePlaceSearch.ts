import { useMemo, useState } from 'react';
import { useDebounce } from 'use-debounce';

import { useSearchResults, type SearchRequest } from '~/hooks/data/geocoding';
import { useLanguage } from '~/hooks/useFormatters';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { containsLink, parseCoordinates } from '~/lib/geo/parseCoordinates';
import { suggestCities } from '~/lib/geocoding/cityIndex';
import {
  MIN_QUERY_LENGTH,
  normalizeQuery,
} from '~/lib/geocoding/requestParameters';
import type { Viewport } from '~/services/geocoder';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition } from '~/store/selectors';

const SUGGESTION_DEBOUNCE_MS = 400;

/** Typing searches on the device. Only `searchAllPlaces` sends a request, as Nominatim's policy requires. */
export const usePlaceSearch = (viewport: Viewport, isOpen: boolean) => {
  const language = useLanguage();
  const isActive = useIsSceneActive();
  const userPosition = useAppSelector(selectCoarsePosition);
  const [text, setText] = useState('');
  const [request, setRequest] = useState<SearchRequest | null>(null);

  const query = normalizeQuery(text);
  const isSearchable = query.length >= MIN_QUERY_LENGTH && !containsLink(text);
  // Rounded, so that a map that follows the user does not repeat the search at each fix.
  const lat = Number(viewport.center.lat.toFixed(1));
  const lon = Number(viewport.center.lon.toFixed(1));
  const coordinates = useMemo(
    () =>
      parseCoordinates(text, { language, near: userPosition ?? { lat, lon } }),
    [text, language, userPosition, lat, lon],
  );

  const [settledQuery] = useDebounce(query, SUGGESTION_DEBOUNCE_MS);
  const suggestions = useMemo(
    () => (isSearchable ? suggestCities(settledQuery, { lat, lon }) : []),
    [isSearchable, settledQuery, lat, lon],
  );

  const { data, status, error, refetch } = useSearchResults(
    isOpen && isActive ? request : null,
  );

  return {
    text,
    query,
    isSearchable,
    coordinates,
    suggestions,
    status: request === null ? ('idle' as const) : status,
    error,
    results: data ?? [],

    changeText(newText: string) {
      setText(newText);
      setRequest(null);
    },

    searchAllPlaces() {
      if (request === null) setRequest({ query, viewport });
      else if (status === 'error') void refetch();
    },
  };
};

export type PlaceSearchState = ReturnType<typeof usePlaceSearch>;
