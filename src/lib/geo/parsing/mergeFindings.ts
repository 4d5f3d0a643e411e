import { getApproximateDistanceM } from '../geodesic';
import type { Position } from '../types';
import type { PositionFinding } from './result';

interface Reading {
  position: Position;
  resolutionM: number;
}

/** Allows for another program's datum transformation. */
const MIN_TOLERANCE_M = 3;
const MAX_TOLERANCE_M = 100;

/** Whether rounding explains the difference. Half the diagonal of the last digit is 0.71 of its size. */
function isSamePosition(first: Reading, second: Reading): boolean {
  const roundingM = 0.75 * Math.max(first.resolutionM, second.resolutionM);
  return (
    getApproximateDistanceM(first.position, second.position) <=
    Math.min(MIN_TOLERANCE_M + roundingM, MAX_TOLERANCE_M)
  );
}

/** Returns the distinct positions in order. One that is written twice counts once, in its most precise form. */
export function mergeFindings(findings: PositionFinding[]): Position[] {
  const readingGroups = findings.map(({ positions, resolutionM }) =>
    positions.map(position => ({ position, resolutionM })),
  );
  const certainReadings = readingGroups
    .filter(group => group.length === 1)
    .flat();

  // A link beside "33S 500000 4000000" shows which hemisphere is meant.
  const readings = readingGroups.flatMap(group => {
    const confirmed = group.filter(reading =>
      certainReadings.some(certain => isSamePosition(reading, certain)),
    );
    return confirmed.length > 0 ? confirmed : group;
  });

  const distinct: Reading[] = [];
  for (const reading of readings) {
    const same = distinct.find(other => isSamePosition(reading, other));
    if (!same) distinct.push(reading);
    else if (reading.resolutionM < same.resolutionM)
      distinct[distinct.indexOf(same)] = reading;
  }
  return distinct.map(({ position }) => position);
}
