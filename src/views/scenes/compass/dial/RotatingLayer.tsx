import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ScreenAngle } from './rotation';

interface Props {
  angle: ScreenAngle;
  testID?: string;
  children: ReactNode;
}

/** Covers the dial, and turns so that its top points at `angle`. */
export const RotatingLayer = ({ angle, testID, children }: Props) => {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View testID={testID} style={[StyleSheet.absoluteFill, rotation]}>
      {children}
    </Animated.View>
  );
};
