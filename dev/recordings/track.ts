import Papa from 'papaparse';

import type { Fix } from '~/lib/geo/types';

const REQUIRED_COLUMNS = ['time_s', 'latitude_deg', 'longitude_deg'] as const;

/** For receivers that report no accuracy. */
const DEFAULT_ACCURACY_M = 5;

type Column =
  | (typeof REQUIRED_COLUMNS)[number]
  | 'accuracy_m'
  | 'altitude_m'
  | 'speed_m_s'
  | 'course_deg';
type Row = Partial<Record<Column, string>>;

function parseFix(row: Row, rowIndex: number): Fix {
  const createCellError = (column: Column) =>
    new Error(
      `${column} in track row ${rowIndex + 1} must be a number, received "${row[column] ?? ''}"`,
    );

  const readOptional = (column: Column) => {
    const text = row[column]?.trim();
    if (!text) return null;
    if (!Number.isFinite(Number(text))) throw createCellError(column);
    return Number(text);
  };

  const readRequired = (column: Column) => {
    const value = readOptional(column);
    if (value === null) throw createCellError(column);
    return value;
  };

  return {
    time: Math.round(readRequired('time_s') * 1000),
    lat: readRequired('latitude_deg'),
    lon: readRequired('longitude_deg'),
    accuracyM: readOptional('accuracy_m') ?? DEFAULT_ACCURACY_M,
    altM: readOptional('altitude_m'),
    speedMs: readOptional('speed_m_s'),
    courseDeg: readOptional('course_deg'),
  };
}

/** Each fix's `time` is in milliseconds from the first fix. Only the time and position columns are required. */
export function parseTrackRecording(csvText: string): Fix[] {
  const { data, meta } = Papa.parse<Row>(csvText, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim(),
  });

  const missingColumns = REQUIRED_COLUMNS.filter(
    column => !meta.fields?.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `Not a track recording: the header lacks ${missingColumns.join(', ')}`,
    );
  }

  const fixes = data.map(parseFix);
  const startTimeMs = fixes[0]?.time;
  if (startTimeMs === undefined) {
    throw new Error('The track recording has no rows');
  }
  return fixes.map(fix => ({ ...fix, time: fix.time - startTimeMs }));
}
