import type { FilePath } from '~/services/files';

export const PHOTO_EXTENSION = '.jpg';

/** Marks a photo file that is still being written. */
export const PARTIAL_SUFFIX = '.partial';

/** Marks a photo file whose deletion was confirmed and has not finished. */
export const DELETED_SUFFIX = '.deleted';

export function getPhotoPath(fileName: string): FilePath {
  return `photos/${fileName}`;
}

export function getThumbnailPath(fileName: string): FilePath {
  return `thumbnails/${fileName}`;
}
