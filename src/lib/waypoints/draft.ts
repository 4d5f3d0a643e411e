import type { TFunction } from 'i18next';

import type { PositionReading } from '~/lib/location/reading';
import { formatDuration } from '~/util/duration';
import { SECOND_MS } from '~/util/time';

import type { WaypointDraft } from './types';

/** A waypoint has no field for the age of its fix, so the note records that of a stale one. */
export function createDraftFromReading(
  { lat, lon, altM, accuracyM, ageMs, isStale }: PositionReading,
  t: TFunction,
): WaypointDraft {
  const note = isStale
    ? t('Position measured {{duration}} before it was saved.', {
        duration: formatDuration(ageMs / SECOND_MS, t),
      })
    : '';
  return { lat, lon, altM, accuracyM, note };
}
