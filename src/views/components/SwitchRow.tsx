import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '~/hooks/useTheme';
import { TRANSITION_DURATION_MS } from '~/util/theme';

import { ListRow } from './ListRow';

interface Props {
  label: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

const THUMB_TRAVEL = 20;

/** Draws its own switch, because the system's shows white in Night-red. */
export const SwitchRow = ({ label, description, isOn, onChange }: Props) => {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      label={label}
      description={description}
      onPress={() => onChange(!isOn)}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View
          style={[styles.thumb, isOn && styles.thumbOn, thumbPosition]}
        />
      </View>
    </ListRow>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: 15,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.segmentTrack,
  },
  trackOn: { backgroundColor: colors.controlFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  thumbOn: { borderWidth: 0, backgroundColor: colors.onControlFill },
}));
