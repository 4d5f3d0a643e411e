import { StyleSheet } from 'react-native';

import { useTheme } from '~/hooks/useTheme';
import type { Measurement } from '~/util/units';
import { Card } from '~/views/components/Card';
import { Reading } from '~/views/components/Reading';

interface Props {
  label: string;
  measurement: Measurement;
  detail: string;
}

export const StatisticCard = ({ label, measurement, detail }: Props) => {
  const { hasLargeText } = useTheme();

  return (
    <Card style={hasLargeText ? styles.fullWidth : styles.halfWidth}>
      <Reading variant="value" label={label} detail={detail} {...measurement} />
    </Card>
  );
};

const styles = StyleSheet.create({
  halfWidth: { flex: 1 },
  fullWidth: { width: '100%' },
});
