import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useStampFormat } from '~/hooks/useStampFormat';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { listPhotoFields } from '~/lib/photos/photoFields';
import type { Photo } from '~/lib/photos/types';
import { CARD_RADIUS, SCREEN_MARGIN } from '~/util/theme';
import { formatNumber } from '~/util/units';
import { Text } from '~/views/components/Text';

// The height does not follow the content, so the photo keeps its size from page to page.
const DETAILS_HEIGHT = 236;

/** The stamp's data, in the present units and coordinate format. */
export const PhotoDetails = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale, hasLargeText } = useTheme();
  const stampFormat = useStampFormat();

  const zoom = formatNumber(
    photo.zoom,
    Number.isInteger(photo.zoom) ? 0 : 1,
    stampFormat.language,
  );
  const cameraText = [
    t('{{zoom}}× zoom', { zoom }),
    photo.nightMode && t('Night mode'),
    `${photo.width} × ${photo.height}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const fields = [
    ...listPhotoFields(photo, stampFormat),
    ...(photo.lat === null
      ? [{ label: t('Position'), text: t('No position recorded') }]
      : []),
    { label: t('Camera'), text: cameraText },
  ];

  return (
    <View style={[styles.details, { height: DETAILS_HEIGHT * fontScale }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {fields.map(({ label, text }) => (
          <View key={label} accessible style={!hasLargeText && styles.row}>
            <Text
              variant="secondary"
              color="textMuted"
              style={!hasLargeText && styles.label}
            >
              {label}
            </Text>
            <Text
              variant="secondary"
              weight="medium"
              isTabular
              style={!hasLargeText && styles.value}
            >
              {text}
            </Text>
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  details: {
    maxHeight: '50%',
    marginHorizontal: SCREEN_MARGIN,
    marginVertical: 8,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  content: { gap: 8, paddingHorizontal: 16, paddingVertical: 12 },
  row: { flexDirection: 'row', gap: 8 },
  label: { width: '28%' },
  value: { flex: 1 },
}));
