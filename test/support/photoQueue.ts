import { randomUUID } from 'node:crypto';

import { createInstance } from 'i18next';

import type { StampFormat } from '~/lib/photos/photoValues';
import { buildStampLines } from '~/lib/photos/stampLines';
import type { CaptureSnapshot } from '~/lib/photos/types';
import { DEFAULT_SETTINGS } from '~/lib/settings/schema';
import { createPhotoQueue } from '~/runtime/photoQueue';
import { createQueryClient } from '~/runtime/queryClient';
import { createAppStore } from '~/store';
import { parseStoredState } from '~/store/storedState';
import { systemChanged } from '~/store/system';
import { createUnitFormatter } from '~/util/units';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulatedMediaLibrary } from '~dev/services/mediaLibrary';
import { createSimulator, type SimulatorState } from '~dev/simulator/state';

import { createMigratedDatabase } from './database';
import { nodeImaging } from './imaging';
import { createJpeg } from './jpeg';
import { buildSnapshot } from './photos';

const i18n = createInstance();
void i18n.init({ lng: 'en', resources: {} });

export const STAMP_FORMAT: StampFormat = {
  coordFormat: 'DMS',
  language: 'en',
  unitFormatter: createUnitFormatter({ ...DEFAULT_SETTINGS, language: 'en' }),
  t: i18n.t,
};

const NO_STORAGE = {
  getItem: async () => null,
  setItem: async () => undefined,
  removeItem: async () => undefined,
};

export interface CaptureOptions {
  snapshot?: CaptureSnapshot;
  zoom?: number;
  cropFactor?: number;
  nightMode?: boolean;
}

/** A photo queue on simulated services, with the services exposed so that a test can inspect or fail them. */
export async function setUpPhotoQueue(state: Partial<SimulatorState> = {}) {
  const simulator = createSimulator(state);
  const database = await createMigratedDatabase();
  const services = {
    files: createSimulatedFiles(simulator),
    imaging: { ...nodeImaging },
    mediaLibrary: createSimulatedMediaLibrary(simulator),
    clock: { getTimeMs: Date.now, getUtcOffsetMinutes: () => -300 },
    system: { createUuid: () => randomUUID() },
  };
  const smallJpeg = await createJpeg({ width: 120, height: 160 });

  function createProcess() {
    const store = createAppStore(parseStoredState(null, 0), NO_STORAGE);
    const queryClient = createQueryClient();
    const queue = createPhotoQueue({ services, store, database, queryClient });

    async function completeStartup() {
      store.dispatch(systemChanged({ isStartupComplete: true }));
      // Writes are serialized, so this one settles after recovery.
      await queue.deletePhotos(['unknown']);
      return queue;
    }
    return { queue, completeStartup };
  }

  const { queue, completeStartup } = createProcess();

  /** Resolves to whether the photo was saved. */
  function pressShutter(options: CaptureOptions = {}, jpegBytes = smallJpeg) {
    const { snapshot = buildSnapshot(), zoom = 1, cropFactor = 1 } = options;
    return queue.takePhoto(snapshot.projectName, async () => ({
      uri: services.files.addExternalFile(jpegBytes),
      data: {
        record: { ...snapshot, zoom, nightMode: options.nightMode ?? false },
        stampLines: buildStampLines(snapshot, STAMP_FORMAT),
        cropFactor,
      },
    }));
  }

  return {
    ...services,
    simulator,
    database,
    queue,
    smallJpeg,
    completeStartup,
    pressShutter,

    async takePhoto(options?: CaptureOptions, jpegBytes?: Uint8Array) {
      const isSaved = await pressShutter(options, jpegBytes);
      const photo = await queue.repository.getLatestPhoto();
      if (!isSaved || photo === null) throw new Error('no photo was saved');
      return photo;
    },

    /** Newest first. */
    listPhotos: async () => (await queue.repository.listPhotos()).photos,

    /** Starts another process on the same storage, and resolves to its queue after recovery. */
    restartApp: () => createProcess().completeStartup(),
  };
}
