import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAppNavigation } from '~/hooks/useAppNavigation';
import { PHOTOS_QUERY_KEY, usePhotoStore } from '~/hooks/usePhotoStore';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { getThumbnailPath } from '~/lib/photos/paths';
import { useServices } from '~/services/context';
import { Icon } from '~/views/components/Icon';
import { NightTint } from '~/views/components/NightTint';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const THUMBNAIL_SIZE = 52;
const BADGE_SIZE = 20;

const useLatestThumbnailUri = () => {
  const { files } = useServices();
  const { repository } = usePhotoStore();

  const { data } = useQuery({
    queryKey: [...PHOTOS_QUERY_KEY, 'latestThumbnailUri'],
    async queryFn() {
      const photo = await repository.getLatestPhoto();
      return photo && files.getUri(getThumbnailPath(photo.fileName));
    },
  });
  return data ?? null;
};

/** Shows the latest photo, and how many are still being saved. */
export const GalleryButton = ({ unsavedCount }: { unsavedCount: number }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const uri = useLatestThumbnailUri();
  const isSaving = unsavedCount > 0;

  return (
    <Touchable
      aria-label={t('Open gallery')}
      aria-busy={isSaving}
      onPress={() => navigation.navigate('Gallery')}
    >
      <View style={styles.thumbnail}>
        {!isSaving && <Icon name="images-outline" color="onMedia" />}
        {uri !== null && (
          <>
            <Image
              testID="latest-thumbnail"
              source={{ uri }}
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
            <NightTint />
          </>
        )}
        {isSaving && (
          <View testID="saving-indicator" style={styles.saving}>
            <ActivityIndicator color={colors.onMedia} />
          </View>
        )}
      </View>
      {unsavedCount > 1 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="semibold"
            color="onMediaAccent"
            maxFontScale={1}
          >
            {unsavedCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.onMedia,
    backgroundColor: colors.mediaSurface,
  },
  saving: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    backgroundColor: colors.mediaScrim,
  },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE / 3,
    right: -BADGE_SIZE / 3,
    minWidth: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: BADGE_SIZE / 2,
    backgroundColor: colors.mediaAccent,
  },
}));
