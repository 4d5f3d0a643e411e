import { useMemo } from 'react';

import type { Position } from '~/lib/geo/types';
import { findCachedPlace } from '~/lib/geocoding/cache';
import { reverseGeocode, searchPlaces } from '~/lib/geocoding/cachedLookups';
import { useServices } from '~/services/context';
import { useDatabase } from './useRuntime';
import type { Viewport } from '~/services/geocoder';

import { useLanguage } from './useFormatters';
import { useSetting } from './useSettings';

/** The cached lookups, bound to the chosen server and language. */
export const useGeocoding = () => {
  const { geocoder, clock } = useServices();
  const database = useDatabase();
  const serverUrl = useSetting('geocoderUrl');
  const language = useLanguage();

  return useMemo(() => {
    const services = { geocoder, database, clock };

    return {
      /** The start of the key of every query that uses these lookups. */
      queryKey: ['geocoding', serverUrl, language],

      searchPlaces: (query: string, viewport: Viewport, signal: AbortSignal) =>
        searchPlaces(services, query, viewport, {
          serverUrl,
          language,
          signal,
        }),

      reverseGeocode: (position: Position, signal: AbortSignal) =>
        reverseGeocode(services, position, { serverUrl, language, signal }),

      findCachedPlace: (position: Position, radiusM: number) =>
        findCachedPlace(database, position, { radiusM, language }),
    };
  }, [geocoder, database, clock, serverUrl, language]);
};
