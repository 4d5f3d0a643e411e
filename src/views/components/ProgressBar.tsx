import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';

import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export const ProgressBar = ({ label, fraction }: Props) => {
  const styles = useStyles();
  const percentage = Math.round(fraction * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.progress}
    >
      <View style={styles.labels}>
        <Text variant="secondary" weight="semibold" style={styles.label}>
          {label}
        </Text>
        <Text variant="secondary" color="textMuted" isTabular>
          {`${percentage}%`}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  progress: { gap: 8 },
  labels: { flexDirection: 'row', gap: 12 },
  label: { flex: 1 },
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { flex: 1, borderRadius: 4, backgroundColor: colors.accent },
}));
