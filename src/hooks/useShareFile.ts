import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/diagnostics/logError';
import { useServices } from '~/services/context';
import type { FilePath } from '~/services/files';

import { useToast } from './useToast';

/** Returns a function that opens the share sheet for a file, and reports a failure. */
export const useShareFile = () => {
  const { t } = useTranslation();
  const { files, sharing } = useServices();
  const showToast = useToast();

  return (path: FilePath, mimeType: string) =>
    void sharing.shareFile(files.getUri(path), mimeType).catch(error => {
      logError('shareFile', error);
      showToast({ message: t('The share sheet could not be opened.') });
    });
};
