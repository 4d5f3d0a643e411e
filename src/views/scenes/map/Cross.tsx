import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { TRANSITION_DURATION_MS } from '~/util/theme';

// Four arms around a gap that fits the location dot, and a point in the middle.
const ARMS_PATH = 'M28 3v14M28 39v14M3 28h14M39 28h14M28 28h0';

/** Marks the middle of its parent. The outline keeps it visible on every map type. */
export const Cross = () => {
  const { colors } = useTheme();

  return (
    <Animated.View
      testID="cross"
      entering={FadeIn.duration(TRANSITION_DURATION_MS)}
      aria-hidden
      style={styles.layer}
    >
      <Svg width={56} height={56}>
        <G strokeLinecap="round">
          <Path d={ARMS_PATH} stroke={colors.surface} strokeWidth={5} />
          <Path d={ARMS_PATH} stroke={colors.text} strokeWidth={2} />
        </G>
      </Svg>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
