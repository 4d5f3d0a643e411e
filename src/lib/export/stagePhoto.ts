import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { isDiskFullError } from '~/lib/storage/diskFull';
import type { FilePath } from '~/services/files';

import { canRevealFileTime, copyPhoto } from './copyPhoto';
import { buildPhotoFileName } from './fileNames';
import { prepareShareDirectory, type ShareServices } from './shareDirectory';

/** Returns the file to share: a copy under a readable name, or on a full disk the original, if it hides no time. */
export async function stagePhoto(
  services: ShareServices,
  photo: Photo,
): Promise<FilePath> {
  const { files } = services;
  const directory = await prepareShareDirectory(services);
  const copyPath: FilePath = `${directory}/${buildPhotoFileName(photo)}`;

  try {
    await copyPhoto(files, photo, copyPath);
    return copyPath;
  } catch (error) {
    await files.deleteDirectory(directory);
    if (isDiskFullError(error) && canRevealFileTime(photo)) {
      return getPhotoPath(photo.fileName);
    }
    throw error;
  }
}
