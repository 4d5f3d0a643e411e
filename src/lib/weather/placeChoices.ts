import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';

import type { WeatherPlace } from './point';

const MAX_CHOICE_COUNT = 12;

function isSamePlace(first: WeatherPlace, second: WeatherPlace): boolean {
  return (
    first.name === second.name &&
    first.lat === second.lat &&
    first.lon === second.lon
  );
}

/** The target, then the waypoints nearest to `position`, or in their given order without one. */
export function listPlaceChoices(
  targetPlace: WeatherPlace | null,
  waypoints: readonly WeatherPlace[],
  position: Position | null,
): WeatherPlace[] {
  const nearestPlaces = waypoints
    .filter(waypoint => !targetPlace || !isSamePlace(waypoint, targetPlace))
    .map(waypoint => ({
      waypoint,
      distanceM: position ? getApproximateDistanceM(position, waypoint) : 0,
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, MAX_CHOICE_COUNT)
    .map(({ waypoint: { name, lat, lon, altM } }) => ({
      name,
      lat,
      lon,
      altM,
    }));

  return targetPlace ? [targetPlace, ...nearestPlaces] : nearestPlaces;
}
