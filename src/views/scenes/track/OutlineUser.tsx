import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnitFormatter } from '~/hooks/useFormatters';
import { useDescribeReading } from '~/hooks/usePositionReading';
import type { Outline, OutlineFrame } from '~/lib/tracks/outline';
import { locateOnShape, type TrackShape } from '~/lib/tracks/shape';
import { useAppSelector } from '~/store/hooks';
import { selectPositionReading } from '~/store/selectors';
import { joinMeasurement } from '~/util/units';
import { Text } from '~/views/components/Text';

import { DOT_SIZE, UserDot } from './UserDot';

/** The user's position, if the frame includes it. */
export const OutlineUser = ({
  outline,
  frame,
}: {
  outline: Outline;
  frame: OutlineFrame;
}) => {
  const { t } = useTranslation();
  const reading = useAppSelector(selectPositionReading);
  if (!reading) return null;

  const { x, y } = outline.placePosition(reading);
  const isInFrame =
    Math.min(x, y, frame.width - x, frame.height - y) >= DOT_SIZE / 2;
  if (!isInFrame) return null;

  return (
    <UserDot
      x={x}
      y={y}
      label={t('Your position')}
      isUncertain={reading.isStale || reading.isCoarse}
    />
  );
};

/** "You · ±4 m" on the track, and "1.20 km away · ±4 m" off it. */
export const UserCaption = ({ shape }: { shape: TrackShape }) => {
  const { t } = useTranslation();
  const { formatDistance } = useUnitFormatter();
  const describeReading = useDescribeReading();
  const reading = useAppSelector(selectPositionReading);

  function describeUser(): string {
    if (!reading) return t('No position');

    const { offsetM, isOnTrack } = locateOnShape(shape, reading);
    const place = isOnTrack
      ? t('You')
      : t('{{distance}} away', {
          distance: joinMeasurement(formatDistance(offsetM)),
        });
    return `${place} · ${describeReading(reading)}`;
  }

  return (
    <Text
      variant="caption"
      color="textMuted"
      align="right"
      isTabular
      style={styles.caption}
    >
      {describeUser()}
    </Text>
  );
};

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
