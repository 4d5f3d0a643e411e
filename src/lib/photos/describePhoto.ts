import type { Language } from '~/lib/settings/schema';
import { formatTime } from '~/util/time';

import { getLocalTime } from './photoTime';
import type { Photo } from './types';

/** Returns text such as "Mill Lane #7", or null without a project. */
export function formatProjectPhoto({ projectName, projectNumber }: Photo) {
  return projectName === null ? null : `${projectName} #${projectNumber}`;
}

/** Identifies a photo inside the app: "12 Jun 2027 14:32:08, Mill Lane #7". It has the time even if the stamp has not. */
export function describePhoto(photo: Photo, language: Language): string {
  const time = getLocalTime(photo);
  return [
    `${formatTime(time, 'date', language)} ${formatTime(time, 'timeWithSeconds')}`,
    formatProjectPhoto(photo) ?? photo.placeName,
  ]
    .filter(Boolean)
    .join(', ');
}
