import type { StyleProp, ViewStyle } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { MIN_TOUCH_SIZE, type ColorName } from '~/util/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  /** `floating` and `filled` are round, with a backing for use over a map or a photo. */
  variant?: 'plain' | 'floating' | 'filled';
  color?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
  /** Every tap of a quick series acts. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'filled' ? 'onControlFill' : 'accent',
  isDisabled,
  isSelected,
  isRepeatable,
  style,
}: Props) => {
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      style={[
        styles.button,
        variant !== 'plain' && [styles.round, styles[variant]],
        style,
      ]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 22} color={color} />
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: {
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  floating: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.controlFill },
}));
