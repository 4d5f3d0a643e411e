import { useTranslation } from 'react-i18next';

import { useShareDiagnostics } from '~/hooks/useShareDiagnostics';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { Header } from '~/views/components/Header';

export const CrashScreen = ({ onRestart }: { onRestart: () => void }) => {
  const { t } = useTranslation();
  const shareDiagnostics = useShareDiagnostics();

  return (
    <>
      <Header title="Northmark" />
      <EmptyState
        icon="construct-outline"
        title={t('Something went wrong')}
        message={t('Your photos, places and settings are safe.')}
        action={{
          label: t('Back to the compass'),
          onPress: onRestart,
        }}
      >
        <Button
          variant="text"
          label={t('Share diagnostics')}
          onPress={shareDiagnostics}
        />
      </EmptyState>
    </>
  );
};
