import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';

/** Holds a stack scene's actions above the home indicator. */
export const BottomBar = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { paletteName } = useTheme();

  return (
    <View
      style={[
        paletteName === 'media' ? styles.mediaBar : styles.bar,
        { paddingBottom: insets.bottom },
      ]}
    >
      <View style={style} {...props} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  mediaBar: { backgroundColor: colors.background },
}));
