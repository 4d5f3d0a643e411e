import fc from 'fast-check';

import type { Position } from '~/lib/geo/types';

/** Mixes evenly spread values, whole degrees (zone and band edges) and fast-check's doubles, which cluster at 0. */
function createAngleArbitrary(min: number, max: number): fc.Arbitrary<number> {
  return fc.oneof(
    fc
      .noBias(fc.integer({ min: min * 1e7, max: max * 1e7 }))
      .map(steps => steps / 1e7),
    fc.integer({ min, max }),
    fc.double({ min, max, noNaN: true }),
  );
}

export function createPositionArbitrary(
  minLat = -90,
  maxLat = 90,
): fc.Arbitrary<Position> {
  return fc.record({
    lat: createAngleArbitrary(minLat, maxLat),
    lon: createAngleArbitrary(-180, 180),
  });
}
