import type { Position } from '~/lib/geo/types';

// Tracks are stored at the precision of the GPX export, about 1 cm, so that an export imports unchanged.
export const COORDINATE_DECIMAL_COUNT = 7;
export const COORDINATE_SCALE = 10 ** COORDINATE_DECIMAL_COUNT;

// Existing backups were rounded by toFixed, and Math.round breaks ties differently. Adding 0 turns -0 into 0.
const roundDegrees = (angleDeg: number) =>
  Number(angleDeg.toFixed(COORDINATE_DECIMAL_COUNT)) + 0;

/** The GPX schema excludes longitude 180. */
export function roundPosition({ lat, lon }: Position): Position {
  const roundedLon = roundDegrees(lon);
  return {
    lat: roundDegrees(lat),
    lon: roundedLon === 180 ? -180 : roundedLon,
  };
}

export function roundMetres(lengthM: number): number {
  return Math.round(lengthM * 100) / 100 + 0;
}
