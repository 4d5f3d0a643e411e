import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useIsSceneActive } from '~/hooks/useIsSceneActive';
import { useDescribeReading } from '~/hooks/usePositionReading';
import { useSetting } from '~/hooks/useSettings';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import { convertFromTrue } from '~/lib/geo/north';
import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';
import { getWaypointGuidance } from '~/lib/waypoints/guidance';
import { useAppSelector } from '~/store/hooks';
import { selectDisplayNorth, selectPositionReading } from '~/store/selectors';
import { formatDirection } from '~/util/direction';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { MAX_CARD_FONT_SCALE } from '../layout';
import { useIsWideLayout } from '../useIsWideLayout';

const TEXT_PROPS = {
  variant: 'secondary',
  isTabular: true,
  maxFontScale: MAX_CARD_FONT_SCALE,
} as const;

const needsWarning = ({ isStale, isCoarse }: PositionReading) =>
  isStale || isCoarse;

/** A hidden scene keeps its last reading, and does not render at each fix. */
const useReading = () => {
  const isActive = useIsSceneActive();
  return useAppSelector(
    selectPositionReading,
    (previous, next) => !isActive || previous === next,
  );
};

/** The coordinates of `point`, or without one of the user, and how they relate. The rest of the card ignores fixes. */
export const CardDetails = ({ point }: { point?: Position }) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const describeReading = useDescribeReading();
  const coordFormat = useSetting('coordFormat');
  const north = useAppSelector(selectDisplayNorth);
  const isWide = useIsWideLayout();
  const reading = useReading();
  const position = point ?? reading;

  const describeRelation = (user: PositionReading) => {
    if (!point)
      return t('You, {{accuracy}}', { accuracy: describeReading(user) });

    const guidance = getWaypointGuidance(user, point);
    const distance = joinMeasurement(formatDistance(guidance.distanceM));
    const text =
      guidance.status === 'enRoute'
        ? t('{{distance}} · {{bearing}} from you', {
            distance,
            bearing: formatDirection(
              convertFromTrue(guidance.bearingDeg, north),
            ),
          })
        : t('{{distance}} from you', { distance });
    return needsWarning(user) ? `${text} (${describeReading(user)})` : text;
  };

  return (
    <View style={isWide && styles.row}>
      <Text {...TEXT_PROPS} testID="cross-coordinates" weight="medium">
        {position && formatCoordinatesForDisplay(position, coordFormat)}
      </Text>
      {reading && (
        <Text
          {...TEXT_PROPS}
          color={needsWarning(reading) ? 'warning' : 'textMuted'}
        >
          {describeRelation(reading)}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
