import type { TFunction } from 'i18next';

import {
  formatCoordinates,
  formatDecimalDegrees,
} from '~/lib/geo/formatCoordinates';
import { wrapLongitude } from '~/lib/geo/position';
import type { Position } from '~/lib/geo/types';

const MAP_ZOOM_LEVEL = 17;

export function formatMapUrl(position: Position): string {
  const lat = formatDecimalDegrees(position.lat);
  const lon = formatDecimalDegrees(wrapLongitude(position.lon));
  return `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=${MAP_ZOOM_LEVEL}/${lat}/${lon}`;
}

/** The text for SMS and the share sheet. The URL is last, so that a messaging app cannot take punctuation into the link. */
export function formatShareText(
  position: Position,
  placeName: string | null,
  t: TFunction,
): string {
  const location = [placeName?.trim(), formatCoordinates(position, 'DD')]
    .filter(Boolean)
    .join(', ');

  return `${t('My location: {{location}}', { location })} – ${formatMapUrl(position)}`;
}
