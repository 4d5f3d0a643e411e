import { z } from 'zod';

import {
  formatPhotoValues,
  formatProjectPhoto,
  type StampFormat,
} from './photoValues';
import type { CaptureSnapshot, ProjectNumber } from './types';

export const stampLineSchema = z.object({
  /** Unique within a stamp. A pending capture from an earlier release calls its direction line 'altitudeAndHeading'. */
  kind: z
    .enum(['project', 'placeName', 'position', 'direction', 'time'])
    .catch('direction'),
  text: z.string(),
  isTitle: z.boolean(),
});

export type StampLine = z.infer<typeof stampLineSchema>;

function joinParts(parts: (string | null)[], separator = ' · ') {
  return parts.filter(part => part !== null).join(separator) || null;
}

/** Builds the text for both the preview overlay and the saved image. A line without data is left out. */
export function buildStampLines(
  snapshot: CaptureSnapshot,
  format: StampFormat,
): StampLine[] {
  const { t } = format;
  const values = formatPhotoValues(snapshot, format);
  const position = joinParts([values.coordinates, values.accuracy], ' ');
  const tilt =
    values.elevation && t('Tilt {{angle}}', { angle: values.elevation });
  const titleKind = values.project === null ? 'placeName' : 'project';

  const lines: [StampLine['kind'], string | null][] = [
    ['project', values.project],
    ['placeName', values.placeName],
    ['position', joinParts([position, values.altitude])],
    ['direction', joinParts([values.heading, tilt])],
    ['time', joinParts([values.localTime, values.gmtTime])],
  ];
  return lines.flatMap(([kind, text]) =>
    text === null ? [] : { kind, text, isTitle: kind === titleKind },
  );
}

/** Updates lines that were built before the project number was assigned. */
export function addProjectNumber(
  lines: readonly StampLine[],
  project: ProjectNumber,
): StampLine[] {
  const text = formatProjectPhoto(project);
  return lines.map(line =>
    line.kind === 'project' && text !== null ? { ...line, text } : line,
  );
}
