import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { toUsableFix } from '~/lib/stats/plausibility';
import { getGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectFix } from '~/store/selectors';
import { formatCompassPoint, formatDirection } from '~/util/direction';
import { joinMeasurement, MISSING_VALUE } from '~/util/units';
import { Text } from '~/views/components/Text';

/** The width of "WNW 288° M". A column that changed width would rewrap the name and move the rows below. */
const COLUMN_WIDTH = 88;

/** The only part of a card that renders at each fix, so only mounted rows compute a geodesic. */
export const DistanceAndBearing = ({ position }: { position: Position }) => {
  const { t } = useTranslation();
  const { fontScale, hasLargeText } = useTheme();
  const { formatDistance } = useUnitFormatter();
  const fix = useAppSelector(selectFix);
  const isStale = useAppSelector(state => state.location.isFixStale);
  const north = useAppSelector(selectDisplayNorth);

  const guidance = fix && getGuidance(fix, null, position);
  const isReliable = fix !== null && !isStale && toUsableFix(fix) !== null;
  const isHere = isReliable && guidance?.status === 'arrived';

  const formatBearing = () => {
    if (isHere) return t('Here');
    if (guidance?.status !== 'enRoute') return MISSING_VALUE;

    const bearing = convertFromTrue(guidance.bearingDeg, north);
    return `${formatCompassPoint(bearing.angleDeg, t)} ${formatDirection(bearing)}`;
  };

  return (
    <View
      style={
        !hasLargeText && [styles.beside, { minWidth: COLUMN_WIDTH * fontScale }]
      }
    >
      <Text
        variant="title"
        color={isReliable ? 'accent' : 'textMuted'}
        isTabular
        numberOfLines={1}
      >
        {joinMeasurement(formatDistance(guidance?.distanceM ?? null))}
      </Text>
      <Text
        variant="secondary"
        weight="medium"
        color={isHere ? 'bearingAligned' : 'textMuted'}
        isTabular
        numberOfLines={1}
      >
        {formatBearing()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-end' },
});
