// weatherCache is rebuilt, because ADD COLUMN would put the new columns behind forecastJson and its overflow pages.
export const ADD_WEATHER_DETAILS = [
  'ALTER TABLE weatherCache RENAME TO previousWeatherCache',
  `CREATE TABLE weatherCache (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL UNIQUE,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevationM REAL,
    isPlace INTEGER NOT NULL DEFAULT 0,
    fetchedAtMs INTEGER NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    forecastJson TEXT NOT NULL
  )`,
  `INSERT INTO weatherCache (id, key, lat, lon, fetchedAtMs, startMs, endMs, forecastJson)
    SELECT id, key, lat, lon, fetchedAtMs, startMs, endMs, forecastJson FROM previousWeatherCache`,
  'DROP TABLE previousWeatherCache',
  `CREATE TABLE pressureSample (
    slotIndex INTEGER PRIMARY KEY,
    timeMs INTEGER NOT NULL,
    pressureHpa REAL NOT NULL,
    altM REAL,
    spotId INTEGER
  )`,
  `CREATE TABLE pressureSpot (
    id INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL
  )`,
];
