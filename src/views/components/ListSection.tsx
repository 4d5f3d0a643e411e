import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';

interface Props {
  title: string;
  footer?: string;
  children: ReactNode;
}

export const ListSection = ({ title, footer, children }: Props) => (
  <View>
    <Text
      variant="secondary"
      weight="semibold"
      color="textMuted"
      role="heading"
      style={styles.title}
    >
      {title}
    </Text>
    {children}
    {footer && (
      <Text variant="secondary" color="textMuted" style={styles.footer}>
        {footer}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  title: { paddingHorizontal: 16, paddingTop: 20, paddingBottom: 8 },
  footer: { paddingHorizontal: 16, paddingTop: 8 },
});
