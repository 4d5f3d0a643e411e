import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { PhotoContext } from '~/lib/photos/context';
import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';

// The phone reads a file's size synchronously.
const FILE_COUNT_PER_TASK = 100;

const INDEX_BYTES_PER_PHOTO = 10_000;

export interface ExportPlan {
  /** The photos whose file exists, oldest first. */
  photos: Photo[];
  missingPhotos: Photo[];
  photoSizeBytes: number;
}

export async function planExport(
  { files, repository }: Pick<PhotoContext, 'files' | 'repository'>,
  photoIds: readonly string[],
): Promise<ExportPlan> {
  const plan: ExportPlan = { photos: [], missingPhotos: [], photoSizeBytes: 0 };
  const photos = await repository.listPhotosById(photoIds);

  for (const [index, photo] of photos.entries()) {
    if ((index + 1) % FILE_COUNT_PER_TASK === 0) await yieldToEventLoop();

    const fileInfo = await files.getInfo(getPhotoPath(photo.fileName));
    if (fileInfo === null) {
      plan.missingPhotos.push(photo);
    } else {
      plan.photos.push(photo);
      plan.photoSizeBytes += fileInfo.sizeBytes;
    }
  }
  return plan;
}

/** The archiver cannot rename entries, so the renamed copies and the archive exist at the same time. */
export function getRequiredSpaceBytes(plan: ExportPlan): number {
  return 2 * (plan.photoSizeBytes + plan.photos.length * INDEX_BYTES_PER_PHOTO);
}
