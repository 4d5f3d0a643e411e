import { toRadians } from '~/lib/geo/angles';

/** Radii of the dial's parts, which all share one centre. */
export interface DialGeometry {
  size: number;
  center: number;
  ringRadius: number;
  arcRadius: number;
  labelRadius: number;
}

/** Room outside the ring for the markers. */
const RIM_MARGIN = 18;

export function getDialGeometry(size: number): DialGeometry {
  const center = size / 2;
  const ringRadius = center - RIM_MARGIN;
  return {
    size,
    center,
    ringRadius,
    arcRadius: ringRadius - 25,
    labelRadius: ringRadius - 45,
  };
}

/** `angleDeg` is clockwise from the top of the screen. */
export function getDialPoint(center: number, radius: number, angleDeg: number) {
  'worklet';
  const angleRad = toRadians(angleDeg);
  return {
    x: center + radius * Math.sin(angleRad),
    y: center - radius * Math.cos(angleRad),
  };
}

/** SVG path of the arc from the heading line to the bearing marker. */
export function getArcPath(
  center: number,
  radius: number,
  deviationDeg: number,
): string {
  'worklet';
  const end = getDialPoint(center, radius, deviationDeg);
  const sweepFlag = deviationDeg > 0 ? 1 : 0;
  return `M${center} ${center - radius}A${radius} ${radius} 0 0 ${sweepFlag} ${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
}
