import type { ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import { createThemedStyles, useTheme } from '~/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  label: string;
  description?: string;
  value?: string;
  leadingIcon?: IconName;
  /** At the trailing edge. */
  icon?: IconName;
  onPress?: () => void;
  /** A control beside the label; it wraps below when the row is too narrow. */
  children?: ReactNode;
}

export const ListRow = ({
  label,
  description,
  value,
  leadingIcon,
  icon,
  onPress,
  children,
  ...accessibilityProps
}: Props) => {
  const styles = useStyles();
  const { hasLargeText } = useTheme();

  const content = (
    <>
      <View style={styles.divider} />
      {leadingIcon && <Icon name={leadingIcon} color="accent" />}
      <View style={styles.labels}>
        <Text>{label}</Text>
        {value && hasLargeText && (
          <Text variant="secondary" color="textMuted">
            {value}
          </Text>
        )}
        {description && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {value && !hasLargeText && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {children}
      {icon && <Icon name={icon} size={18} color="textMuted" />}
    </>
  );

  return onPress ? (
    <Touchable
      aria-label={[label, value, description].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, styles.wrapping]}>{content}</View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    paddingHorizontal: 16,
    paddingVertical: 4,
  },
  divider: {
    position: 'absolute',
    top: 0,
    left: 16,
    right: 16,
    height: 1,
    backgroundColor: colors.border,
  },
  wrapping: { flexWrap: 'wrap' },
  labels: { flexGrow: 1, flexShrink: 1, paddingVertical: 4 },
  value: { maxWidth: '55%' },
}));
