import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE } from './Header';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { Action } from './types';

interface Props extends Action {
  icon: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** An icon above its label. Several in a row share the width equally. */
export const ToolbarButton = ({
  icon,
  label,
  onPress,
  isDestructive,
  isDisabled,
}: Props) => {
  const color = isDestructive ? 'deviation' : 'accent';

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        color={color}
        align="center"
        numberOfLines={2}
        maxFontScale={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: 8,
  },
});
