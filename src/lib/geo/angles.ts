// The 'worklet' directives let the dial call these functions on the UI thread.

export function toRadians(angleDeg: number): number {
  'worklet';
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  'worklet';
  return (angleRad * 180) / Math.PI;
}

/** Returns the same direction in [0, 360). */
export function normalizeDeg(angleDeg: number): number {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
}

/** Returns the shortest turn from `fromDeg` to `toDeg` in [-180, 180); clockwise is positive. */
export function getShortestTurnDeg(fromDeg: number, toDeg: number): number {
  'worklet';
  return normalizeDeg(toDeg - fromDeg + 180) - 180;
}
