import { randomUUID } from 'node:crypto';

import { writeGpxFile } from '~/lib/gpx/exportGpx';
import { importGpx } from '~/lib/gpx/importGpx';
import { listTracks } from '~/lib/tracks/repository';
import { listWaypoints } from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
import { createSimulatedDocumentPicker } from '~dev/services/documentPicker';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';

export const IMPORT_DEFAULTS = {
  importedAt: '2027-01-10T09:00:00.000Z',
  createId: randomUUID,
  getWaypointName: (ordinal: number) => `Place ${ordinal}`,
  getTrackName: (ordinal: number) => `Track ${ordinal}`,
};

export function importContent(
  database: SqlDatabase,
  content: string | Uint8Array,
  overrides: Partial<Parameters<typeof importGpx>[1]> = {},
) {
  const documentPicker = createSimulatedDocumentPicker(async () => null);
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;

  return importGpx(documentPicker.addDocument(bytes, 'trip.gpx'), {
    documentPicker,
    database,
    defaults: IMPORT_DEFAULTS,
    ...overrides,
  });
}

export async function exportDatabase(database: SqlDatabase): Promise<string> {
  const files = createSimulatedFiles(createSimulator());
  const selection = {
    waypoints: await listWaypoints(database),
    tracks: await listTracks(database),
  };
  await writeGpxFile('temporary/export.gpx', selection, { files, database });
  return files.readText('temporary/export.gpx');
}
