import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackRoutes } from '~/views/navigation/routes';
import { IconButton } from '~/views/components/IconButton';

import { PhotoDetails } from './PhotoDetails';
import { PhotoPager } from './PhotoPager';
import { PhotoToolbar } from './PhotoToolbar';
import { useCurrentPhoto } from './useCurrentPhoto';

/** Opens from Gallery, which has loaded the photo's page. */
export const PhotoScene = ({
  navigation,
  route,
}: NativeStackScreenProps<StackRoutes, 'Photo'>) => {
  const { t } = useTranslation();
  const { photos, photo, index, totalCount, setIndex } = useCurrentPhoto(
    route.params,
  );
  const [hasDetails, setHasDetails] = useState(true);
  const isEmpty = photo === undefined;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [navigation, isEmpty]);

  useLayoutEffect(() => {
    if (isEmpty) return;
    navigation.setOptions({
      title: t('{{number}} of {{total}}', {
        number: index + 1,
        total: totalCount,
      }),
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
  }, [navigation, t, isEmpty, index, totalCount, hasDetails]);

  if (isEmpty) return null;

  return (
    <>
      <PhotoPager
        photos={photos}
        photo={photo}
        index={index}
        hasArrows={hasDetails}
        onIndexChange={setIndex}
        onTap={() => setHasDetails(!hasDetails)}
      />
      {hasDetails && <PhotoDetails photo={photo} />}
      <PhotoToolbar photo={photo} />
    </>
  );
};
