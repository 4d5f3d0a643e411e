import { StyleSheet, View } from 'react-native';
import { useDerivedValue, withTiming } from 'react-native-reanimated';

import { useHeadingValue } from '~/hooks/useHeading';
import { useTheme } from '~/hooks/useTheme';
import type { HeadingFeed } from '~/runtime/headingFeed';
import { isHeadingAccuracyPoor } from '~/util/direction';
import { TRANSITION_DURATION_MS } from '~/util/theme';

import { getCompassOutage } from '../steering';
import { MAJOR_TICK_LENGTH, type DialGeometry } from './geometry';
import { HalfArc } from './HalfArc';

interface Props {
  feed: HeadingFeed;
  geometry: DialGeometry;
}

/** Spans the part of the scale in which the actual heading lies nine times in ten. */
export const AccuracyBand = ({ feed, geometry }: Props) => {
  const { colors } = useTheme();
  const accuracyDeg = useHeadingValue(feed, state =>
    getCompassOutage(state) ? 0 : Math.ceil(state.estimate?.accuracyDeg ?? 0),
  );
  const rightAngle = useDerivedValue(() =>
    withTiming(accuracyDeg, { duration: TRANSITION_DURATION_MS }),
  );
  const leftAngle = useDerivedValue(() => -rightAngle.get());

  const isPoor = isHeadingAccuracyPoor(accuracyDeg);
  const shape = {
    center: geometry.center,
    radius: geometry.ringRadius - MAJOR_TICK_LENGTH / 2,
    width: MAJOR_TICK_LENGTH,
    color: isPoor ? colors.warning : colors.text,
  };

  return (
    <View style={[StyleSheet.absoluteFill, isPoor ? styles.poor : styles.good]}>
      <HalfArc side="left" endAngle={leftAngle} {...shape} />
      <HalfArc
        testID="accuracy-band"
        side="right"
        endAngle={rightAngle}
        {...shape}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  good: { opacity: 0.24 },
  poor: { opacity: 0.45 },
});
