// forecast_json is last, so that a scan of the other columns does not read its overflow pages.
export const CREATE_WEATHER_CACHE = [
  `CREATE TABLE weather_cache (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    start_ms INTEGER NOT NULL,
    end_ms INTEGER NOT NULL,
    forecast_json TEXT NOT NULL
  )`,
];
