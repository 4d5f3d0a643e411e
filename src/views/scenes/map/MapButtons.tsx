import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useActionMenu } from '~/hooks/useActionMenu';
import { useLocationNotice } from '~/hooks/useLocationNotice';
import { useChangeSettings } from '~/hooks/useSettings';
import { createThemedStyles } from '~/hooks/useTheme';
import { useToast } from '~/hooks/useToast';
import { MAP_TYPES } from '~/lib/settings/schema';
import { IconButton } from '~/views/components/IconButton';

import { getFloatingStyle, MARGIN } from './layout';
import { useMapType } from './useMapType';

const MapTypeButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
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
      icon="layers-outline"
      label={t('Map type: {{type}}', { type: labels[mapType] })}
      onPress={openMenu}
      style={styles.button}
    />
  );
};

interface Props {
  onCenterOnUser: () => void;
}

export const MapButtons = memo(function MapButtons({ onCenterOnUser }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = useLocationNotice();
  const showToast = useToast();

  return (
    <View style={styles.buttons}>
      <MapTypeButton />
      <IconButton
        icon="locate-outline"
        label={t('Centre on me')}
        color={notice ? 'textMuted' : 'accent'}
        onPress={
          notice
            ? () => showToast({ message: notice.title, action: notice.action })
            : onCenterOnUser
        }
        style={styles.button}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  buttons: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    gap: 8,
    pointerEvents: 'box-none',
  },
  button: {
    ...getFloatingStyle(colors),
    width: 48,
    height: 48,
    borderRadius: 24,
  },
}));
