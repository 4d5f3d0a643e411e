import type { Position } from '~/lib/geo/types';
import {
  createMapState,
  findWaypointAt,
  getCrossPoint,
  reduceMapState,
  type MapState,
} from '~/lib/map/mapState';
import { createWaypoint } from '~test/support/waypoints';

const LONDON = { lat: 51.5, lon: -0.12 };
const TOWER = { lat: 48.8583, lon: 2.2945, name: 'Eiffel Tower' };

function moveMap(state: MapState, center: Position, spanDeg = 0.01) {
  const viewport = { center, latSpanDeg: spanDeg, lonSpanDeg: spanDeg };
  return reduceMapState(state, { type: 'viewportChanged', viewport });
}

function selectTower(zoom: number | null = 16) {
  const state = moveMap(createMapState(LONDON), LONDON);
  return reduceMapState(state, { type: 'pointSelected', point: TOWER, zoom });
}

function acquireLocation(state: MapState) {
  return reduceMapState(state, { type: 'locationAcquired', position: LONDON });
}

describe('the cross', () => {
  it('is on a selected point before the map reports', () => {
    expect(getCrossPoint(selectTower())).toEqual(TOWER);
  });

  it('keeps the exact selection when the map rounds its centre', () => {
    const state = moveMap(selectTower(), { lat: 48.858304, lon: 2.294497 });

    expect(getCrossPoint(state)).toEqual(TOWER);
  });

  it('leaves the selection after a pan of a few points', () => {
    const state = moveMap(selectTower(), { lat: 48.8583, lon: 2.2946 });

    expect(getCrossPoint(state)).toEqual({ lat: 48.8583, lon: 2.2946 });
  });

  it('returns to the selection after a late report of the previous position', () => {
    const state = moveMap(moveMap(selectTower(), LONDON), {
      lat: 48.858301,
      lon: 2.2945,
    });

    expect(getCrossPoint(state)).toEqual(TOWER);
  });

  it('takes -180 and 180 for one meridian', () => {
    const state = moveMap(createMapState({ lat: 0, lon: 180 }), {
      lat: 0,
      lon: -180,
    });

    expect(getCrossPoint(state)).toEqual({ lat: 0, lon: 180 });
  });
});

it('keeps the span for a selection without a zoom', () => {
  expect(selectTower(null).viewport.lonSpanDeg).toBe(0.01);
});

describe('the first fix', () => {
  it('moves a world view that the platform has adjusted', () => {
    const state = moveMap(createMapState(null), { lat: 12, lon: 0 }, 100);

    expect(acquireLocation(state).camera).toEqual({ center: LONDON, zoom: 16 });
  });

  it.each([
    ['panned', moveMap(createMapState(null), { lat: 20, lon: 60 }, 137)],
    ['zoomed', moveMap(createMapState(null), { lat: 20, lon: 0 }, 10)],
    ['searched', selectTower()],
  ])('leaves a map that the user has %s', (_, state) => {
    expect(acquireLocation(state)).toBe(state);
  });
});

describe('findWaypointAt', () => {
  const waypoints = [
    createWaypoint({ id: 'car', ...LONDON }),
    createWaypoint({ id: 'camp', ...LONDON }),
  ];

  it('finds a waypoint by its exact position', () => {
    expect(findWaypointAt(waypoints, LONDON)?.id).toBe('car');
  });

  it('prefers the tapped one of two at a position', () => {
    expect(
      findWaypointAt(waypoints, { ...LONDON, waypointId: 'camp' })?.id,
    ).toBe('camp');
  });

  it('ignores a waypoint a metre away', () => {
    expect(
      findWaypointAt(waypoints, { lat: 51.50001, lon: -0.12 }),
    ).toBeUndefined();
  });
});
