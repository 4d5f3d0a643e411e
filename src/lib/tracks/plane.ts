import CheapRuler from 'cheap-ruler';

import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';

/** Metres east and north of an origin. */
export interface PlanePoint {
  x: number;
  y: number;
}

/** An equirectangular projection, within 0.1% up to about 10 km from `origin`. It is continuous across the antimeridian. */
export function createPlane(origin: Position) {
  const { kx: metresPerLonDeg, ky: metresPerLatDeg } = new CheapRuler(
    origin.lat,
    'meters',
  );

  return {
    metresPerLonDeg,
    metresPerLatDeg,
    projectPosition: ({ lat, lon }: Position): PlanePoint => ({
      x: wrapLongitude(lon - origin.lon) * metresPerLonDeg,
      y: (lat - origin.lat) * metresPerLatDeg,
    }),
  };
}

export function getPlaneDistanceM(from: PlanePoint, to: PlanePoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}
