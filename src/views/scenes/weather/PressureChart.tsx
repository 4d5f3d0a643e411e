import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import type { PressureReport } from '~/lib/pressure/report';
import {
  HISTORY_DURATION_MS,
  type PressurePoint,
} from '~/lib/pressure/samples';
import { HOUR_MS } from '~/util/time';
import { Text } from '~/views/components/Text';

const WIDTH = 144;
const HEIGHT = 52;
const DOT_RADIUS = 4;
/** Keeps a steady day from filling the chart. */
const MIN_SPAN_HPA = 6;
const HOUR_COUNT = HISTORY_DURATION_MS / HOUR_MS;

/** The past as a solid line and the coming hours as a dotted one, with the present in the middle. */
export const PressureChart = ({ report }: { report: PressureReport }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { present, pastLines, comingLines } = report;

  const pressuresHpa = [...pastLines, ...comingLines]
    .flat()
    .map(point => point.pressureHpa);
  const minHpa = Math.min(...pressuresHpa);
  const maxHpa = Math.max(...pressuresHpa);
  const middleHpa = (minHpa + maxHpa) / 2;
  const spanHpa = Math.max(maxHpa - minHpa, MIN_SPAN_HPA);

  const getX = ({ timeMs }: PressurePoint) =>
    WIDTH / 2 +
    ((timeMs - present.timeMs) / HISTORY_DURATION_MS) *
      (WIDTH / 2 - DOT_RADIUS);
  const getY = ({ pressureHpa }: PressurePoint) =>
    HEIGHT / 2 -
    ((pressureHpa - middleHpa) / spanHpa) * (HEIGHT - 2 * DOT_RADIUS);

  const buildPath = (lines: PressurePoint[][]) =>
    lines
      .map(line => line.map(point => `${getX(point)} ${getY(point)}`))
      .map(coordinates => `M${coordinates.join('L')}`)
      .join('');
  const isolatedPoints = pastLines.filter(line => line.length === 1).flat();
  const stroke = {
    fill: 'none',
    stroke: colors.accent,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path
          d={`M${WIDTH / 2} 0V${HEIGHT}M0 ${HEIGHT - 0.5}H${WIDTH}`}
          stroke={colors.border}
        />
        <Path d={buildPath(pastLines)} {...stroke} />
        {isolatedPoints.map(point => (
          <Circle
            key={point.timeMs}
            cx={getX(point)}
            cy={getY(point)}
            r={2.5}
            fill={colors.accent}
          />
        ))}
        <Path d={buildPath(comingLines)} strokeDasharray="1 5" {...stroke} />
        <Circle
          cx={getX(present)}
          cy={getY(present)}
          r={DOT_RADIUS}
          fill={colors.accent}
        />
      </Svg>
      <View style={styles.axis}>
        {[`−${HOUR_COUNT} h`, t('Now'), `+${HOUR_COUNT} h`].map(label => (
          <Text
            key={label}
            variant="caption"
            weight="regular"
            color="textMuted"
            maxFontScale={1.2}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { width: WIDTH, gap: 2 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
