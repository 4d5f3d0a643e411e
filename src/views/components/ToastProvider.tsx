import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { createThemedStyles } from '~/hooks/useTheme';
import { ToastContext, type Toast } from '~/hooks/useToast';
import {
  CARD_RADIUS,
  MIN_TOUCH_SIZE,
  SCREEN_MARGIN,
  TRANSITION_DURATION_MS,
} from '~/util/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a bottom bar of buttons. */
const BAR_CLEARANCE = 80;
// A message can contain a name of any length.
const MAX_LINE_COUNT = 4;
const MAX_TOAST_FONT_SCALE = 1.3;

export const ToastProvider = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) return;
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  const runAction = ({ onPress }: Action) => {
    setToast(null);
    onPress();
  };

  const renderAction = (action: Action | undefined) =>
    action && (
      <Touchable onPress={() => runAction(action)} style={styles.action}>
        <Text
          weight="semibold"
          color="onPrimary"
          maxFontScale={MAX_TOAST_FONT_SCALE}
        >
          {action.label}
        </Text>
      </Touchable>
    );

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          role="alert"
          style={[styles.toast, { bottom: insets.bottom + BAR_CLEARANCE }]}
        >
          <Text
            variant="secondary"
            weight="medium"
            color="onPrimary"
            numberOfLines={MAX_LINE_COUNT}
            maxFontScale={MAX_TOAST_FONT_SCALE}
            style={[styles.message, !toast.secondaryAction && styles.beside]}
          >
            {toast.message}
          </Text>
          <View style={styles.actions}>
            {renderAction(toast.secondaryAction)}
            {renderAction(toast.action)}
          </View>
        </Animated.View>
      )}
    </ToastContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    minHeight: 48,
    flexDirection: 'row',
    // Two actions move below a message that needs more than one line beside them.
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.onPrimaryMuted,
    backgroundColor: colors.primary,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    pointerEvents: 'box-none',
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 16,
    paddingVertical: 8,
    pointerEvents: 'none',
  },
  beside: { flexBasis: 0 },
  actions: { flexDirection: 'row' },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 16,
  },
}));
