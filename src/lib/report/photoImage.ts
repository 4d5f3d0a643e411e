import { getPhotoPath } from '~/lib/photos/paths';
import type { ImageSize, Photo } from '~/lib/photos/types';
import { scaleSize } from '~/lib/photos/zoom';
import type { Services } from '~/services';

/** About 280 dpi on the page. */
const MAX_LONG_EDGE_PX = 1200;

/** Keeps 80 photos and their text under 20 MB. */
const MAX_IMAGE_SIZE_BYTES = 225_000;
const JPEG_QUALITIES = [80, 70, 60, 50, 40, 30, 20];

/** The bytes per pixel of a report's image, over those of the stored photo. */
const BYTES_PER_PIXEL_RATIO = 0.8;
const FONT_SIZE_BYTES = 20_000;
const TEXT_SIZE_BYTES_PER_PHOTO = 2000;

const getScale = ({ width, height }: ImageSize) =>
  Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));

/** Returns the photo as a JPEG for the report, in the best quality that fits its share of the file. */
export async function encodeReportImage(
  { files, imageResizer }: Pick<Services, 'files' | 'imageResizer'>,
  photo: Photo,
): Promise<Uint8Array> {
  const image = await imageResizer.resizeImage(
    files.getUri(getPhotoPath(photo.fileName)),
    scaleSize(photo, getScale(photo)),
  );

  try {
    let jpegBytes: Uint8Array = new Uint8Array();
    for (const quality of JPEG_QUALITIES) {
      jpegBytes = await image.encodeJpeg(quality);
      if (jpegBytes.length <= MAX_IMAGE_SIZE_BYTES) break;
    }
    return jpegBytes;
  } finally {
    image.dispose();
  }
}

/** `photoSizeBytes` is the total size of the stored files. */
export function estimateReportSizeBytes(
  photos: readonly Photo[],
  photoSizeBytes: number,
): number {
  const meanSizeBytes = photoSizeBytes / photos.length;

  return photos.reduce((total, photo) => {
    const imageSizeBytes =
      meanSizeBytes * getScale(photo) ** 2 * BYTES_PER_PIXEL_RATIO;
    return (
      total +
      Math.min(imageSizeBytes, MAX_IMAGE_SIZE_BYTES) +
      TEXT_SIZE_BYTES_PER_PHOTO
    );
  }, FONT_SIZE_BYTES);
}
