import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '~/hooks/useTheme';
import { countPhotoFields, type ExportField } from '~/lib/export/countFields';
import type { Photo } from '~/lib/photos/types';
import { Card } from '~/views/components/Card';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

/** States what these photos contain, which can differ from today's stamp settings. */
export const IncludedFields = ({ photos }: { photos: readonly Photo[] }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const counts = countPhotoFields(photos);
  const hasField = (field: ExportField) =>
    counts.some(count => count.field === field);

  const labels: Record<ExportField, string> = {
    coordinates: t('Coordinates'),
    placeName: t('Place name'),
    altitude: t('Altitude'),
    heading: t('Heading'),
    elevation: t('Elevation angle'),
    localTime: t('Local date and time'),
    gmt: t('GMT time'),
    project: t('Project and number'),
    note: t('Note'),
  };

  const describeLocation = () => {
    if (hasField('coordinates')) return t('The export includes positions');
    return hasField('placeName')
      ? t('The export includes place names, but no positions')
      : t('The export includes no positions');
  };
  const revealsLocation = hasField('coordinates') || hasField('placeName');

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <Icon
          name={revealsLocation ? 'location-outline' : 'eye-off-outline'}
          size={24}
          color="accent"
        />
        <View style={styles.text}>
          <Text weight="medium">{describeLocation()}</Text>
          {revealsLocation && (
            <Text variant="secondary" color="textMuted">
              {t('Whoever receives it can see where the photos were taken.')}
            </Text>
          )}
        </View>
      </View>
      {counts.length > 0 && (
        <View style={styles.fields}>
          {counts.map(({ field, photoCount }) => (
            <Text key={field} variant="caption" style={styles.field}>
              {photoCount === photos.length
                ? labels[field]
                : `${labels[field]} · ${t('{{number}} of {{total}}', { number: photoCount, total: photos.length })}`}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: { gap: 12, paddingVertical: 12 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  field: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    backgroundColor: colors.background,
  },
}));
