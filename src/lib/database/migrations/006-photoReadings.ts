export const ADD_PHOTO_READINGS = [
  'ALTER TABLE photo ADD COLUMN headingAccuracyDeg REAL',
  'ALTER TABLE photo ADD COLUMN elevationDeg REAL',
  'ALTER TABLE photo ADD COLUMN stampHeight INTEGER',
  'ALTER TABLE photo ADD COLUMN stampedProjectName TEXT',
  'ALTER TABLE photo ADD COLUMN stampedProjectNumber INTEGER',
  'UPDATE photo SET stampedProjectName = projectName, stampedProjectNumber = projectNumber',
];
