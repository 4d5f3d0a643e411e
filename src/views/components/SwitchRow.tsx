import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '~/hooks/useTheme';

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
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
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
    width: 48,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.border,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: 11,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
