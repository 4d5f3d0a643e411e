import { getShortestTurnDeg } from './angles';

const ON_BEARING_TOLERANCE_DEG = 2;

/** Signed angle from the heading to the bearing, in whole degrees; positive means turn right, and 0 on bearing. */
export function getDeviationDeg(
  headingDeg: number,
  bearingDeg: number,
): number {
  const turnDeg = getShortestTurnDeg(headingDeg, bearingDeg);
  // The tolerance applies to the rounded angle, so that a turn never reads "2°".
  const magnitudeDeg = Math.round(Math.abs(turnDeg));
  return magnitudeDeg <= ON_BEARING_TOLERANCE_DEG
    ? 0
    : Math.sign(turnDeg) * magnitudeDeg;
}
