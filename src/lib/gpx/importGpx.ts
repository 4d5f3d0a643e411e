import { runTask, visitEach, type Task } from '~/lib/async/task';
import {
  createDeleteTrackStatement,
  createInsertTrackStatements,
  listTracks,
} from '~/lib/tracks/repository';
import {
  createDeleteWaypointStatements,
  createInsertWaypointStatements,
  listWaypoints,
} from '~/lib/waypoints/repository';
import type {
  DocumentPickerService,
  ExternalDocument,
} from '~/services/documentPicker';
import type { SqlDatabase, SqlStatement } from '~/services/storage';

import { assertWithinLimit, GpxError } from './errors';
import { BYTES_PER_MB } from './limits';
import { planImport, type ImportDefaults, type ImportPlan } from './planImport';
import { parseGpx } from './readGpx';
import type { ImportReport } from './types';

/** The part of an import's time that parsing takes. */
const PARSE_FRACTION = 0.85;

const WAYPOINTS_PER_STEP = 1500;

interface ImportOptions {
  documentPicker: DocumentPickerService;
  database: SqlDatabase;
  defaults: ImportDefaults;
  signal?: AbortSignal;
  /** Reports 1 once the transaction has begun, which `signal` no longer stops. */
  onProgress?: (fraction: number) => void;
}

async function readBytes(
  documentPicker: DocumentPickerService,
  document: ExternalDocument,
): Promise<Uint8Array> {
  try {
    assertWithinLimit('sizeMb', (document.sizeBytes ?? 0) / BYTES_PER_MB);
    return await documentPicker.readDocument(document).catch(cause => {
      throw new GpxError({ cause: 'unreadable' }, { cause });
    });
  } finally {
    documentPicker.releaseDocument(document);
  }
}

function* createStatements({
  waypoints,
  tracks,
}: ImportPlan): Task<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (let start = 0; start < waypoints.length; start += WAYPOINTS_PER_STEP) {
    const batch = waypoints.slice(start, start + WAYPOINTS_PER_STEP);
    statements.push(...createInsertWaypointStatements(batch));
    yield;
  }
  yield* visitEach(tracks, track =>
    statements.push(...createInsertTrackStatements(track)),
  );
  return statements;
}

/** Adds a file's new waypoints and tracks in one transaction. After a rejection nothing has been added. */
export async function importGpx(
  document: ExternalDocument,
  { documentPicker, database, defaults, signal, onProgress }: ImportOptions,
): Promise<ImportReport> {
  const content = await runTask(
    parseGpx(await readBytes(documentPicker, document), fraction =>
      onProgress?.(fraction * PARSE_FRACTION),
    ),
    signal,
  );
  const stored = {
    waypoints: await listWaypoints(database),
    tracks: await listTracks(database),
  };
  const plan = await runTask(planImport(content, stored, defaults), signal);
  const statements = await runTask(createStatements(plan), signal);

  onProgress?.(1);
  await database.executeTransaction(statements);
  return {
    addedWaypointIds: plan.waypoints.map(({ id }) => id),
    addedTrackIds: plan.tracks.map(({ track }) => track.id),
    notices: plan.notices,
  };
}

export function undoImport(
  database: SqlDatabase,
  { addedWaypointIds, addedTrackIds }: ImportReport,
): Promise<void> {
  return database.executeTransaction([
    ...createDeleteWaypointStatements(addedWaypointIds),
    ...addedTrackIds.map(createDeleteTrackStatement),
  ]);
}
