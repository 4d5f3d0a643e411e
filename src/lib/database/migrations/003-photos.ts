export const CREATE_PHOTOS = [
  `CREATE TABLE photo (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    fileName TEXT NOT NULL UNIQUE,
    takenAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL,
    localDate TEXT NOT NULL,
    isLocalTimeStamped INTEGER NOT NULL,
    isGmtStamped INTEGER NOT NULL,
    lat REAL,
    lon REAL,
    accuracyM REAL,
    altM REAL,
    headingDeg REAL,
    northReference TEXT,
    placeName TEXT,
    zoom REAL NOT NULL,
    nightMode INTEGER NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL
  )`,
  'CREATE INDEX photoByTime ON photo (localDate, takenAt)',
];
