// lat, lon, placeName and locality are set for reverse lookups only.
export const CREATE_GEOCODER_CACHE = [
  `CREATE TABLE geocoderCache (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    requestKey TEXT NOT NULL UNIQUE,
    language TEXT NOT NULL,
    fetchedAtMs INTEGER NOT NULL,
    resultJson TEXT NOT NULL,
    lat REAL,
    lon REAL,
    placeName TEXT,
    locality TEXT
  )`,
];
