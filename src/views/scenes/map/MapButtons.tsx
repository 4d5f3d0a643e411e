import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useChangeSettings } from '~/hooks/useSettings';
import { useToast } from '~/hooks/useToast';
import { MAP_TYPES } from '~/lib/settings/schema';
import { SCREEN_MARGIN } from '~/util/theme';
import { IconButton } from '~/views/components/IconButton';

import { useMapType } from './useMapType';

const MapTypeButton = () => {
  const { t } = useTranslation();
  const { mapType, hasTerrain } = useMapType();
  const changeSettings = useChangeSettings();
  const showMenu = useActionMenu();

  const labels = {
    standard: t('Standard'),
    satellite: t('Satellite'),
    hybrid: t('Hybrid'),
    terrain: t('Terrain'),
  };

  const openMenu = () =>
    showMenu({
      title: t('Map type'),
      message: hasTerrain ? undefined : t('Apple Maps has no terrain map.'),
      actions: MAP_TYPES.map(type => ({
        label: labels[type],
        icon: type === mapType ? 'radio-button-on' : 'radio-button-off',
        isDisabled: type === 'terrain' && !hasTerrain,
        onPress: () => changeSettings({ mapType: type }),
      })),
    });

  return (
    <IconButton
      variant="floating"
      icon="layers-outline"
      label={t('Map type: {{type}}', { type: labels[mapType] })}
      onPress={openMenu}
    />
  );
};

interface Props {
  isOnUser: boolean;
  onStartFollowing: () => void;
  onStopFollowing: () => void;
}

export const MapButtons = memo(function MapButtons({
  isOnUser,
  onStartFollowing,
  onStopFollowing,
}: Props) {
  const { t } = useTranslation();
  const notice = useLocationNotice();
  const showToast = useToast();

  const toggleFollowing = () => {
    if (notice) showToast({ message: notice.title, action: notice.action });
    else if (isOnUser) onStopFollowing();
    else onStartFollowing();
  };

  return (
    <View style={styles.buttons}>
      <MapTypeButton />
      <IconButton
        variant={isOnUser ? 'filled' : 'floating'}
        icon={isOnUser ? 'navigate' : 'navigate-outline'}
        label={t('Follow me')}
        color={notice ? 'textMuted' : undefined}
        isSelected={isOnUser}
        onPress={toggleFollowing}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    gap: 10,
    pointerEvents: 'box-none',
  },
});
