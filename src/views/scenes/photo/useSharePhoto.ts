import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useStorageErrorToast } from '~/hooks/useStorageErrorToast';
import { useToast } from '~/hooks/useToast';
import { stagePhoto } from '~/lib/export/stagePhoto';
import { awaitStep } from '~/lib/photos/stepTimeout';
import type { Photo } from '~/lib/photos/types';
import { useServices } from '~/services/context';

export const useSharePhoto = () => {
  const { t } = useTranslation();
  const { files, clock, system, sharing } = useServices();
  const showToast = useToast();
  const showStorageError = useStorageErrorToast();

  const { mutate, isPending } = useMutation({
    mutationFn: (photo: Photo) =>
      awaitStep(
        stagePhoto({ files, clock, createUuid: system.createUuid }, photo),
        'stagePhoto',
      ),
    onSuccess: path =>
      void sharing
        .shareFile(files.getUri(path), 'image/jpeg')
        .catch(() =>
          showToast({ message: t('The share sheet could not be opened.') }),
        ),
    onError: error =>
      showStorageError(t('The photo could not be shared.'), error),
  });

  return { sharePhoto: mutate, isPreparing: isPending };
};
