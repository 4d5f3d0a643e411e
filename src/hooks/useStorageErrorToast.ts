import { useTranslation } from 'react-i18next';

import { describeStorageError } from '~/lib/storage/describeStorageError';

import { useToast } from './useToast';

/** Returns a function that shows the sentence `failure`, followed by one that names the cause. */
export const useStorageErrorToast = () => {
  const { t } = useTranslation();
  const showToast = useToast();

  return (failure: string, error: unknown) =>
    showToast({ message: `${failure} ${describeStorageError(error, t)}` });
};
