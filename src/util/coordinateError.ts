import type { TFunction } from 'i18next';

import type { CoordinateField, ParseFailure } from '~/lib/geo/parsing/result';

/** Tells the user which part of typed coordinates is out of range. */
function describeOutOfRange(field: CoordinateField, t: TFunction): string {
  const messages: Record<CoordinateField, string> = {
    latitude: t('Latitude must be between −90° and 90°.'),
    longitude: t('Longitude must be between −180° and 180°.'),
    minutes: t('Minutes must be less than 60.'),
    seconds: t('Seconds must be less than 60.'),
    zone: t('The grid zone must be between 1 and 60.'),
    band: t('The band letter does not match this grid reference.'),
    easting: t('The easting is outside this grid zone.'),
    northing: t('The northing is outside this grid zone.'),
    gridSquare: t('The square letters do not match this grid zone.'),
  };
  return messages[field];
}

/** Tells the user why text gave no position, and what to do. */
export function describeCoordinateError(
  failure: ParseFailure,
  t: TFunction,
): string {
  switch (failure.status) {
    case 'outOfRange':
      return describeOutOfRange(failure.field, t);
    case 'unreadableLink':
      return t(
        'This link has no position that Northmark can read. Open it, then copy the coordinates and paste them here.',
      );
    case 'unrecognized':
      return t(
        'These coordinates are not recognised. Type the latitude, then the longitude.',
      );
  }
}
