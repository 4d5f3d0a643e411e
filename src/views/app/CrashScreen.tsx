import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/views/components/EmptyState';
import { Header } from '~/views/components/Header';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();

  return (
    <>
      <Header title="Northmark" />
      <EmptyState
        icon="construct-outline"
        title={t('Something went wrong')}
        message={t('Your photos, places and settings are safe.')}
        action={{
          label: t('Back to the compass'),
          onPress: resetErrorBoundary,
        }}
      />
    </>
  );
};
