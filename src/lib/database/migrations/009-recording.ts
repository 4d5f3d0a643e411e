export const CREATE_RECORDING = [
  // At most one row: the recording that is running, or that was interrupted.
  `CREATE TABLE recording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    startedAtMs INTEGER NOT NULL,
    distanceM REAL NOT NULL,
    durationS REAL NOT NULL
  )`,
  `CREATE TABLE recordedPoint (
    pointIndex INTEGER PRIMARY KEY,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altM REAL,
    time INTEGER NOT NULL,
    isSegmentStart INTEGER NOT NULL
  )`,
];
