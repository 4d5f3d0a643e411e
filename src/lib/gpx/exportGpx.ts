import { runTask, type Task } from '~/lib/async/task';
import { readTrackSegments } from '~/lib/tracks/repository';
import type { Track } from '~/lib/tracks/types';
import type { Waypoint } from '~/lib/waypoints/types';
import type { FilePath, FileService } from '~/services/files';
import type { SqlDatabase } from '~/services/storage';

import { formatTrack, formatWaypoint, GPX_END, GPX_START } from './buildGpx';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const PIECES_PER_WRITE = 2000;
const PIECES_PER_STEP = 100;

export interface GpxSelection {
  waypoints: readonly Waypoint[];
  tracks: readonly Track[];
}

function* formatWaypoints(waypoints: readonly Waypoint[]): Generator<string> {
  for (const waypoint of waypoints) yield formatWaypoint(waypoint);
}

/** Returns an empty string once `pieces` is exhausted. */
function* joinNextPieces(pieces: Iterator<string>): Task<string> {
  let text = '';
  for (let count = 1; count <= PIECES_PER_WRITE; count++) {
    const piece = pieces.next();
    if (piece.done) break;

    text += piece.value;
    if (count % PIECES_PER_STEP === 0) yield;
  }
  return text;
}

/** Writes a GPX 1.1 file in UTF-8. One track at a time is held in memory. */
export async function writeGpxFile(
  path: FilePath,
  { waypoints, tracks }: GpxSelection,
  {
    files,
    database,
  }: {
    files: Pick<FileService, 'writeFile' | 'appendFile'>;
    database: SqlDatabase;
  },
): Promise<void> {
  async function appendPieces(pieces: Iterator<string>) {
    for (let text; (text = await runTask(joinNextPieces(pieces)));) {
      await files.appendFile(path, text);
    }
  }

  await files.writeFile(path, GPX_START);
  await appendPieces(formatWaypoints(waypoints));
  for (const { id, name } of tracks) {
    await appendPieces(
      formatTrack(name, await readTrackSegments(database, id)),
    );
  }
  await files.appendFile(path, GPX_END);
}
