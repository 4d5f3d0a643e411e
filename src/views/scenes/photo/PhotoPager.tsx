import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { createThemedStyles } from '~/hooks/useTheme';
import type { ImageSize, Photo } from '~/lib/photos/types';
import { MIN_TOUCH_SIZE } from '~/util/theme';
import { IconButton } from '~/views/components/IconButton';

import { PhotoPage } from './PhotoPage';
import { usePagerGesture } from './usePagerGesture';

/** The pager has the height of a portrait photo at full width, where the screen has room for it. */
const PORTRAIT_ASPECT_RATIO = 3 / 4;

interface Props {
  photos: Photo[];
  photo: Photo;
  index: number;
  /** Buttons that turn the page, for those who cannot swipe. */
  hasArrows: boolean;
  onIndexChange: (index: number) => void;
}

/** Mounts only the current photo and its two neighbours. */
export const PhotoPager = ({ photos, hasArrows, ...props }: Props) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useSafeAreaFrame();
  const height = width / PORTRAIT_ASPECT_RATIO;
  const [viewport, setViewport] = useState<ImageSize>({ width, height });
  const { gesture, position, zoom } = usePagerGesture({
    ...props,
    pageCount: photos.length,
    viewport,
  });
  const { index, onIndexChange } = props;
  const firstIndex = Math.max(0, index - 1);

  return (
    <View
      style={[styles.pager, { height }]}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.pages}>
          {photos.slice(firstIndex, index + 2).map((photo, offset) => (
            <PhotoPage
              key={photo.id}
              photo={photo}
              index={firstIndex + offset}
              isCurrent={firstIndex + offset === index}
              width={viewport.width}
              position={position}
              zoom={zoom}
            />
          ))}
        </View>
      </GestureDetector>
      {hasArrows && index > 0 && (
        <IconButton
          icon="chevron-back"
          label={t('Newer photo')}
          color="onMedia"
          isRepeatable
          onPress={() => onIndexChange(index - 1)}
          style={[styles.arrow, styles.leftArrow]}
        />
      )}
      {hasArrows && index < photos.length - 1 && (
        <IconButton
          icon="chevron-forward"
          label={t('Older photo')}
          color="onMedia"
          isRepeatable
          onPress={() => onIndexChange(index + 1)}
          style={[styles.arrow, styles.rightArrow]}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  pager: {
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.mediaBackground,
  },
  pages: { flex: 1 },
  arrow: {
    position: 'absolute',
    top: '50%',
    marginTop: -MIN_TOUCH_SIZE / 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.mediaScrim,
  },
  leftArrow: { left: 4 },
  rightArrow: { right: 4 },
}));
