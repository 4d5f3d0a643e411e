import { z } from 'zod';

import type { FilePath } from '~/services/files';

import { getPhotoPath } from './paths';
import { stampLineSchema } from './stampLines';
import type { PhotoFiles } from './stepTimeout';
import { captureRecordSchema } from './types';

// Until it is stamped, a capture is two files beside the photos, from which the next start saves it after a kill.
const IMAGE_SUFFIX = '.capture';
const DATA_SUFFIX = '.pending';
// The data's name while recovery stamps the capture.
const CLAIMED_SUFFIX = '.claimed';
const SUFFIXES = [DATA_SUFFIX, IMAGE_SUFFIX, CLAIMED_SUFFIX];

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
  const suffix = SUFFIXES.find(candidate => fileName.endsWith(candidate));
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

/** The next start deletes a claimed capture, so one whose stamping kills the app does so only once. */
export function claimPendingCapture(files: PhotoFiles, id: string) {
  return files.moveFile(
    getPhotoPath(id + DATA_SUFFIX),
    getPhotoPath(id + CLAIMED_SUFFIX),
  );
}

/** Lets the next start try again. A rename also succeeds on a full disk. */
export function releasePendingCapture(files: PhotoFiles, id: string) {
  return files.moveFile(
    getPhotoPath(id + CLAIMED_SUFFIX),
    getPhotoPath(id + DATA_SUFFIX),
  );
}

/** Never rejects: a file that stays is deleted at the next start. */
export async function deletePendingCapture(
  files: PhotoFiles,
  id: string,
): Promise<void> {
  await Promise.allSettled(
    SUFFIXES.map(suffix => files.deleteFile(getPhotoPath(id + suffix))),
  );
}
