import { z } from 'zod';

import { logError } from '~/lib/diagnostics/logError';
import type { FilePath, FileService } from '~/services/files';

import { getPhotoPath } from './paths';
import { stampLineSchema } from './stampLines';
import { captureRecordSchema } from './types';

// Until it is stamped, a capture is two files beside the photos, from which the next start saves it after a kill.
const IMAGE_SUFFIX = '.capture';

/**
 * The data file's suffix, by the number of recoveries that were killed while stamping the capture. The count is in the
 * name because a rename also succeeds on a full disk.
 */
const DATA_SUFFIXES = ['.pending', '.claimed', '.claimed2', '.held'];

const SUFFIXES = [IMAGE_SUFFIX, ...DATA_SUFFIXES];

/** From this count on, the capture itself may be what kills the app, so only the user starts another attempt. */
export const MAX_KILL_COUNT = DATA_SUFFIXES.length - 1;

const captureDataSchema = z.object({
  /** Its project number is not assigned yet, and the stamp lines lack it too. */
  record: captureRecordSchema,
  stampLines: z.array(stampLineSchema),
  cropFactor: z.number(),
});

/** All that stamping needs besides the image. */
export type CaptureData = z.infer<typeof captureDataSchema>;

export function getCaptureImagePath(id: string): FilePath {
  return getPhotoPath(id + IMAGE_SUFFIX);
}

function getCaptureDataPath(id: string, killCount: number): FilePath {
  return getPhotoPath(id + DATA_SUFFIXES[killCount]);
}

/** Returns the photo id if `fileName` is one of a pending capture's files. */
export function getPendingCaptureId(fileName: string): string | null {
  const suffix = SUFFIXES.find(candidate => fileName.endsWith(candidate));
  return suffix ? fileName.slice(0, -suffix.length) : null;
}

/** Returns null if the capture has no data file among `fileNames`. */
export function findKillCount(id: string, fileNames: ReadonlySet<string>) {
  const index = DATA_SUFFIXES.findIndex(suffix => fileNames.has(id + suffix));
  return index === -1 ? null : index;
}

export function writeCaptureData(
  files: FileService,
  id: string,
  data: CaptureData,
): Promise<void> {
  return files.writeFile(getCaptureDataPath(id, 0), JSON.stringify(data));
}

/** Returns null if a kill or a full disk left the file incomplete. A failed read rejects. */
export async function readCaptureData(
  files: FileService,
  id: string,
  killCount: number,
): Promise<CaptureData | null> {
  const text = await files.readText(getCaptureDataPath(id, killCount));
  try {
    return captureDataSchema.parse(JSON.parse(text));
  } catch (error) {
    logError('parseCaptureData', error);
    return null;
  }
}

/** Raises the stored kill count while `saveCapture` runs, so that only a kill leaves it raised. */
export async function countKillDuring<Result>(
  files: FileService,
  { id, killCount }: { id: string; killCount: number },
  saveCapture: () => Promise<Result>,
): Promise<Result> {
  if (killCount === MAX_KILL_COUNT) return saveCapture();

  const path = getCaptureDataPath(id, killCount);
  const raisedPath = getCaptureDataPath(id, killCount + 1);
  await files.moveFile(path, raisedPath);
  try {
    return await saveCapture();
  } catch (error) {
    await files.moveFile(raisedPath, path);
    throw error;
  }
}

/** The image goes first, because recovery saves an image that has no data. */
export async function deletePendingCapture(
  files: FileService,
  id: string,
): Promise<void> {
  for (const suffix of SUFFIXES) {
    await files.deleteFile(getPhotoPath(id + suffix));
  }
}
