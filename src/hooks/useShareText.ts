import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/diagnostics/logError';
import { useServices } from '~/services/context';

import { useToast } from './useToast';

/** Returns a function that opens the share sheet for a text, and reports a failure. */
export const useShareText = () => {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const showToast = useToast();

  return (text: string) => {
    sharing.shareText(text).catch(error => {
      logError('shareText', error);
      showToast({ message: t('The share sheet could not be opened.') });
    });
  };
};
