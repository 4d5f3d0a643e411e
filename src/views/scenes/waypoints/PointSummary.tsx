import { StyleSheet, View } from 'react-native';

import { useSetting } from '~/hooks/useSettings';
import { useTheme } from '~/hooks/useTheme';
import { formatCoordinatesForDisplay } from '~/lib/geo/formatCoordinates';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { BADGE_SIZE, DirectionBadge } from './DirectionBadge';
import { useRelativePosition, type Point } from './useRelativePosition';

/** The width of "1.47 km". A column that changed width would rewrap the name and move the rows below. */
const FIGURES_WIDTH = 72;

interface Props {
  point: Point;
  title: string;
  /** Follows the height difference. With neither, the line shows the coordinates. */
  detail?: string;
  /** A highlighted word at the start of the second line. */
  tag?: string;
  /** Unless it is undefined, a check mark replaces the arrow. */
  isChecked?: boolean;
}

/** A point's name, with its direction, distance and height difference from the user. */
export const PointSummary = ({
  point,
  title,
  detail,
  tag,
  isChecked,
}: Props) => {
  const { fontScale, hasLargeText } = useTheme();
  const coordFormat = useSetting('coordFormat');
  const relative = useRelativePosition(point);
  const facts = [relative.heightDifference, detail].filter(Boolean).join(' · ');

  return (
    <View testID="waypoint" style={styles.summary}>
      {isChecked === undefined ? (
        <DirectionBadge {...relative} />
      ) : (
        <View style={styles.checkMark}>
          <Icon
            name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
            size={28}
            color={isChecked ? 'accent' : 'textMuted'}
          />
        </View>
      )}
      <View style={[styles.columns, !hasLargeText && styles.horizontal]}>
        <View style={!hasLargeText && styles.labels}>
          <Text testID="waypointName" weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={facts && !hasLargeText ? 1 : 2}
          >
            {tag && (
              <Text variant="secondary" weight="semibold" color="accent">
                {`${tag} · `}
              </Text>
            )}
            {facts || formatCoordinatesForDisplay(point, coordFormat)}
          </Text>
        </View>
        <View
          style={
            hasLargeText
              ? styles.figuresBelow
              : [styles.figures, { minWidth: FIGURES_WIDTH * fontScale }]
          }
        >
          <Text
            weight="semibold"
            color={relative.isReliable ? 'text' : 'textMuted'}
            isTabular
          >
            {relative.distance}
          </Text>
          <Text
            variant="secondary"
            color={relative.isHere ? 'bearingAligned' : 'textMuted'}
            isTabular
          >
            {relative.bearing}
          </Text>
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  checkMark: { width: BADGE_SIZE, alignItems: 'center' },
  columns: { flex: 1 },
  horizontal: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flex: 1 },
  figures: { alignItems: 'flex-end' },
  figuresBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 12,
  },
});
