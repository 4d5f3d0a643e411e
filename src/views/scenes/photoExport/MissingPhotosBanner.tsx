import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { describePhoto } from '~/lib/photos/describePhoto';
import type { Photo } from '~/lib/photos/types';
import { Banner } from '~/views/components/Banner';

const MAX_LISTED_COUNT = 5;

export const MissingPhotosBanner = ({ photos }: { photos: Photo[] }) => {
  const { t } = useTranslation();
  const language = useLanguage();

  const lines = photos
    .slice(0, MAX_LISTED_COUNT)
    .map(photo => describePhoto(photo, language));
  if (photos.length > MAX_LISTED_COUNT) lines.push('…');

  return (
    <Banner
      icon="warning-outline"
      title={t(
        '{{count}} photos are left out because their files are missing',
        {
          count: photos.length,
        },
      )}
      message={lines.join('\n')}
      style={styles.banner}
    />
  );
};

const styles = StyleSheet.create({
  banner: { paddingVertical: 6 },
});
