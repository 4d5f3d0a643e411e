import { useActionSheet } from '@expo/react-native-action-sheet';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ActionSheetIOS,
  Keyboard,
  Platform,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '~/util/theme';
import { Icon, type IconName } from '~/views/components/Icon';
import type { Action } from '~/views/components/types';

import { createThemedStyles, useTheme } from './useTheme';

export interface MenuAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  description?: string;
  isSelected?: boolean;
}

export interface Menu {
  title?: string;
  message?: string;
  actions: MenuAction[];
}

export const ActionMenuContext = createContext<((menu: Menu) => void) | null>(
  null,
);

const findIndices = (
  actions: MenuAction[],
  flag: 'isDestructive' | 'isDisabled',
) => actions.flatMap((action, index) => (action[flag] ? [index] : []));

/** Returns `showMenu`, which opens a themed action sheet with a Cancel row. It also serves confirmations. */
export const useActionMenu = () => {
  const { t } = useTranslation();
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  const openSheet = async ({ title, message, actions }: Menu) => {
    const options = {
      title,
      message,
      options: [...actions.map(action => action.label), t('Cancel')],
      cancelButtonIndex: actions.length,
      destructiveButtonIndex: findIndices(actions, 'isDestructive'),
      disabledButtonIndices: findIndices(actions, 'isDisabled'),
    };
    const runAction = (index = actions.length) => actions[index]?.onPress();

    // The themed sheet is a single element to VoiceOver, which then cannot reach its rows.
    if (
      Platform.OS === 'ios' &&
      (await AccessibilityInfo.isScreenReaderEnabled())
    ) {
      ActionSheetIOS.showActionSheetWithOptions(options, runAction);
      return;
    }

    showActionSheetWithOptions(
      {
        ...options,
        icons: [
          ...actions.map(({ label, icon, isDestructive }) => (
            <Icon
              key={label}
              name={icon}
              color={isDestructive ? 'deviation' : 'accent'}
            />
          )),
          <Icon key="cancel" name="close" color="textMuted" />,
        ],
        containerStyle: { ...styles.sheet, paddingBottom: insets.bottom },
        titleTextStyle: styles.title,
        messageTextStyle: styles.message,
        textStyle: styles.option,
        destructiveColor: colors.deviation,
        cancelButtonTintColor: colors.textMuted,
      },
      runAction,
    );
  };

  return (menu: Menu) => {
    Keyboard.dismiss();
    void openSheet(menu);
  };
};

const useStyles = createThemedStyles(colors => ({
  sheet: {
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.onPrimaryMuted,
    backgroundColor: colors.surface,
  },
  title: {
    color: colors.text,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
  },
  message: {
    marginTop: 4,
    color: colors.textMuted,
    fontFamily: FONT_FAMILIES.regular,
  },
  option: {
    flexShrink: 1,
    marginLeft: -16,
    color: colors.text,
    fontFamily: FONT_FAMILIES.medium,
  },
}));
