import type { TFunction } from 'i18next';

import { formatDuration } from '~/util/duration';
import type { UnitFormatter } from '~/util/units';

import type { PositionReading } from './reading';

/** Returns "±4 m", or "±4 m · 3 h 0 min ago" for a stale reading. */
export function describeReading(
  { measuredAccuracyM, ageMs, isStale }: PositionReading,
  { formatAccuracy }: UnitFormatter,
  t: TFunction,
): string {
  const accuracy = formatAccuracy(measuredAccuracyM);
  if (!isStale) return accuracy;

  const duration = formatDuration(ageMs / 1000, t);
  return `${accuracy} · ${t('{{duration}} ago', { duration })}`;
}
