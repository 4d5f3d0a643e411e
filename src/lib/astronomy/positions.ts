import * as suncalc from 'suncalc';

import type { Position } from '~/lib/geo/types';

// suncalc's altitude includes 0.484° of refraction at and below the horizon, so this is the
// standard rise and set altitude of −0.833°. The moon's disc has nearly the sun's radius.
const HORIZON_ALTITUDE_DEG = -0.349;

export interface SkyPosition {
  /** Clockwise from true north. */
  azimuthDeg: number;
  /** Of the body's centre, with refraction. */
  altitudeDeg: number;
  /** True while any part of the disc is above a sea-level horizon. */
  isAboveHorizon: boolean;
}

function toSkyPosition({ azimuth, altitude }: suncalc.Position): SkyPosition {
  return {
    azimuthDeg: azimuth,
    altitudeDeg: altitude,
    isAboveHorizon: altitude > HORIZON_ALTITUDE_DEG,
  };
}

export function getSunPosition(
  { lat, lon }: Position,
  date: Date,
): SkyPosition {
  return toSkyPosition(suncalc.getPosition(date, lat, lon));
}

export function getMoonPosition(
  { lat, lon }: Position,
  date: Date,
): SkyPosition {
  return toSkyPosition(suncalc.getMoonPosition(date, lat, lon));
}
