import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { isDiskFullError } from '~/lib/storage/diskFull';
import type { FilePath } from '~/services/files';

import { buildPhotoFileName } from './fileNames';
import { prepareShareDirectory, type ShareServices } from './shareDirectory';

/** Returns the file to share: a copy under a readable name, or the original if the disk has no space for one. */
export async function stagePhoto(
  services: ShareServices,
  photo: Photo,
): Promise<FilePath> {
  const { files } = services;
  const photoPath = getPhotoPath(photo.fileName);
  const directory = await prepareShareDirectory(services);
  const copyPath: FilePath = `${directory}/${buildPhotoFileName(photo)}`;

  try {
    await files.copyFile(photoPath, copyPath);
    return copyPath;
  } catch (error) {
    await files.deleteDirectory(directory);
    if (isDiskFullError(error)) return photoPath;
    throw error;
  }
}
