import { describePhoto } from '~/lib/photos/describePhoto';
import { formatProjectPhoto } from '~/lib/photos/photoValues';
import type { Photo } from '~/lib/photos/types';
import type { Language } from '~/lib/settings/schema';

/** The photo's project and number, or else its place name, or else its time. */
export function formatPhotoTitle(photo: Photo, language: Language): string {
  return (
    formatProjectPhoto(photo) ??
    photo.placeName ??
    describePhoto(photo, language)
  );
}
