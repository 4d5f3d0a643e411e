import { normalizeDeg } from '~/lib/geo/angles';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { CoordinateFormat } from '~/lib/geo/types';
import { getGmtTime, getLocalTime } from '~/lib/photos/photoTime';
import { formatTime } from '~/util/time';

import type { ExportEntry } from './types';

function roundNumber(value: number | null, fractionDigits: number) {
  return value === null ? null : Number(value.toFixed(fractionDigits));
}

/**
 * The fields of one photo, in the order and under the names of the CSV's columns. Names and units are the same in
 * every language and unit system. A field that was missing or switched off is null.
 */
export function buildExportRecord(
  { photo, entryName }: ExportEntry,
  coordFormat: CoordinateFormat,
) {
  const { lat, lon, accuracyM, headingDeg } = photo;

  return {
    file: entryName,
    project: photo.projectName,
    number: photo.projectNumber,
    note: photo.note || null,
    local_time: photo.isLocalTimeStamped
      ? formatTime(getLocalTime(photo), 'isoDateTime')
      : null,
    gmt: photo.isGmtStamped
      ? formatTime(getGmtTime(photo), 'isoDateTime')
      : null,
    latitude: roundNumber(lat, 6),
    longitude: roundNumber(lon, 6),
    coordinates:
      lat === null || lon === null
        ? null
        : formatCoordinatesWithFallback({ lat, lon }, coordFormat),
    // Rounded up, as on the stamp.
    accuracy_m: accuracyM === null ? null : Math.ceil(accuracyM),
    altitude_m: roundNumber(photo.altM, 1),
    heading_deg:
      headingDeg === null
        ? null
        : (Math.round(normalizeDeg(headingDeg) * 10) % 3600) / 10,
    heading_reference: photo.northReference,
    zoom: roundNumber(photo.zoom, 1),
    place_name: photo.placeName,
  };
}

export type ExportRecord = ReturnType<typeof buildExportRecord>;
