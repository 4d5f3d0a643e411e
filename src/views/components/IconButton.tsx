import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, type ColorName } from '~/util/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
}: Props) => (
  <Touchable
    aria-label={label}
    onPress={() => onPress()}
    disabled={isDisabled}
    style={[styles.button, style]}
  >
    <Icon name={icon} size={24} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
