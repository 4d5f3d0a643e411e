import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, ScrollView, View } from 'react-native';
import Animated, {
  FadeIn,
  FadeInDown,
  FadeOut,
  FadeOutDown,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Menu, MenuAction } from '~/hooks/useActionMenu';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { createThemedStyles } from '~/hooks/useTheme';
import { HEADER_HEIGHT, TRANSITION_DURATION_MS } from '~/util/theme';

import { ActionSheetRow } from './ActionSheetRow';
import { Divider } from './Divider';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Menu {
  onClose: () => void;
}

/** A title can contain a name of any length. */
const MAX_TITLE_LINE_COUNT = 3;

const useBackButton = (onPress: () => void) => {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress]);
};

/** Drawn by the app, because the system's sheet shows white in Night-red. */
export const ActionSheet = ({ title, message, actions, onClose }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useAnnouncement(title);

  const runAction = (action: MenuAction) => {
    onClose();
    action.onPress();
  };

  return (
    <Animated.View
      aria-modal
      onAccessibilityEscape={onClose}
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
      style={styles.overlay}
    >
      <Touchable
        aria-hidden
        testID="sheet-backdrop"
        onPress={onClose}
        style={[styles.backdrop, { minHeight: insets.top + HEADER_HEIGHT }]}
      />
      <Animated.View
        entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOutDown.duration(TRANSITION_DURATION_MS)}
        style={styles.sheet}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom },
          ]}
        >
          {(title || message) && (
            <View style={styles.heading}>
              {title && (
                <Text variant="title" numberOfLines={MAX_TITLE_LINE_COUNT}>
                  {title}
                </Text>
              )}
              {message && (
                <Text variant="secondary" color="textMuted">
                  {message}
                </Text>
              )}
            </View>
          )}
          {actions.map((action, index) => (
            <ActionSheetRow
              key={index}
              {...action}
              onPress={() => runAction(action)}
            />
          ))}
          <Divider />
          <ActionSheetRow label={t('Cancel')} icon="close" onPress={onClose} />
        </ScrollView>
      </Animated.View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  backdrop: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.controlOutline,
    backgroundColor: colors.surface,
  },
  content: { paddingHorizontal: 20, paddingTop: 8 },
  heading: { gap: 4, paddingTop: 12, paddingBottom: 8 },
}));
