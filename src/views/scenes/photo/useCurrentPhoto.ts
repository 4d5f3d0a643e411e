import { useEffect, useState } from 'react';

import { usePhotoPages } from '~/hooks/data/photos';
import type { StackRoutes } from '~/views/navigation/routes';

/** The next page loads when this few photos are left. */
const PRELOAD_PHOTO_COUNT = 5;

/** Follows the photo in view through changes of the list. When it is deleted, its neighbour takes over. */
export const useCurrentPhoto = ({
  photoId,
  projectName,
}: StackRoutes['Photo']) => {
  const pages = usePhotoPages(projectName);
  const { photos = [], canLoadNextPage, fetchNextPage } = pages;
  const [current, setCurrent] = useState({ id: photoId, index: 0 });

  const foundIndex = photos.findIndex(photo => photo.id === current.id);
  const index =
    foundIndex >= 0 ? foundIndex : Math.min(current.index, photos.length - 1);
  const photo = photos[index];
  if (photo && (photo.id !== current.id || index !== current.index)) {
    setCurrent({ id: photo.id, index });
  }

  const isNearEnd = index >= photos.length - PRELOAD_PHOTO_COUNT;
  useEffect(() => {
    if (isNearEnd && canLoadNextPage) void fetchNextPage();
  }, [isNearEnd, canLoadNextPage, fetchNextPage]);

  return {
    photos,
    photo,
    index,
    totalCount: pages.totalCount ?? photos.length,
    setIndex(nextIndex: number) {
      const nextPhoto = photos[nextIndex];
      if (nextPhoto) setCurrent({ id: nextPhoto.id, index: nextIndex });
    },
  };
};
