import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { createThemedStyles } from '~/hooks/useTheme';
import { useTimeMs } from '~/hooks/useTimeMs';
import { getSunPosition } from '~/lib/astronomy/positions';
import { convertFromTrue } from '~/lib/geo/north';
import { projectAzimuth } from '~/lib/photos/sight';
import { useAppSelector } from '~/store/hooks';
import { selectCoarsePosition, selectDisplayNorth } from '~/store/selectors';
import { selectDrawnBearingDeg } from '~/store/targetSelectors';
import type { ColorName } from '~/util/theme';
import { Icon, type IconName } from '~/views/components/Icon';

import type { CameraAngles } from './useCameraAngles';

const MARKER_SIZE = 22;

/** The sun moves about 0.04° in this time, which is a few points at 30x. */
const SUN_INTERVAL_MS = 10_000;

export interface Projection {
  angles: CameraAngles;
  focalLength: number;
  frameWidth: number;
}

interface MarkerProps extends Projection {
  azimuthDeg: number;
  icon: IconName;
  color: ColorName;
  testID: string;
}

const Marker = ({ azimuthDeg, angles, focalLength, ...props }: MarkerProps) => {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: projectAzimuth(azimuthDeg, angles.get(), focalLength) },
    ],
  }));

  return (
    <Animated.View testID={props.testID} style={[styles.marker, animatedStyle]}>
      <Icon name={props.icon} size={16} color={props.color} />
    </Animated.View>
  );
};

interface ArrowProps extends Projection {
  azimuthDeg: number;
  side: 'left' | 'right';
}

/** Shows at its end of the tape while the azimuth is beyond that end. */
const EdgeArrow = ({ side, azimuthDeg, ...projection }: ArrowProps) => {
  const styles = useStyles();
  const { angles, focalLength, frameWidth } = projection;
  const sign = side === 'left' ? -1 : 1;
  const animatedStyle = useAnimatedStyle(() => {
    const x = projectAzimuth(azimuthDeg, angles.get(), focalLength);
    return { opacity: sign * x > frameWidth / 2 ? 1 : 0 };
  });

  return (
    <Animated.View
      testID={`tape-arrow-${side}`}
      style={[styles.marker, styles[side], animatedStyle]}
    >
      <Icon
        name={side === 'left' ? 'arrow-back' : 'arrow-forward'}
        size={16}
        color="accent"
      />
    </Animated.View>
  );
};

const SunMarker = (projection: Projection) => {
  const position = useAppSelector(selectCoarsePosition);
  const north = useAppSelector(selectDisplayNorth);
  const timeMs = useTimeMs(SUN_INTERVAL_MS);
  if (position === null) return null;

  const sun = getSunPosition(position, new Date(timeMs));
  return (
    <Marker
      testID="tape-sun"
      azimuthDeg={convertFromTrue(sun.azimuthDeg, north).angleDeg}
      icon={sun.isAboveHorizon ? 'sunny' : 'sunny-outline'}
      color="sun"
      {...projection}
    />
  );
};

export const TapeMarkers = (projection: Projection) => {
  const bearingDeg = useAppSelector(selectDrawnBearingDeg);

  return (
    <>
      <SunMarker {...projection} />
      {bearingDeg !== null && (
        <>
          <Marker
            testID="tape-target"
            azimuthDeg={bearingDeg}
            icon="flag"
            color="accent"
            {...projection}
          />
          <EdgeArrow side="left" azimuthDeg={bearingDeg} {...projection} />
          <EdgeArrow side="right" azimuthDeg={bearingDeg} {...projection} />
        </>
      )}
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    bottom: 1,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: MARKER_SIZE / 2,
    backgroundColor: colors.mediaBackground,
  },
  left: { left: 2 },
  right: { right: 2 },
}));
