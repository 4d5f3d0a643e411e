import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Card } from '~/views/components/Card';
import { Skeleton } from '~/views/components/Skeleton';

import type { SkyColors } from './skyColors';
import { WeatherLayout } from './WeatherLayout';

interface GridProps {
  rowCount: number;
  columnCount: number;
  cellHeight: number;
}

const SkeletonCard = ({ rowCount, columnCount, cellHeight }: GridProps) => {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Skeleton
              key={columnIndex}
              height={cellHeight}
              style={styles.cell}
            />
          ))}
        </View>
      ))}
    </Card>
  );
};

export const WeatherSkeleton = ({ sky }: { sky: SkyColors }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <WeatherLayout
      sky={sky}
      summary={
        <View
          accessible
          role="progressbar"
          aria-label={t('Loading the weather')}
          style={styles.summary}
        >
          <Skeleton width={130} height={68} style={styles.onPrimary} />
          <Skeleton width={220} height={18} style={styles.onPrimary} />
          <Skeleton width={260} height={18} style={styles.onPrimary} />
          <Skeleton width={150} height={14} style={styles.onPrimary} />
        </View>
      }
    >
      <SkeletonCard rowCount={1} columnCount={7} cellHeight={148} />
      <SkeletonCard rowCount={1} columnCount={2} cellHeight={68} />
      <SkeletonCard rowCount={7} columnCount={1} cellHeight={36} />
    </WeatherLayout>
  );
};

const useStyles = createThemedStyles(colors => ({
  summary: { gap: 8, opacity: 0.25 },
  onPrimary: { backgroundColor: colors.onPrimary },
  card: { gap: 15, paddingVertical: 14 },
  row: { flexDirection: 'row', gap: 12 },
  cell: { flex: 1 },
}));
