import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';

import { useCachedPlace, useReverseLookup } from '~/hooks/data/geocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import type { Position } from '~/lib/geo/types';
import { roundPosition } from '~/lib/geocoding/requestParameters';
import { PLACE_RADIUS_M } from '~/lib/photos/placeName';
import type { ReverseResult } from '~/services/geocoder';
import { useAppSelector } from '~/store/hooks';

/** The cross counts as stopped after this time. */
const LOOKUP_DEBOUNCE_MS = 400;

export type PlaceLookup =
  | ({ status: 'named' } & Omit<ReverseResult, 'locality'>)
  | { status: 'loading' | 'unnamed' | 'offline' | 'failed' };

/** Looks up the name of `position` once it has stopped changing. Without an answer it uses a cached name nearby. */
export const usePlaceLookup = (position: Position | null): PlaceLookup => {
  const isActive = useIsSceneActive();
  const { isOnline, isStartupComplete } = useAppSelector(state => state.system);

  const roundedPosition = position && roundPosition(position);
  const [debouncedPosition] = useDebounce(roundedPosition, LOOKUP_DEBOUNCE_MS, {
    equalityFn: shallowEqual,
  });
  // Leaving a position aborts its queued request, and keeps a late answer off the card.
  const settledPosition =
    isActive && shallowEqual(roundedPosition, debouncedPosition)
      ? debouncedPosition
      : null;

  const { data, errorUpdateCount } = useReverseLookup(
    isOnline && isStartupComplete ? settledPosition : null,
  );
  // The count, unlike the query's status, holds during a retry.
  const isUnanswered = !isOnline || errorUpdateCount > 0;
  const cached = useCachedPlace(
    isUnanswered ? settledPosition : null,
    PLACE_RADIUS_M,
  );

  if (data) return { ...data, status: 'named' };
  if (data === null) return { status: 'unnamed' };
  if (!isUnanswered) return { status: 'loading' };
  if (cached === null) return { status: isOnline ? 'failed' : 'offline' };

  const { placeName } = cached;
  return { status: 'named', name: placeName, address: '', placeName };
};
