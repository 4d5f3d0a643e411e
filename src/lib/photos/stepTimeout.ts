import { awaitWithTimeout, TimeoutError } from '~/lib/async/timeout';
import type { FileService } from '~/services/files';

const STEP_TIMEOUT_MS = 15_000;
const GRACE_PERIOD_MS = 5000;

/**
 * Rejects if one step of taking or saving a photo hangs. When a suspended app resumes, an overdue timer can fire
 * before the step's result is delivered, so a grace period follows the timeout.
 */
export async function awaitStep<Result>(
  step: Promise<Result>,
  stepName: string,
): Promise<Result> {
  try {
    return await awaitWithTimeout(step, stepName, STEP_TIMEOUT_MS / 1000);
  } catch (error) {
    if (!(error instanceof TimeoutError)) throw error;
    return awaitWithTimeout(
      step,
      `overdue ${stepName}`,
      GRACE_PERIOD_MS / 1000,
    );
  }
}

/** The file calls of the photo store, each of which settles, so that none can block its queue. */
export function addFileTimeouts(files: FileService) {
  return {
    getInfo: path => awaitStep(files.getInfo(path), 'getInfo'),
    listNames: path => awaitStep(files.listNames(path), 'listNames'),
    readBytes: path => awaitStep(files.readBytes(path), 'readBytes'),
    readText: path => awaitStep(files.readText(path), 'readText'),
    writeFile: (path, content) =>
      awaitStep(files.writeFile(path, content), 'writeFile'),
    moveFile: (source, destination) =>
      awaitStep(files.moveFile(source, destination), 'moveFile'),
    moveExternalFile: (uri, destination) =>
      awaitStep(files.moveExternalFile(uri, destination), 'moveExternalFile'),
    deleteFile: path => awaitStep(files.deleteFile(path), 'deleteFile'),
    deleteDirectory: path =>
      awaitStep(files.deleteDirectory(path), 'deleteDirectory'),
  } satisfies Partial<FileService>;
}

export type PhotoFiles = ReturnType<typeof addFileTimeouts>;
