export const ADD_PHOTO_PROJECTS = [
  'ALTER TABLE photo ADD COLUMN projectName TEXT COLLATE NOCASE',
  'ALTER TABLE photo ADD COLUMN projectNumber INTEGER',
  "ALTER TABLE photo ADD COLUMN note TEXT NOT NULL DEFAULT ''",
  'CREATE INDEX photoByProject ON photo (projectName, localDate, takenAt)',
  // A counter outlives the project's photos, so that a number is never reused.
  `CREATE TABLE projectCounter (
    projectName TEXT PRIMARY KEY COLLATE NOCASE,
    lastNumber INTEGER NOT NULL
  )`,
];
