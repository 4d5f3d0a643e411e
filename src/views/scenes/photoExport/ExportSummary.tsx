import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { formatFileSize } from '~/lib/export/formatFileSize';
import type { ExportPlan } from '~/lib/export/planExport';
import { getThumbnailPath } from '~/lib/photos/paths';
import { CARD_RADIUS } from '~/util/theme';
import { NightTint } from '~/views/components/NightTint';
import { PhotoImage } from '~/views/components/PhotoImage';
import { Text } from '~/views/components/Text';

const THUMBNAIL_COUNT = 3;

export const ExportSummary = ({ plan }: { plan: ExportPlan }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();

  return (
    <View style={styles.summary}>
      <View style={styles.thumbnails}>
        {plan.photos.slice(0, THUMBNAIL_COUNT).map(photo => (
          <View key={photo.id} style={styles.thumbnail}>
            <PhotoImage path={getThumbnailPath(photo.fileName)} />
          </View>
        ))}
        {/* Inside a thumbnail, the tint would miss the antialiased corners. */}
        <NightTint />
      </View>
      <Text variant="value" align="center" role="heading">
        {t('{{count}} photos', {
          count: plan.photos.length,
        })}
      </Text>
      <Text color="textMuted" align="center">
        {t('One ZIP file of about {{size}}', {
          size: formatFileSize(plan.photoSizeBytes, language),
        })}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  summary: { gap: 4, paddingVertical: 8 },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    marginBottom: 12,
    backgroundColor: colors.background,
  },
  thumbnail: {
    width: 80,
    height: 80,
    borderRadius: CARD_RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
}));
