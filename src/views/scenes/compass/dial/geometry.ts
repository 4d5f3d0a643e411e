import { getShortestTurnDeg, toRadians } from '~/lib/geo/angles';

/** Radii of the dial's parts, which all share one centre. */
export interface DialGeometry {
  size: number;
  center: number;
  /** Of the sun and the moon. */
  skyRadius: number;
  /** The outer end of the ticks. */
  ringRadius: number;
  arcRadius: number;
  labelRadius: number;
  /** Encloses the text in the centre. */
  readoutRadius: number;
}

/** Room outside the ring for the markers. */
const RIM_MARGIN = 29;
export const MAJOR_TICK_LENGTH = 15;
export const ARC_WIDTH = 7;

/** The angle that a marker covers outside the ring. */
const MARKER_SPAN_DEG = 10;

export function areMarkersOverlapping(firstDeg: number, secondDeg: number) {
  return Math.abs(getShortestTurnDeg(firstDeg, secondDeg)) < MARKER_SPAN_DEG;
}

export function getDialGeometry(size: number): DialGeometry {
  const center = size / 2;
  const ringRadius = center - RIM_MARGIN;
  return {
    size,
    center,
    skyRadius: ringRadius + 16,
    ringRadius,
    arcRadius: ringRadius - MAJOR_TICK_LENGTH - 2 - ARC_WIDTH / 2,
    labelRadius: ringRadius - 41,
    readoutRadius: ringRadius - 50,
  };
}

/** `angleDeg` is clockwise from the top of the screen. */
export function getDialPoint(center: number, radius: number, angleDeg: number) {
  const angleRad = toRadians(angleDeg);
  return {
    x: center + radius * Math.sin(angleRad),
    y: center - radius * Math.cos(angleRad),
  };
}
