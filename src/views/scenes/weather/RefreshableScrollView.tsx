import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';

interface Props {
  isRefreshing: boolean;
  onRefresh: () => void;
  children: ReactNode;
}

export const RefreshableScrollView = ({
  isRefreshing,
  onRefresh,
  children,
}: Props) => {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.scene}>
      <View style={styles.overscrollBackdrop} />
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
  // On iOS a pull uncovers this, so the header's colour continues behind the spinner.
  overscrollBackdrop: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    backgroundColor: colors.primary,
  },
  content: { flexGrow: 1, backgroundColor: colors.background },
}));
