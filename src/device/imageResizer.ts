import type { Image } from 'react-native-nitro-image';

import type { ImageResizerService } from '~/services/imageResizer';

const loadImageLibrary = (): typeof import('react-native-nitro-image') =>
  require('react-native-nitro-image');

/** Disposes of `image`: a 12 MP bitmap holds 48 MB, too much to leave to the garbage collector. */
async function replaceImage(image: Image, width: number, height: number) {
  try {
    return await image.resizeAsync(width, height);
  } finally {
    image.dispose();
  }
}

export const imageResizerService: ImageResizerService = {
  async resizeImage(uri, { width, height }) {
    let image = await loadImageLibrary().Images.loadFromFileAsync(uri);
    // Android's bilinear filter skips pixels beyond a factor of 2, which draws moiré on brickwork.
    if (image.width > 2 * width) {
      image = await replaceImage(image, 2 * width, 2 * height);
    }
    // At an equal size, Android returns the same bitmap, which the disposal would recycle.
    if (image.width !== width) image = await replaceImage(image, width, height);

    return {
      async encodeJpeg(quality) {
        const { buffer } = await image.toEncodedImageDataAsync('jpg', quality);
        return new Uint8Array(buffer);
      },
      dispose: () => image.dispose(),
    };
  },
};
