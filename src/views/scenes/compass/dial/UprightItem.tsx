import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

const ITEM_SIZE = 40;

interface Props {
  point: { x: number; y: number };
  headingDeg: SharedValue<number>;
  testID?: string;
  children: ReactNode;
}

/** Rides on the rotating rose at `point`, and turns the other way to stay upright. */
export const UprightItem = ({ point, headingDeg, testID, children }: Props) => {
  const counterRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${headingDeg.get()}deg` }],
  }));

  return (
    <Animated.View
      testID={testID}
      style={[styles.item, { left: point.x, top: point.y }, counterRotation]}
    >
      {children}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  item: {
    position: 'absolute',
    width: ITEM_SIZE,
    height: ITEM_SIZE,
    margin: -ITEM_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
