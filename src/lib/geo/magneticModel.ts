import { model as createModel } from 'geomagnetism';

import { toDegrees } from './angles';
import type { Position } from './types';

// The dates that the coefficients bundled with geomagnetism 0.2 cover.
const FIRST_MODEL_START_MS = Date.UTC(2014, 11, 16);
const LAST_MODEL_START_MS = Date.UTC(2025, 0, 1);
const LAST_MODEL_END_MS = Date.UTC(2029, 10, 13);

const MAX_EXTRAPOLATION_TIME_MS = Date.UTC(2035, 0, 1);
const NANOTESLA_PER_MICROTESLA = 1000;

export interface MagneticField {
  declinationDeg: number;
  horizontalUt: number;
  /** Negative where the field points upwards. */
  downUt: number;
}

/** Nanotesla: x north, y east, z down. */
interface FieldVector {
  x: number;
  y: number;
  z: number;
}

function getFieldVector(
  { lat, lon }: Position,
  altM: number,
  timeMs: number,
): FieldVector {
  const evaluateModel = (modelTimeMs: number) =>
    createModel(new Date(modelTimeMs)).point([lat, lon, altM / 1000]);

  // A clock this early has been reset, so the newest model is the best estimate.
  if (!(timeMs >= FIRST_MODEL_START_MS)) {
    return evaluateModel((LAST_MODEL_START_MS + LAST_MODEL_END_MS) / 2);
  }
  if (timeMs <= LAST_MODEL_END_MS) return evaluateModel(timeMs);

  // The model is linear in time. The library's own extrapolation has no limit and logs an error per call.
  const start = evaluateModel(LAST_MODEL_START_MS);
  const end = evaluateModel(LAST_MODEL_END_MS);
  const fraction =
    (Math.min(timeMs, MAX_EXTRAPOLATION_TIME_MS) - LAST_MODEL_START_MS) /
    (LAST_MODEL_END_MS - LAST_MODEL_START_MS);
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
    z: start.z + (end.z - start.z) * fraction,
  };
}

/** The World Magnetic Model's field. It is extrapolated from November 2029 to 2035, and constant after that. */
export function getMagneticField(
  position: Position,
  altM: number,
  date: Date,
): MagneticField {
  const { x, y, z } = getFieldVector(position, altM, date.getTime());
  return {
    declinationDeg: toDegrees(Math.atan2(y, x)),
    horizontalUt: Math.hypot(x, y) / NANOTESLA_PER_MICROTESLA,
    downUt: z / NANOTESLA_PER_MICROTESLA,
  };
}

/** The angle from true north to magnetic north; east is positive. */
export function getDeclinationDeg(
  position: Position,
  altM: number,
  date: Date,
): number {
  return getMagneticField(position, altM, date).declinationDeg;
}
