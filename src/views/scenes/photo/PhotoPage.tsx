import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsPhotoFileMissing } from '~/hooks/data/photos';
import { createThemedStyles } from '~/hooks/useTheme';
import { getPhotoPath, getThumbnailPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { Icon } from '~/views/components/Icon';
import { NightTint } from '~/views/components/NightTint';
import { PhotoImage } from '~/views/components/PhotoImage';
import { Text } from '~/views/components/Text';

import { NO_ZOOM, type Zoom } from './zoomGeometry';

const PAGE_GAP = 16;

interface Props {
  photo: Photo;
  index: number;
  isCurrent: boolean;
  width: number;
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

export const PhotoPage = ({
  photo,
  index,
  isCurrent,
  width,
  position,
  zoom,
}: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMissing = useIsPhotoFileMissing(photo);
  const [hasDecodeFailed, setHasDecodeFailed] = useState(false);

  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * (width + PAGE_GAP) }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : NO_ZOOM;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Animated.View aria-hidden={!isCurrent} style={[styles.page, pageStyle]}>
      {isMissing || hasDecodeFailed ? (
        <View style={styles.failure}>
          <Icon name="image-outline" size={48} color="onMedia" />
          <Text
            variant="title"
            color="onMedia"
            align="center"
            maxFontScale={1.4}
          >
            {isMissing
              ? t('This photo’s file is missing')
              : t('This photo cannot be shown')}
          </Text>
          <Text
            variant="secondary"
            color="onMedia"
            align="center"
            maxFontScale={1.4}
          >
            {t('Your phone’s photo library may still have a copy.')}
          </Text>
        </View>
      ) : (
        <>
          <Animated.View
            accessible
            role="img"
            aria-label={t('Stamped photo')}
            style={[StyleSheet.absoluteFill, zoomStyle]}
          >
            <PhotoImage
              path={getThumbnailPath(photo.fileName)}
              contentFit="contain"
            />
            {/* Only the current photo is decoded in full, which keeps the stamp sharp when zoomed. */}
            {isCurrent && (
              <PhotoImage
                testID="full-image"
                path={getPhotoPath(photo.fileName)}
                contentFit="contain"
                allowDownscaling={false}
                cachePolicy="none"
                onError={() => setHasDecodeFailed(true)}
              />
            )}
          </Animated.View>
          <NightTint />
        </>
      )}
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  // The night tint needs an opaque backdrop to blend with.
  page: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  failure: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 56,
  },
}));
