import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { createThemedStyles } from '~/hooks/useTheme';

interface Props {
  width?: DimensionValue;
  height: DimensionValue;
  style?: StyleProp<ViewStyle>;
}

export const Skeleton = ({ width = '100%', height, style }: Props) => {
  const styles = useStyles();
  const isSceneActive = useIsSceneActive();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // An inactive tab stays mounted, so its animation must be stopped.
  useEffect(() => {
    if (!isSceneActive) return;
    opacity.set(withRepeat(withTiming(0.45, { duration: 800 }), -1, true));
    return () => opacity.set(1);
  }, [opacity, isSceneActive]);

  return (
    <Animated.View
      style={[styles.block, { width, height }, style, pulseStyle]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: 6, backgroundColor: colors.border },
}));
