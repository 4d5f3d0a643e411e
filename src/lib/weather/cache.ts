import type { SqlDatabase } from '~/services/storage';

import { forecastSchema, type Forecast, type ForecastExtent } from './forecast';
import { isForPoint, type ForecastPoint } from './point';
import { selectForecast } from './selectForecast';

/** About 5 MB. Places have a limit of their own, so that a long drive does not evict the destination's forecast. */
const MAX_ROW_COUNT = 100;

type ExtentRow = ForecastExtent & { key: string; isPlace: 0 | 1 };

function listExtents(database: SqlDatabase): Promise<ExtentRow[]> {
  return database.query<ExtentRow>(
    `SELECT key, lat, lon, elevationM, isPlace, fetchedAtMs, startMs, endMs
      FROM weatherCache ORDER BY id`,
  );
}

/** Replaces the row for the same position and height, and keeps the `MAX_ROW_COUNT` rows written last. */
export function writeForecast(
  database: SqlDatabase,
  forecast: Forecast,
  { isPlace }: Pick<ForecastPoint, 'isPlace'>,
): Promise<void> {
  const { lat, lon, elevationM, fetchedAtMs, startMs, endMs } = forecast;

  return database.executeTransaction([
    {
      sql: `INSERT OR REPLACE INTO weatherCache
        (key, lat, lon, elevationM, isPlace, fetchedAtMs, startMs, endMs, forecastJson)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      parameters: [
        [lat, lon, elevationM, isPlace ? 'place' : 'user'].join(),
        lat,
        lon,
        elevationM,
        Number(isPlace),
        fetchedAtMs,
        startMs,
        endMs,
        JSON.stringify(forecast),
      ],
    },
    {
      sql: `DELETE FROM weatherCache WHERE id IN
        (SELECT id FROM weatherCache WHERE isPlace = ? ORDER BY id DESC LIMIT -1 OFFSET ?)`,
      parameters: [Number(isPlace), MAX_ROW_COUNT],
    },
  ]);
}

/**
 * Returns the row that `selectForecast` chooses. Without a `point`, only the forecasts for the user's earlier positions
 * are candidates. Rejects if the database or that row is unreadable.
 */
export async function findCachedForecast(
  database: SqlDatabase,
  point: ForecastPoint | null,
  nowMs: number,
): Promise<Forecast | null> {
  const extents = await listExtents(database);
  const candidates = point ? extents : extents.filter(row => !row.isPlace);
  const extent = selectForecast(candidates, point, nowMs);
  if (!extent) return null;

  const [row] = await database.query<{ forecastJson: string }>(
    'SELECT forecastJson FROM weatherCache WHERE key = ?',
    [extent.key],
  );
  return row ? forecastSchema.parse(JSON.parse(row.forecastJson)) : null;
}

export async function hasForecastSince(
  database: SqlDatabase,
  point: ForecastPoint,
  sinceMs: number,
): Promise<boolean> {
  const extents = await listExtents(database);
  return extents.some(
    extent => isForPoint(extent, point) && extent.fetchedAtMs >= sinceMs,
  );
}
