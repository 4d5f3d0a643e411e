import type { ActionSheetOptions } from '@expo/react-native-action-sheet';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import type { Menu, MenuAction } from '~/hooks/useActionMenu';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '~/util/theme';
import { Icon } from '~/views/components/Icon';
import { shouldHandlePress } from '~/views/components/Touchable';

const findIndices = (
  actions: MenuAction[],
  flag: 'isDestructive' | 'isDisabled',
) => actions.flatMap((action, index) => (action[flag] ? [index] : []));

const renderIcon = ({ icon, isDestructive }: MenuAction) => (
  <Icon name={icon} color={isDestructive ? 'deviation' : 'accent'} />
);

/** Converts a menu to the options of the system's sheet or of the library's. */
export const useActionSheetOptions = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useReducedMotion();

  const getSystemOptions = ({ title, message, actions }: Menu) => ({
    title,
    message,
    options: [...actions.map(action => action.label), t('Cancel')],
    cancelButtonIndex: actions.length,
    destructiveButtonIndex: findIndices(actions, 'isDestructive'),
    disabledButtonIndices: findIndices(actions, 'isDisabled'),
  });

  const getThemedOptions = (menu: Menu): ActionSheetOptions => ({
    ...getSystemOptions(menu),
    icons: [
      ...menu.actions.map(renderIcon),
      <Icon key="cancel" name="close" color="textMuted" />,
    ],
    containerStyle: {
      ...styles.sheet,
      maxHeight: frame.height - insets.top,
      paddingBottom: insets.bottom,
    },
    titleTextStyle: styles.title,
    messageTextStyle: styles.message,
    textStyle: styles.option,
    destructiveColor: colors.deviation,
    cancelButtonTintColor: colors.textMuted,
    // The package's patch adds these three options.
    isMotionReduced,
    rippleColor: colors.chipOutline,
    shouldHandlePress,
  });

  return { getSystemOptions, getThemedOptions };
};

const useStyles = createThemedStyles(colors => ({
  sheet: {
    paddingHorizontal: 4,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.chipOutline,
    backgroundColor: colors.surface,
  },
  title: {
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: TEXT_VARIANTS.title.fontSize,
  },
  message: {
    marginTop: 4,
    color: colors.textMuted,
    fontFamily: FONT_FAMILIES.regular,
  },
  option: {
    flexShrink: 1,
    // Halves the library's 32 pt gap after the icon.
    marginLeft: -16,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
  },
}));
