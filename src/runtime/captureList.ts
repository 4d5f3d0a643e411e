import { createObservable } from '~/lib/async/observable';
import { logError } from '~/lib/diagnostics/logError';
import type { PhotoContext } from '~/lib/photos/context';
import {
  countKillDuring,
  deletePendingCapture,
  getCaptureImagePath,
  MAX_KILL_COUNT,
  writeCaptureData,
  type CaptureData,
} from '~/lib/photos/pendingCapture';
import type { RecoveredCapture } from '~/lib/photos/recovery';
import { savePhoto } from '~/lib/photos/savePhoto';
import type { Photo } from '~/lib/photos/types';
import { isDiskFullError } from '~/lib/storage/diskFull';

export interface Capture {
  id: string;
  data: CaptureData;
  /** 'diskFull' is tried again when there is space, and 'failed' when the user asks or at the next start. */
  status: 'queued' | 'diskFull' | 'failed';
  /** The camera's file, until it has been moved beside the photos. */
  cameraUri: string | null;
  hasDataFile: boolean;
  /** For a recovered capture, the number of earlier recoveries that were killed while stamping it. */
  killCount: number | null;
}

/** The captures that are not photos yet, oldest first. One leaves the list only when it is saved or the user deletes it. */
export function createCaptureList(
  context: PhotoContext,
  onSaved: (photo: Photo) => Promise<void>,
) {
  const { files, repository } = context;
  const { getState, setState, watchState } = createObservable<Capture[]>([]);

  const findCapture = (id: string) =>
    getState().find(capture => capture.id === id);

  function updateCaptures(
    isMatch: (capture: Capture) => boolean,
    changes: Partial<Capture>,
  ) {
    setState(
      getState().map(capture =>
        isMatch(capture) ? { ...capture, ...changes } : capture,
      ),
    );
  }

  const updateCapture = (id: string, changes: Partial<Capture>) =>
    updateCaptures(capture => capture.id === id, changes);

  const removeCapture = (id: string) =>
    setState(getState().filter(capture => capture.id !== id));

  /** Does the steps that are still missing, so it can be repeated after a failure. */
  async function storeCapture({ id, data, cameraUri, hasDataFile }: Capture) {
    if (cameraUri !== null) {
      await files.moveExternalFile(cameraUri, getCaptureImagePath(id));
      updateCapture(id, { cameraUri: null });
    }
    if (!hasDataFile) {
      await writeCaptureData(files, id, data);
      updateCapture(id, { hasDataFile: true });
    }
  }

  /** The capture keeps its number through failed attempts, so that they skip none. */
  async function assignProjectNumber({ id, data }: Capture) {
    const { projectName, projectNumber } = data.record;
    if (projectName === null || projectNumber !== null) return data;

    const record = {
      ...data.record,
      projectNumber: await repository.reserveProjectNumber(projectName),
    };
    updateCapture(id, { data: { ...data, record } });
    return { ...data, record };
  }

  async function saveCapture(capture: Capture) {
    const { id, killCount } = capture;
    await storeCapture(capture);
    const data = await assignProjectNumber(capture);
    const stampCapture = () => savePhoto(context, id, data);
    const photo = await (killCount === null
      ? stampCapture()
      : countKillDuring(files, { id, killCount }, stampCapture));

    await deletePendingCapture(files, id).catch(error =>
      logError('deletePendingCapture', error),
    );
    await onSaved(photo);
    removeCapture(id);
  }

  return {
    getState,
    watchState,
    hasCapture: (id: string) => findCapture(id) !== undefined,

    /** Stores the capture without waiting for earlier ones to be stamped, so that a whole burst survives a kill. */
    async addCapture(id: string, cameraUri: string, data: CaptureData) {
      const capture: Capture = {
        id,
        data,
        status: 'queued',
        cameraUri,
        hasDataFile: false,
        killCount: null,
      };
      setState([...getState(), capture]);
      // Saving repeats a step that fails here.
      await storeCapture(capture).catch(error =>
        logError('storeCapture', error),
      );
    },

    addRecoveredCaptures(recovered: readonly RecoveredCapture[]) {
      const captures = recovered.map(({ id, data, killCount }): Capture => ({
        id,
        data,
        status: killCount === MAX_KILL_COUNT ? 'failed' : 'queued',
        cameraUri: null,
        hasDataFile: killCount !== null,
        killCount: killCount ?? 0,
      }));
      setState([...captures, ...getState()]);
    },

    /** Saves those of `ids` that are still in the list. Calls must not overlap. */
    async saveCaptures(ids: readonly string[]) {
      updateCaptures(({ id }) => ids.includes(id), { status: 'queued' });
      for (const id of ids) {
        const capture = findCapture(id);
        if (capture === undefined) continue;
        try {
          await saveCapture(capture);
        } catch (error) {
          logError('saveCapture', error);
          if (!isDiskFullError(error)) {
            updateCapture(id, { status: 'failed' });
            continue;
          }
          // Stamping the rest would only repeat the failure.
          const remainingIds = ids.slice(ids.indexOf(id));
          return updateCaptures(other => remainingIds.includes(other.id), {
            status: 'diskFull',
          });
        }
      }
    },

    async deleteCaptures(ids: readonly string[]) {
      for (const id of ids) {
        await deletePendingCapture(files, id);
        removeCapture(id);
      }
    },
  };
}
