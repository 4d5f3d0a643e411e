// lat, lon, place_name and locality are set for reverse lookups only.
export const CREATE_GEOCODER_CACHE = [
  `CREATE TABLE geocoder_cache (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    request_key TEXT NOT NULL UNIQUE,
    language TEXT NOT NULL,
    fetched_at_ms INTEGER NOT NULL,
    result_json TEXT NOT NULL,
    lat REAL,
    lon REAL,
    place_name TEXT,
    locality TEXT
  )`,
];
