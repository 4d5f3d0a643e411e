import type { TFunction } from 'i18next';

import {
  formatCoordinatesWithFallback,
  formatDecimalDegrees,
} from '~/lib/geo/formatCoordinates';
import { wrapLongitude } from '~/lib/geo/position';
import type { CoordinateFormat, Position } from '~/lib/geo/types';
import type { UnitFormatter } from '~/util/units';

import { describeReading } from './describeReading';
import type { PositionReading } from './reading';

const MAP_ZOOM_LEVEL = 17;

export type MessageSubject = { name?: string | null } & (
  | { kind: 'user'; position: PositionReading }
  | { kind: 'point'; position: Position }
);

interface MessageFormat {
  /** The clipboard takes the coordinates in `coordFormat`, for a form or another app. A message is always in DD. */
  destination: 'clipboard' | 'message';
  coordFormat: CoordinateFormat;
  unitFormatter: UnitFormatter;
  t: TFunction;
}

export function formatMapUrl(position: Position): string {
  const lat = formatDecimalDegrees(position.lat);
  const lon = formatDecimalDegrees(wrapLongitude(position.lon));
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${MAP_ZOOM_LEVEL}/${lat}/${lon}`;
}

/** Builds every text in which a position leaves the app. A stale or coarse reading says so. */
export function formatLocationMessage(
  { kind, position, name }: MessageSubject,
  { destination, coordFormat, unitFormatter, t }: MessageFormat,
): string {
  const caveat =
    kind === 'user' && (position.isStale || position.isCoarse)
      ? ` (${describeReading(position, unitFormatter, t)})`
      : '';
  if (destination === 'clipboard') {
    return formatCoordinatesWithFallback(position, coordFormat) + caveat;
  }

  const location = [name?.trim(), formatCoordinatesWithFallback(position, 'DD')]
    .filter(Boolean)
    .join(', ');
  const sentence =
    kind === 'user'
      ? t('My location: {{location}}', { location })
      : t('Location: {{location}}', { location });
  // The URL is last, so that a messaging app cannot take punctuation into the link.
  return `${sentence}${caveat} – ${formatMapUrl(position)}`;
}
