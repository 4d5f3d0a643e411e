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
  /** Makes the chip opaque, for use over a map or a photo. */
  hasBacking?: boolean;
  maxFontScale?: number;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({
  label,
  icon,
  isFilled = false,
  hasBacking = false,
  maxFontScale,
  onPress,
  style,
  ...accessibilityProps
}: Props) => {
  const styles = useStyles();
  const color = isFilled ? 'onChipFill' : 'text';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.touchArea, style]}
      {...accessibilityProps}
    >
      <View
        style={[
          styles.chip,
          hasBacking && styles.backing,
          isFilled && styles.filled,
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text
          variant="secondary"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontScale={maxFontScale}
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
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.chipOutline,
  },
  backing: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.chipFill },
  label: { flexShrink: 1 },
}));
