import { useTranslation } from 'react-i18next';

import { describeStorageError } from '~/lib/storage/describeStorageError';
import { EmptyState } from '~/views/components/EmptyState';

interface Props {
  error: unknown;
  onRetry: () => void;
}

export const LoadFailure = ({ error, onRetry }: Props) => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('Your places could not be loaded')}
      message={describeStorageError(error, t)}
      action={{ label: t('Try again'), onPress: onRetry }}
    />
  );
};
