import { ActivityIndicator, StyleSheet } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useTheme } from '~/hooks/useTheme';
import { EmptyState } from '~/views/components/EmptyState';

export const BusyState = ({ title }: { title: string }) => {
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <EmptyState icon="document-text-outline" title={title}>
      <ActivityIndicator
        aria-label={title}
        color={colors.accent}
        style={styles.indicator}
      />
    </EmptyState>
  );
};

const styles = StyleSheet.create({
  indicator: { marginTop: 12 },
});
