import Papa from 'papaparse';

import type { MotionSample, Vector3 } from '~/lib/heading/types';
import type { Quaternion } from '~/lib/heading/vectors';

/** Attitudes rotate device coordinates into east, magnetic north and up. */
export interface MotionRecordingRow {
  sample: MotionSample;
  /** From motion capture; null where tracking was lost or the file has no such columns. */
  referenceAttitude: Quaternion | null;
  /** The operating system's own fusion. */
  osAttitude: Quaternion | null;
}

type CsvRecord = Record<string, string | undefined>;

const REQUIRED_COLUMNS = [
  'time_s',
  ...['accel', 'gyro', 'mag'].flatMap(sensor =>
    ['x', 'y', 'z'].map(axis => `${sensor}_${axis}`),
  ),
];

function parseRow(record: CsvRecord, rowNumber: number): MotionRecordingRow {
  function parseNumber(column: string): number {
    const text = record[column] ?? '';
    const value = Number(text);
    if (text === '' || !Number.isFinite(value)) {
      throw new Error(
        `${column} in data row ${rowNumber} must be a number such as -1.25, received "${text}"`,
      );
    }
    return value;
  }

  function parseVector(prefix: string): Vector3 {
    return [
      parseNumber(`${prefix}x`),
      parseNumber(`${prefix}y`),
      parseNumber(`${prefix}z`),
    ];
  }

  function parseAttitude(prefix: string): Quaternion | null {
    if (!record[`${prefix}w`]) return null;
    return [...parseVector(prefix), parseNumber(`${prefix}w`)];
  }

  return {
    sample: {
      timestampS: parseNumber('time_s'),
      accelerationMps2: parseVector('accel_'),
      rotationRateRadS: parseVector('gyro_'),
      magneticFieldUt: parseVector('mag_'),
    },
    referenceAttitude: parseAttitude('reference_q'),
    osAttitude: parseAttitude('os_q'),
  };
}

/** Parses the CSV format of docs/heading.md. Throws an Error that names the faulty column or row. */
export function parseMotionRecording(csvText: string): MotionRecordingRow[] {
  const unixText = csvText.replace(/\r\n?/g, '\n');
  const { data, errors, meta } = Papa.parse<CsvRecord>(unixText, {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
    transform: value => value.trim(),
  });

  const missingColumns = REQUIRED_COLUMNS.filter(
    column => !meta.fields?.includes(column),
  );
  if (missingColumns.length > 0) {
    throw new Error(
      `Not a motion recording: the first line lacks the columns ${missingColumns.join(', ')}`,
    );
  }
  if (data.length === 0) {
    throw new Error('The motion recording has a header but no data rows');
  }
  const [error] = errors;
  if (error) {
    throw new Error(
      `Data row ${(error.row ?? 0) + 1} is malformed: ${error.message}`,
    );
  }

  return data.map((record, index) => parseRow(record, index + 1));
}
