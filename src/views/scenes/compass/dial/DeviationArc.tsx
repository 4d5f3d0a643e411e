import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { getShortestTurnDeg } from '~/lib/geo/angles';
import type { HeadingFeed } from '~/runtime/headingFeed';

import { useAlignment, useDrawnBearingDeg } from '../useDeviation';
import { getArcPath, type DialGeometry } from './geometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface Props {
  feed: HeadingFeed;
  geometry: DialGeometry;
  headingDeg: SharedValue<number>;
}

const Arc = ({
  geometry,
  headingDeg,
  bearingDeg,
}: Omit<Props, 'feed'> & { bearingDeg: number }) => {
  const { colors } = useTheme();
  const { size, center, arcRadius } = geometry;

  const animatedProps = useAnimatedProps(() => ({
    d: getArcPath(
      center,
      arcRadius,
      getShortestTurnDeg(headingDeg.get(), bearingDeg),
    ),
  }));

  return (
    <View style={styles.layer}>
      <Svg width={size} height={size}>
        <AnimatedPath
          testID="deviation-arc"
          animatedProps={animatedProps}
          fill="none"
          stroke={colors.deviation}
          strokeWidth={7}
        />
      </Svg>
    </View>
  );
};

export const DeviationArc = ({ feed, ...props }: Props) => {
  const bearingDeg = useDrawnBearingDeg();
  const alignment = useAlignment(feed);

  return bearingDeg !== null && alignment === 'offBearing' ? (
    <Arc {...props} bearingDeg={bearingDeg} />
  ) : null;
};

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
