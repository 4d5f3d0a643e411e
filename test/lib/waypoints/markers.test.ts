import fc from 'fast-check';

import { selectMarkers } from '~/lib/waypoints/markers';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

function createViewport(lon: number, spanDeg = 2) {
  return { center: { lat: 0, lon }, latSpanDeg: spanDeg, lonSpanDeg: spanDeg };
}

const CLUSTER = createWaypoints(500, index => ({
  lat: 0.1,
  lon: 0.1 + index * 1e-5,
}));

it('leaves out waypoints beyond the viewport', () => {
  const inside = createWaypoint({ lat: 0.9, lon: -0.9 });
  const north = createWaypoint({ lat: 1.1, lon: 0 });
  const east = createWaypoint({ lat: 0, lon: 1.1 });

  expect(selectMarkers([inside, north, east], createViewport(0))).toEqual([
    inside,
  ]);
});

it('includes both sides of the antimeridian', () => {
  const waypoints = [179.5, -179.5].map(lon => createWaypoint({ lat: 0, lon }));

  expect(selectMarkers(waypoints, createViewport(179.9))).toEqual(waypoints);
});

it('shows all of 100 waypoints', () => {
  expect(selectMarkers(CLUSTER.slice(0, 100), createViewport(0))).toHaveLength(
    100,
  );
});

it('keeps an isolated waypoint when it thins a cluster', () => {
  const isolated = createWaypoint({ lat: -0.8, lon: -0.8 });

  expect(selectMarkers([...CLUSTER, isolated], createViewport(0))).toEqual([
    CLUSTER[0],
    isolated,
  ]);
});

it('adds the selected waypoint', () => {
  expect(selectMarkers(CLUSTER, createViewport(0), 'id-7')).toEqual([
    CLUSTER[0],
    CLUSTER[7],
  ]);
});

it('does not repeat a selected waypoint that has a marker', () => {
  expect(selectMarkers(CLUSTER, createViewport(0), 'id-0')).toEqual([
    CLUSTER[0],
  ]);
});

it('returns at most 100 markers for any viewport', () => {
  const waypoints = createWaypoints(2000, index => ({
    lat: 20 * Math.sin(index * 12.9898),
    lon: 180 * Math.sin(index * 78.233),
  }));

  fc.assert(
    fc.property(
      fc.integer({ min: -180, max: 180 }),
      fc.integer({ min: 1, max: 360 }),
      (lon, lonSpanDeg) => {
        const viewport = { ...createViewport(lon, 36), lonSpanDeg };

        expect(selectMarkers(waypoints, viewport).length).toBeLessThanOrEqual(
          100,
        );
      },
    ),
  );
});
