import { normalizeDeg } from './angles';
import type { NorthReference } from './types';

/** An angle clockwise from the north that `reference` names. */
export interface Direction {
  angleDeg: number;
  reference: NorthReference;
}

/** The reference in which the app draws every direction. True north exists only with a declination. */
export type DisplayNorth =
  | { reference: 'true'; declinationDeg: number }
  | { reference: 'magnetic'; declinationDeg: number | null };

export function getDisplayNorth(
  preferredReference: NorthReference,
  declinationDeg: number | null,
): DisplayNorth {
  return preferredReference === 'true' && declinationDeg !== null
    ? { reference: 'true', declinationDeg }
    : { reference: 'magnetic', declinationDeg };
}

export function convertFromMagnetic(
  magneticDeg: number,
  north: DisplayNorth,
): Direction {
  const offsetDeg = north.reference === 'true' ? north.declinationDeg : 0;
  return {
    angleDeg: normalizeDeg(magneticDeg + offsetDeg),
    reference: north.reference,
  };
}

/** Without a declination the result stays true, and its `reference` says so. */
export function convertFromTrue(
  trueDeg: number,
  north: DisplayNorth,
): Direction {
  return north.reference === 'magnetic' && north.declinationDeg !== null
    ? {
        angleDeg: normalizeDeg(trueDeg - north.declinationDeg),
        reference: 'magnetic',
      }
    : { angleDeg: normalizeDeg(trueDeg), reference: 'true' };
}

export function convertDirection(
  { angleDeg, reference }: Direction,
  north: DisplayNorth,
): Direction {
  return reference === 'true'
    ? convertFromTrue(angleDeg, north)
    : convertFromMagnetic(angleDeg, north);
}
