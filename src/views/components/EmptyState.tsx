import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Action } from './types';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  children?: ReactNode;
}

/** Fills its parent with an empty, denied or failed state. */
export const EmptyState = ({
  icon,
  title,
  message,
  action,
  children,
}: Props) => {
  const styles = useStyles();

  return (
    <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <Icon name={icon} size={40} color="accent" />
      </View>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  scroll: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: 32,
  },
  badge: {
    width: 88,
    height: 88,
    marginBottom: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.accentSurface,
  },
  action: { minWidth: 160, marginTop: 12 },
}));
