import { getShortestTurnDeg } from '~/lib/geo/angles';
import { getDestination, getDistanceAndBearing } from '~/lib/geo/geodesic';
import { convertDirection, getDisplayNorth } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import type { Target } from '~/lib/settings/target';
import type { MapLine } from '~/services/map';

/** Further out, a constant bearing departs visibly from a straight path. */
const BEARING_LINE_LENGTH_M = 20_000;
const GEODESIC_STEP_COUNT = 16;

export type LineStyle = Omit<MapLine, 'positions'>;

/** Apple Maps draws a step from 179° to -179° the long way round. */
function splitAtAntimeridian(
  line: readonly Position[],
): (readonly Position[])[] {
  let part: Position[] = [];
  const parts = [part];
  let previous: Position | undefined;

  for (const position of line) {
    if (previous && Math.abs(position.lon - previous.lon) > 180) {
      const edgeLon = Math.sign(previous.lon) * 180;
      const stepDeg = getShortestTurnDeg(previous.lon, position.lon);
      const fraction = stepDeg === 0 ? 0 : (edgeLon - previous.lon) / stepDeg;
      const lat = previous.lat + fraction * (position.lat - previous.lat);
      part.push({ lat, lon: edgeLon });
      part = [{ lat, lon: -edgeLon }];
      parts.push(part);
    }
    part.push(position);
    previous = position;
  }
  // An unsplit line keeps its identity, so the map does not rebuild it.
  return parts.length === 1 ? [line] : parts;
}

/** Turns segments into lines that every map can draw. Only the last one keeps the end dot. */
export function createMapLines(
  segments: readonly (readonly Position[])[],
  style: LineStyle,
): MapLine[] {
  return (
    segments
      .flatMap(splitAtAntimeridian)
      // Google Maps on iOS goes on drawing a line whose positions become empty.
      .filter(positions => positions.length >= 2)
      .map((positions, index, parts) => ({
        ...style,
        id: `${style.id} ${index}`,
        positions,
        hasEndDot: style.hasEndDot && index === parts.length - 1,
      }))
  );
}

/** The steps lengthen with the distance, so that the line leaves `from` on `bearingDeg` at any zoom. */
function sampleGeodesic(
  from: Position,
  { bearingDeg, distanceM }: { bearingDeg: number; distanceM: number },
): Position[] {
  return Array.from({ length: GEODESIC_STEP_COUNT + 1 }, (_, index) =>
    getDestination(
      from,
      bearingDeg,
      distanceM * (index / GEODESIC_STEP_COUNT) ** 2,
    ),
  );
}

/** The way from the user to a waypoint, or along a bearing. Empty for a track, which is its own line. */
export function getTargetLine(
  from: Position,
  target: Target | null,
  declinationDeg: number | null,
): Position[] {
  if (target?.kind === 'waypoint') {
    return sampleGeodesic(from, getDistanceAndBearing(from, target));
  }
  if (target?.kind !== 'bearing') return [];

  const { angleDeg, reference } = convertDirection(
    { angleDeg: target.bearingDeg, reference: target.reference },
    getDisplayNorth('true', declinationDeg),
  );
  return reference === 'true'
    ? sampleGeodesic(from, {
        bearingDeg: angleDeg,
        distanceM: BEARING_LINE_LENGTH_M,
      })
    : [];
}
