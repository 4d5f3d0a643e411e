import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useSavingCount } from '~/hooks/data/captures';
import { useLatestPhoto } from '~/hooks/data/photos';
import { useAppNavigation } from '~/hooks/useAppNavigation';
import { createThemedStyles, useTheme } from '~/hooks/useTheme';
import { Icon } from '~/views/components/Icon';
import { NightTint } from '~/views/components/NightTint';
import { PhotoThumbnail } from '~/views/components/PhotoThumbnail';
import { Text } from '~/views/components/Text';
import { Touchable } from '~/views/components/Touchable';

const THUMBNAIL_SIZE = 52;
const BADGE_SIZE = 20;

/** Shows the latest photo, and how many are still being saved. */
export const GalleryButton = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { data: photo } = useLatestPhoto();
  const savingCount = useSavingCount();
  const isSaving = savingCount > 0;

  return (
    <Touchable
      aria-label={t('Open gallery')}
      aria-busy={isSaving}
      onPress={() => navigation.navigate('Gallery')}
    >
      <View style={styles.thumbnail}>
        {photo ? (
          <View testID="latest-thumbnail" style={styles.photo}>
            <PhotoThumbnail photo={photo} />
            <NightTint />
          </View>
        ) : (
          !isSaving && <Icon name="images-outline" color="onMedia" />
        )}
        {isSaving && (
          <View testID="saving-indicator" style={styles.saving}>
            <ActivityIndicator color={colors.onMedia} />
          </View>
        )}
      </View>
      {savingCount > 1 && (
        <View style={styles.badge}>
          <Text
            variant="caption"
            weight="semibold"
            color="onMediaAccent"
            maxFontScale={1}
          >
            {savingCount}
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
    borderWidth: 1,
    borderColor: colors.chipOutline,
    backgroundColor: colors.mediaSurface,
  },
  photo: { position: 'absolute', inset: 0 },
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
