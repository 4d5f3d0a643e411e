import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '~/hooks/useRuntime';
import { useToast } from '~/hooks/useToast';

/** Reports, on every tab, a photo that the queue could not save. */
export const PhotoNotice = () => {
  const { t } = useTranslation();
  const { photoQueue } = useRuntime();
  const showToast = useToast();

  useEffect(
    () =>
      photoQueue.watchRecoveryFailures(() =>
        showToast({
          message: t('A photo from before the app closed could not be saved.'),
        }),
      ),
    [photoQueue, showToast, t],
  );

  return null;
};
