import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Position } from '~/lib/geo/types';
import { Card } from '~/views/components/Card';

import { PointSummary } from './PointSummary';
import { PositionStatus } from './PositionStatus';

interface Props {
  position: Position;
  name: string;
}

/** The distance exposes a wrong sign or swapped values before they are saved. */
export const PointPreview = ({ position, name }: Props) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <PointSummary point={position} title={name.trim() || t('New place')} />
      <View style={styles.status}>
        <PositionStatus />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  status: { marginTop: -12 },
});
