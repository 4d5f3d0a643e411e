import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SCREEN_MARGIN } from '~/util/theme';

import { Card } from './Card';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inset group: rows that share one card. */
export const ListSection = ({ title, footer, children, style }: Props) => (
  <View style={[styles.section, style]}>
    {title && (
      <Text
        variant="secondary"
        weight="semibold"
        color="textMuted"
        role="heading"
        style={styles.title}
      >
        {title}
      </Text>
    )}
    <Card style={styles.card}>
      <View style={styles.rows}>{children}</View>
    </Card>
    {footer && (
      <Text variant="secondary" color="textMuted" style={styles.footer}>
        {footer}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  section: { marginHorizontal: SCREEN_MARGIN },
  title: { paddingHorizontal: 16, paddingTop: 16, paddingBottom: 4 },
  card: { paddingHorizontal: 0, paddingVertical: 0, overflow: 'hidden' },
  // Each row has a divider at its top edge; this clips the first one.
  rows: { marginTop: -1 },
  footer: { paddingHorizontal: 16, paddingTop: 8 },
});
