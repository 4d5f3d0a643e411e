import { randomUUID } from 'node:crypto';

import { exportPhotos, type ExportRequest } from '~/lib/export/exportPhotos';
import { planExport } from '~/lib/export/planExport';
import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { createSimulatedArchive } from '~dev/services/archive';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulatedImageResizer } from '~dev/services/imageResizer';
import { createSimulator } from '~dev/simulator/state';

import { createMigratedDatabase } from './database';
import { nodeImaging } from './imaging';
import { STAMP_FORMAT } from './photoQueue';
import { START_TIME } from './storedState';
import { storePhotos } from './storePhotos';

export const ARCHIVE_REQUEST = { kind: 'archive', coordFormat: 'DD' } as const;

export const REPORT_REQUEST = {
  kind: 'report',
  title: 'Mill Lane',
  author: 'Ada Stone',
  paperSize: 'A4',
  format: { ...STAMP_FORMAT, coordFormat: 'DD' },
} as const;

/** Stores `photos` on simulated services, which a test can inspect or fail. */
export async function setUpExport(photos: Photo[], jpegBytes?: Uint8Array) {
  const simulator = createSimulator();
  const files = createSimulatedFiles(simulator);
  const database = await createMigratedDatabase();
  const repository = createPhotoRepository(database);
  await storePhotos({ database, files }, photos, jpegBytes);

  let timeMs = Date.parse(START_TIME);
  const controller = new AbortController();
  const services = {
    archive: createSimulatedArchive({ simulator, files }),
    clock: { getTimeMs: () => timeMs, getUtcOffsetMinutes: () => 60 },
    files,
    imageResizer: createSimulatedImageResizer({ files, imaging: nodeImaging }),
    imaging: nodeImaging,
    system: { createUuid: () => randomUUID() },
  };
  const createPlan = () =>
    planExport(
      { files, repository },
      photos.map(photo => photo.id),
    );

  return {
    ...services,
    simulator,
    repository,
    controller,
    createPlan,

    runExport: async (
      request: ExportRequest = ARCHIVE_REQUEST,
      onProgress: (fraction: number) => void = () => undefined,
    ) =>
      exportPhotos(services, await createPlan(), request, {
        signal: controller.signal,
        onProgress,
      }),

    /** Lists the temporary files, without the manifests. */
    listSharedPaths: () =>
      files
        .listPaths()
        .filter(path => /^temporary\/.*(?<!manifest\.txt)$/.test(path)),

    advanceClock: (durationMs: number) => (timeMs += durationMs),
  };
}
