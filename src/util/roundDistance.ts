import type { UnitSystem } from '~/lib/settings/schema';

import { UNITS } from './units';

/** The largest of 1, 2 or 5 times a power of ten, in the user's units, that is at most `maxDistanceM`. */
export function floorToRoundDistance(maxDistanceM: number, units: UnitSystem) {
  const { length, distance } = UNITS[units];
  const { symbol, perSiUnit } =
    maxDistanceM * distance.perSiUnit >= 1 ? distance : length;

  const maxValue = Math.max(maxDistanceM * perSiUnit, 1);
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const digit = [5, 2].find(each => each * magnitude <= maxValue) ?? 1;
  const value = digit * magnitude;
  return { distanceM: value / perSiUnit, value, unit: symbol };
}
