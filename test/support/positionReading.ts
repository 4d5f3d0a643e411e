import type { Fix } from '~/lib/geo/types';
import { getPositionReading } from '~/lib/location/reading';

/** A ±4 m fix in London, at 128 m and at rest. */
export function createPositionReading(changes: Partial<Fix> = {}, ageMs = 0) {
  const fix = {
    lat: 51.5,
    lon: -0.12,
    altM: 128,
    accuracyM: 4,
    speedMs: 0,
    courseDeg: null,
    time: 0,
    ...changes,
  };
  return getPositionReading(fix, fix, ageMs);
}
