import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { IconButton } from '~/views/components/IconButton';

export const WaypointsButton = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon="flag-outline"
      label={t('Places')}
      color="onPrimary"
      onPress={() => navigation.navigate('Waypoints')}
    />
  );
};

export const BearingEditorButton = () => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <IconButton
      icon="keypad-outline"
      label={t('Set bearing')}
      color="onPrimary"
      onPress={() => navigation.navigate('BearingEditor')}
    />
  );
};
