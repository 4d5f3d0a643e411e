import type { SqlDatabase, SqlStatement } from '~/services/storage';

import type { Waypoint } from './types';

const COLUMNS = [
  'id',
  'name',
  'lat',
  'lon',
  'altM',
  'note',
  'accuracyM',
  'createdAt',
] as const;
const ROW_PLACEHOLDERS = `(${COLUMNS.map(() => '?').join(', ')})`;

// Each statement is a round trip to native code, so a large import sends many rows in one.
const MAX_ROWS_PER_STATEMENT = 150;

/** Newest first. */
export function listWaypoints(database: SqlDatabase): Promise<Waypoint[]> {
  return database.query<Waypoint>(
    `SELECT ${COLUMNS.join(', ')} FROM waypoint ORDER BY createdAt DESC, rowid DESC`,
  );
}

function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  const batches: Item[][] = [];
  for (let start = 0; start < items.length; start += MAX_ROWS_PER_STATEMENT) {
    batches.push(items.slice(start, start + MAX_ROWS_PER_STATEMENT));
  }
  return batches;
}

export function createInsertWaypointStatements(
  waypoints: readonly Waypoint[],
): SqlStatement[] {
  return splitIntoBatches(waypoints).map(rows => ({
    sql: `INSERT INTO waypoint (${COLUMNS.join(', ')}) VALUES ${rows.map(() => ROW_PLACEHOLDERS).join(', ')}`,
    parameters: rows.flatMap(row => COLUMNS.map(column => row[column])),
  }));
}

export function createDeleteWaypointStatements(
  ids: readonly string[],
): SqlStatement[] {
  return splitIntoBatches(ids).map(batch => ({
    sql: `DELETE FROM waypoint WHERE id IN (${batch.map(() => '?').join(', ')})`,
    parameters: batch,
  }));
}

/** Inserts all of the waypoints or none. Inserting a deleted waypoint again undoes the deletion. */
export function insertWaypoints(
  database: SqlDatabase,
  waypoints: readonly Waypoint[],
): Promise<void> {
  return database.executeTransaction(createInsertWaypointStatements(waypoints));
}

export function updateWaypoint(
  database: SqlDatabase,
  { id, name, lat, lon, altM, note, accuracyM }: Waypoint,
): Promise<void> {
  return database.execute(
    'UPDATE waypoint SET name = ?, lat = ?, lon = ?, altM = ?, note = ?, accuracyM = ? WHERE id = ?',
    [name, lat, lon, altM, note, accuracyM, id],
  );
}

/** Deletes all of the waypoints or none. */
export function deleteWaypoints(
  database: SqlDatabase,
  ids: readonly string[],
): Promise<void> {
  return database.executeTransaction(createDeleteWaypointStatements(ids));
}

/** Returns the name after the highest of a series such as "Mark 1", "Mark 2". `prefix` is "Mark". */
export async function getNextNumberedName(
  database: SqlDatabase,
  prefix: string,
): Promise<string> {
  const [row] = await database.query<{ number: number | null }>(
    'SELECT MAX(CAST(SUBSTR(name, ?) AS INTEGER)) AS number FROM waypoint WHERE name GLOB ?',
    [prefix.length + 1, `${prefix} [0-9]*`],
  );
  return `${prefix} ${(row?.number ?? 0) + 1}`;
}
