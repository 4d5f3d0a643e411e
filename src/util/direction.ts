import type { TFunction } from 'i18next';

import { normalizeDeg } from '~/lib/geo/angles';
import type { Direction } from '~/lib/geo/north';
import type { NorthReference } from '~/lib/geo/types';
import type { Language } from '~/lib/settings/schema';

import { formatNumber } from './units';

/** Rounds a direction into [0, 360), so that 359.6 becomes 0. */
export function roundDirectionDeg(
  directionDeg: number,
  fractionDigits = 0,
): number {
  const scale = 10 ** fractionDigits;
  return (Math.round(normalizeDeg(directionDeg) * scale) / scale) % 360;
}

/** Returns the nearest of the 16 compass points, such as "WSW". */
export function formatCompassPoint(angleDeg: number, t: TFunction): string {
  const points = t('N NNE NE ENE E ESE SE SSE S SSW SW WSW W WNW NW NNW').split(
    ' ',
  );
  const index = Math.round(normalizeDeg(angleDeg) / 22.5) % points.length;
  return points[index] ?? '';
}

/** T and M are the international navigation suffixes, so they are not translated. */
export function formatNorthSuffix(reference: NorthReference): string {
  return reference === 'true' ? 'T' : 'M';
}

/** Returns a whole-degree direction such as "214° T". */
export function formatDirection({ angleDeg, reference }: Direction): string {
  return `${roundDirectionDeg(angleDeg)}° ${formatNorthSuffix(reference)}`;
}

/** Returns a direction's number, with the tenths where there are any: "247" or "247.5". */
export function formatAngle(angleDeg: number, language: Language): string {
  const roundedDeg = roundDirectionDeg(angleDeg, 1);
  return formatNumber(
    roundedDeg,
    Number.isInteger(roundedDeg) ? 0 : 1,
    language,
  );
}

export function formatExactDirection(
  { angleDeg, reference }: Direction,
  language: Language,
): string {
  return `${formatAngle(angleDeg, language)}° ${formatNorthSuffix(reference)}`;
}

/** From this accuracy on, a heading is shown in the warning colour. */
const POOR_ACCURACY_DEG = 15;

/** Returns a heading's accuracy, such as "±5°". It rounds up, so that the text never claims more than the estimate. */
export function formatHeadingAccuracy(accuracyDeg: number): string {
  return `±${Math.ceil(accuracyDeg)}°`;
}

export function isHeadingAccuracyPoor(accuracyDeg: number): boolean {
  return Math.ceil(accuracyDeg) >= POOR_ACCURACY_DEG;
}
