import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { IconButton } from '~/views/components/IconButton';
import { TransferButton } from '~/views/scenes/tracks/TransferButton';

import type { Selection } from './useSelection';

export const useWaypointsHeader = (
  selection: Selection,
  canSelect: boolean,
) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  const startSelecting: MenuAction = {
    label: t('Select places'),
    icon: 'checkmark-circle-outline',
    onPress: () => selection.selectOnly([]),
  };

  const renderStopButton = () => (
    <IconButton
      icon="close"
      label={t('Stop selecting')}
      color="onPrimary"
      onPress={selection.stopSelecting}
    />
  );

  const renderMenuButton = () => (
    <TransferButton actions={canSelect ? [startSelecting] : []} />
  );

  useLayoutEffect(() => {
    const { ids } = selection;
    navigation.setOptions({
      title: ids ? t('{{count}} selected', { count: ids.size }) : t('Places'),
      headerLeft: ids ? renderStopButton : undefined,
      headerRight: ids ? undefined : renderMenuButton,
    });
  });
};
