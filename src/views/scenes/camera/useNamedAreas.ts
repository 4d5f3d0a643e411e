import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useGeocoding } from '~/hooks/useGeocoding';
import { useSetting } from '~/hooks/useSettings';
import type { Position } from '~/lib/geo/types';
import { roundPosition } from '~/lib/geocoding/requestParameters';
import {
  isLookupDue,
  PLACE_RADIUS_M,
  type NamedArea,
  type PlaceLookup,
} from '~/lib/photos/placeName';
import { getStampableFix } from '~/lib/photos/snapshot';
import { useServices } from '~/services/context';
import { useAppSelector, useAppStore } from '~/store/hooks';

import { selectObservedFix } from './liveState';

/** The cache gives no position with a name, so its search radius and this one add up to `PLACE_RADIUS_M`. */
const CACHED_AREA_RADIUS_M = 25;

/** Looks the name up when enabled, on reconnecting, and at a fix that has moved on; never on a timer. */
const useLookedUpArea = (isEnabled: boolean): NamedArea | null => {
  const { clock } = useServices();
  const store = useAppStore();
  const geocoding = useGeocoding();
  const canSendRequests = useAppSelector(
    ({ system }) => system.isOnline && system.isStartupComplete,
  );
  const [result, setResult] = useState<{
    area: NamedArea;
    source: typeof geocoding;
  } | null>(null);

  useEffect(() => {
    if (!isEnabled || !canSendRequests) return;
    const abortController = new AbortController();
    let previousLookup: PlaceLookup | null = null;

    const lookUpPlace = async (center: Position) => {
      const place = await geocoding.reverseGeocode(
        center,
        abortController.signal,
      );
      const placeName = place?.placeName ?? null;
      const area = { placeName, center, radiusM: PLACE_RADIUS_M };
      setResult({ area, source: geocoding });
    };

    const checkPosition = () => {
      const timeMs = clock.getTimeMs();
      const fix = getStampableFix(selectObservedFix(store.getState()), timeMs);
      if (fix === null) return;

      const lookup = { position: roundPosition(fix), timeMs };
      if (!isLookupDue(previousLookup, lookup)) return;
      previousLookup = lookup;
      // After a failure the stamp has a cached name or none.
      lookUpPlace(lookup.position).catch(() => undefined);
    };

    checkPosition();
    const unsubscribe = store.subscribe(checkPosition);
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [isEnabled, canSendRequests, geocoding, clock, store]);

  // A name in the previous language, or from the previous server, is dropped.
  return result?.source === geocoding ? result.area : null;
};

/** One coordinate of the fix, rounded to about 10 m. */
const useRoundedCoordinate = (name: keyof Position, isEnabled: boolean) =>
  useAppSelector(({ location: { fix } }) =>
    isEnabled && fix ? roundPosition(fix)[name] : null,
  );

/** Gives a name offline, and until the lookup has answered. */
const useCachedArea = (isEnabled: boolean): NamedArea | null => {
  const geocoding = useGeocoding();
  const lat = useRoundedCoordinate('lat', isEnabled);
  const lon = useRoundedCoordinate('lon', isEnabled);

  const { data } = useQuery({
    queryKey: [...geocoding.queryKey, 'cachedArea', lat, lon],
    async queryFn(): Promise<NamedArea | null> {
      if (lat === null || lon === null) return null;
      const center = { lat, lon };
      const place = await geocoding.findCachedPlace(
        center,
        PLACE_RADIUS_M - CACHED_AREA_RADIUS_M,
      );
      const placeName = place?.placeName ?? null;
      return { placeName, center, radiusM: CACHED_AREA_RADIUS_M };
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return data ?? null;
};

/** The areas around the user whose names are known, best first. */
export const useNamedAreas = (isCameraInUse: boolean): NamedArea[] => {
  const isNameStamped = useSetting('stampFields').includes('placeName');
  const isEnabled = isCameraInUse && isNameStamped;

  return [useLookedUpArea(isEnabled), useCachedArea(isEnabled)].filter(
    area => area !== null,
  );
};
