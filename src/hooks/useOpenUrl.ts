import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/diagnostics/logError';
import { useServices } from '~/services/context';

import { useToast } from './useToast';

export const useOpenUrl = () => {
  const { t } = useTranslation();
  const { system } = useServices();
  const showToast = useToast();

  return (url: string) => {
    system.openUrl(url).catch(error => {
      logError('openUrl', error);
      showToast({ message: t('No app could open {{url}}', { url }) });
    });
  };
};
