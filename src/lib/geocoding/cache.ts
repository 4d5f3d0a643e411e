import type { ZodType } from 'zod';

import { awaitWithTimeout } from '~/lib/async/timeout';
import type { Position } from '~/lib/geo/types';
import type { ReverseResult } from '~/services/geocoder';
import type { SqlDatabase, SqlValue } from '~/services/storage';
import { DAY_MS } from '~/util/time';

import { findNearest } from '~/lib/geo/findNearest';

// The cache is disposable, so no function here rejects: a failed read is a miss, and a failed write is dropped.

const MAX_ENTRY_COUNT = 2000;
const MAX_AGE_MS = 30 * DAY_MS;
const READ_TIMEOUT_MS = 1000;
// Rounded down, so that the latitude filter keeps every row within the radius.
const METRES_PER_DEGREE = 110_000;

export interface CachedPlace {
  placeName: string;
  locality: string | null;
}

interface CacheEntry {
  requestKey: string;
  language: string;
  fetchedAtMs: number;
  result: unknown;
  /** Makes the entry available to `findCachedPlace`. */
  place?: Position & Partial<ReverseResult>;
}

function queryCache<Row>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Row[]> {
  const query = database.query<Row>(sql, parameters);
  return awaitWithTimeout(query, 'geocoder cache read', READ_TIMEOUT_MS / 1000);
}

/** Returns undefined for an entry that is absent, expired or unreadable. */
export async function readCachedResult<Result>(
  database: SqlDatabase,
  requestKey: string,
  schema: ZodType<Result>,
  nowMs: number,
): Promise<Result | undefined> {
  try {
    // abs() expires an entry that was written while the clock was far ahead.
    const [row] = await queryCache<{ resultJson: string }>(
      database,
      'SELECT resultJson FROM geocoderCache WHERE requestKey = ? AND abs(? - fetchedAtMs) < ?',
      [requestKey, nowMs, MAX_AGE_MS],
    );
    return row && schema.parse(JSON.parse(row.resultJson));
  } catch {
    return undefined;
  }
}

/** Keeps the entries of the last `MAX_ENTRY_COUNT` writes. */
export async function writeCacheEntry(
  database: SqlDatabase,
  { requestKey, language, fetchedAtMs, result, place }: CacheEntry,
): Promise<void> {
  const insertEntry = {
    sql: `INSERT OR REPLACE INTO geocoderCache
      (requestKey, language, fetchedAtMs, resultJson, lat, lon, placeName, locality)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    parameters: [
      requestKey,
      language,
      fetchedAtMs,
      JSON.stringify(result),
      place?.lat ?? null,
      place?.lon ?? null,
      place?.placeName ?? null,
      place?.locality ?? null,
    ],
  };
  const evictOldEntries = {
    sql: 'DELETE FROM geocoderCache WHERE id <= last_insert_rowid() - ?',
    parameters: [MAX_ENTRY_COUNT],
  };

  await database
    .executeTransaction([insertEntry, evictOldEntries])
    .catch(() => undefined);
}

/** Returns the names of the nearest named reverse lookup within `radiusM`, of any age. It sends no request. */
export async function findCachedPlace(
  database: SqlDatabase,
  position: Position,
  { radiusM, language }: { radiusM: number; language: string },
): Promise<CachedPlace | null> {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  const rows = await queryCache<Position & CachedPlace>(
    database,
    `SELECT lat, lon, placeName, locality FROM geocoderCache
      WHERE placeName IS NOT NULL AND language = ? AND lat BETWEEN ? AND ? ORDER BY id`,
    [language, position.lat - radiusDeg, position.lat + radiusDeg],
  ).catch(() => []);

  const row = findNearest(rows, position, radiusM);
  return row && { placeName: row.placeName, locality: row.locality };
}
