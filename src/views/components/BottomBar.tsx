import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '~/hooks/useTheme';

/** Holds a stack scene's actions above the home indicator. */
export const BottomBar = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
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
}));
