import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { isDiskFullError } from '~/lib/storage/diskFull';
import type { FilePath } from '~/services/files';

import { canRevealFileTime, copyPhoto } from './copyPhoto';
import { buildPhotoFileName } from './fileNames';
import { stageShare } from './shareDirectory';
import type { ShareServices } from './types';

/** Returns the file to share: a copy under a readable name, or on a full disk the original, if it hides no time. */
export async function stagePhoto(
  services: ShareServices,
  photo: Photo,
): Promise<FilePath> {
  try {
    return await stageShare(services, [photo], async directory => {
      const path: FilePath = `${directory}/${buildPhotoFileName(photo)}`;
      await copyPhoto(services.files, photo, path);
      return path;
    });
  } catch (error) {
    if (isDiskFullError(error) && canRevealFileTime(photo)) {
      return getPhotoPath(photo.fileName);
    }
    throw error;
  }
}
