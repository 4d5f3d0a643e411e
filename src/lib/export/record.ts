import {
  formatCoordinatesWithFallback,
  formatDecimalDegrees,
} from '~/lib/geo/formatCoordinates';
import type { CoordinateFormat } from '~/lib/geo/types';
import { getGmtTime, getLocalTime } from '~/lib/photos/photoTime';
import { roundDirectionDeg } from '~/util/direction';
import { formatTime } from '~/util/time';

import type { ExportEntry } from './types';

// A German spreadsheet reads 31.559 as 31559, so no value has three decimals: positions have six, others at most one.
function roundToTenths(value: number | null) {
  return value === null ? null : Number(value.toFixed(1));
}

/** An accuracy is rounded up, as on the stamp. */
function roundAccuracy(accuracy: number | null) {
  return accuracy === null ? null : Math.ceil(accuracy);
}

/**
 * The fields of one photo, in the order and under the names of the CSV's columns. Names and units are the same in
 * every language and unit system. A field that was missing or switched off is null. A new field goes at the end.
 */
export function buildExportRecord(
  { photo, entryName }: ExportEntry,
  coordFormat: CoordinateFormat,
) {
  const { lat, lon, headingDeg } = photo;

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
    latitude: lat === null ? null : formatDecimalDegrees(lat),
    longitude: lon === null ? null : formatDecimalDegrees(lon),
    coordinates:
      lat === null || lon === null
        ? null
        : formatCoordinatesWithFallback({ lat, lon }, coordFormat),
    accuracy_m: roundAccuracy(photo.accuracyM),
    altitude_m: roundToTenths(photo.altM),
    heading_deg: headingDeg === null ? null : roundDirectionDeg(headingDeg, 1),
    heading_reference: photo.northReference,
    zoom: roundToTenths(photo.zoom),
    place_name: photo.placeName,
    heading_accuracy_deg: roundAccuracy(photo.headingAccuracyDeg),
    elevation_angle_deg: roundToTenths(photo.elevationDeg),
    stamped_project: photo.stampedProjectName,
    stamped_number: photo.stampedProjectNumber,
  };
}

export type ExportRecord = ReturnType<typeof buildExportRecord>;
