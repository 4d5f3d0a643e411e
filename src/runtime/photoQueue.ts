import { createObservable } from '~/lib/async/observable';
import { createSerialQueue } from '~/lib/async/serialQueue';
import { awaitWithTimeout } from '~/lib/async/timeout';
import { logError } from '~/lib/diagnostics/logError';
import { deletePhoto } from '~/lib/photos/deletePhoto';
import {
  createLibraryCopier,
  type LibraryCopyResult,
} from '~/lib/photos/libraryCopy';
import { getPhotoPath } from '~/lib/photos/paths';
import type { CaptureData } from '~/lib/photos/pendingCapture';
import { recoverPhotos } from '~/lib/photos/recovery';
import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { isDiskFullError } from '~/lib/storage/diskFull';
import type { Services } from '~/services';
import { watchSelector } from '~/store/watchSelector';

import { createCaptureList, type Capture } from './captureList';
import type { RuntimeContext } from './context';

/** The start of the key of every photo query. */
export const PHOTOS_QUERY_KEY = ['photos'];

const SPACE_CHECK_INTERVAL_MS = 5000;

/** Enough for a stamped 12 MP photo and its copy in the library. */
const MIN_FREE_SPACE_BYTES = 16 * 1024 ** 2;

/** What the camera delivers for one press: its unstamped file, and the readings at the exposure. */
interface Exposure {
  uri: string;
  data: CaptureData;
}

interface PhotoQueueState {
  /** The presses that the camera has not answered yet. */
  presses: { projectName: string | null }[];
  captures: Capture[];
  /** The presses for which the camera delivered nothing. */
  cameraFailure: { count: number; isDiskFull: boolean } | null;
  /** Start-up found a photo file that it could not handle. */
  hasRecoveryFailed: boolean;
  libraryCopyResult: LibraryCopyResult;
}

interface PhotoServices extends Pick<
  Services,
  'files' | 'clock' | 'imaging' | 'mediaLibrary'
> {
  system: Pick<Services['system'], 'createUuid'>;
}

const NO_FAILURES = {
  cameraFailure: null,
  hasRecoveryFailed: false,
  libraryCopyResult: 'copied',
} as const;

