import type { TFunction } from 'i18next';

import { normalizeDeg, roundDirectionDeg } from '~/lib/geo/angles';
import type { Direction } from '~/lib/geo/north';
import type { NorthReference } from '~/lib/geo/types';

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
