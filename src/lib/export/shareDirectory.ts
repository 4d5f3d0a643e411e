import { SHARE_ROOT_DIRECTORY } from '~/lib/photos/paths';
import type { FilePath, FileService } from '~/services/files';
import { MINUTE_MS } from '~/util/time';

import type { ExportServices } from './types';

// Android's share sheet resolves before the receiving app has read the file.
const RETENTION_MS = 10 * MINUTE_MS;

/** Lists the stored file names of the photos that a share contains, one a line. */
const MANIFEST_NAME = 'manifest.txt';

export type ShareServices = Pick<
  ExportServices,
  'files' | 'clock' | 'createUuid'
>;

/** Deletes the directories of earlier shares that are past their retention, and returns a new one. */
export async function prepareShareDirectory({
  files,
  clock,
  createUuid,
}: ShareServices): Promise<FilePath> {
  const nowMs = clock.getTimeMs();

  for (const name of await files.listNames(SHARE_ROOT_DIRECTORY)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (Math.abs(nowMs - createdAtMs) > RETENTION_MS) {
      await files.deleteDirectory(`${SHARE_ROOT_DIRECTORY}/${name}`);
    }
  }
  return `${SHARE_ROOT_DIRECTORY}/${nowMs}_${createUuid()}`;
}

/** Deletes the prepared files that contain the photo stored as `fileName`. Another app may be reading the others. */
export async function deleteSharesOfPhoto(
  files: Pick<
    FileService,
    'listNames' | 'getInfo' | 'readText' | 'deleteDirectory'
  >,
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
