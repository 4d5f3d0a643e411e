import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '~/util/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
  /** `secondary` is tonal. */
  variant?: 'primary' | 'secondary' | 'text';
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  maxFontScale?: number;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled,
  maxFontScale,
  style,
}: Props) => {
  const styles = useStyles();
  const color = variant === 'primary' ? 'onControlFill' : 'accent';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[size], styles[variant], style]}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={size === 'small' ? 'secondary' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        maxFontScale={maxFontScale}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.controlOutline,
  },
  regular: { minHeight: 48 },
  small: { minHeight: MIN_TOUCH_SIZE },
  primary: { backgroundColor: colors.controlFill },
  secondary: { backgroundColor: colors.accentSurface },
  text: { paddingHorizontal: 4, borderWidth: 0 },
  label: { flexShrink: 1 },
}));
