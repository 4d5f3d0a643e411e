import { createSerialQueue } from '~/lib/async/serialQueue';
import type { ClockService } from '~/services/clock';
import type { FileService } from '~/services/files';
import type { ImagingService } from '~/services/imaging';
import type { MediaLibraryService } from '~/services/mediaLibrary';
import type { SqlDatabase } from '~/services/storage';

import type { PhotoContext } from './context';
import { deletePhoto } from './deletePhoto';
import { createLibraryCopier, type LibraryCopyResult } from './libraryCopy';
import { getPhotoPath } from './paths';
import {
  deletePendingCapture,
  writePendingCapture,
  type PendingCapture,
} from './pendingCapture';
import { recoverPhotos, type RecoveryResult } from './recovery';
import { loadPhotoRenderer, type PhotoRenderer } from './renderer';
import { createPhotoRepository } from './repository';
import { type CaptureOptions, savePhoto } from './savePhoto';
import { buildStampLines } from './stampLines';
import { addFileTimeouts, awaitStep } from './stepTimeout';
import type { Photo } from './types';

interface PhotoStoreServices {
  database: SqlDatabase;
  files: FileService;
  imaging: ImagingService;
  mediaLibrary: MediaLibraryService;
  clock: ClockService;
  createUuid: () => string;
}

export interface SavedCapture {
  photo: Photo;
  /** Resolves later and never rejects. The photo is kept whatever the result. */
  libraryCopy: Promise<LibraryCopyResult>;
}

/** Keeps photo files and rows consistent by running every change through one queue. Create one per app. */
export function createPhotoStore({
  database,
  files: fileService,
  imaging,
  mediaLibrary,
  clock,
  createUuid,
}: PhotoStoreServices) {
  const files = addFileTimeouts(fileService);
  const enqueueTask = createSerialQueue();
  const copyToLibrary = createLibraryCopier(mediaLibrary);
  const repository = createPhotoRepository(database);

  let renderer: PhotoRenderer | undefined;
  const context: PhotoContext = {
    files,
    clock,
    repository,
    loadRenderer: async () =>
      (renderer ??= await awaitStep(
        loadPhotoRenderer(imaging),
        'loadPhotoRenderer',
      )),
  };

  // Recovery must leave the files of these captures to their own tasks.
  const queuedCaptureIds = new Set<string>();

  return {
    repository,

    /** Call at start-up, before anything else uses the temporary directory. Captures need not wait for it. */
    recoverPhotos: (): Promise<RecoveryResult> =>
      enqueueTask(async () => {
        // A failure only leaves the files for the next start.
        await files.deleteDirectory('temporary').catch(() => undefined);
        return recoverPhotos(context, queuedCaptureIds);
      }),

    /** Takes over the camera's unstamped file. Captures are saved in call order, and one failure affects no other. */
    async saveCapture(
      imageUri: string,
      {
        snapshot,
        stampFormat,
        zoom,
        cropFactor,
        nightMode,
        waitUntilIdle,
      }: CaptureOptions,
    ): Promise<SavedCapture> {
      const id = createUuid();
      const capture: PendingCapture = {
        record: { ...snapshot, zoom, nightMode },
        stampLines: buildStampLines(snapshot, stampFormat),
        cropFactor,
      };
      queuedCaptureIds.add(id);

      // The write does not wait in the queue, so that the whole queue survives a kill.
      const write = writePendingCapture(files, { id, imageUri }, capture);
      // The queued task reports a rejection; this keeps it from counting as unhandled until then.
      write.catch(() => undefined);

      const photo = await enqueueTask(async () => {
        try {
          await write;
          return await savePhoto(context, id, capture, waitUntilIdle);
        } finally {
          await deletePendingCapture(files, id);
          queuedCaptureIds.delete(id);
        }
      });
      const fileUri = fileService.getUri(getPhotoPath(photo.fileName));
      return { photo, libraryCopy: copyToLibrary(fileUri) };
    },

    /** Stops at the first failure. An unknown id is ignored. The copies in the device's library stay. */
    async deletePhotos(ids: readonly string[]): Promise<void> {
      for (const id of ids) {
        await enqueueTask(async () => {
          const photo = await repository.getPhoto(id);
          if (photo) await deletePhoto(context, photo.fileName);
        });
      }
    },
  };
}

export type PhotoStore = ReturnType<typeof createPhotoStore>;
