export const CREATE_WAYPOINTS = [
  `CREATE TABLE waypoint (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lon REAL NOT NULL CHECK (lon BETWEEN -180 AND 180),
    altM REAL,
    createdAt TEXT NOT NULL
  )`,
];
