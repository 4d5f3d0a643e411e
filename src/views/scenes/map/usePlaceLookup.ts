import { skipToken, useQuery } from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useDebounce } from 'use-debounce';

import { useGeocoding } from '~/hooks/useGeocoding';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import type { Position } from '~/lib/geo/types';
import { roundPosition } from '~/lib/geocoding/requestParameters';
import { useAppSelector } from '~/store/hooks';

/** The cross counts as stopped after this time. */
const LOOKUP_DEBOUNCE_MS = 400;

export type PlaceLookup =
  | { status: 'named'; name: string; address: string }
  | { status: 'loading' | 'unnamed' | 'offline' | 'failed' };

/** Looks up the name of `position` once it has stopped changing, unless `isEnabled` is false. */
export const usePlaceLookup = (
  position: Position,
  isEnabled: boolean,
): PlaceLookup => {
  const geocoding = useGeocoding();
  const isActive = useIsSceneActive();
  const { isOnline, isStartupComplete } = useAppSelector(state => state.system);

  const roundedPosition = roundPosition(position);
  const [settledPosition] = useDebounce(roundedPosition, LOOKUP_DEBOUNCE_MS, {
    equalityFn: shallowEqual,
  });
  const canSend = isEnabled && isActive && isOnline && isStartupComplete;
  // Leaving a key aborts its queued request, and keeps a late answer off the card.
  const queriedPosition =
    canSend && shallowEqual(roundedPosition, settledPosition)
      ? settledPosition
      : null;

  const { data, isError } = useQuery({
    queryKey: [...geocoding.queryKey, 'reverse', queriedPosition],
    queryFn: queriedPosition
      ? ({ signal }) => geocoding.reverseGeocode(queriedPosition, signal)
      : skipToken,
    staleTime: Infinity,
  });

  if (!isOnline) return { status: 'offline' };
  if (data) return { status: 'named', name: data.name, address: data.address };
  if (data === null) return { status: 'unnamed' };
  return { status: isError ? 'failed' : 'loading' };
};
