import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { CARD_RADIUS } from '~/util/theme';

/** It lies below the map, not over it, so that the provider's logo stays visible and the cross stays central. */
export const MapSheet = ({ children }: { children: ReactNode }) => {
  const styles = useStyles();

  return (
    <View style={styles.sheet}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  sheet: {
    // With large text it scrolls, and leaves the map enough height for its controls to clear the cross.
    maxHeight: '48%',
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 -2px 10px ${colors.shadow}`,
  },
  content: { paddingHorizontal: 16, paddingTop: 10, paddingBottom: 6 },
}));
