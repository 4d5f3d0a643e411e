import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { Card } from '~/views/components/Card';
import { Icon, type IconName } from '~/views/components/Icon';
import { Skeleton } from '~/views/components/Skeleton';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const SKELETON_WIDTHS = ['50%', '65%', '40%'] as const;

export interface SearchRow {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** The row starts something, instead of naming a place. */
  isAction?: boolean;
  onPress: () => void;
}

export const SearchRows = ({ rows }: { rows: SearchRow[] }) => {
  const styles = useStyles();
  if (rows.length === 0) return null;

  return (
    <Card testID="search-rows" style={styles.card}>
      {rows.map(({ icon, title, subtitle, isAction, onPress }, index) => (
        <Touchable
          key={`${index} ${title}`}
          aria-label={[title, subtitle].filter(Boolean).join(', ')}
          onPress={onPress}
          style={[styles.row, index > 0 && styles.laterRow]}
        >
          <Icon
            name={icon}
            size={20}
            color={isAction ? 'accent' : 'textMuted'}
          />
          <View style={styles.labels}>
            <Text
              weight="medium"
              color={isAction ? 'accent' : 'text'}
              numberOfLines={2}
            >
              {title}
            </Text>
            {!!subtitle && (
              <Text variant="secondary" color="textMuted" numberOfLines={2}>
                {subtitle}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </Card>
  );
};

export const SearchSkeleton = () => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={t('Searching')}
      style={styles.card}
    >
      {SKELETON_WIDTHS.map((width, index) => (
        <View key={width} style={[styles.row, index > 0 && styles.laterRow]}>
          <Skeleton width={20} height={20} />
          <View style={[styles.labels, styles.skeletonLabels]}>
            <Skeleton width={width} height={14} />
            <Skeleton width="85%" height={10} />
          </View>
        </View>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
  laterRow: { borderTopWidth: 1, borderColor: colors.border },
  labels: { flex: 1 },
  skeletonLabels: { gap: 6 },
}));
