import { useTranslation } from 'react-i18next';

import { NewerFormatError } from '~/lib/database/migrate';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { Header } from '~/views/components/Header';

interface Props {
  error: unknown;
  onRetry: () => void;
  onContinue: () => void;
}

export const StorageFailureScreen = ({ error, onRetry, onContinue }: Props) => {
  const { t } = useTranslation();

  return (
    <>
      <Header title="Northmark" />
      <EmptyState
        icon="server-outline"
        title={t('Your saved data could not be opened')}
        message={
          error instanceof NewerFormatError
            ? t(
                'It was saved by a newer version of Northmark and has not been changed. Update the app to open it.',
              )
            : t(
                'Nothing was deleted. Free some storage on the phone, then try again.',
              )
        }
        action={{ label: t('Try again'), onPress: onRetry }}
      >
        <Button
          variant="text"
          label={t('Use the compass without saving')}
          onPress={onContinue}
        />
      </EmptyState>
    </>
  );
};
