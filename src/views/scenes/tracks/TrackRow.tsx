import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTimeFormatter, useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { fitOutline, formatSvgPath } from '~/lib/tracks/outline';
import type { Track } from '~/lib/tracks/types';
import { joinMeasurement } from '~/util/units';
import { Divider } from '~/views/components/Divider';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { useTrackTarget } from './useTrackTarget';

export const THUMBNAIL_SIZE = 52;

const THUMBNAIL_FRAME = {
  width: THUMBNAIL_SIZE,
  height: THUMBNAIL_SIZE,
  padding: 9,
};

const Thumbnail = ({ outline }: Pick<Track, 'outline'>) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { placePosition } = fitOutline(outline, THUMBNAIL_FRAME);

  return (
    <View style={styles.thumbnail}>
      <Svg width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE}>
        <Path
          d={formatSvgPath(outline.map(placePosition))}
          fill="none"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
};

interface Props {
  track: Track;
  onPress: () => void;
}

/** A row of an inset group. The group clips the divider of its first row. */
export const TrackRow = ({ track, onPress }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDistance, formatAltitude } = useUnitFormatter();
  const { formatLocalTime } = useTimeFormatter();
  const isFollowed = useTrackTarget(track.id) !== null;

  const { name, lengthM, heights, startTime } = track;
  const details = [
    joinMeasurement(formatDistance(lengthM)),
    heights && `↑\u00A0${joinMeasurement(formatAltitude(heights.ascentM))}`,
    startTime !== null && formatLocalTime(startTime, 'date'),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable testID="trackRow" onPress={onPress} style={styles.row}>
      <View style={styles.divider}>
        <Divider />
      </View>
      <Thumbnail outline={track.outline} />
      <View style={styles.labels}>
        <Text weight="semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {details}
        </Text>
        {isFollowed && (
          <Text variant="secondary" weight="semibold" color="accent">
            {t('Following')}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: 16,
    right: 16,
  },
  thumbnail: { borderRadius: 12, backgroundColor: colors.accentSurface },
  labels: { flex: 1 },
}));
