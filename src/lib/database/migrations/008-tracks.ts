export const CREATE_TRACKS = [
  `CREATE TABLE track (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    summary TEXT NOT NULL
  )`,
  `CREATE TABLE trackChunk (
    trackId TEXT NOT NULL,
    chunkIndex INTEGER NOT NULL,
    points TEXT NOT NULL,
    PRIMARY KEY (trackId, chunkIndex)
  )`,
  // A cascading foreign key would need a pragma on every connection.
  `CREATE TRIGGER deleteTrackChunks AFTER DELETE ON track BEGIN
    DELETE FROM trackChunk WHERE trackId = OLD.id;
  END`,
  `CREATE TABLE trackProgress (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    targetKey TEXT NOT NULL,
    pointCount INTEGER NOT NULL,
    checkpoint TEXT NOT NULL
  )`,
];
