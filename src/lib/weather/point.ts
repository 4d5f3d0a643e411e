import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';

import type { ForecastExtent } from './forecast';

/** The precision of the user's height that leaves the device. */
const USER_HEIGHT_STEP_M = 50;
/** The user climbs this far before a fresh forecast is replaced. */
const USER_HEIGHT_TOLERANCE_M = 100;

/** A saved place, a point on the map or a track's highest point. */
export interface WeatherPlace extends Position {
  name: string;
  altM: number | null;
}

/** What a forecast is requested for, rounded as it leaves the device. */
export interface ForecastPoint extends Position {
  /** null leaves the height to the provider's terrain model. */
  altM: number | null;
  /** False for the user's own position. */
  isPlace: boolean;
}

/** Rounds to about 1 km. */
function roundToGrid({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

export function isSameCell(first: Position, second: Position): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}

export function getPlacePoint(place: WeatherPlace): ForecastPoint {
  const altM = place.altM === null ? null : Math.round(place.altM);
  return { ...roundToGrid(place), altM, isPlace: true };
}

/** The altitude of a coarse fix is not a measurement. */
export function getUserAltitudeM(reading: PositionReading): number | null {
  return reading.isCoarse ? null : reading.altM;
}

export function getUserPoint(reading: PositionReading): ForecastPoint {
  const altM = getUserAltitudeM(reading);
  return {
    ...roundToGrid(reading),
    altM: altM && Math.round(altM / USER_HEIGHT_STEP_M) * USER_HEIGHT_STEP_M,
    isPlace: false,
  };
}

/** Adjacent height steps count as equal, so that altitude noise at a step's edge changes nothing. */
export function isSameUserPoint(
  first: ForecastPoint | null,
  second: ForecastPoint | null,
): boolean {
  if (first === null || second === null) return first === second;

  const hasSameHeight =
    first.altM === null || second.altM === null
      ? first.altM === second.altM
      : Math.abs(first.altM - second.altM) <= USER_HEIGHT_STEP_M;
  return hasSameHeight && isSameCell(first, second);
}

/** The point for which to request the user's stored forecast again. */
export function getPreviousUserPoint({
  lat,
  lon,
  elevationM,
}: ForecastExtent): ForecastPoint {
  return { lat, lon, altM: elevationM, isPlace: false };
}

/** Whether a request for `point` would only update `forecast`. */
export function isForPoint(
  forecast: ForecastExtent,
  point: ForecastPoint,
): boolean {
  if (!isSameCell(forecast, point)) return false;
  if (point.altM === null) return true;

  const toleranceM = point.isPlace ? 0 : USER_HEIGHT_TOLERANCE_M;
  return (
    forecast.elevationM !== null &&
    Math.abs(forecast.elevationM - point.altM) <= toleranceM
  );
}
