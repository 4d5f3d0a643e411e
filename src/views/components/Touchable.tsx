import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { acceptTap, isRepeatedTap } from './doubleTapGuard';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: (() => void) | null;
  /** Every tap of a quick series acts, as on the shutter or a keypad. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Returns false for the second tap of a double tap. */
export function shouldHandlePress(
  event: GestureResponderEvent | undefined,
  isRepeatable = false,
) {
  // A press from a screen reader or a keyboard has no coordinates.
  if (event?.nativeEvent.pageX === undefined) return true;

  const point = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  return isRepeatable ? !isRepeatedTap(point) : acceptTap(point);
}

/** The base of every control: a button by default, dimmed while pressed or disabled. A double tap acts once. */
export const Touchable = ({
  onPress,
  isRepeatable,
  style,
  disabled,
  ...props
}: Props) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={event => {
      if (shouldHandlePress(event, isRepeatable)) onPress?.();
    }}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
