import { z } from 'zod';

import type { FilePath } from '~/services/files';

import { getPhotoPath } from './paths';
import { stampLineSchema } from './stampLines';
import type { PhotoFiles } from './stepTimeout';
import { captureRecordSchema } from './types';

// Until it is stamped, a capture is two files beside the photos, from which the next start saves it after a kill.
const IMAGE_SUFFIX = '.capture';
const DATA_SUFFIX = '.pending';

const pendingCaptureSchema = z.object({
  /** Its project number is not assigned yet, and the stamp lines lack it too. */
  record: captureRecordSchema,
  stampLines: z.array(stampLineSchema),
  cropFactor: z.number(),
});

/** All that stamping needs besides the image. */
export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

export function getCaptureImagePath(id: string): FilePath {
  return getPhotoPath(id + IMAGE_SUFFIX);
}

/** Returns the photo id if `fileName` is one of a pending capture's files. */
export function getPendingCaptureId(fileName: string): string | null {
  const suffix = [IMAGE_SUFFIX, DATA_SUFFIX].find(candidate =>
    fileName.endsWith(candidate),
  );
  return suffix ? fileName.slice(0, -suffix.length) : null;
}

export async function writePendingCapture(
  files: PhotoFiles,
  { id, imageUri }: { id: string; imageUri: string },
  capture: PendingCapture,
): Promise<void> {
  await files.moveExternalFile(imageUri, getCaptureImagePath(id));
  await files.writeFile(
    getPhotoPath(id + DATA_SUFFIX),
    JSON.stringify(capture),
  );
}

export async function readPendingCapture(
  files: PhotoFiles,
  id: string,
): Promise<PendingCapture> {
  const text = await files.readText(getPhotoPath(id + DATA_SUFFIX));
  return pendingCaptureSchema.parse(JSON.parse(text));
}

/** Without its data, the image is only deleted at the next start. */
export function deleteCaptureData(files: PhotoFiles, id: string) {
  return files.deleteFile(getPhotoPath(id + DATA_SUFFIX));
}

/** Never rejects: a file that stays is deleted at the next start. */
export async function deletePendingCapture(
  files: PhotoFiles,
  id: string,
): Promise<void> {
  await Promise.allSettled([
    deleteCaptureData(files, id),
    files.deleteFile(getCaptureImagePath(id)),
  ]);
}
