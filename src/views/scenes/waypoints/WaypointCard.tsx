import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSetting } from '~/hooks/useSettings';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { formatCoordinatesWithFallback } from '~/lib/geo/formatCoordinates';
import type { Waypoint } from '~/lib/waypoints/types';
import { useAppSelector } from '~/store/hooks';
import { Card } from '~/views/components/Card';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

import { DistanceAndBearing } from './DistanceAndBearing';

interface Props {
  waypoint: Pick<Waypoint, 'id' | 'name' | 'lat' | 'lon'>;
}

export const WaypointCard = ({ waypoint }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { hasLargeText } = useTheme();
  const coordFormat = useSetting('coordFormat');
  const isTarget = useAppSelector(
    ({ target }) => target?.kind === 'waypoint' && target.id === waypoint.id,
  );
  const coordinates = formatCoordinatesWithFallback(waypoint, coordFormat);

  return (
    <Card
      testID="waypoint"
      style={[
        styles.card,
        !hasLargeText && styles.horizontal,
        isTarget && styles.target,
      ]}
    >
      <View style={!hasLargeText && styles.labels}>
        {isTarget && (
          <View style={styles.targetLabel}>
            <Icon name="navigate" size={12} color="accent" />
            <Text variant="caption" weight="semibold" color="accent">
              {t('Guiding')}
            </Text>
          </View>
        )}
        <Text testID="waypointName" weight="semibold" numberOfLines={2}>
          {waypoint.name}
        </Text>
        <Text variant="secondary" color="textMuted">
          {coordinates}
        </Text>
      </View>
      <DistanceAndBearing position={waypoint} />
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 8, paddingVertical: 12 },
  horizontal: { flexDirection: 'row', alignItems: 'center' },
  target: { borderColor: colors.accent },
  targetLabel: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  labels: { flex: 1 },
}));
