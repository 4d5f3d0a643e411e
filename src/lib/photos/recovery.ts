import { logError } from '~/lib/diagnostics/logError';
import type { FilePath } from '~/services/files';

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
  deletePendingCapture,
  findKillCount,
  getCaptureImagePath,
  getPendingCaptureId,
  readCaptureData,
  type CaptureData,
} from './pendingCapture';
import { summarizePhoto } from './renderer';
import { createPhoto } from './savePhoto';
import type { CaptureRecord } from './types';

/** A capture that an earlier process stored and did not stamp. */
export interface RecoveredCapture {
  id: string;
  data: CaptureData;
  /** null if it has no data file. */
  killCount: number | null;
}

/** Returns a record that claims nothing, and takes the gallery's time from the file. */
async function createEmptyRecord(
  { files, clock }: PhotoContext,
  path: FilePath,
): Promise<CaptureRecord> {
  const timeMs = (await files.getInfo(path))?.modifiedAtMs ?? clock.getTimeMs();

  return {
    takenAt: new Date(timeMs).toISOString(),
    utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs),
    isLocalTimeStamped: false,
    isGmtStamped: false,
    lat: null,
    lon: null,
    accuracyM: null,
    altM: null,
    headingDeg: null,
    northReference: null,
    headingAccuracyDeg: null,
    elevationDeg: null,
    placeName: null,
    projectName: null,
    projectNumber: null,
    zoom: 1,
    nightMode: false,
  };
}

async function restorePhoto(context: PhotoContext, fileName: string) {
  const { files, imaging, repository } = context;
  const path = getPhotoPath(fileName);
  const jpegBytes = await files.readBytes(path);
  const { thumbnailBytes, ...size } = await imaging.runOperation(
    summarizePhoto,
    jpegBytes,
  );
  await files.writeFile(getThumbnailPath(fileName), thumbnailBytes);

  const id = fileName.slice(0, -PHOTO_EXTENSION.length);
  const record = {
    ...(await createEmptyRecord(context, path)),
    ...readCaptureRecord(jpegBytes),
  };
  await repository.insertPhoto(
    createPhoto(id, record, { ...size, stampHeight: null }),
  );
}

/** An image whose data was lost is saved without a stamp. */
async function readCapture(
  context: PhotoContext,
  id: string,
  fileNames: ReadonlySet<string>,
): Promise<RecoveredCapture> {
  const killCount = findKillCount(id, fileNames);
  const storedData =
    killCount === null
      ? null
      : await readCaptureData(context.files, id, killCount);
  const data = storedData ?? {
    record: await createEmptyRecord(context, getCaptureImagePath(id)),
    stampLines: [],
    cropFactor: 1,
  };
  return { id, data, killCount };
}

/**
 * Completes what a kill interrupted, and returns the captures that are still to be stamped, oldest first. When nothing
 * was interrupted, it costs one directory listing and one query. `isCaptureQueued` tells this process's own captures.
 */
export async function recoverPhotos(
  context: PhotoContext,
  isCaptureQueued: (id: string) => boolean,
) {
  const { files, repository } = context;
  const namesWithRow = new Set(await repository.listFileNames());
  const fileNames = new Set(await files.listNames('photos'));
  const visitedIds = new Set<string>();
  const captures: RecoveredCapture[] = [];
  let failedCount = 0;

  async function recoverCapture(id: string) {
    if (visitedIds.has(id) || isCaptureQueued(id)) return;
    visitedIds.add(id);

    const isStamped = fileNames.has(id + PHOTO_EXTENSION);
    if (isStamped || !(await files.getInfo(getCaptureImagePath(id)))) {
      await deletePendingCapture(files, id);
    } else {
      captures.push(await readCapture(context, id, fileNames));
    }
  }

  async function recoverFile(name: string) {
    const captureId = getPendingCaptureId(name);
    if (captureId !== null) {
      await recoverCapture(captureId);
    } else if (name.endsWith(PARTIAL_SUFFIX)) {
      await files.deleteFile(getPhotoPath(name));
    } else if (name.endsWith(DELETED_SUFFIX)) {
      await finishDeletion(context, name.slice(0, -DELETED_SUFFIX.length));
    } else if (name.endsWith(PHOTO_EXTENSION)) {
      await restorePhoto(context, name);
    }
  }

  for (const name of fileNames) {
    if (namesWithRow.has(name)) continue;
    await recoverFile(name).catch(error => {
      // The file stays as it is until the next start.
      logError('recoverFile', error);
      failedCount++;
    });
  }

  const getTimeMs = ({ data }: RecoveredCapture) =>
    Date.parse(data.record.takenAt);
  captures.sort((first, second) => getTimeMs(first) - getTimeMs(second));
  return { captures, failedCount };
}
