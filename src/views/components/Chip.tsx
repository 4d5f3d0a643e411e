import {
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  label: string;
  icon?: IconName;
  isFilled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  icon,
  isFilled = false,
  onPress,
  style,
  ...accessibilityProps
}: Props) => {
  const styles = useStyles();
  const color = isFilled ? 'onAccent' : 'accent';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.touchArea, style]}
      {...accessibilityProps}
    >
      <View style={[styles.chip, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text
          variant="caption"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: 4,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
