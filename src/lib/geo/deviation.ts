import { getShortestTurnDeg } from './angles';

const ON_BEARING_TOLERANCE_DEG = 2;

/** Signed angle from the heading to the bearing, to 0.1°; positive means turn right. */
export function getDeviationDeg(
  headingDeg: number,
  bearingDeg: number,
): number {
  return Math.round(getShortestTurnDeg(headingDeg, bearingDeg) * 10) / 10;
}

export function isOnBearing(deviationDeg: number): boolean {
  return Math.abs(deviationDeg) <= ON_BEARING_TOLERANCE_DEG;
}
