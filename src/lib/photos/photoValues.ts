import type { TFunction } from 'i18next';

import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { CoordinateFormat } from '~/lib/geo/types';
import type { Language } from '~/lib/settings/schema';
import { isolateText } from '~/lib/text/isolateText';
import {
  formatCompassPoint,
  formatHeadingAccuracy,
  formatNorthSuffix,
  roundDirectionDeg,
} from '~/util/direction';
import { formatTime, isSameDay, type ZonedTime } from '~/util/time';
import {
  formatNumber,
  joinMeasurement,
  type UnitFormatter,
} from '~/util/units';

import { getGmtTime, getLocalTime } from './photoTime';
import type { CaptureSnapshot, ProjectNumber } from './types';

export interface StampFormat {
  coordFormat: CoordinateFormat;
  language: Language;
  unitFormatter: UnitFormatter;
  t: TFunction;
}

/** Returns text such as "Mill Lane #7", or null without a project. */
export function formatProjectPhoto({
  projectName,
  projectNumber,
}: ProjectNumber): string | null {
  if (projectName === null) return null;

  const name = isolateText(projectName);
  return projectNumber === null ? name : `${name} #${projectNumber}`;
}

/** Returns an angle above the horizon such as "+12.4°". */
export function formatElevation(elevationDeg: number, language: Language) {
  const sign = elevationDeg >= 0.05 ? '+' : '';
  return `${sign}${formatNumber(elevationDeg, 1, language)}°`;
}

function formatHeading(
  { headingDeg, northReference, headingAccuracyDeg }: CaptureSnapshot,
  t: TFunction,
): string | null {
  if (headingDeg === null || northReference === null) return null;

  const text = `${roundDirectionDeg(headingDeg)}° ${formatCompassPoint(headingDeg, t)} ${formatNorthSuffix(northReference)}`;
  return headingAccuracyDeg === null
    ? text
    : `${text} ${formatHeadingAccuracy(headingAccuracyDeg)}`;
}

function formatTimes(snapshot: CaptureSnapshot, language: Language) {
  const formatDateTime = (time: ZonedTime) =>
    `${formatTime(time, 'date', language)} ${formatTime(time, 'timeWithSeconds')}`;

  const local = getLocalTime(snapshot);
  const gmt = getGmtTime(snapshot);
  const gmtText =
    snapshot.isLocalTimeStamped && isSameDay(local, gmt)
      ? formatTime(gmt, 'timeWithSeconds')
      : formatDateTime(gmt);

  return {
    localTime: snapshot.isLocalTimeStamped
      ? `${formatDateTime(local)} ${formatTime(local, 'utcOffset')}`
      : null,
    /** It has a date only where `localTime` does not give it. */
    gmtTime: snapshot.isGmtStamped ? `${gmtText} GMT` : null,
  };
}

/** The text of each value, for the stamp, the photo's details and the report. A value that is missing or was off is null. */
export function formatPhotoValues(
  snapshot: CaptureSnapshot,
  { coordFormat, language, unitFormatter, t }: StampFormat,
) {
  const { placeName, lat, lon, accuracyM, altM, elevationDeg } = snapshot;

  return {
    project: formatProjectPhoto(snapshot),
    placeName: placeName === null ? null : isolateText(placeName),
    coordinates:
      lat === null || lon === null
        ? null
        : formatCoordinatesWithFallback({ lat, lon }, coordFormat),
    accuracy:
      accuracyM === null ? null : unitFormatter.formatAccuracy(accuracyM),
    altitude:
      altM === null
        ? null
        : joinMeasurement(unitFormatter.formatAltitude(altM)),
    heading: formatHeading(snapshot, t),
    elevation:
      elevationDeg === null ? null : formatElevation(elevationDeg, language),
    ...formatTimes(snapshot, language),
  };
}
