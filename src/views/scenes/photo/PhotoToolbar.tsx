import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSharePhoto } from '~/hooks/data/exports';
import { useIsPhotoFileMissing } from '~/hooks/data/photos';
import { useSaveWaypoint } from '~/hooks/data/waypoints';
import { useLanguage } from '~/hooks/useFormatters';
import { useGoTo } from '~/hooks/useGoTo';
import { usePhotoDeletion } from '~/hooks/usePhotoDeletion';
import type { Photo } from '~/lib/photos/types';
import { BottomBar } from '~/views/components/BottomBar';
import { ToolbarButton } from '~/views/components/ToolbarButton';

import { formatPhotoTitle } from './formatPhotoTitle';

export const PhotoToolbar = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const isMissing = useIsPhotoFileMissing(photo);
  const { mutate: sharePhoto, isPending: isPreparing } = useSharePhoto();
  const { mutate: saveWaypoint, isPending: isSaving } = useSaveWaypoint();
  const { goToPosition } = useGoTo();
  const { confirmDeletion, isDeleting } = usePhotoDeletion();

  const { lat, lon, altM, accuracyM } = photo;
  const name = formatPhotoTitle(photo, useLanguage());
  const point =
    lat === null || lon === null ? null : { lat, lon, altM, accuracyM, name };

  return (
    <BottomBar style={styles.toolbar}>
      <ToolbarButton
        icon="share-outline"
        label={t('Share')}
        isDisabled={isMissing || isPreparing}
        onPress={() => sharePhoto(photo)}
      />
      <ToolbarButton
        icon="flag-outline"
        label={t('Save place')}
        isDisabled={point === null || isSaving}
        onPress={() => point && saveWaypoint(point)}
      />
      <ToolbarButton
        icon="navigate-outline"
        label={t('Go to')}
        isDisabled={point === null}
        onPress={() => point && goToPosition(point)}
      />
      <ToolbarButton
        icon="trash-outline"
        label={t('Delete')}
        isDestructive
        isDisabled={isDeleting}
        onPress={() => confirmDeletion([photo.id])}
      />
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row' },
});
