import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';

interface Props {
  /** On iOS a pull uncovers it, so the header's colour continues behind the spinner. */
  backdropColor: string;
  isRefreshing: boolean;
  onRefresh: () => void;
  children: ReactNode;
}

export const RefreshableScrollView = ({
  backdropColor,
  isRefreshing,
  onRefresh,
  children,
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.scene}>
      <View style={[styles.backdrop, { backgroundColor: backdropColor }]} />
      <ScrollView
        testID="weatherScrollView"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.onPrimary}
            colors={[colors.accent]}
            progressBackgroundColor={colors.surface}
          />
        }
      >
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  scene: { flex: 1 },
  backdrop: { position: 'absolute', width: '100%', height: '50%' },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
