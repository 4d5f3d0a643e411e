import type { Waypoint } from '~/lib/waypoints/types';

export function createWaypoint(overrides: Partial<Waypoint> = {}): Waypoint {
  return {
    id: 'car',
    name: 'Car',
    lat: 47.6,
    lon: -122.33,
    altM: null,
    note: '',
    accuracyM: null,
    createdAt: '2026-06-21T12:00:00.000Z',
    ...overrides,
  };
}

export function createWaypoints(
  count: number,
  getOverrides: (index: number) => Partial<Waypoint> = () => ({}),
): Waypoint[] {
  return Array.from({ length: count }, (_, index) =>
    createWaypoint({
      id: `id-${index}`,
      name: `Point ${index}`,
      ...getOverrides(index),
    }),
  );
}
