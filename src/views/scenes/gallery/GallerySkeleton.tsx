import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '~/views/components/Skeleton';

import { COLUMN_COUNT, TILE_GAP } from './gridItems';

const ROW_COUNT = 4;

export const GallerySkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible aria-busy aria-label={t('Loading photos')}>
      <Skeleton width={128} height={14} style={styles.title} />
      {Array.from({ length: ROW_COUNT }, (_, row) => (
        <View key={row} style={styles.row}>
          {Array.from({ length: COLUMN_COUNT }, (_, column) => (
            <Skeleton
              key={column}
              width="auto"
              height="auto"
              style={styles.tile}
            />
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  title: { marginHorizontal: 16, marginTop: 19, marginBottom: 15 },
  row: { flexDirection: 'row', gap: TILE_GAP, paddingBottom: TILE_GAP },
  tile: { flex: 1, aspectRatio: 1, borderRadius: 0 },
});
