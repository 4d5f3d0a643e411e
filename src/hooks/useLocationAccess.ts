import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/diagnostics/logError';

import { useRuntime } from './useRuntime';
import { useToast } from './useToast';

/** Returns `grantAccess`, which prompts while the system allows it and opens the system settings otherwise. */
export const useGrantLocationAccess = () => {
  const { t } = useTranslation();
  const { locationAccess } = useRuntime();
  const showToast = useToast();

  return () => {
    locationAccess.requestAccess().catch(error => {
      logError('requestLocationAccess', error);
      showToast({
        message: t(
          'Open the phone’s settings and allow location for Northmark.',
        ),
      });
    });
  };
};
