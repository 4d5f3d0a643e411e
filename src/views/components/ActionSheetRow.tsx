import { StyleSheet, View } from 'react-native';

import type { MenuAction } from '~/hooks/useActionMenu';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const ActionSheetRow = ({
  label,
  description,
  icon,
  isDestructive,
  isDisabled,
  isSelected,
  onPress,
}: MenuAction) => (
  <Touchable
    aria-label={label}
    aria-selected={isSelected}
    accessibilityHint={description}
    disabled={isDisabled}
    onPress={onPress}
    style={styles.row}
  >
    <Icon name={icon} color={isDestructive ? 'deviation' : 'accent'} />
    <View style={styles.labels}>
      <Text weight="medium" color={isDestructive ? 'deviation' : 'text'}>
        {label}
      </Text>
      {description && (
        <Text variant="secondary" color="textMuted" isTabular>
          {description}
        </Text>
      )}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
  },
  labels: { flex: 1 },
});
