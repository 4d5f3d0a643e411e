import fc from 'fast-check';

import {
  getApproximateDistanceM,
  getDestination,
  getDistanceAndBearing,
} from '~/lib/geo/geodesic';

import { createPositionArbitrary } from './positionArbitrary';

describe('getDistanceAndBearing', () => {
  it('gives 1.34 km at 214° across Seattle', () => {
    expect(
      getDistanceAndBearing(
        { lat: 47.61, lon: -122.32 },
        { lat: 47.6, lon: -122.33 },
      ),
    ).toEqual({
      distanceM: expect.closeTo(1340, -1),
      bearingDeg: expect.closeTo(214, 0),
    });
  });

  it('takes the short way across the antimeridian', () => {
    expect(
      getDistanceAndBearing({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }),
    ).toEqual({
      distanceM: expect.closeTo(111_319.49, 2),
      bearingDeg: 90,
    });
  });

  it('gives no distance between coincident positions', () => {
    expect(
      getDistanceAndBearing({ lat: 51.5, lon: 0 }, { lat: 51.5, lon: 0 })
        .distanceM,
    ).toBe(0);
  });
});

describe('getDestination', () => {
  it('wraps the longitude at the antimeridian', () => {
    expect(getDestination({ lat: 0, lon: 179.5 }, 90, 111_319.49)).toEqual({
      lat: expect.closeTo(0, 6),
      lon: expect.closeTo(-179.5, 6),
    });
  });
});

describe('getApproximateDistanceM', () => {
  it('is within 0.6% of the geodesic', () => {
    fc.assert(
      fc.property(
        createPositionArbitrary(),
        createPositionArbitrary(),
        (from, to) => {
          const { distanceM } = getDistanceAndBearing(from, to);
          const errorM = Math.abs(
            getApproximateDistanceM(from, to) - distanceM,
          );

          expect(errorM).toBeLessThan(distanceM * 0.006 + 0.001);
        },
      ),
    );
  });
});
