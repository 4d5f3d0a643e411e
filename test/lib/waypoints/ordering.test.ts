import { sortByDistance } from '~/lib/waypoints/ordering';
import type { Waypoint } from '~/lib/waypoints/types';
import { createWaypoint } from '~test/support/waypoints';

function getNames(waypoints: readonly Waypoint[]): string[] {
  return waypoints.map(({ name }) => name);
}

describe('sortByDistance', () => {
  const waypoints = [
    createWaypoint({ name: 'West', lat: 0, lon: 179 }),
    createWaypoint({ name: 'North', lat: 2, lon: 179.9 }),
    createWaypoint({ name: 'East', lat: 0, lon: -179.9 }),
  ];

  it('puts the nearest first, across the antimeridian', () => {
    const sorted = sortByDistance(waypoints, { lat: 0, lon: 179.9 });

    expect(getNames(sorted)).toEqual(['East', 'West', 'North']);
  });

  it('keeps the order without a position', () => {
    expect(getNames(sortByDistance(waypoints, null))).toEqual([
      'West',
      'North',
      'East',
    ]);
  });
});
