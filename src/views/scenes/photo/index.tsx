import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLanguage } from '~/hooks/useFormatters';
import { createThemedStyles, PaletteContext } from '~/hooks/useTheme';
import { MAX_BAR_FONT_SCALE } from '~/views/components/Header';
import { IconButton } from '~/views/components/IconButton';
import { Text } from '~/views/components/Text';
import type { StackRoutes } from '~/views/navigation/routes';

import { formatPhotoTitle } from './formatPhotoTitle';
import { PhotoDetails } from './PhotoDetails';
import { PhotoNote } from './PhotoNote';
import { PhotoPager } from './PhotoPager';
import { PhotoToolbar } from './PhotoToolbar';
import { useCurrentPhoto } from './useCurrentPhoto';

const PhotoTitle = ({ title, counter }: { title: string; counter: string }) => (
  <>
    {/* The middle is cut, because a project's number is at the end. */}
    <Text
      variant="title"
      role="heading"
      align="center"
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontScale={MAX_BAR_FONT_SCALE}
    >
      {title}
    </Text>
    <Text variant="caption" color="textMuted" align="center" maxFontScale={1}>
      {counter}
    </Text>
  </>
);

/** Opens from Gallery, which has loaded the photo's page. */
export const PhotoScene = ({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'Photo'>) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { photos, photo, index, totalCount, setIndex } = useCurrentPhoto(
    route.params,
  );
  const [hasDetails, setHasDetails] = useState(false);
  const isEmpty = photo === undefined;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [navigation, isEmpty]);

  useLayoutEffect(() => {
    if (photo === undefined) return;
    navigation.setOptions({
      headerTitle: () => (
        <PhotoTitle
          title={formatPhotoTitle(photo, language)}
          counter={t('{{number}} of {{total}}', {
            number: index + 1,
            total: totalCount,
          })}
        />
      ),
      headerRight: () => (
        <IconButton
          icon={
            hasDetails ? 'information-circle' : 'information-circle-outline'
          }
          label={hasDetails ? t('Hide details') : t('Show details')}
          color="onPrimary"
          onPress={() => setHasDetails(!hasDetails)}
        />
      ),
      // From iOS 26 a swipe anywhere goes back by default, which would take the swipe to the newer photo.
      fullScreenGestureEnabled: false,
    });
  }, [navigation, t, language, photo, index, totalCount, hasDetails]);

  if (isEmpty) return <View style={styles.scene} />;

  const editNote = () =>
    navigation.navigate('PhotoNoteEditor', {
      photoId: photo.id,
      projectName: route.params.projectName,
    });

  return (
    <PaletteContext value="media">
      <View style={styles.scene}>
        <PhotoPager
          photos={photos}
          photo={photo}
          index={index}
          hasArrows={hasDetails}
          onIndexChange={setIndex}
        />
        {hasDetails ? (
          <PhotoDetails photo={photo} />
        ) : (
          <PhotoNote note={photo.note} onPress={editNote} />
        )}
      </View>
      <PhotoToolbar photo={photo} />
    </PaletteContext>
  );
};

const useStyles = createThemedStyles(colors => ({
  scene: {
    flex: 1,
    justifyContent: 'space-between',
    paddingTop: 4,
    backgroundColor: colors.mediaBackground,
  },
}));
