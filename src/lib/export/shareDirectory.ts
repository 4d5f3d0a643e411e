import { SHARE_ROOT_DIRECTORY } from '~/lib/photos/paths';
import type { FilePath } from '~/services/files';
import { MINUTE_MS } from '~/util/time';

import type { ExportServices } from './types';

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

  for (const name of await files.listNames(SHARE_ROOT_DIRECTORY)) {
    const createdAtMs = Number.parseInt(name, 10);
    if (Math.abs(nowMs - createdAtMs) > RETENTION_MS) {
      await files.deleteDirectory(`${SHARE_ROOT_DIRECTORY}/${name}`);
    }
  }
  return `${SHARE_ROOT_DIRECTORY}/${nowMs}_${createUuid()}`;
}
