import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '~/util/theme';
import { Card } from '~/views/components/Card';
import { Skeleton } from '~/views/components/Skeleton';

import { BADGE_SIZE } from './DirectionBadge';

const NAME_WIDTHS = [96, 136, 72];

export const WaypointsSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('Loading places')}
      style={styles.scene}
    >
      <Skeleton height={MIN_TOUCH_SIZE} />
      <Skeleton width={128} height={12} style={styles.status} />
      <Card style={styles.card}>
        {NAME_WIDTHS.map(nameWidth => (
          <View key={nameWidth} style={styles.row}>
            <Skeleton height={BADGE_SIZE} style={styles.badge} />
            <View style={styles.labels}>
              <Skeleton width={nameWidth} height={16} />
              <Skeleton width={112} height={12} />
            </View>
            <Skeleton width={56} height={16} />
          </View>
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { flex: 1, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  status: { margin: 16 },
  card: { gap: 28, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  badge: { width: BADGE_SIZE, borderRadius: BADGE_SIZE / 2 },
  labels: { flex: 1, gap: 8 },
});
