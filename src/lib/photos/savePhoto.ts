import { TimeoutError } from '~/lib/async/timeout';

import type { PhotoContext } from './context';
import { addExifTags } from './exif';
import {
  getPhotoPath,
  getThumbnailPath,
  PARTIAL_SUFFIX,
  PHOTO_EXTENSION,
} from './paths';
import { getCaptureImagePath, type PendingCapture } from './pendingCapture';
import { addProjectNumber, type StampFormat } from './stampLines';
import type { CaptureRecord, CaptureSnapshot, Photo } from './types';

export interface CaptureOptions {
  snapshot: CaptureSnapshot;
  stampFormat: StampFormat;
  zoom: number;
  cropFactor: number;
  nightMode: boolean;
  /** Resolves when stamping may block the JavaScript thread. */
  waitUntilIdle?: () => Promise<void>;
}

/** Writes the file, the thumbnail and then the row. A failure other than a timeout removes what was written. */
export async function savePhoto(
  { files, repository, loadRenderer }: PhotoContext,
  id: string,
  capture: PendingCapture,
  waitUntilIdle?: CaptureOptions['waitUntilIdle'],
): Promise<Photo> {
  const renderer = await loadRenderer();
  const captureBytes = await files.readBytes(getCaptureImagePath(id));

  const { projectName, nightMode } = capture.record;
  const projectNumber =
    projectName === null
      ? null
      : await repository.reserveProjectNumber(projectName);
  const record: CaptureRecord = { ...capture.record, projectNumber };

  await waitUntilIdle?.();
  const { jpegBytes, thumbnailBytes, width, height } = renderer.renderPhoto(
    captureBytes,
    {
      cropFactor: capture.cropFactor,
      nightMode,
      stampLines: addProjectNumber(capture.stampLines, record),
    },
  );

  const fileName = id + PHOTO_EXTENSION;
  const photo: Photo = { ...record, id, fileName, width, height, note: '' };
  const partialPath = getPhotoPath(fileName + PARTIAL_SUFFIX);
  const photoPath = getPhotoPath(fileName);
  const thumbnailPath = getThumbnailPath(fileName);

  try {
    // The rename is atomic, so a file under its final name is always complete.
    await files.writeFile(partialPath, addExifTags(jpegBytes, record));
    await files.moveFile(partialPath, photoPath);
    await files.writeFile(thumbnailPath, thumbnailBytes);
    await repository.insertPhoto(photo);
    return photo;
  } catch (error) {
    // A step that timed out can still be applied. If the row is not, recovery adds it at the next start.
    if (error instanceof TimeoutError) throw error;

    await Promise.allSettled(
      [thumbnailPath, photoPath, partialPath].map(path =>
        files.deleteFile(path),
      ),
    );
    throw error;
  }
}
