import { getShortestTurnDeg } from './angles';
import type { Position } from './types';

export function isValidPosition({ lat, lon }: Position): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Returns the same meridian in [-180, 180]. A value in that range is returned exactly. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : getShortestTurnDeg(0, lon);
}
