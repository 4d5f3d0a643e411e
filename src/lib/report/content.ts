import type { TFunction } from 'i18next';

import { getGmtTime, getLocalTime } from '~/lib/photos/photoTime';
import { formatProjectPhoto, type StampFormat } from '~/lib/photos/photoValues';
import type { Photo } from '~/lib/photos/types';
import { formatTime } from '~/util/time';

import type { Entry } from './types';

export interface Section {
  /** The project's name, in a report that has other photos too. */
  name: string | null;
  entries: Entry[];
}

/** Makes a section of each project, in the order of `photos`, and sorts it by number. */
export function buildSections(
  photos: readonly Photo[],
  t: TFunction,
): Section[] {
  const projectNames = [...new Set(photos.map(photo => photo.projectName))];
  const isOnlySection = projectNames.length === 1;

  const buildEntry = (photo: Photo, index: number): Entry => {
    const number = photo.projectNumber ?? index + 1;
    const projectPhoto = formatProjectPhoto(photo);
    if (projectPhoto === null) {
      return { photo, number, heading: t('Photo {{number}}', { number }) };
    }
    return {
      photo,
      number,
      heading: isOnlySection ? `#${number}` : projectPhoto,
    };
  };

  return projectNames.map(projectName => ({
    name: isOnlySection ? null : projectName,
    entries: photos
      .filter(photo => photo.projectName === projectName)
      .map(buildEntry)
      .sort((first, second) => first.number - second.number),
  }));
}

/** Returns the first and last stamped date of `photos`, which are oldest first, or null if no time was stamped. */
export function formatDateRange(
  photos: readonly Photo[],
  { language }: StampFormat,
): string | null {
  const datedPhotos = photos.filter(
    photo => photo.isLocalTimeStamped || photo.isGmtStamped,
  );
  const dates = [...datedPhotos.slice(0, 1), ...datedPhotos.slice(-1)].map(
    photo =>
      formatTime(
        photo.isLocalTimeStamped ? getLocalTime(photo) : getGmtTime(photo),
        'date',
        language,
      ),
  );
  return [...new Set(dates)].join(' – ') || null;
}
