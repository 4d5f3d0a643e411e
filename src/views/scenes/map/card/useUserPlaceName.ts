import { useState } from 'react';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import { PLACE_RADIUS_M } from '~/lib/photos/placeName';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';

import { usePlaceLookup } from './usePlaceLookup';

/** The first current, precise position of this visit to the scene. */
const useFirstPrecisePosition = (): Position | null => {
  const isActive = useIsSceneActive();
  const [firstPosition, setFirstPosition] = useState<Position | null>(null);
  const position = useAppSelector(state => {
    if (!isActive) return null;
    const reading = selectPositionReading(state);
    return (
      firstPosition ?? (reading?.isCoarse || reading?.isStale ? null : reading)
    );
  });

  if (position !== firstPosition) setFirstPosition(position);
  return position;
};

/**
 * The street and locality of a precise fix. Nominatim's policy forbids periodic requests, so there is one lookup for
 * each visit, and its name is dropped once the user has left that position.
 */
export const useUserPlaceName = (): string | null => {
  const namedPosition = useFirstPrecisePosition();
  const lookup = usePlaceLookup(namedPosition);
  const isNameValid = useAppSelector(state => {
    const reading = selectPositionReading(state);
    if (!reading || !namedPosition || reading.isCoarse) return false;
    return getApproximateDistanceM(namedPosition, reading) <= PLACE_RADIUS_M;
  });

  return isNameValid && lookup.status === 'named' ? lookup.placeName : null;
};
