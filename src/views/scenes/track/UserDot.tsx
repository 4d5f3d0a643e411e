import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import type { PlanePoint } from '~/lib/tracks/plane';

export const DOT_SIZE = 16;

interface Props extends PlanePoint {
  label: string;
  /** The fix is stale or coarse. */
  isUncertain: boolean;
}

/** A view over the drawing, because Android redraws a whole SVG when a part of it moves. */
export const UserDot = ({ x, y, label, isUncertain }: Props) => {
  const styles = useStyles();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.dot,
        isUncertain && styles.uncertain,
        { left: x - DOT_SIZE / 2, top: y - DOT_SIZE / 2 },
      ]}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.mapHalo,
    backgroundColor: colors.userDot,
    boxShadow: `0 0 0 1px ${colors.userDot}`,
  },
  uncertain: {
    backgroundColor: colors.trackDone,
    boxShadow: `0 0 0 1px ${colors.trackDone}`,
  },
}));
