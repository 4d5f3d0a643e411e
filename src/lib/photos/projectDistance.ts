import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { PositionReading } from '~/lib/location/reading';

import { getStampablePosition } from './snapshot';
import type { Photo } from './types';

const SITE_RADIUS_M = 1000;

/** Returns the distance from `photo` if, allowing for both accuracies, the user is at another site. Otherwise null. */
export function getOffSiteDistanceM(
  reading: PositionReading | null,
  { lat, lon, accuracyM }: Photo,
): number | null {
  const position = getStampablePosition(reading);
  if (position === null || lat === null || lon === null) return null;

  const { distanceM } = getDistanceAndBearing(position, { lat, lon });
  const minDistanceM = distanceM - position.accuracyM - (accuracyM ?? 0);
  return minDistanceM > SITE_RADIUS_M ? distanceM : null;
}