/** The one writer of photo files, and of the rows that must match them. Its writes are serialized. */
export function createPhotoQueue({
  services,
  store,
  database,
  queryClient,
}: Omit<RuntimeContext, 'services'> & { services: PhotoServices }) {
  const { files, clock, imaging, mediaLibrary, system } = services;
  const repository = createPhotoRepository(database);
  const context = { files, clock, imaging, repository };
  const enqueueWrite = createSerialQueue();
  const enqueueExposure = createSerialQueue();
  const copyToLibrary = createLibraryCopier(mediaLibrary);
  const captureList = createCaptureList(context, publishPhoto);
  const reportedCopyResults = new Set<LibraryCopyResult>(['copied']);
  const { getState, setState, watchState } = createObservable<PhotoQueueState>({
    presses: [],
    captures: [],
    ...NO_FAILURES,
  });
  let spaceCheckTimer: ReturnType<typeof setTimeout> | undefined;

  const updateState = (changes: Partial<PhotoQueueState>) =>
    setState({ ...getState(), ...changes });

  const refetchPhotos = () =>
    queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });

  const listCaptureIds = (...statuses: Capture['status'][]) =>
    getState()
      .captures.filter(({ status }) => statuses.includes(status))
      .map(({ id }) => id);

  function publishPhoto({ fileName }: Photo) {
    void copyToLibrary(files.getUri(getPhotoPath(fileName))).then(result => {
      // Each kind of result is reported once per process.
      if (reportedCopyResults.has(result)) return;
      reportedCopyResults.add(result);
      updateState({ libraryCopyResult: result });
    });
    return refetchPhotos();
  }

  function scheduleSpaceCheck() {
    clearTimeout(spaceCheckTimer);
    if (listCaptureIds('diskFull').length === 0) return;
    spaceCheckTimer = setTimeout(() => {
      checkSpace().catch(error => logError('checkSpace', error));
    }, SPACE_CHECK_INTERVAL_MS);
  }

  async function saveCaptures(ids: readonly string[]) {
    await captureList.saveCaptures(ids);
    scheduleSpaceCheck();
  }

  async function checkSpace() {
    if ((await files.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES) {
      return scheduleSpaceCheck();
    }
    await enqueueWrite(() => saveCaptures(listCaptureIds('diskFull')));
  }

  async function runRecovery() {
    // Nothing else has used this directory yet. A failure only leaves its files for the next start.
    await files
      .deleteDirectory('temporary')
      .catch(error => logError('deleteTemporaryFiles', error));

    const { captures, failedCount } = await recoverPhotos(
      context,
      captureList.hasCapture,
    );
    updateState({ hasRecoveryFailed: failedCount > 0 });
    captureList.addRecoveredCaptures(captures);
    await refetchPhotos();

    const queuedIds = listCaptureIds('queued');
    await saveCaptures(
      captures.map(({ id }) => id).filter(id => queuedIds.includes(id)),
    );
  }

  async function requestExposure(exposePhoto: () => Promise<Exposure>) {
    try {
      return await enqueueExposure(() =>
        awaitWithTimeout(exposePhoto(), 'camera.capturePhoto'),
      );
    } catch (error) {
      logError('capturePhoto', error);
      const count = (getState().cameraFailure?.count ?? 0) + 1;
      updateState({
        cameraFailure: { count, isDiskFull: isDiskFullError(error) },
      });
      return null;
    }
  }

  captureList.watchState(captures => updateState({ captures }));
  watchSelector(
    store,
    state => state.system.isStartupComplete,
    isStartupComplete => {
      if (!isStartupComplete) return;
      enqueueWrite(runRecovery).catch(error =>
        logError('recoverPhotos', error),
      );
    },
  );

  return {
    repository,
    getState,
    watchState,

    /** Takes one press to a saved photo, in press order. It resolves to false, and the state says why, if there is none yet. */
    async takePhoto(
      projectName: string | null,
      exposePhoto: () => Promise<Exposure>,
    ): Promise<boolean> {
      const press = { projectName };
      updateState({ presses: [...getState().presses, press] });
      const exposure = await requestExposure(exposePhoto);
      updateState({
        presses: getState().presses.filter(other => other !== press),
      });
      if (exposure === null) return false;

      const id = system.createUuid();
      const storing = captureList.addCapture(id, exposure.uri, exposure.data);
      await enqueueWrite(async () => {
        await storing;
        // The captures that wait for space go first, so that the numbers follow the presses.
        await saveCaptures([...listCaptureIds('diskFull'), id]);
      });
      return !captureList.hasCapture(id);
    },

    retryWaitingCaptures: () =>
      enqueueWrite(() => saveCaptures(listCaptureIds('diskFull', 'failed'))),

    deleteWaitingCaptures: () =>
      enqueueWrite(() =>
        captureList.deleteCaptures(listCaptureIds('diskFull', 'failed')),
      ),

    clearFailure: (name: keyof typeof NO_FAILURES) =>
      updateState({ [name]: NO_FAILURES[name] }),

    /** Stops at the first failure. An unknown id is ignored. The copies in the device's library stay. */
    async deletePhotos(ids: readonly string[]): Promise<void> {
      for (const id of ids) {
        await enqueueWrite(async () => {
          const photo = await repository.getPhoto(id);
          if (photo) await deletePhoto(context, photo.fileName);
        });
      }
    },

    /** Moves all of the photos or none, and numbers them oldest first. null means no project. The files do not change. */
    movePhotos: (ids: readonly string[], projectName: string | null) =>
      enqueueWrite(async () => {
        const photos = await repository.listPhotosById(ids);
        await repository.updateProject(photos, projectName);
        await refetchPhotos();
      }),
  };
}
