import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLanguage } from '~/hooks/useFormatters';
import { useHeadingValue } from '~/hooks/useHeading';
import { createThemedStyles } from '~/hooks/useTheme';
import { normalizeDeg } from '~/lib/geo/angles';
import { convertFromMagnetic } from '~/lib/geo/north';
import { getTapeScale, projectAzimuth } from '~/lib/photos/sight';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth } from '~/store/selectors';
import { formatAngle } from '~/util/direction';
import { Text } from '~/views/components/Text';

import { TAPE_HEIGHT } from '../layout';
import { TapeMarkers, type Projection } from './TapeMarkers';

const LABEL_WIDTH = 48;
const TICK_WIDTH = 1.5;
const POINTER_SIZE = 7;

interface SegmentProps extends Pick<Projection, 'angles' | 'focalLength'> {
  azimuthDeg: number;
  scale: ReturnType<typeof getTapeScale>;
}

/** One label, and the ticks up to the next. They stretch towards the edges, as the picture does. */
const Segment = ({ azimuthDeg, scale, angles, focalLength }: SegmentProps) => {
  const styles = useStyles();
  const language = useLanguage();
  const { labelStepDeg, labelSpacing, tickCount } = scale;

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: projectAzimuth(azimuthDeg, angles.get(), focalLength) },
    ],
  }));
  const ticksStyle = useAnimatedStyle(() => {
    const width =
      projectAzimuth(azimuthDeg + labelStepDeg, angles.get(), focalLength) -
      projectAzimuth(azimuthDeg, angles.get(), focalLength);
    return { transform: [{ scaleX: width / labelSpacing }] };
  });

  return (
    <Animated.View
      testID={`tape-${azimuthDeg}`}
      style={[styles.segment, positionStyle]}
    >
      <Text
        variant="secondary"
        weight="medium"
        color="onMedia"
        align="center"
        maxFontScale={1}
        style={styles.label}
      >
        {formatAngle(azimuthDeg, language)}
      </Text>
      <Animated.View
        style={[styles.ticks, { width: labelSpacing }, ticksStyle]}
      >
        {Array.from({ length: tickCount }, (_, index) => (
          <View
            key={index}
            style={[styles.tick, index === 0 && styles.labelTick]}
          />
        ))}
      </Animated.View>
    </Animated.View>
  );
};

interface Props extends Projection {
  feed: HeadingFeed;
}

/** Each azimuth is above the point where it crosses the level line. It renders only when a new label is needed. */
export const HeadingTape = ({ feed, ...projection }: Props) => {
  const styles = useStyles();
  const north = useAppSelector(selectDisplayNorth);
  const scale = getTapeScale(projection.focalLength, projection.frameWidth);
  const { labelStepDeg, sideLabelCount } = scale;

  const centerIndex = useHeadingValue(feed, ({ estimate }) => {
    const direction = convertFromMagnetic(
      estimate?.cameraAzimuthDeg ?? 0,
      north,
    );
    return Math.round(direction.angleDeg / labelStepDeg);
  });
  const azimuthsDeg = Array.from(
    { length: 2 * sideLabelCount + 1 },
    (_, index) =>
      normalizeDeg((centerIndex + index - sideLabelCount) * labelStepDeg),
  );

  return (
    <View style={styles.tape}>
      {azimuthsDeg.map(azimuthDeg => (
        <Segment
          key={azimuthDeg}
          azimuthDeg={azimuthDeg}
          scale={scale}
          {...projection}
        />
      ))}
      <TapeMarkers {...projection} />
      <View style={styles.pointer} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  tape: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: TAPE_HEIGHT,
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.mediaScrim,
  },
  segment: { position: 'absolute', width: LABEL_WIDTH, height: TAPE_HEIGHT },
  label: { marginTop: 3 },
  ticks: {
    position: 'absolute',
    left: (LABEL_WIDTH - TICK_WIDTH) / 2,
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'flex-end',
    transformOrigin: 'left',
  },
  tick: {
    flex: 1,
    height: 7,
    borderLeftWidth: TICK_WIDTH,
    borderColor: colors.onMedia,
  },
  labelTick: { height: 13 },
  pointer: {
    position: 'absolute',
    bottom: -POINTER_SIZE,
    width: 2 * POINTER_SIZE,
    height: 2 * POINTER_SIZE,
    backgroundColor: colors.mediaAccent,
    transform: [{ scaleX: 0.7 }, { rotate: '45deg' }],
  },
}));
