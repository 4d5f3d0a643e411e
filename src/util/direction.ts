import type { TFunction } from 'i18next';

import { normalizeDeg, roundDirectionDeg } from '~/lib/geo/angles';
import type { Direction } from '~/lib/geo/north';
import type { NorthReference } from '~/lib/geo/types';
import type { Language } from '~/lib/settings/schema';

import { formatNumber } from './units';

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
  const tenths = Math.round(normalizeDeg(angleDeg) * 10) % 3600;
  return formatNumber(tenths / 10, tenths % 10 === 0 ? 0 : 1, language);
}

export function formatExactDirection(
  { angleDeg, reference }: Direction,
  language: Language,
): string {
  return `${formatAngle(angleDeg, language)}° ${formatNorthSuffix(reference)}`;
}
