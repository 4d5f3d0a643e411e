import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles } from '~/hooks/useTheme';
import { describePhoto } from '~/lib/photos/describePhoto';
import type { Photo } from '~/lib/photos/types';
import { Icon } from '~/views/components/Icon';
import { NightTint } from '~/views/components/NightTint';
import { PhotoThumbnail } from '~/views/components/PhotoThumbnail';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

import { SelectionMark } from './SelectionMark';

interface Props {
  photo: Photo;
  isSelecting: boolean;
  isSelected: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export const PhotoTile = ({
  photo,
  isSelecting,
  isSelected,
  onPress,
  onLongPress,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  // The list reuses a tile for other photos, so a flag would outlast its photo.
  const [failedPhotoId, setFailedPhotoId] = useState<string | null>(null);

  const number =
    photo.projectNumber === null ? null : `#${photo.projectNumber}`;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelecting ? isSelected : undefined}
      aria-label={t('Photo, {{description}}', {
        description: describePhoto(photo, language),
      })}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      {failedPhotoId === photo.id ? (
        <Icon name="image-outline" size={32} color="textMuted" />
      ) : (
        <>
          <PhotoThumbnail
            testID="thumbnail"
            photo={photo}
            onError={() => setFailedPhotoId(photo.id)}
          />
          <NightTint />
        </>
      )}
      {(number !== null || photo.note !== '') && (
        <View style={styles.badge}>
          {number !== null && (
            <Text variant="caption" color="onMedia" maxFontScale={1.4}>
              {number}
            </Text>
          )}
          {photo.note !== '' && (
            <Icon name="document-text" size={12} color="onMedia" />
          )}
        </View>
      )}
      {isSelected && <View style={styles.selectedFrame} />}
      {isSelecting && (
        <SelectionMark isSelected={isSelected} style={styles.mark} />
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  tile: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  badge: {
    position: 'absolute',
    bottom: 8,
    left: 8,
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.mediaScrim,
  },
  selectedFrame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  mark: {
    position: 'absolute',
    top: 8,
    right: 8,
    borderColor: colors.onMedia,
    backgroundColor: colors.shadow,
  },
}));
