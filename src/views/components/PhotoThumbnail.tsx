import type { ImageProps } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { getThumbnailPath } from '~/lib/photos/paths';
import { getStampHeightShare } from '~/lib/photos/stampHeight';
import type { Photo } from '~/lib/photos/types';

import { PhotoImage } from './PhotoImage';

/** Scales the image so that the largest square above its stamp fills the parent. */
function getCroppedSize(photo: Photo) {
  const { width, height } = photo;
  const side = Math.min(width, height * (1 - getStampHeightShare(photo)));
  return {
    width: `${(100 * width) / side}%`,
    height: `${(100 * height) / side}%`,
  } as const;
}

/** Fills a square parent with the photo, cropped above its stamp. It is decorative: the parent carries the label. */
export const PhotoThumbnail = ({
  photo,
  ...props
}: { photo: Photo } & ImageProps) => (
  <View style={styles.frame}>
    <PhotoImage
      path={getThumbnailPath(photo.fileName)}
      style={getCroppedSize(photo)}
      {...props}
    />
  </View>
);

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    overflow: 'hidden',
  },
});
