import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { formatFileSize } from '~/lib/export/formatFileSize';
import {
  estimateSizeBytes,
  type ExportKind,
  type ExportPlan,
} from '~/lib/export/planExport';
import type { PaperSize } from '~/lib/report/style';
import { CARD_RADIUS } from '~/util/theme';
import { NightTint } from '~/views/components/NightTint';
import { PhotoThumbnail } from '~/views/components/PhotoThumbnail';
import { Text } from '~/views/components/Text';

const THUMBNAIL_COUNT = 3;

interface Props {
  plan: ExportPlan;
  kind: ExportKind;
  paperSize: PaperSize;
}

export const ExportSummary = ({ plan, kind, paperSize }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = formatFileSize(estimateSizeBytes(plan, kind), useLanguage());

  return (
    <View style={styles.summary}>
      <View style={styles.thumbnails}>
        {plan.photos.slice(0, THUMBNAIL_COUNT).map(photo => (
          <View key={photo.id} style={styles.thumbnail}>
            <PhotoThumbnail photo={photo} />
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
        {kind === 'report'
          ? t('One PDF of about {{size}}, on {{paperSize}} pages', {
              size,
              paperSize,
            })
          : t('One ZIP file of about {{size}}', { size })}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  summary: { gap: 4 },
  thumbnails: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 8,
    marginBottom: 8,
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
