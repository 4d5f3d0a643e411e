import { StyleSheet, View } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Conditions } from '~/lib/weather/forecast';
import { Card } from '~/views/components/Card';
import { Reading } from '~/views/components/Reading';

import { useConditionReadings } from './useConditionReadings';
import { WindArrow } from './WindArrow';

export const ConditionsCard = ({ conditions }: { conditions: Conditions }) => {
  const { hasLargeText } = useTheme();
  const { listReadings } = useConditionReadings();
  const readings = listReadings({ ...conditions, freezingLevelM: null });
  if (readings.length === 0) return null;

  return (
    <Card style={styles.card}>
      {readings.map(({ field, ...reading }) => (
        <View
          key={field}
          style={[styles.cell, hasLargeText && styles.largeTextCell]}
        >
          <Reading {...reading} style={styles.reading} />
          {field === 'windDirDeg' && (
            <WindArrow windDirDeg={conditions.windDirDeg} size={20} />
          )}
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 12,
    paddingVertical: 12,
  },
  cell: {
    minWidth: '31%',
    flexGrow: 1,
    flexBasis: 100,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 4,
  },
  largeTextCell: { flexBasis: '100%' },
  reading: { flexShrink: 1 },
});
