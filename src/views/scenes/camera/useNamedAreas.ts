import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useCachedPlace, useReverseGeocoder } from '~/hooks/data/geocoding';
import { useSetting } from '~/hooks/useSettings';
import { logError } from '~/lib/diagnostics/logError';
import type { Position } from '~/lib/geo/types';
import { roundPosition } from '~/lib/geocoding/requestParameters';
import {
  isLookupDue,
  PLACE_RADIUS_M,
  type NamedArea,
  type PlaceLookup,
} from '~/lib/photos/placeName';
import { getNameablePosition } from '~/lib/photos/snapshot';
import { useServices } from '~/services/context';
import type { RootState } from '~/store';
import { useAppSelector, useAppStore } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

/** Rounded to about 10 m, as it is sent. */
function selectLookupPosition(state: RootState): Position | null {
  const position = getNameablePosition(selectPositionReading(state));
  return position && roundPosition(position);
}

/** Looks the name up when enabled, on reconnecting, and at a fix that has moved on; never on a timer. */
const useLookedUpArea = (isEnabled: boolean): NamedArea | null => {
  const { clock } = useServices();
  const store = useAppStore();
  const reverseGeocode = useReverseGeocoder();
  const canSendRequests = useAppSelector(
    ({ system }) => system.isOnline && system.isStartupComplete,
  );
  const [result, setResult] = useState<{
    area: NamedArea;
    source: typeof reverseGeocode;
  } | null>(null);

  useEffect(() => {
    if (!isEnabled || !canSendRequests) return;
    const abortController = new AbortController();
    const { signal } = abortController;
    let previousLookup: PlaceLookup | null = null;

    const lookUpPlace = async (center: Position) => {
      const place = await reverseGeocode(center, signal);
      const area = { placeName: place?.placeName ?? null, center };
      setResult({ area, source: reverseGeocode });
    };

    const checkPosition = () => {
      const position = selectLookupPosition(store.getState());
      if (position === null) return;

      const lookup = { position, timeMs: clock.getTimeMs() };
      if (!isLookupDue(previousLookup, lookup)) return;
      previousLookup = lookup;
      // After a failure the stamp has a cached name or none.
      lookUpPlace(position).catch(error => {
        if (!signal.aborted) logError('lookUpStampPlace', error);
      });
    };

    checkPosition();
    const unsubscribe = store.subscribe(checkPosition);
    return () => {
      unsubscribe();
      abortController.abort();
    };
  }, [isEnabled, canSendRequests, reverseGeocode, clock, store]);

  // A name in the previous language, or from the previous server, is dropped.
  return result?.source === reverseGeocode ? result.area : null;
};

/** Gives a name offline, and until the lookup has answered. */
const useCachedArea = (isEnabled: boolean): NamedArea | null => {
  const position = useAppSelector(
    state => (isEnabled ? selectLookupPosition(state) : null),
    shallowEqual,
  );
  const place = useCachedPlace(position, PLACE_RADIUS_M);

  return place && { placeName: place.placeName, center: place };
};

/** The areas around the user whose names are known, best first. */
export const useNamedAreas = (isCameraInUse: boolean): NamedArea[] => {
  const isNameStamped = useSetting('stampFields').includes('placeName');
  const isEnabled = isCameraInUse && isNameStamped;

  return [useLookedUpArea(isEnabled), useCachedArea(isEnabled)].filter(
    area => area !== null,
  );
};
