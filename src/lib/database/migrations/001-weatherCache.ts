// forecastJson is last, so that a scan of the other columns does not read its overflow pages.
export const CREATE_WEATHER_CACHE = [
  `CREATE TABLE weatherCache (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetchedAtMs INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    forecastJson TEXT NOT NULL
  )`,
];
