import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE } from '~/util/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => void;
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
  const color = variant === 'primary' ? 'onAccent' : 'accent';

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[styles.button, styles[variant], style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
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
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: 10,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.background,
    borderWidth: 1,
    borderColor: colors.border,
  },
  text: { paddingHorizontal: 4 },
  label: { flexShrink: 1 },
}));
