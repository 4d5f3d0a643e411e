import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CSV_FILE_NAME, KML_FILE_NAME } from '~/lib/export/fileNames';
import type { Photo } from '~/lib/photos/types';
import { Card } from '~/views/components/Card';
import { Divider } from '~/views/components/Divider';
import { Icon, type IconName } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';

interface RowProps {
  icon: IconName;
  title: string;
  description: string;
}

const ContentRow = ({ icon, title, description }: RowProps) => (
  <View accessible style={styles.row}>
    <Icon name={icon} size={24} color="accent" />
    <View style={styles.text}>
      <Text weight="medium">{title}</Text>
      <Text variant="secondary" color="textMuted">
        {description}
      </Text>
    </View>
  </View>
);

export const ArchiveContents = ({ photos }: { photos: readonly Photo[] }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <ContentRow
        icon="images-outline"
        title={t('Stamped photos')}
        description={t('Unchanged and at full size')}
      />
      <Divider />
      <ContentRow
        icon="grid-outline"
        title={CSV_FILE_NAME}
        description={t('A spreadsheet of the stamps and notes')}
      />
      <Divider />
      <ContentRow
        icon="map-outline"
        title={KML_FILE_NAME}
        description={t('{{count}} pins for Google Earth or a GIS', {
          count: photos.filter(photo => photo.lat !== null).length,
        })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  text: { flex: 1 },
});
