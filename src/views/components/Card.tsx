import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { CARD_RADIUS } from '~/util/theme';

export const Card = ({ style, ...props }: ViewProps) => {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...props} />;
};

const useStyles = createThemedStyles(colors => ({
  card: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
}));
