import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewerFormatError } from '~/lib/database/migrate';
import type { Startup } from '~/runtime/startup';
import { CorruptStateError } from '~/store/storedState';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';
import { Header } from '~/views/components/Header';

function describeFailure(error: unknown, t: TFunction): string {
  if (error instanceof NewerFormatError) {
    return t(
      'It was saved by a newer version of Northmark and has not been changed. Update the app to open it.',
    );
  }
  return error instanceof CorruptStateError
    ? t(
        'Your settings are damaged and have not been changed. Your photos, places and tracks are not affected.',
      )
    : t('Nothing was deleted. Free some storage on the phone, then try again.');
}

interface Props {
  error: unknown;
  startup: Startup;
}

export const StorageFailureScreen = ({ error, startup }: Props) => {
  const { t } = useTranslation();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  const startAfresh = () => {
    setIsConfirmingReset(false);
    startup.resetSettings();
  };

  return (
    <>
      <Header title="Northmark" />
      {isConfirmingReset ? (
        <EmptyState
          icon="refresh-outline"
          title={t('Start afresh?')}
          message={t(
            'Your settings, bearing and trip statistics are reset, and every photo stamp field is switched on again.',
          )}
          action={{ label: t('Reset settings'), onPress: startAfresh }}
        >
          <Button
            variant="text"
            label={t('Cancel')}
            onPress={() => setIsConfirmingReset(false)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="server-outline"
          title={t('Your saved data could not be opened')}
          message={describeFailure(error, t)}
          action={{ label: t('Try again'), onPress: startup.retry }}
        >
          {error instanceof CorruptStateError && (
            <Button
              variant="text"
              label={t('Start afresh')}
              onPress={() => setIsConfirmingReset(true)}
            />
          )}
          <Button
            variant="text"
            label={t('Use the compass without saving')}
            onPress={startup.continueWithoutSaving}
          />
        </EmptyState>
      )}
    </>
  );
};
