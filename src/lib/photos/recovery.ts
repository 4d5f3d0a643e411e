import { TimeoutError } from '~/lib/async/timeout';
import { isDiskFullError } from '~/lib/storage/diskFull';

import type { PhotoContext } from './context';
import { finishDeletion } from './deletePhoto';
import { readCaptureRecord } from './exif';
import {
  DELETED_SUFFIX,
  getPhotoPath,
  getThumbnailPath,
  PARTIAL_SUFFIX,
  PHOTO_EXTENSION,
} from './paths';
import {
  claimPendingCapture,
  deletePendingCapture,
  getPendingCaptureId,
  readPendingCapture,
  releasePendingCapture,
} from './pendingCapture';
import { savePhoto } from './savePhoto';
import type { CaptureRecord } from './types';

const EMPTY_RECORD: Omit<CaptureRecord, 'takenAt' | 'utcOffsetMinutes'> = {
  isLocalTimeStamped: false,
  isGmtStamped: false,
  lat: null,
  lon: null,
  accuracyM: null,
  altM: null,
  headingDeg: null,
  northReference: null,
  placeName: null,
  projectName: null,
  projectNumber: null,
  zoom: 1,
  nightMode: false,
};

export interface RecoveryResult {
  restoredCount: number;
  /** Files that could not be handled. A stamped one stays as it is until the next start. */
  failedCount: number;
}

async function restorePhoto(
  { files, clock, repository, loadRenderer }: PhotoContext,
  fileName: string,
): Promise<void> {
  const path = getPhotoPath(fileName);
  const jpegBytes = await files.readBytes(path);
  const fileInfo = await files.getInfo(path);
  const fileTimeMs = fileInfo?.modifiedAtMs ?? clock.getTimeMs();

  const renderer = await loadRenderer();
  const { thumbnailBytes, ...size } = renderer.summarizePhoto(jpegBytes);
  await files.writeFile(getThumbnailPath(fileName), thumbnailBytes);

  await repository.insertPhoto({
    ...EMPTY_RECORD,
    takenAt: new Date(fileTimeMs).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(fileTimeMs),
    ...readCaptureRecord(jpegBytes),
    ...size,
    id: fileName.slice(0, -PHOTO_EXTENSION.length),
    fileName,
    note: '',
  });
}

/** Stamps the captures that were still queued, oldest first, and removes their unstamped files. */
async function savePendingCaptures(
  context: PhotoContext,
  ids: ReadonlySet<string>,
  result: RecoveryResult,
): Promise<void> {
  const { files } = context;
  const captures = [];
  for (const id of ids) {
    const isStamped = await files.getInfo(getPhotoPath(id + PHOTO_EXTENSION));
    const capture = isStamped
      ? null
      : await readPendingCapture(files, id).catch(() => null);
    if (capture) {
      captures.push({ id, capture });
      continue;
    }
    if (!isStamped) result.failedCount++;
    await deletePendingCapture(files, id);
  }
  captures.sort(
    (a, b) =>
      Date.parse(a.capture.record.takenAt) -
      Date.parse(b.capture.record.takenAt),
  );

  for (const { id, capture } of captures) {
    try {
      await claimPendingCapture(files, id);
      await savePhoto(context, id, capture);
      result.restoredCount++;
    } catch (error) {
      result.failedCount++;
      if (isDiskFullError(error) || error instanceof TimeoutError) {
        // A capture whose claim failed has nothing to release.
        await releasePendingCapture(files, id).catch(() => undefined);
        continue;
      }
    }
    await deletePendingCapture(files, id);
  }
}

/** Settles what a kill interrupted. When nothing was, it costs one directory listing and one query. */
export async function recoverPhotos(
  context: PhotoContext,
  queuedCaptureIds: ReadonlySet<string>,
): Promise<RecoveryResult> {
  const { files, repository } = context;
  const namesWithRow = new Set(await repository.listFileNames());
  const result = { restoredCount: 0, failedCount: 0 };
  const pendingIds = new Set<string>();

  for (const name of await files.listNames('photos')) {
    if (namesWithRow.has(name)) continue;

    const pendingId = getPendingCaptureId(name);
    try {
      if (pendingId !== null) {
        if (!queuedCaptureIds.has(pendingId)) pendingIds.add(pendingId);
      } else if (name.endsWith(PARTIAL_SUFFIX)) {
        await files.deleteFile(getPhotoPath(name));
      } else if (name.endsWith(DELETED_SUFFIX)) {
        await finishDeletion(context, name.slice(0, -DELETED_SUFFIX.length));
      } else if (name.endsWith(PHOTO_EXTENSION)) {
        await restorePhoto(context, name);
        result.restoredCount++;
      }
    } catch {
      result.failedCount++;
    }
  }
  await savePendingCaptures(context, pendingIds, result);
  return result;
}
