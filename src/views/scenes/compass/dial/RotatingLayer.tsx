import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

interface Props {
  headingDeg: SharedValue<number>;
  testID?: string;
  children: ReactNode;
}

/** A layer of the dial that stays fixed to the world as the phone turns. */
export const RotatingLayer = ({ headingDeg, testID, children }: Props) => {
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-headingDeg.get()}deg` }],
  }));

  return (
    <Animated.View testID={testID} aria-hidden style={[styles.layer, rotation]}>
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
