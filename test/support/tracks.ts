import { getDestination, getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Fix, Position } from '~/lib/geo/types';
import type { NewTrack, TrackPoint } from '~/lib/tracks/types';

export const ORIGIN = { lat: 46.5, lon: 8 };
const WALK_START_TIME = Date.parse('2026-06-21T08:00:00Z');

/** Metres east and north of an origin, and an optional height. */
export type Offset = [eastM: number, northM: number, altM?: number];

export function createPoint(
  [eastM, northM, altM]: Offset,
  origin: Position = ORIGIN,
): TrackPoint {
  const bearingDeg = (Math.atan2(eastM, northM) * 180) / Math.PI;
  return {
    ...getDestination(origin, bearingDeg, Math.hypot(eastM, northM)),
    altM: altM ?? null,
  };
}

export function createPoints(offsets: Offset[], origin?: Position) {
  return offsets.map(offset => createPoint(offset, origin));
}

/** A point at every multiple of `spacingM` along `corners`, with its distance from the start. */
export function samplePoints(corners: TrackPoint[], spacingM: number) {
  const samples: (TrackPoint & { distanceM: number })[] = [];
  let startM = 0;

  corners.forEach((end, index) => {
    const start = corners[index - 1];
    if (!start) return;

    const leg = getDistanceAndBearing(start, end);
    while (samples.length * spacingM <= startM + leg.distanceM + 0.01) {
      const distanceM = samples.length * spacingM;
      const fraction = (distanceM - startM) / leg.distanceM;
      samples.push({
        ...getDestination(start, leg.bearingDeg, distanceM - startM),
        altM:
          start.altM === null || end.altM === null
            ? null
            : start.altM + (end.altM - start.altM) * fraction,
        distanceM,
      });
    }
    startM += leg.distanceM;
  });
  return samples;
}

export function createFix(
  { lat, lon }: Position,
  elapsedS = 0,
  accuracyM = 5,
): Fix {
  const time = WALK_START_TIME + elapsedS * 1000;
  return {
    lat,
    lon,
    accuracyM,
    altM: null,
    speedMs: null,
    courseDeg: null,
    time,
  };
}

/** A fix a second, from one end of `corners` to the other. */
export function createWalk(corners: TrackPoint[], speedMs = 1.25) {
  return samplePoints(corners, speedMs).map((point, index) => ({
    ...createFix(point, index),
    distanceM: point.distanceM,
  }));
}

/** 1 km north with 300 m of ascent, then 1 km east with 100 m of descent. */
export const RIDGE_CORNERS = createPoints([
  [0, 0, 1000],
  [0, 1000, 1300],
  [1000, 1000, 1200],
]);

export function createNewTrack(overrides: Partial<NewTrack> = {}): NewTrack {
  return {
    id: 'ridge',
    name: 'Ridge',
    createdAt: '2026-06-21T12:00:00.000Z',
    segments: [RIDGE_CORNERS],
    ...overrides,
  };
}

/** A winding climb with a point a second. It never crosses itself. */
export function createLongTrack(pointCount: number): TrackPoint[] {
  return Array.from({ length: pointCount }, (_, index) => ({
    lat: ORIGIN.lat + index * 8e-6 + 1e-5 * Math.sin(index / 3),
    lon:
      ORIGIN.lon + 6e-4 * Math.sin(index / 45) + 0.02 * Math.sin(index / 4000),
    altM: 1500 + 400 * Math.sin(index / 3000) + 2 * Math.sin(index / 7),
    time: WALK_START_TIME + index * 1000,
  }));
}
