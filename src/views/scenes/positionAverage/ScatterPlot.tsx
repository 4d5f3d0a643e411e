import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '~/hooks/useTheme';
import { toRadians } from '~/lib/geo/angles';
import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import type { PositionAverage } from '~/lib/location/positionAverage';

const RADIUS = 96;
/** The accuracy circle keeps its size, so the scale follows the accuracy. */
const ACCURACY_RADIUS = 40;
const MAX_DOT_COUNT = 120;

const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`;
const AXES_PATH = `M${-RADIUS} 0H${RADIUS}M0 ${-RADIUS}V${RADIUS}`;

/** A fix outside the plot is drawn at its edge. */
function formatDot(fix: Fix, { position, accuracyM }: PositionAverage): string {
  const { distanceM, bearingDeg } = getDistanceAndBearing(position, fix);
  const radius = Math.min(
    (distanceM / accuracyM) * ACCURACY_RADIUS,
    RADIUS - 4,
  );
  const x = radius * Math.sin(toRadians(bearingDeg));
  const y = -radius * Math.cos(toRadians(bearingDeg));
  return `M${x.toFixed(1)} ${y.toFixed(1)}h0.1`;
}

interface Props {
  fixes: Fix[];
  average: PositionAverage | null;
}

/** The latest fixes around their average, with north up. */
export const ScatterPlot = ({ fixes, average }: Props) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t('The latest fixes around their average')}
      style={styles.plot}
    >
      <Svg width={2 * RADIUS} height={2 * RADIUS} viewBox={VIEW_BOX}>
        <Circle r={RADIUS - 1} fill="none" stroke={colors.border} />
        {average && (
          <Circle
            r={ACCURACY_RADIUS}
            fill={colors.accentSurface}
            stroke={colors.accent}
          />
        )}
        <Path d={AXES_PATH} stroke={colors.border} />
        {average && (
          <>
            <Path
              d={fixes
                .slice(-MAX_DOT_COUNT)
                .map(fix => formatDot(fix, average))
                .join('')}
              stroke={colors.textMuted}
              strokeWidth={4}
              strokeLinecap="round"
            />
            <Circle
              r={6}
              fill={colors.accent}
              stroke={colors.surface}
              strokeWidth={2}
            />
          </>
        )}
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  plot: { alignItems: 'center' },
});
