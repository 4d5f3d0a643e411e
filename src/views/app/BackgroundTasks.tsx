import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationTracking } from '~/hooks/useLocationTracking';
import { PHOTOS_QUERY_KEY, usePhotoStore } from '~/hooks/usePhotoStore';
import { useToast } from '~/hooks/useToast';
import { useAppSelector } from '~/store/hooks';

const useSaveFailureNotice = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const hasSaveFailed = useAppSelector(state => state.system.hasSaveFailed);

  useEffect(() => {
    if (!hasSaveFailed) return;
    showToast({
      message: t(
        'Settings and statistics could not be saved. The phone’s storage may be full.',
      ),
    });
  }, [hasSaveFailed, showToast, t]);
};

const usePhotoRecovery = () => {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportFailure = useEffectEvent(() =>
    showToast({
      message: t('A photo from before the app closed could not be saved.'),
    }),
  );
  const photoStore = usePhotoStore();
  const queryClient = useQueryClient();
  const isStartupComplete = useAppSelector(
    state => state.system.isStartupComplete,
  );

  useEffect(() => {
    if (!isStartupComplete) return;
    // A failed recovery deletes no photo, and runs again at the next start.
    photoStore.recoverPhotos().then(
      ({ failedCount }) => {
        if (failedCount > 0) reportFailure();
        return queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
      },
      () => undefined,
    );
  }, [isStartupComplete, photoStore, queryClient]);
};

/** Work that runs on every tab. It is a leaf, so its updates re-render nothing else. */
export const BackgroundTasks = () => {
  useLocationTracking();
  useSaveFailureNotice();
  usePhotoRecovery();
  return null;
};
