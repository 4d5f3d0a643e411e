import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { usePhotoStore } from '~/hooks/usePhotoStore';
import { useStorageErrorToast } from '~/hooks/useStorageErrorToast';
import type { PhotoKey } from '~/lib/photos/repository';

import type { Selection } from './useSelection';

const getIds = (keys: PhotoKey[]) => keys.map(key => key.id);

/** The actions on a day or on all photos read the database, because most pages are not loaded. */
export const useGalleryActions = (
  projectName: string | null,
  selection: Selection,
) => {
  const { t } = useTranslation();
  const { repository } = usePhotoStore();
  const navigation = useAppNavigation();
  const showStorageError = useStorageErrorToast();

  const loadKeys = (
    localDate: string | null,
    onLoad: (keys: PhotoKey[]) => void,
  ) =>
    void repository
      .listPhotoKeys({ projectName, localDate })
      .then(onLoad, error =>
        showStorageError(t('The photos could not be read.'), error),
      );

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
    exportSelection: () => openExport(selection.listSelectedIds()),
  };
};

export type GalleryActions = ReturnType<typeof useGalleryActions>;
