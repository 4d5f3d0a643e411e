import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ScreenAngle } from './rotation';

interface Props {
  side: 'left' | 'right';
  /** The arc runs from the top to this angle, and is empty while the angle is on the other side. */
  endAngle: ScreenAngle;
  center: number;
  radius: number;
  width: number;
  color: string;
  testID?: string;
}

/**
 * A static semicircle that rotates into a view which clips to one half of the dial. Android's SVG view would allocate
 * a new bitmap for every change of a path.
 */
export const HalfArc = ({
  side,
  endAngle,
  center,
  radius,
  width,
  color,
  testID,
}: Props) => {
  const isRight = side === 'right';
  const size = 2 * center;

  const rotation = useAnimatedStyle(() => {
    const angleDeg = isRight
      ? Math.max(endAngle.get(), 0)
      : Math.min(endAngle.get(), 0);
    return {
      // At 0° the anti-aliased edge would still show.
      opacity: angleDeg === 0 ? 0 : 1,
      transform: [{ rotate: `${angleDeg}deg` }],
    };
  });

  return (
    <View style={[styles.clip, { [side]: 0, width: center, height: size }]}>
      <Animated.View
        testID={testID}
        style={[
          styles.shape,
          { [side]: 0, width: size, height: size },
          rotation,
        ]}
      >
        <Svg width={size} height={size}>
          <Path
            testID={testID && `${testID}-shape`}
            d={`M${center} ${center - radius}a${radius} ${radius} 0 0 ${isRight ? 0 : 1} 0 ${2 * radius}`}
            fill="none"
            stroke={color}
            strokeWidth={width}
          />
        </Svg>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, overflow: 'hidden' },
  shape: { position: 'absolute', top: 0 },
});
