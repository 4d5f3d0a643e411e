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
      sql: `INSERT OR REPLACE INTO weather_cache
        (key, lat, lon, fetched_at_ms, start_ms, end_ms, forecast_json)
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
      sql: `DELETE FROM weather_cache
        WHERE id NOT IN (SELECT id FROM weather_cache ORDER BY id DESC LIMIT ?)`,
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
    `SELECT lat, lon, fetched_at_ms AS fetchedAtMs, start_ms AS startMs, end_ms AS endMs
      FROM weather_cache ORDER BY id`,
  );
  const extent = selectForecast(extents, position, nowMs);
  if (!extent) return null;

  const [row] = await database.query<{ forecast_json: string }>(
    'SELECT forecast_json FROM weather_cache WHERE key = ?',
    [getCacheKey(extent)],
  );
  return row ? forecastSchema.parse(JSON.parse(row.forecast_json)) : null;
}
