import type { Language } from '~/lib/settings/schema';
import { formatTime } from '~/util/time';

import { getLocalTime } from './photoTime';
import { formatProjectPhoto } from './photoValues';
import type { Photo } from './types';

/** Returns the project and number on the image, such as "Mill Lane #7", if the photo has been moved since. */
export function formatFormerProject(photo: Photo): string | null {
  const stampedText = formatProjectPhoto({
    projectName: photo.stampedProjectName,
    projectNumber: photo.stampedProjectNumber,
  });
  return stampedText === formatProjectPhoto(photo) ? null : stampedText;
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
