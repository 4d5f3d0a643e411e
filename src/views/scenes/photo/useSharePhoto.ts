import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShareFile } from '~/hooks/useShareFile';
import { useStorageErrorToast } from '~/hooks/useStorageErrorToast';
import { stagePhoto } from '~/lib/export/stagePhoto';
import { awaitStep } from '~/lib/photos/stepTimeout';
import type { Photo } from '~/lib/photos/types';
import { useServices } from '~/services/context';

export const useSharePhoto = () => {
  const { t } = useTranslation();
  const { files, clock, system } = useServices();
  const shareFile = useShareFile();
  const showStorageError = useStorageErrorToast();

  const { mutate, isPending } = useMutation({
    mutationFn: (photo: Photo) =>
      awaitStep(
        stagePhoto({ files, clock, createUuid: system.createUuid }, photo),
        'stagePhoto',
      ),
    onSuccess: path => shareFile(path, 'image/jpeg'),
    onError: error =>
      showStorageError(t('The photo could not be shared.'), error),
  });

  return { sharePhoto: mutate, isPreparing: isPending };
};
