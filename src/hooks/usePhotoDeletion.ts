import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActionMenu } from './useActionMenu';
import { PHOTOS_QUERY_KEY, usePhotoStore } from './usePhotoStore';
import { useStorageErrorToast } from './useStorageErrorToast';

/** Deletes photos after one confirmation. `onDeleted` receives the ids that are gone, also after a failure. */
export const usePhotoDeletion = (onDeleted?: (ids: string[]) => void) => {
  const { t } = useTranslation();
  const photoStore = usePhotoStore();
  const queryClient = useQueryClient();
  const showMenu = useActionMenu();
  const showStorageError = useStorageErrorToast();
  /** From 0 to 1 while deleting. */
  const [progress, setProgress] = useState<number | null>(null);

  const deletePhotos = async (ids: string[]) => {
    const deletedIds: string[] = [];
    setProgress(0);
    try {
      for (const id of ids) {
        await photoStore.deletePhotos([id]);
        deletedIds.push(id);
        // Whole percentages limit the number of renders.
        setProgress(Math.floor((deletedIds.length / ids.length) * 100) / 100);
      }
    } catch (error) {
      showStorageError(
        t('{{count}} photos could not be deleted.', {
          count: ids.length - deletedIds.length,
        }),
        error,
      );
    }
    await queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
    setProgress(null);
    onDeleted?.(deletedIds);
  };

  const confirmDeletion = (ids: string[]) =>
    showMenu({
      title: t('Delete {{count}} photos?', {
        count: ids.length,
      }),
      message: t(
        'This cannot be undone. Copies in your phone’s photo library stay there.',
      ),
      actions: [
        {
          label: t('Delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void deletePhotos(ids),
        },
      ],
    });

  return { confirmDeletion, deletionProgress: progress };
};
