import { useTranslation } from 'react-i18next';

import { useLocationNotice } from '~/hooks/useLocationNotice';
import { Button } from '~/views/components/Button';
import { EmptyState } from '~/views/components/EmptyState';

import { usePlaceMenu } from './usePlaceMenu';

export const NoLocation = () => {
  const { t } = useTranslation();
  const locationNotice = useLocationNotice();
  const showPlaceMenu = usePlaceMenu();

  return (
    locationNotice && (
      <EmptyState
        {...locationNotice}
        message={t('The forecast and the sun times are for where you are.')}
      >
        <Button
          variant="text"
          label={t('Choose a place')}
          onPress={showPlaceMenu}
        />
      </EmptyState>
    )
  );
};
