import type { FilePath } from '~/services/files';

import type { PhotoContext } from './context';
import { addExifTags } from './exif';
import {
  getPhotoPath,
  getThumbnailPath,
  PARTIAL_SUFFIX,
  PHOTO_EXTENSION,
} from './paths';
import { buildStampLines, type StampFormat } from './stampLines';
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

/** Writes the file, the thumbnail and then the row. A failure removes what was written. */
export async function savePhoto(
  { files, repository, loadRenderer }: PhotoContext,
  { id, capturePath }: { id: string; capturePath: FilePath },
  options: CaptureOptions,
): Promise<Photo> {
  const { snapshot, stampFormat, zoom, cropFactor, nightMode } = options;
  const renderer = await loadRenderer();
  const captureBytes = await files.readBytes(capturePath);

  const projectNumber =
    snapshot.projectName === null
      ? null
      : await repository.reserveProjectNumber(snapshot.projectName);
  const record: CaptureRecord = { ...snapshot, projectNumber, zoom, nightMode };

  await options.waitUntilIdle?.();
  const { jpegBytes, thumbnailBytes, width, height } = renderer.renderPhoto(
    captureBytes,
    { cropFactor, nightMode, stampLines: buildStampLines(record, stampFormat) },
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
    await Promise.allSettled(
      [thumbnailPath, photoPath, partialPath].map(path =>
        files.deleteFile(path),
      ),
    );
    throw error;
  }
}
