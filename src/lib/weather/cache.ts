import type { Position } from '~/lib/geo/types';
import type { SqlDatabase } from '~/services/storage';

import {
  forecastSchema,
  getCacheKey,
  type Forecast,
  type ForecastExtent,
} from './forecast';
import { selectForecast } from './selectForecast';

/** About 3 MB. */
const MAX_ROW_COUNT = 100;

/** Replaces the row of the same cache key, and keeps the `MAX_ROW_COUNT` rows written last. */
export function writeForecast(
  database: SqlDatabase,
  forecast: Forecast,
): Promise<void> {
  const { lat, lon, fetchedAtMs, startMs, endMs } = forecast;

  return database.executeTransaction([
    {
      sql: `INSERT OR REPLACE INTO weatherCache
        (key, lat, lon, fetchedAtMs, startMs, endMs, forecastJson)
        VALUES (?, ?, ?, ?, ?, ?, ?)`,
      parameters: [
        getCacheKey(forecast),
        lat,
        lon,
        fetchedAtMs,
        startMs,
        endMs,
        JSON.stringify(forecast),
      ],
    },
    {
      sql: `DELETE FROM weatherCache
        WHERE id NOT IN (SELECT id FROM weatherCache ORDER BY id DESC LIMIT ?)`,
      parameters: [MAX_ROW_COUNT],
    },
  ]);
}

/** Returns the row that `selectForecast` chooses. Rejects if the database or that row is unreadable. */
export async function findCachedForecast(
  database: SqlDatabase,
  position: Position,
  nowMs: number,
): Promise<Forecast | null> {
  const extents = await database.query<ForecastExtent>(
    `SELECT lat, lon, fetchedAtMs, startMs, endMs
      FROM weatherCache ORDER BY id`,
  );
  const extent = selectForecast(extents, position, nowMs);
  if (!extent) return null;

  const [row] = await database.query<{ forecastJson: string }>(
    'SELECT forecastJson FROM weatherCache WHERE key = ?',
    [getCacheKey(extent)],
  );
  return row ? forecastSchema.parse(JSON.parse(row.forecastJson)) : null;
}
