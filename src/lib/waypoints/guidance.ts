import { toRadians } from '~/lib/geo/angles';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';
import type { WaypointTarget } from '~/lib/settings/target';
import { isMoving } from '~/lib/stats/motion';
import { HOUR_MS } from '~/util/time';

/** The way from the user's position to a waypoint. */
export type Guidance = { distanceM: number } & (
  | {
      status: 'enRoute';
      /** Clockwise from true north. */
      bearingDeg: number;
      /** At the closing speed. Null unless the user is approaching. */
      durationS: number | null;
    }
  /** The waypoint is inside the error circle, of `radiusM`, and the bearing is still the best estimate. */
  | { status: 'nearby'; bearingDeg: number; radiusM: number }
  | { status: 'arrived' }
  /** The waypoint is inside the error circle of a coarse fix, so it can lie in any direction. */
  | { status: 'uncertain' }
);

// The waypoint was measured with an error of its own, so a smaller radius might never be reached.
const MIN_ARRIVAL_RADIUS_M = 5;
const MAX_ARRIVAL_RADIUS_M = 10;

function getClosingSpeedMs(
  { speedMs, courseDeg }: PositionReading,
  bearingDeg: number,
): number {
  return speedMs === null || courseDeg === null
    ? 0
    : speedMs * Math.cos(toRadians(courseDeg - bearingDeg));
}

export function getWaypointGuidance(
  reading: PositionReading,
  waypoint: Position,
): Guidance {
  const { distanceM, bearingDeg } = getDistanceAndBearing(reading, waypoint);
  const radiusM = Math.max(reading.accuracyM, MIN_ARRIVAL_RADIUS_M);

  if (distanceM > radiusM) {
    const closingSpeedMs = getClosingSpeedMs(reading, bearingDeg);
    const durationS = isMoving(closingSpeedMs)
      ? distanceM / closingSpeedMs
      : null;
    return { status: 'enRoute', distanceM, bearingDeg, durationS };
  }
  if (reading.isCoarse) return { status: 'uncertain', distanceM };

  return radiusM <= MAX_ARRIVAL_RADIUS_M
    ? { status: 'arrived', distanceM }
    : { status: 'nearby', distanceM, bearingDeg, radiusM };
}

/** The time since the user marked the waypoint by standing on it, or null unless that was within the last hour. */
export function getRecentMarkAgeMs(
  { accuracyM, createdAt }: Pick<WaypointTarget, 'accuracyM' | 'createdAt'>,
  nowMs: number,
): number | null {
  if (typeof accuracyM !== 'number' || createdAt === undefined) return null;

  const ageMs = nowMs - Date.parse(createdAt);
  return Math.abs(ageMs) < HOUR_MS ? Math.max(ageMs, 0) : null;
}
