import { getPhotoPath, getThumbnailPath } from '~/lib/photos/paths';
import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import type { FileService } from '~/services/files';
import type { SqlDatabase } from '~/services/storage';
import { MINUTE_MS } from '~/util/time';

import { buildPhoto } from './photos';
import { START_TIME } from './storedState';

/** Returns photos with the ids "0", "1" and so on, each `intervalMs` older than the one before. */
export function buildPhotoSeries(
  photoCount: number,
  overrides: Partial<Photo> = {},
  intervalMs = MINUTE_MS,
): Photo[] {
  return Array.from({ length: photoCount }, (_, index) =>
    buildPhoto(String(index), {
      takenAt: new Date(
        Date.parse(START_TIME) - index * intervalMs,
      ).toISOString(),
      ...overrides,
    }),
  );
}

/** Stores each photo's row and files. Without `jpegBytes`, a photo's file holds the text "JPEG" and its id. */
export async function storePhotos(
  { database, files }: { database: SqlDatabase; files: FileService },
  photos: Photo[],
  jpegBytes?: Uint8Array,
): Promise<void> {
  const repository = createPhotoRepository(database);
  for (const photo of photos) {
    await files.writeFile(
      getPhotoPath(photo.fileName),
      jpegBytes ?? `JPEG ${photo.id}`,
    );
    await files.writeFile(getThumbnailPath(photo.fileName), 'thumbnail');
    await repository.insertPhoto(photo);
  }
}
