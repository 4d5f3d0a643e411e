import { useListPhotoKeys } from '~/hooks/data/photos';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import type { PhotoKey } from '~/lib/photos/repository';

import type { Selection } from './useSelection';

const getIds = (keys: PhotoKey[]) => keys.map(key => key.id);

/** The actions on a day or on all photos read the database, because most pages are not loaded. */
export const useGalleryActions = (
  projectName: string | null,
  selection: Selection,
) => {
  const navigation = useAppNavigation();
  const { mutate: listKeys } = useListPhotoKeys();

  const loadKeys = (
    localDate: string | null,
    onSuccess: (keys: PhotoKey[]) => void,
  ) => listKeys({ projectName, localDate }, { onSuccess });

  const openExport = (photoIds: string[]) =>
    navigation.navigate('PhotoExport', { photoIds });

  return {
    pressPhoto(key: PhotoKey) {
      if (!selection.isSelecting) {
        navigation.navigate('Photo', { photoId: key.id, projectName });
      } else if (selection.isSelected(key.id)) {
        selection.deselectPhotos([key.id]);
      } else {
        selection.selectPhotos([key]);
      }
    },

    longPressPhoto(key: PhotoKey) {
      selection.startSelecting();
      selection.selectPhotos([key]);
    },

    selectAll: () => loadKeys(null, selection.selectPhotos),
    selectDay: (localDate: string) =>
      loadKeys(localDate, selection.selectPhotos),
    deselectDay: (localDate: string) =>
      loadKeys(localDate, keys => selection.deselectPhotos(getIds(keys))),
    exportDay: (localDate: string) =>
      loadKeys(localDate, keys => openExport(getIds(keys))),
    exportProject: (name: string) =>
      listKeys(
        { projectName: name },
        { onSuccess: keys => openExport(getIds(keys)) },
      ),
    exportSelection: () => openExport(selection.listSelectedIds()),
    moveSelection: () =>
      navigation.navigate('PhotoMove', {
        photoIds: selection.listSelectedIds(),
      }),
  };
};

export type GalleryActions = ReturnType<typeof useGalleryActions>;
