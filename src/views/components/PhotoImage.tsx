import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useServices } from '~/services/context';
import type { FilePath } from '~/services/files';

/** Fills its parent with a stored image. It is decorative: the parent carries the label. */
export const PhotoImage = ({
  path,
  ...props
}: { path: FilePath } & ImageProps) => {
  const { files } = useServices();

  return (
    <Image
      source={{ uri: files.getUri(path) }}
      recyclingKey={path}
      // A copy in the disk cache would outlive the photo's deletion.
      cachePolicy="memory"
      alt=""
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
};
