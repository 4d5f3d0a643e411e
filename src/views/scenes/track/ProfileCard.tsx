import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import type { TrackShape } from '~/lib/tracks/shape';
import type { Track } from '~/lib/tracks/types';
import { joinMeasurement } from '~/util/units';
import { Card } from '~/views/components/Card';
import { Skeleton } from '~/views/components/Skeleton';
import { Text } from '~/views/components/Text';

import { DistanceAxis } from './DistanceAxis';
import { CHART_HEIGHT, ProfileChart } from './ProfileChart';
import { useCardWidth } from './useCardWidth';

const CARD_PADDING = 16;

interface Props {
  track: Track;
  /** Undefined while it loads. */
  shape: TrackShape | undefined;
}

export const ProfileCard = ({ track, shape }: Props) => {
  const { t } = useTranslation();
  const { formatAltitude } = useUnitFormatter();
  const width = useCardWidth() - 2 * CARD_PADDING;
  const { heights, lengthM } = track;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="caption" color="textMuted" role="heading">
          {t('Height')}
        </Text>
        {heights && (
          <Text variant="caption" color="textMuted" isTabular>
            {`${formatAltitude(heights.minAltM).value} – ${joinMeasurement(formatAltitude(heights.highestPoint.altM))}`}
          </Text>
        )}
      </View>
      {heights ? (
        <>
          {shape ? (
            <ProfileChart
              track={track}
              heights={heights}
              shape={shape}
              width={width}
            />
          ) : (
            <Skeleton height={CHART_HEIGHT} />
          )}
          <DistanceAxis lengthM={lengthM} width={width} />
        </>
      ) : (
        <Text variant="secondary">
          {t(
            'This track has no heights, so the walking time is for level ground.',
          )}
        </Text>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
