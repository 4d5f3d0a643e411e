import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useTheme } from '~/hooks/useTheme';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import { toUsableFix } from '~/lib/stats/plausibility';
import { getGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectIsFixStale } from '~/store/selectors';
import { formatCompassPoint, formatDirection } from '~/util/direction';
import { joinMeasurement, MISSING_VALUE } from '~/util/units';
import { Text } from '~/views/components/Text';

/** The width of "WNW 288° M". A column that changed width would rewrap the name and move the rows below. */
const COLUMN_WIDTH = 88;

/** Selects the texts and not the fix, so that a fix renders only the rows whose texts change. */
const useReading = (position: Position) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();

  return useAppSelector(state => {
    const { fix } = state.location;
    const isFixStale = selectIsFixStale(state);
    const guidance = fix && getGuidance(fix, null, position);
    const isReliable = fix !== null && !isFixStale && toUsableFix(fix) !== null;
    const isHere = isReliable && guidance?.status === 'arrived';

    const formatBearing = () => {
      if (isHere) return t('Here');
      if (guidance?.status !== 'enRoute') return MISSING_VALUE;

      const bearing = convertFromTrue(
        guidance.bearingDeg,
        selectDisplayNorth(state),
      );
      return `${formatCompassPoint(bearing.angleDeg, t)} ${formatDirection(bearing)}`;
    };

    return {
      distance: joinMeasurement(formatDistance(guidance?.distanceM ?? null)),
      bearing: formatBearing(),
      isReliable,
      isHere,
    };
  }, shallowEqual);
};

export const DistanceAndBearing = ({ position }: { position: Position }) => {
  const { fontScale, hasLargeText } = useTheme();
  const { distance, bearing, isReliable, isHere } = useReading(position);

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
        {distance}
      </Text>
      <Text
        variant="secondary"
        weight="medium"
        color={isHere ? 'bearingAligned' : 'textMuted'}
        isTabular
        numberOfLines={1}
      >
        {bearing}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  beside: { alignItems: 'flex-end' },
});
