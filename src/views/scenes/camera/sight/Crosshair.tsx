import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
} from 'react-native-reanimated';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { getShortestTurnDeg } from '~/lib/geo/angles';

import type { CameraAngles } from './useCameraAngles';

const CROSSHAIR_SIZE = 72;
const LEVEL_TOLERANCE_DEG = 0.5;

/** Its centre is open, so that the sighted point stays visible. */
export const Crosshair = () => {
  const styles = useStyles();

  return [styles.horizontal, styles.vertical].map((orientation, index) => (
    <View key={index} style={[styles.line, orientation]}>
      <View style={[styles.stroke, styles.arm]} />
      <View style={[styles.stroke, styles.arm]} />
    </View>
  ));
};

interface Props {
  angles: CameraAngles;
  rotationDeg: number;
}

/** Stays parallel to the horizon. When the phone is level, it continues the crosshair's arms and turns green. */
export const LevelLine = ({ angles, rotationDeg }: Props) => {
  const styles = useStyles();
  const { bearingAligned, mediaAccent } = useTheme().colors;

  const angleDeg = useDerivedValue(() =>
    getShortestTurnDeg(rotationDeg, -angles.get().rollDeg),
  );
  const lineStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${angleDeg.get()}deg` }],
  }));
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor:
      Math.abs(angleDeg.get()) <= LEVEL_TOLERANCE_DEG
        ? bearingAligned
        : mediaAccent,
  }));

  return (
    <Animated.View
      testID="level-line"
      style={[styles.line, styles.level, lineStyle]}
    >
      <Animated.View style={[styles.stroke, styles.levelArm, colorStyle]} />
      <Animated.View style={[styles.stroke, styles.levelArm, colorStyle]} />
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  horizontal: { width: CROSSHAIR_SIZE },
  vertical: { width: CROSSHAIR_SIZE, transform: [{ rotate: '90deg' }] },
  level: { width: '70%', maxWidth: 280 },
  // The shadow keeps a line visible against the sky.
  stroke: { borderRadius: 2, boxShadow: `0 0 2px 1px ${colors.mediaScrim}` },
  arm: { width: 27, height: 2, backgroundColor: colors.onMedia },
  levelArm: { width: '26%', height: 3 },
}));
