import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MenuAction } from '~/hooks/useActionMenu';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles } from '~/hooks/useTheme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { IconButton } from '~/views/components/IconButton';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { useSavePosition } from './useSavePosition';

// Together these keep the buttons below the toast.
const BUTTON_SIZE = 48;
const BOTTOM_MARGIN = 8;

/** The space that scrolling content leaves free above the bottom inset. */
export const ADD_BUTTONS_CLEARANCE = BUTTON_SIZE + 2 * BOTTOM_MARGIN;

export const AddButtons = ({ onAdd }: { onAdd: () => void }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useAppNavigation();

  const typeCoordinates: MenuAction = {
    label: t('Type coordinates'),
    icon: 'create-outline',
    onPress() {
      navigation.navigate('WaypointEditor');
      onAdd();
    },
  };
  const { isSaving, savePosition } = useSavePosition({
    onSaved: onAdd,
    alternative: typeCoordinates,
  });

  return (
    <View style={[styles.buttons, { bottom: insets.bottom + BOTTOM_MARGIN }]}>
      <IconButton
        {...typeCoordinates}
        style={[styles.floating, styles.secondary]}
      />
      <Touchable
        aria-label={t('Save here')}
        disabled={isSaving}
        onPress={savePosition}
        style={[styles.floating, styles.primary]}
      >
        <Icon name="add" size={24} color="onAccent" />
        <Text
          weight="semibold"
          color="onAccent"
          numberOfLines={1}
          maxFontScale={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {t('Save here')}
        </Text>
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  buttons: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 12,
    pointerEvents: 'box-none',
  },
  floating: {
    height: BUTTON_SIZE,
    borderRadius: BUTTON_SIZE / 2,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  secondary: {
    width: BUTTON_SIZE,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.surface,
  },
  primary: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 16,
    paddingRight: 20,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1 },
}));
