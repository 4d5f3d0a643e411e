import { runTask, visitEach } from '~/lib/async/task';
import type { SqlDatabase, SqlStatement } from '~/services/storage';

import { decodeChunks, encodeTrack, type EncodedTrack } from './encodeTrack';
import type { NewTrack, Track, TrackPoint, TrackSummary } from './types';

// About 1 MB of text crosses from native code in one call.
const MAX_CHUNKS_PER_QUERY = 25;

interface TrackRow extends Pick<Track, 'id' | 'name' | 'createdAt'> {
  summary: string;
}

/** Newest first. */
export async function listTracks(database: SqlDatabase): Promise<Track[]> {
  const rows = await database.query<TrackRow>(
    'SELECT id, name, createdAt, summary FROM track ORDER BY createdAt DESC, rowid',
  );
  const tracks: Track[] = [];
  await runTask(
    visitEach(rows, ({ summary, ...identity }) =>
      tracks.push({ ...identity, ...(JSON.parse(summary) as TrackSummary) }),
    ),
  );
  return tracks;
}

export function createInsertTrackStatements({
  track: { id, name, createdAt, ...summary },
  chunks,
}: EncodedTrack): SqlStatement[] {
  return [
    {
      sql: 'INSERT INTO track (id, name, createdAt, summary) VALUES (?, ?, ?, ?)',
      parameters: [id, name, createdAt, JSON.stringify(summary)],
    },
    ...chunks.map((points, chunkIndex) => ({
      sql: 'INSERT INTO trackChunk (trackId, chunkIndex, points) VALUES (?, ?, ?)',
      parameters: [id, chunkIndex, points],
    })),
  ];
}

/** Stores a track that has at least one point. `otherStatements` apply in the same transaction. */
export async function insertTrack(
  database: SqlDatabase,
  newTrack: NewTrack,
  otherStatements: readonly SqlStatement[] = [],
): Promise<Track> {
  const encoded = await runTask(encodeTrack(newTrack));
  await database.executeTransaction([
    ...createInsertTrackStatements(encoded),
    ...otherStatements,
  ]);
  return encoded.track;
}

async function readChunks(database: SqlDatabase, id: string) {
  const chunks: string[] = [];
  let rows: { points: string }[];
  do {
    rows = await database.query(
      'SELECT points FROM trackChunk WHERE trackId = ? AND chunkIndex >= ? ORDER BY chunkIndex LIMIT ?',
      [id, chunks.length, MAX_CHUNKS_PER_QUERY],
    );
    chunks.push(...rows.map(({ points }) => points));
  } while (rows.length === MAX_CHUNKS_PER_QUERY);
  return chunks;
}

/** Resolves to no segments if the track does not exist. */
export async function readTrackSegments(
  database: SqlDatabase,
  id: string,
): Promise<TrackPoint[][]> {
  return runTask(decodeChunks(await readChunks(database, id)));
}

export function renameTrack(
  database: SqlDatabase,
  id: string,
  name: string,
): Promise<void> {
  return database.execute('UPDATE track SET name = ? WHERE id = ?', [name, id]);
}

export function createDeleteTrackStatement(id: string): SqlStatement {
  return { sql: 'DELETE FROM track WHERE id = ?', parameters: [id] };
}

/** Resolves to the argument of `restoreTrack`. */
export async function deleteTrack(
  database: SqlDatabase,
  track: Track,
): Promise<EncodedTrack> {
  const chunks = await readChunks(database, track.id);
  const { sql, parameters } = createDeleteTrackStatement(track.id);
  await database.execute(sql, parameters);
  return { track, chunks };
}

export function restoreTrack(
  database: SqlDatabase,
  deleted: EncodedTrack,
): Promise<void> {
  return database.executeTransaction(createInsertTrackStatements(deleted));
}
