import { logError } from '~/lib/diagnostics/logError';
import type { Photo } from '~/lib/photos/types';
import type { FilePath, FileService } from '~/services/files';
import { MINUTE_MS } from '~/util/time';

import type { ShareServices } from './types';

/** Holds a directory for each file that was prepared for the share sheet. */
export const SHARE_ROOT_DIRECTORY: FilePath = 'temporary/shared';

/** Lists the stored file names of the photos that a share contains, one a line. */
const MANIFEST_NAME = 'manifest.txt';

// Android's share sheet resolves before the receiving app has read the file.
const RETENTION_MS = 10 * MINUTE_MS;

async function deleteExpiredShares({ files, clock }: ShareServices) {
  for (const name of await files.listNames(SHARE_ROOT_DIRECTORY)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (Math.abs(clock.getTimeMs() - createdAtMs) > RETENTION_MS) {
      await files.deleteDirectory(`${SHARE_ROOT_DIRECTORY}/${name}`);
    }
  }
}

/** Calls `writeShare` with a new directory for a file that contains `photos`. If it rejects, the directory is deleted. */
export async function stageShare<Result>(
  services: ShareServices,
  photos: readonly Photo[],
  writeShare: (directory: FilePath) => Promise<Result>,
): Promise<Result> {
  const { files, clock, system } = services;
  await deleteExpiredShares(services);
  const directory: FilePath = `${SHARE_ROOT_DIRECTORY}/${clock.getTimeMs()}_${system.createUuid()}`;

  try {
    await files.writeFile(
      `${directory}/${MANIFEST_NAME}`,
      photos.map(photo => photo.fileName).join('\n'),
    );
    return await writeShare(directory);
  } catch (error) {
    // Start-up deletes what a failed clean-up leaves.
    await files
      .deleteDirectory(directory)
      .catch(deletionError => logError('deleteShare', deletionError));
    throw error;
  }
}

/** Deletes the prepared files that contain the photo stored as `fileName`. Another app may be reading the others. */
export async function deleteSharesOfPhoto(
  files: FileService,
  fileName: string,
): Promise<void> {
  for (const name of await files.listNames(SHARE_ROOT_DIRECTORY)) {
    const directory: FilePath = `${SHARE_ROOT_DIRECTORY}/${name}`;
    const manifestPath: FilePath = `${directory}/${MANIFEST_NAME}`;
    if ((await files.getInfo(manifestPath)) === null) continue;

    const manifest = await files.readText(manifestPath);
    if (manifest.split('\n').includes(fileName)) {
      await files.deleteDirectory(directory);
    }
  }
}
