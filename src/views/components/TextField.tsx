import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { createThemedStyles } from '~/hooks/useTheme';
import { CONTROL_RADIUS } from '~/util/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string | null;
}

export const TextField = ({ label, hint, error, style, ...props }: Props) => {
  const styles = useStyles();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold" color="textMuted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        style={[styles.input, Boolean(error) && styles.invalid, style]}
        {...props}
      />
      {error && (
        <View role="alert" style={styles.error}>
          <Icon name="alert-circle" size={18} color="deviation" />
          <Text variant="secondary" weight="medium" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
      {hint && (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  field: { gap: 8 },
  input: {
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.chipOutline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.deviation },
  error: { flexDirection: 'row', gap: 4 },
  errorText: { flex: 1 },
}));
