import { getPhotoPath } from '~/lib/photos/paths';
import type { ImageSize, Photo } from '~/lib/photos/types';
import { scaleSize } from '~/lib/photos/zoom';
import type { Services } from '~/services';

/** About 280 dpi on the page. */
const MAX_LONG_EDGE_PX = 1200;

/** This many images of the largest size keep a report under 20 MB. */
const BUDGET_PHOTO_COUNT = 80;
const MAX_IMAGE_SIZE_BYTES = 225_000;

/** A lower limit would blur the stamp, so the file grows instead. */
const MIN_IMAGE_LIMIT_BYTES = 100_000;

const JPEG_QUALITIES = [80, 70, 60, 50, 40, 30, 20];

/** The bytes per pixel of a report's image, over those of the stored photo. */
const BYTES_PER_PIXEL_RATIO = 0.8;
const FONT_SIZE_BYTES = 20_000;
const TEXT_SIZE_BYTES_PER_PHOTO = 2000;

/** Approximates what Inter lacks, without loading it: all but Latin, Greek, Cyrillic and common symbols. */
const RASTERIZED_CHARACTER = /[\u0530-\u1DFF\u2300-\uFFFF]/;
const SIZE_BYTES_PER_RASTERIZED_CHARACTER = 250;

const getScale = ({ width, height }: ImageSize) =>
  Math.min(1, MAX_LONG_EDGE_PX / Math.max(width, height));

/** Returns each photo's share of the file, after the text that is drawn as images has taken `rasterizedTextBytes`. */
export function getImageLimitBytes(
  photoCount: number,
  rasterizedTextBytes: number,
): number {
  const budgetBytes =
    Math.max(photoCount, BUDGET_PHOTO_COUNT) * MAX_IMAGE_SIZE_BYTES;
  const shareBytes = (budgetBytes - rasterizedTextBytes) / photoCount;
  return Math.min(
    MAX_IMAGE_SIZE_BYTES,
    Math.max(MIN_IMAGE_LIMIT_BYTES, shareBytes),
  );
}

/** Returns the photo as a JPEG for the report, in the best quality that fits `limitBytes`. */
export async function encodeReportImage(
  { files, imageResizer }: Pick<Services, 'files' | 'imageResizer'>,
  photo: Photo,
  limitBytes: number,
): Promise<Uint8Array> {
  const image = await imageResizer.resizeImage(
    files.getUri(getPhotoPath(photo.fileName)),
    scaleSize(photo, getScale(photo)),
  );

  try {
    let jpegBytes: Uint8Array = new Uint8Array();
    for (const quality of JPEG_QUALITIES) {
      jpegBytes = await image.encodeJpeg(quality);
      if (jpegBytes.length <= limitBytes) break;
    }
    return jpegBytes;
  } finally {
    image.dispose();
  }
}

function estimateRasterizedTextBytes(photos: readonly Photo[]): number {
  const characterCount = photos
    .flatMap(({ note, placeName }) => [note, placeName ?? ''])
    .filter(text => RASTERIZED_CHARACTER.test(text))
    .reduce((total, text) => total + text.length, 0);
  return characterCount * SIZE_BYTES_PER_RASTERIZED_CHARACTER;
}

/** `photoSizeBytes` is the total size of the stored files. */
export function estimateReportSizeBytes(
  photos: readonly Photo[],
  photoSizeBytes: number,
): number {
  const meanSizeBytes = photoSizeBytes / photos.length;
  const rasterizedTextBytes = estimateRasterizedTextBytes(photos);
  const limitBytes = getImageLimitBytes(photos.length, rasterizedTextBytes);

  return photos.reduce((total, photo) => {
    const imageSizeBytes =
      meanSizeBytes * getScale(photo) ** 2 * BYTES_PER_PIXEL_RATIO;
    return (
      total + Math.min(imageSizeBytes, limitBytes) + TEXT_SIZE_BYTES_PER_PHOTO
    );
  }, FONT_SIZE_BYTES + rasterizedTextBytes);
}
