import type { SqlDatabase, SqlStatement } from '~/services/storage';

import type { RecordedPoint, RecordingTotals } from './types';

/** Bounds the time for which one result blocks the JavaScript thread. */
const MAX_POINTS_PER_QUERY = 2000;

type PointRow = Omit<RecordedPoint, 'isSegmentStart'> & {
  isSegmentStart: 0 | 1;
};

export const DELETE_RECORDING: SqlStatement[] = [
  { sql: 'DELETE FROM recordedPoint' },
  { sql: 'DELETE FROM recording' },
];

/** Resolves to null without a recording. */
export async function readRecording(database: SqlDatabase) {
  const [totals] = await database.query<RecordingTotals>(
    'SELECT startedAtMs, distanceM, durationS FROM recording',
  );
  if (totals === undefined) return null;

  const points: RecordedPoint[] = [];
  let rows: PointRow[];
  do {
    rows = await database.query<PointRow>(
      'SELECT lat, lon, altM, time, isSegmentStart FROM recordedPoint WHERE pointIndex >= ? ORDER BY pointIndex LIMIT ?',
      [points.length, MAX_POINTS_PER_QUERY],
    );
    for (const row of rows) {
      points.push({ ...row, isSegmentStart: row.isSegmentStart === 1 });
    }
  } while (rows.length === MAX_POINTS_PER_QUERY);

  return { totals, points };
}

/** Stores the totals, and `newPoints` from `firstPointIndex` on, in one transaction. */
export function writeRecording(
  database: SqlDatabase,
  { startedAtMs, distanceM, durationS }: RecordingTotals,
  newPoints: readonly RecordedPoint[],
  firstPointIndex: number,
): Promise<void> {
  return database.executeTransaction([
    {
      sql: 'INSERT OR REPLACE INTO recording (id, startedAtMs, distanceM, durationS) VALUES (1, ?, ?, ?)',
      parameters: [startedAtMs, distanceM, durationS],
    },
    ...newPoints.map(({ lat, lon, altM, time, isSegmentStart }, offset) => ({
      sql: 'INSERT INTO recordedPoint (pointIndex, lat, lon, altM, time, isSegmentStart) VALUES (?, ?, ?, ?, ?, ?)',
      parameters: [
        firstPointIndex + offset,
        lat,
        lon,
        altM,
        time,
        Number(isSegmentStart),
      ],
    })),
  ]);
}
