import type { ZodType } from 'zod';

import { logError } from '~/lib/diagnostics/logError';
import { findNearest } from '~/lib/geo/findNearest';
import type { Position } from '~/lib/geo/types';
import type { ReverseResult } from '~/services/geocoder';
import type { SqlDatabase } from '~/services/storage';
import { DAY_MS } from '~/util/time';

const MAX_ENTRY_COUNT = 2000;
const MAX_AGE_MS = 30 * DAY_MS;
// Rounded down, so that the latitude filter keeps every row within the radius.
const METRES_PER_DEGREE = 110_000;

/** The names that a reverse lookup returned, and the position that it was made for. */
export interface CachedPlace extends Position {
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

/** Returns undefined for an entry that is absent, expired or unreadable. */
export async function readCachedResult<Result>(
  database: SqlDatabase,
  requestKey: string,
  schema: ZodType<Result>,
  nowMs: number,
): Promise<Result | undefined> {
  try {
    // abs() expires an entry that was written while the clock was far ahead.
    const [row] = await database.query<{ resultJson: string }>(
      'SELECT resultJson FROM geocoderCache WHERE requestKey = ? AND abs(? - fetchedAtMs) < ?',
      [requestKey, nowMs, MAX_AGE_MS],
    );
    return row && schema.parse(JSON.parse(row.resultJson));
  } catch (error) {
    logError('readGeocoderCache', error);
    return undefined;
  }
}

/** Keeps the entries of the last `MAX_ENTRY_COUNT` writes. A failure is logged, because the lookup has succeeded. */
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
    .catch(error => logError('writeGeocoderCache', error));
}

/** Returns the nearest named reverse lookup within `radiusM`, of any age. It sends no request. */
export async function findCachedPlace(
  database: SqlDatabase,
  position: Position,
  { radiusM, language }: { radiusM: number; language: string },
): Promise<CachedPlace | null> {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  const rows = await database.query<CachedPlace>(
    `SELECT lat, lon, placeName, locality FROM geocoderCache
      WHERE placeName IS NOT NULL AND language = ? AND lat BETWEEN ? AND ? ORDER BY id`,
    [language, position.lat - radiusDeg, position.lat + radiusDeg],
  );

  return findNearest(rows, position, radiusM);
}
