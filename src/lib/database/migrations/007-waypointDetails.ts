export const ADD_WAYPOINT_DETAILS = [
  "ALTER TABLE waypoint ADD COLUMN note TEXT NOT NULL DEFAULT ''",
  'ALTER TABLE waypoint ADD COLUMN accuracyM REAL',
];
