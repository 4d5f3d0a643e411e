import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '~/views/components/Card';
import { Text } from '~/views/components/Text';

interface Props {
  title: string;
  children: ReactNode;
}

export const ForecastCard = ({ title, children }: Props) => (
  <Card style={styles.card}>
    <Text
      variant="caption"
      color="textMuted"
      role="heading"
      style={styles.title}
    >
      {title}
    </Text>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: 10 },
  title: { marginBottom: 6 },
});
