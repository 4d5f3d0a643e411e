import type { FilePath } from '~/services/files';
import { MINUTE_MS } from '~/util/time';

import type { ExportServices } from './types';

const PARENT_DIRECTORY: FilePath = 'temporary/shared';

// Android's share sheet resolves before the receiving app has read the file.
const RETENTION_MS = 10 * MINUTE_MS;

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

  for (const name of await files.listNames(PARENT_DIRECTORY)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (Math.abs(nowMs - createdAtMs) > RETENTION_MS) {
      await files.deleteDirectory(`${PARENT_DIRECTORY}/${name}`);
    }
  }
  return `${PARENT_DIRECTORY}/${nowMs}_${createUuid()}`;
}

export function deleteShareDirectories({
  files,
}: ShareServices): Promise<void> {
  return files.deleteDirectory(PARENT_DIRECTORY);
}
