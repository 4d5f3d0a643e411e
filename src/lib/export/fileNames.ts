import { PHOTO_EXTENSION } from '~/lib/photos/paths';
import { getGmtTime, getLocalTime } from '~/lib/photos/photoTime';
import type { Photo } from '~/lib/photos/types';
import { formatTime, type ZonedTime } from '~/util/time';

import type { ExportEntry } from './types';

export const CSV_FILE_NAME = 'photos.csv';
export const KML_FILE_NAME = 'photos.kml';

// At four bytes each, these and the rest of a name stay below the file systems' limit of 255 bytes.
const MAX_PROJECT_CHARACTER_COUNT = 40;
const NUMBER_DIGIT_COUNT = 3;

// iOS writes entry names decomposed, so a name with accents would differ from its cell in the CSV.
const ACCENTS = /[\u0300-\u036f]/g;
const WORDS = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

/** Keeps only letters and digits, joined by hyphens, so the text cannot shape a path. */
function formatProjectPart(projectName: string | null): string {
  const words = (projectName ?? '')
    .normalize('NFD')
    .replace(ACCENTS, '')
    .normalize('NFC')
    .match(WORDS);
  return [...(words?.join('-') ?? '')]
    .slice(0, MAX_PROJECT_CHARACTER_COUNT)
    .join('');
}

function formatTimePart(photo: Photo): string | null {
  if (photo.isLocalTimeStamped) {
    return formatTime(getLocalTime(photo), 'fileName');
  }
  return photo.isGmtStamped
    ? `${formatTime(getGmtTime(photo), 'fileName')}_GMT`
    : null;
}

function buildPhotoStem(photo: Photo): string {
  return [
    formatProjectPart(photo.projectName) || 'Photo',
    photo.projectNumber?.toString().padStart(NUMBER_DIGIT_COUNT, '0'),
    formatTimePart(photo),
  ]
    .filter(Boolean)
    .join('_');
}

/** Returns a name such as "Mill-Lane_007_2027-06-12_14-32-08.jpg", from the stamped fields only. */
export function buildPhotoFileName(photo: Photo): string {
  return buildPhotoStem(photo) + PHOTO_EXTENSION;
}

/** Gives each photo a name that is unique also on a case-insensitive file system. */
export function assignEntryNames(photos: readonly Photo[]): ExportEntry[] {
  const useCounts = new Map<string, number>();

  return photos.map(photo => {
    const stem = buildPhotoStem(photo);
    const key = stem.toLowerCase().toUpperCase();
    const useCount = (useCounts.get(key) ?? 0) + 1;
    useCounts.set(key, useCount);
    // No stem contains a parenthesis, so a suffixed name cannot equal another stem.
    const suffix = useCount === 1 ? '' : `(${useCount})`;
    return { photo, entryName: stem + suffix + PHOTO_EXTENSION };
  });
}

/** Returns the name, without an extension, of an export with this title and time. */
export function buildExportStem(
  title: string | null,
  exportTime: ZonedTime,
): string {
  return `${formatProjectPart(title) || 'Photos'}_${formatTime(exportTime, 'fileName')}`;
}
