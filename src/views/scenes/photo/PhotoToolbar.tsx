import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsPhotoFileMissing } from '~/hooks/data/photos';
import type { MenuAction } from '~/hooks/useActionMenu';
import { usePhotoDeletion } from '~/hooks/usePhotoDeletion';
import { useSaveWaypoint } from '~/hooks/useSaveWaypoint';
import { formatProjectPhoto } from '~/lib/photos/describePhoto';
import type { Photo } from '~/lib/photos/types';
import { BottomBar } from '~/views/components/BottomBar';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { Icon } from '~/views/components/Icon';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { useSharePhoto } from './useSharePhoto';

const ToolbarButton = ({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: MenuAction) => {
  const color = isDestructive ? 'deviation' : 'accent';

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={24} color={color} />
      <Text
        variant="caption"
        color={color}
        align="center"
        maxFontScale={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
};

export const PhotoToolbar = ({ photo }: { photo: Photo }) => {
  const { t } = useTranslation();
  const isMissing = useIsPhotoFileMissing(photo);
  const { sharePhoto, isPreparing } = useSharePhoto();
  const { saveWaypoint, goToPosition } = useSaveWaypoint();
  const { confirmDeletion, isDeleting } = usePhotoDeletion();

  const { lat, lon, altM } = photo;
  const name = formatProjectPhoto(photo) ?? photo.placeName;
  const draft = lat === null || lon === null ? null : { lat, lon, altM, name };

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
        isDisabled={draft === null}
        onPress={() => draft && void saveWaypoint(draft)}
      />
      <ToolbarButton
        icon="navigate-outline"
        label={t('Go to')}
        isDisabled={draft === null}
        onPress={() => draft && goToPosition(draft)}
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
  button: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
});
