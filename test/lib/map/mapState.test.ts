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
  const state = moveMap(createMapState(null, LONDON), LONDON);
  return reduceMapState(state, { type: 'pointSelected', point: TOWER, zoom });
}

function moveUser(state: MapState, position = LONDON) {
  return reduceMapState(state, { type: 'userMoved', position });
}

function stopFollowing(state: MapState) {
  return reduceMapState(state, { type: 'followingStopped' });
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
    const state = moveMap(createMapState({ lat: 0, lon: 180 }, null), {
      lat: 0,
      lon: -180,
    });

    expect(getCrossPoint(state)).toEqual({ lat: 0, lon: 180 });
  });
});

it('keeps the span for a selection without a zoom', () => {
  expect(selectTower(null).viewport.lonSpanDeg).toBe(0.01);
});

describe('following', () => {
  const WORLD_VIEW = createMapState(null, null);
  const FURTHER_NORTH = { lat: 51.501, lon: -0.12 };

  it('moves the world view to the first fix', () => {
    expect(moveUser(WORLD_VIEW).camera).toEqual({ center: LONDON, zoom: 16 });
  });

  it('repeats the zoom with a later fix', () => {
    expect(moveUser(moveUser(WORLD_VIEW), FURTHER_NORTH).camera).toEqual({
      center: FURTHER_NORTH,
      zoom: 16,
    });
  });

  it('ignores a move of less than a point', () => {
    const state = moveUser(WORLD_VIEW);

    expect(moveUser(state, { lat: 51.500005, lon: -0.12 })).toBe(state);
  });

  it.each([
    ['a gesture before the first fix', stopFollowing(WORLD_VIEW)],
    ['a gesture', stopFollowing(moveUser(WORLD_VIEW))],
    ['a search', selectTower()],
    ['opening on a point', createMapState(TOWER, LONDON)],
  ])('ends with %s', (_, state) => {
    expect(moveUser(state, FURTHER_NORTH)).toBe(state);
  });

  it.each([
    ['keeps the zoom of a close view', 0.1, null],
    ['zooms in from a wide view', 5, 16],
  ])('%s when it starts again', (_, spanDeg, zoom) => {
    const state = moveMap(selectTower(), TOWER, spanDeg);

    expect(
      reduceMapState(state, { type: 'followingStarted', position: LONDON }),
    ).toMatchObject({
      isFollowing: true,
      camera: { center: LONDON, zoom },
    });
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
