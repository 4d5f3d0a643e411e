import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationTracking } from '~/hooks/useLocationTracking';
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

/** Work that runs on every tab. It is a leaf, so its updates re-render nothing else. */
export const BackgroundTasks = () => {
  useLocationTracking();
  useSaveFailureNotice();
  return null;
};
