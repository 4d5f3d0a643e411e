import { yieldToEventLoop } from '~/lib/async/yieldToEventLoop';
import type { PhotoContext } from '~/lib/photos/context';
import { getPhotoPath } from '~/lib/photos/paths';
import type { Photo } from '~/lib/photos/types';
import { estimateReportSizeBytes } from '~/lib/report/photoImage';

// The phone reads a file's size synchronously.
const FILE_COUNT_PER_TASK = 100;

const INDEX_BYTES_PER_PHOTO = 2000;

/** The original files in a ZIP, or a PDF report. */
export type ExportKind = 'archive' | 'report';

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

/** Returns the project that all of the plan's photos share, or null. */
export function getCommonProjectName({ photos }: ExportPlan): string | null {
  const projectName = photos[0]?.projectName ?? null;
  return photos.every(photo => photo.projectName === projectName)
    ? projectName
    : null;
}

export function estimateSizeBytes(plan: ExportPlan, kind: ExportKind): number {
  return kind === 'report'
    ? estimateReportSizeBytes(plan.photos, plan.photoSizeBytes)
    : plan.photoSizeBytes + plan.photos.length * INDEX_BYTES_PER_PHOTO;
}

/** The archiver cannot rename entries, so renamed copies exist beside the archive. For a report the factor is a margin. */
export function getRequiredSpaceBytes(
  plan: ExportPlan,
  kind: ExportKind,
): number {
  return 2 * estimateSizeBytes(plan, kind);
}
