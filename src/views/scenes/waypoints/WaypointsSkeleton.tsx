import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '~/views/components/Card';
import { Skeleton } from '~/views/components/Skeleton';

const NAME_WIDTHS = [96, 148, 72, 124];

export const WaypointsSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      aria-label={t('Loading places')}
      style={styles.scene}
    >
      <Skeleton height={46} />
      <Skeleton width={128} height={12} style={styles.status} />
      {NAME_WIDTHS.map(nameWidth => (
        <Card key={nameWidth} style={styles.card}>
          <View style={styles.line}>
            <Skeleton width={nameWidth} height={16} />
            <Skeleton width={56} height={16} />
          </View>
          <View style={styles.line}>
            <Skeleton width={140} height={12} />
            <Skeleton width={72} height={12} />
          </View>
        </Card>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  scene: { gap: 8, padding: 12 },
  status: { marginVertical: 8, marginLeft: 4 },
  card: { gap: 8, paddingVertical: 14 },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
