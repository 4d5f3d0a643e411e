import { useLanguage } from '~/hooks/useFormatters';
import { describePhoto } from '~/lib/photos/describePhoto';
import type { Photo } from '~/lib/photos/types';

/** Returns a function that names the first `maxCount` photos, one a line. */
export const useListPhotos = (maxCount: number) => {
  const language = useLanguage();

  return (photos: readonly Photo[]) => {
    const lines = photos
      .slice(0, maxCount)
      .map(photo => describePhoto(photo, language));
    return lines.join('\n') + (photos.length > maxCount ? ' …' : '');
  };
};
