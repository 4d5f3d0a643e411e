import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ScreenAngle } from './rotation';

const ITEM_SIZE = 40;

interface Props {
  point: { x: number; y: number };
  /** The angle of the rotating layer that holds the item. */
  layerAngle: ScreenAngle;
  testID?: string;
  children: ReactNode;
}

/** Is centred on `point`, and counter-rotates to stay upright. */
export const UprightItem = ({ point, layerAngle, testID, children }: Props) => {
  const counterRotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-layerAngle.get()}deg` }],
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
