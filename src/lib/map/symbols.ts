import { normalizeDeg } from '~/lib/geo/angles';
import type { HeadingEstimate } from '~/lib/heading/types';

// Sizes are in points. The images in assets/images/map are drawn to the cone's radius and angle.
export const HALO_WIDTH = 2;
export const USER_DOT_SIZE = 22;
export const END_DOT_SIZE = 16;
export const CONE_RADIUS = 64;
export const CONE_HALF_ANGLE_DEG = 30;

/** A smaller turn moves the cone's edge by less than 3 points. */
const CONE_STEP_DEG = 3;

/** Appends an alpha channel to a colour of the form #RRGGBB. */
export function getAccuracyFillColor(dotColor: string): string {
  return `${dotColor}22`;
}

/** The cone's direction from true north, or null if the heading could lie outside the cone. */
export function getConeHeadingDeg(
  estimate: Pick<HeadingEstimate, 'headingDeg' | 'accuracyDeg'> | null,
  declinationDeg: number | null,
): number | null {
  if (estimate === null || declinationDeg === null) return null;
  if (estimate.accuracyDeg > CONE_HALF_ANGLE_DEG) return null;

  const trueHeadingDeg = estimate.headingDeg + declinationDeg;
  return normalizeDeg(
    Math.round(trueHeadingDeg / CONE_STEP_DEG) * CONE_STEP_DEG,
  );
}
