import { logError } from '~/lib/diagnostics/logError';

import type { PhotoContext } from './context';
import { addExifTags } from './exif';
import {
  getPhotoPath,
  getThumbnailPath,
  PARTIAL_SUFFIX,
  PHOTO_EXTENSION,
} from './paths';
import { getCaptureImagePath, type CaptureData } from './pendingCapture';
import { renderPhoto } from './renderer';
import { addProjectNumber } from './stampLines';
import type { CaptureRecord, Photo } from './types';

/** Returns the row of a photo that has not been moved or annotated. */
export function createPhoto(
  id: string,
  record: CaptureRecord,
  image: Pick<Photo, 'width' | 'height' | 'stampHeight'>,
): Photo {
  return {
    ...record,
    ...image,
    id,
    fileName: id + PHOTO_EXTENSION,
    stampedProjectName: record.projectName,
    stampedProjectNumber: record.projectNumber,
    note: '',
  };
}

/** Stamps a pending capture, and writes the file, the thumbnail and then the row. A failure removes what was written. */
export async function savePhoto(
  { files, imaging, repository }: PhotoContext,
  id: string,
  { record, stampLines, cropFactor }: CaptureData,
): Promise<Photo> {
  const { jpegBytes, thumbnailBytes, ...image } = await imaging.runOperation(
    renderPhoto,
    {
      captureBytes: await files.readBytes(getCaptureImagePath(id)),
      cropFactor,
      nightMode: record.nightMode,
      stamp: {
        lines: addProjectNumber(stampLines, record),
        headingDeg: record.headingDeg,
      },
    },
  );

  const photo = createPhoto(id, record, image);
  const partialPath = getPhotoPath(photo.fileName + PARTIAL_SUFFIX);
  const photoPath = getPhotoPath(photo.fileName);
  const thumbnailPath = getThumbnailPath(photo.fileName);

  try {
    // The rename is atomic, so a file under its final name is always complete.
    await files.writeFile(partialPath, addExifTags(jpegBytes, record, image));
    await files.moveFile(partialPath, photoPath);
    await files.writeFile(thumbnailPath, thumbnailBytes);
    await repository.insertPhoto(photo);
    return photo;
  } catch (error) {
    await Promise.all(
      [thumbnailPath, photoPath, partialPath].map(path =>
        files.deleteFile(path),
      ),
    ).catch(deleteError => logError('deleteUnsavedPhoto', deleteError));
    throw error;
  }
}
