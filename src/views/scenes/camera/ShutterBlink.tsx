import { useLayoutEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '~/hooks/useTheme';

const FADE_DURATION_MS = 220;

/** Darkens the frame at each press. A white flash would spoil night vision. */
export const ShutterBlink = ({ pressCount }: { pressCount: number }) => {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useLayoutEffect(() => {
    if (pressCount === 0) return;
    opacity.set(
      withSequence(
        withTiming(0.85, { duration: 0 }),
        withTiming(0, { duration: FADE_DURATION_MS }),
      ),
    );
  }, [pressCount, opacity]);

  return (
    <Animated.View
      testID="shutter-blink"
      style={[styles.blink, animatedStyle]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  blink: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.mediaBackground,
    pointerEvents: 'none',
  },
}));
