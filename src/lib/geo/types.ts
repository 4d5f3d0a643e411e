/** WGS84 degrees, north and east positive. */
export interface Position {
  lat: number;
  lon: number;
}

/** One position report. */
export interface Fix extends Position {
  accuracyM: number;
  /** Above mean sea level. */
  altM: number | null;
  speedMs: number | null;
  /** Clockwise from true north. */
  courseDeg: number | null;
  /** Epoch milliseconds. */
  time: number;
}

export const COORDINATE_FORMATS = [
  'DD',
  'DMS',
  'DDM',
  'UTM',
  'MGRS',
  'NATIONAL',
] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

export const NORTH_REFERENCES = ['true', 'magnetic'] as const;
export type NorthReference = (typeof NORTH_REFERENCES)[number];
