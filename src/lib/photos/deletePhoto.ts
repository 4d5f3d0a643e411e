import { deleteSharesOfPhoto } from '~/lib/export/shareDirectory';
import { isDiskFullError } from '~/lib/storage/diskFull';

import type { PhotoContext } from './context';
import { DELETED_SUFFIX, getPhotoPath, getThumbnailPath } from './paths';

async function deleteFiles({ files }: PhotoContext, fileName: string) {
  await files.deleteFile(getThumbnailPath(fileName));
  await files.deleteFile(getPhotoPath(fileName + DELETED_SUFFIX));
}

/** Completes a deletion whose file is already marked. It can be repeated. */
export async function finishDeletion(
  context: PhotoContext,
  fileName: string,
): Promise<void> {
  await context.repository.deleteRow(fileName);
  await deleteFiles(context, fileName);
}

/**
 * Marks the file by renaming it, then removes the row and the files. After a kill, the mark tells recovery to finish
 * the deletion; without it, a file with no row would be added back.
 */
export async function deletePhoto(
  context: PhotoContext,
  fileName: string,
): Promise<void> {
  const { files, repository } = context;
  const photoPath = getPhotoPath(fileName);
  const markedPath = getPhotoPath(fileName + DELETED_SUFFIX);

  await deleteSharesOfPhoto(files, fileName);

  const hasFile = (await files.getInfo(photoPath)) !== null;
  if (hasFile) await files.moveFile(photoPath, markedPath);

  try {
    await repository.deleteRow(fileName);
  } catch (error) {
    if (!isDiskFullError(error)) {
      if (hasFile) await files.moveFile(markedPath, photoPath);
      throw error;
    }
    // SQLite needs space even to delete. Emptying the file frees some and keeps the mark.
    await files.writeFile(markedPath, '');
    await repository.deleteRow(fileName);
  }
  await deleteFiles(context, fileName);
}
