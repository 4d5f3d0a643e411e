import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDrawnBearingDeg } from '~/store/targetSelectors';
import { TRANSITION_DURATION_MS } from '~/util/theme';

import { useIsOnBearing } from '../steering';
import { useSkyBodies } from '../useSkyBodies';
import { FadingLayer } from './FadingLayer';
import {
  ARC_WIDTH,
  areMarkersOverlapping,
  type DialGeometry,
} from './geometry';
import { HalfArc } from './HalfArc';
import { RotatingLayer } from './RotatingLayer';
import { useScreenAngle, type ScreenAngle } from './rotation';

const MARKER_SIZE = 22;
const MARKER_PATH = 'M1.5 2H20.5L11 20.5Z';

interface MarkerProps {
  geometry: DialGeometry;
  bearingDeg: number;
  isOnBearing: boolean;
}

/** Sits outside the ring, and moves in onto the ticks where the sun or the moon is. */
const BearingMarker = ({ geometry, bearingDeg, isOnBearing }: MarkerProps) => {
  const { colors } = useTheme();
  const isAtSkyBody = useSkyBodies().some(({ azimuth }) =>
    areMarkersOverlapping(bearingDeg, azimuth.angleDeg),
  );

  const offset = isAtSkyBody ? MARKER_SIZE - 2 : 0;
  const translation = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(offset, { duration: TRANSITION_DURATION_MS }) },
    ],
  }));
  const top = geometry.center - geometry.ringRadius - MARKER_SIZE;

  return (
    <Animated.View
      testID="bearing-marker"
      style={[styles.marker, { top }, translation]}
    >
      <Svg width={MARKER_SIZE} height={MARKER_SIZE}>
        <Path
          testID="bearing-marker-shape"
          d={MARKER_PATH}
          fill={isOnBearing ? colors.bearingAligned : colors.accent}
          stroke={colors.primaryGradientEnd}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
};

interface Props {
  feed: HeadingFeed;
  geometry: DialGeometry;
  northAngle: ScreenAngle;
}

const MarkerAndArc = ({
  feed,
  geometry,
  northAngle,
  bearingDeg,
}: Props & { bearingDeg: number }) => {
  const { colors } = useTheme();
  const isOnBearing = useIsOnBearing(feed);
  const angle = useScreenAngle(northAngle, bearingDeg);
  const arc = {
    endAngle: angle,
    center: geometry.center,
    radius: geometry.arcRadius,
    width: ARC_WIDTH,
    color: colors.deviationArc,
  };

  return (
    <FadingLayer>
      {!isOnBearing && (
        <FadingLayer testID="deviation-arc">
          <HalfArc testID="deviation-arc-left" side="left" {...arc} />
          <HalfArc testID="deviation-arc-right" side="right" {...arc} />
        </FadingLayer>
      )}
      <RotatingLayer testID="bearing-layer" angle={angle}>
        <BearingMarker
          geometry={geometry}
          bearingDeg={bearingDeg}
          isOnBearing={isOnBearing}
        />
      </RotatingLayer>
    </FadingLayer>
  );
};

/** The bearing marker, and the deviation arc from the heading line to it. */
export const BearingIndicator = (props: Props) => {
  const bearingDeg = useAppSelector(selectDrawnBearingDeg);

  return bearingDeg === null ? null : (
    <MarkerAndArc {...props} bearingDeg={bearingDeg} />
  );
};

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignSelf: 'center' },
});
