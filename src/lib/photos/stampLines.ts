import type { TFunction } from 'i18next';
import { z } from 'zod';

import { roundDirectionDeg } from '~/lib/geo/angles';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { CoordinateFormat } from '~/lib/geo/types';
import type { Language } from '~/lib/settings/schema';
import { formatCompassPoint, formatNorthSuffix } from '~/util/direction';
import { formatTime, isSameDay, type ZonedTime } from '~/util/time';
import { joinMeasurement, type UnitFormatter } from '~/util/units';

import { getGmtTime, getLocalTime } from './photoTime';
import type { CaptureSnapshot } from './types';

export interface StampFormat {
  coordFormat: CoordinateFormat;
  language: Language;
  unitFormatter: UnitFormatter;
  t: TFunction;
}

export const stampLineSchema = z.object({
  /** Unique within a stamp. */
  kind: z.enum([
    'placeName',
    'project',
    'position',
    'altitudeAndHeading',
    'time',
  ]),
  text: z.string(),
  isTitle: z.boolean(),
});

export type StampLine = z.infer<typeof stampLineSchema>;

function joinParts(parts: (string | null)[], separator = ' · '): string {
  return parts.filter(part => part !== null).join(separator);
}

function formatProject({ projectName, projectNumber }: CaptureSnapshot) {
  return joinParts([
    projectName,
    projectNumber === null ? null : `#${projectNumber}`,
  ]);
}

function formatPosition(
  { lat, lon, accuracyM }: CaptureSnapshot,
  { coordFormat, unitFormatter }: StampFormat,
): string {
  if (lat === null || lon === null) return '';

  const coordinates = formatCoordinatesWithFallback({ lat, lon }, coordFormat);
  return joinParts(
    [
      coordinates,
      accuracyM === null ? null : unitFormatter.formatAccuracy(accuracyM),
    ],
    ' ',
  );
}

function formatAltitudeAndHeading(
  { altM, headingDeg, northReference }: CaptureSnapshot,
  { unitFormatter, t }: StampFormat,
): string {
  return joinParts([
    altM === null ? null : joinMeasurement(unitFormatter.formatAltitude(altM)),
    headingDeg === null || northReference === null
      ? null
      : `${roundDirectionDeg(headingDeg)}° ${formatCompassPoint(headingDeg, t)} ${formatNorthSuffix(northReference)}`,
  ]);
}

function formatTimes(
  snapshot: CaptureSnapshot,
  { language }: StampFormat,
): string {
  const formatDateTime = (time: ZonedTime) =>
    `${formatTime(time, 'date', language)} ${formatTime(time, 'timeWithSeconds')}`;

  const local = getLocalTime(snapshot);
  const gmt = getGmtTime(snapshot);
  const gmtText =
    snapshot.isLocalTimeStamped && isSameDay(local, gmt)
      ? formatTime(gmt, 'timeWithSeconds')
      : formatDateTime(gmt);

  return joinParts([
    snapshot.isLocalTimeStamped
      ? `${formatDateTime(local)} ${formatTime(local, 'utcOffset')}`
      : null,
    snapshot.isGmtStamped ? `${gmtText} GMT` : null,
  ]);
}

/** Builds the text for both the preview overlay and the saved image. A line without data is left out. */
export function buildStampLines(
  snapshot: CaptureSnapshot,
  format: StampFormat,
): StampLine[] {
  const lines: Omit<StampLine, 'isTitle'>[] = [
    { kind: 'placeName', text: snapshot.placeName ?? '' },
    { kind: 'project', text: formatProject(snapshot) },
    { kind: 'position', text: formatPosition(snapshot, format) },
    {
      kind: 'altitudeAndHeading',
      text: formatAltitudeAndHeading(snapshot, format),
    },
    { kind: 'time', text: formatTimes(snapshot, format) },
  ];
  return lines
    .filter(line => line.text !== '')
    .map(line => ({ ...line, isTitle: line.kind === 'placeName' }));
}

/** Updates lines that were built before `snapshot` had its project number. */
export function addProjectNumber(
  lines: readonly StampLine[],
  snapshot: CaptureSnapshot,
): StampLine[] {
  return lines.map(line =>
    line.kind === 'project' ? { ...line, text: formatProject(snapshot) } : line,
  );
}
