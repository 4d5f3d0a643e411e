import type { Position } from '../types';

/** 'band' and 'gridSquare' also mean that the letters contradict the rest of a grid reference. */
export type CoordinateField =
  | 'latitude'
  | 'longitude'
  | 'minutes'
  | 'seconds'
  | 'zone'
  | 'band'
  | 'easting'
  | 'northing'
  | 'gridSquare';

export type ParseResult =
  | { status: 'valid'; position: Position }
  | { status: 'outOfRange'; field: CoordinateField }
  | { status: 'unrecognized' };

export function createOutOfRangeResult(field: CoordinateField): ParseResult {
  return { status: 'outOfRange', field };
}

export function createPositionResult({ lat, lon }: Position): ParseResult {
  if (Math.abs(lat) > 90) return createOutOfRangeResult('latitude');
  if (Math.abs(lon) > 180) return createOutOfRangeResult('longitude');

  // Adding 0 turns -0 into 0.
  return { status: 'valid', position: { lat: lat + 0, lon: lon + 0 } };
}
