import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Icon } from '~/views/components/Icon';

interface Props {
  isSelected: boolean;
  style?: StyleProp<ViewStyle>;
}

export const SelectionMark = ({ isSelected, style }: Props) => {
  const styles = useStyles();

  return (
    <View style={[styles.mark, style, isSelected && styles.selected]}>
      {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
