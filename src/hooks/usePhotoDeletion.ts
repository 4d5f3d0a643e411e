import { useTranslation } from 'react-i18next';

import { useDeletePhotos } from './data/photos';
import { useActionMenu } from './useActionMenu';

/** Deletes photos after one confirmation. `onSettled` receives the ids that are gone, also after a failure. */
export const usePhotoDeletion = (onSettled?: (ids: string[]) => void) => {
  const { t } = useTranslation();
  const showMenu = useActionMenu();
  const { deletePhotos, isPending, progress } = useDeletePhotos(onSettled);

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
          onPress: () => deletePhotos(ids),
        },
      ],
    });

  return { confirmDeletion, isDeleting: isPending, progress };
};
