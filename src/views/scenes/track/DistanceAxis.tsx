import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

/** At the default text size. */
const LABEL_WIDTH = 52;

/** A round step is at least 40% of its upper bound. */
const STEP_BOUND_LABEL_COUNT = 2.5;

export const DistanceAxis = ({
  lengthM,
  width,
}: {
  lengthM: number;
  width: number;
}) => {
  const { formatDistance, getScaleLength } = useUnitFormatter();
  const labelWidth = LABEL_WIDTH * useTheme().fontScale;
  const metresPerPoint = lengthM / width;
  const step = getScaleLength(
    STEP_BOUND_LABEL_COUNT * labelWidth * metresPerPoint,
  );
  const stepWidth = step.lengthM / metresPerPoint;
  // The last tick stays clear of the label at the end.
  const tickCount = Math.floor((width - 1.5 * labelWidth) / stepWidth);

  return (
    <View aria-hidden style={styles.axis}>
      <Text variant="caption" color="textMuted">
        0
      </Text>
      {Array.from({ length: tickCount }, (_, index) => (
        <Text
          key={index}
          variant="caption"
          color="textMuted"
          align="center"
          numberOfLines={1}
          style={[
            styles.tick,
            {
              left: (index + 1) * stepWidth - labelWidth / 2,
              width: labelWidth,
            },
          ]}
        >
          {`${(index + 1) * step.count} ${step.symbol}`}
        </Text>
      ))}
      <Text variant="caption" color="textMuted">
        {joinMeasurement(formatDistance(lengthM))}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute' },
});
