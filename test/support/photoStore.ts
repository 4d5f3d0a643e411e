import { randomUUID } from 'node:crypto';

import { createInstance } from 'i18next';

import { createPhotoStore } from '~/lib/photos/photoStore';
import type { CaptureOptions } from '~/lib/photos/savePhoto';
import type { StampFormat } from '~/lib/photos/stampLines';
import { DEFAULT_SETTINGS } from '~/lib/settings/schema';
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

/** A photo store on simulated services, with the services exposed so that a test can inspect or fail them. */
export async function setUpPhotoStore(state: Partial<SimulatorState> = {}) {
  const simulator = createSimulator(state);
  const services = {
    database: await createMigratedDatabase(),
    files: createSimulatedFiles(simulator),
    imaging: { ...nodeImaging },
    mediaLibrary: createSimulatedMediaLibrary(simulator),
    clock: { getTimeMs: Date.now, getUtcOffsetMinutes: () => -300 },
    createUuid: () => randomUUID(),
  };
  const store = createPhotoStore(services);
  const smallJpeg = await createJpeg({ width: 240, height: 320 });

  const takePhoto = (
    options: Partial<CaptureOptions> = {},
    captureBytes = smallJpeg,
  ) =>
    store.saveCapture(services.files.addExternalFile(captureBytes), {
      snapshot: buildSnapshot(),
      stampFormat: STAMP_FORMAT,
      zoom: 1,
      cropFactor: 1,
      nightMode: false,
      ...options,
    });

  return {
    ...services,
    simulator,
    store,
    takePhoto,
    listPhotos: async () => (await store.repository.listPhotos()).photos,
    /** Starts the app again on the same storage. */
    restartApp: () => createPhotoStore(services).recoverPhotos(),
  };
}
