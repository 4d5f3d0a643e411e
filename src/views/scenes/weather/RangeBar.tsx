import { View, type DimensionValue } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { Gradient } from '~/views/components/Gradient';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 12;

function toPercentage(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

/** Each is a fraction of the week's range, or null if unknown. */
interface Props {
  minLevel: number | null;
  maxLevel: number | null;
  markerLevel: number | null;
}

export const RangeBar = ({ minLevel, maxLevel, markerLevel }: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.track}>
      {minLevel !== null && maxLevel !== null && (
        <View
          style={[
            styles.range,
            {
              left: toPercentage(minLevel),
              width: toPercentage(maxLevel - minLevel),
            },
          ]}
        >
          <Gradient
            direction="right"
            startColor={colors.cold}
            endColor={colors.warm}
          />
        </View>
      )}
      {markerLevel !== null && (
        <View style={[styles.marker, { left: toPercentage(markerLevel) }]} />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {
    flex: 1,
    marginHorizontal: 3,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.border,
  },
  range: {
    position: 'absolute',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
  marker: {
    position: 'absolute',
    top: (BAR_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.text,
  },
}));
