import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTimeFormatter, useUnitFormatter } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import type { Waypoint } from '~/lib/waypoints/types';
import { useAppSelector } from '~/store/hooks';
import { CARD_RADIUS } from '~/util/theme';
import { Touchable } from '~/views/components/Touchable';

import { PointSummary } from './PointSummary';

export interface RowHandlers {
  onPress: (waypoint: Waypoint) => void;
  onLongPress?: (waypoint: Waypoint) => void;
}

interface Props extends RowHandlers {
  waypoint: Waypoint;
  /** The local date, in the style 'isoDate'. */
  today: string;
  isFirst: boolean;
  isLast: boolean;
  /** undefined outside selection mode. */
  isSelected: boolean | undefined;
}

/** The accuracy of a measured position, its time if that is today, and the first line of the note. */
const useDetail = ({ accuracyM, createdAt, note }: Waypoint, today: string) => {
  const { t } = useTranslation();
  const { formatAccuracy } = useUnitFormatter();
  const { formatLocalTime } = useTimeFormatter();
  const createdAtMs = Date.parse(createdAt);
  const isMeasured = accuracyM !== null;

  return [
    isMeasured && formatAccuracy(accuracyM),
    isMeasured &&
      formatLocalTime(createdAtMs, 'isoDate') === today &&
      `${t('Today')} ${formatLocalTime(createdAtMs, 'time')}`,
    note.split('\n', 1)[0],
  ]
    .filter(Boolean)
    .join(' · ');
};

export const WaypointRow = memo(function WaypointRow({
  waypoint,
  today,
  isFirst,
  isLast,
  isSelected,
  onPress,
  onLongPress,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const detail = useDetail(waypoint, today);
  const isTarget = useAppSelector(
    ({ target }) => target?.kind === 'waypoint' && target.id === waypoint.id,
  );

  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.divider} />}
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={() => onPress(waypoint)}
        onLongPress={onLongPress && (() => onLongPress(waypoint))}
      >
        <PointSummary
          point={waypoint}
          title={waypoint.name}
          detail={detail}
          tag={isTarget ? t('Guiding') : undefined}
          isChecked={isSelected}
        />
      </Touchable>
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  cell: { backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divider: { height: 1, marginHorizontal: 16, backgroundColor: colors.border },
}));
