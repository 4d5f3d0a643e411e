import type { SqlDatabase } from '~/services/storage';

import {
  getSlotIndex,
  HISTORY_DURATION_MS,
  type PressurePoint,
  type PressureSample,
} from './samples';

type SampleRow = PressurePoint &
  (
    | { lat: number; lon: number; altM: number }
    | { lat: null; lon: null; altM: null }
  );

/** Oldest first. */
export async function listPressureSamples(
  database: SqlDatabase,
): Promise<PressureSample[]> {
  const rows = await database.query<SampleRow>(
    'SELECT timeMs, pressureHpa, lat, lon, altM FROM pressureSample ORDER BY slotIndex',
  );
  return rows.map(({ timeMs, pressureHpa, ...site }) => ({
    timeMs,
    pressureHpa,
    site: site.altM === null ? null : site,
  }));
}

/** Changes the stored history as `addSample` changes the one in memory. */
export function writePressureSample(
  database: SqlDatabase,
  { timeMs, pressureHpa, site }: PressureSample,
): Promise<void> {
  const slotIndex = getSlotIndex(timeMs);

  return database.executeTransaction([
    {
      sql: 'DELETE FROM pressureSample WHERE timeMs < ? OR slotIndex >= ?',
      parameters: [timeMs - HISTORY_DURATION_MS, slotIndex],
    },
    {
      sql: `INSERT INTO pressureSample (slotIndex, timeMs, pressureHpa, lat, lon, altM)
        VALUES (?, ?, ?, ?, ?, ?)`,
      parameters: [
        slotIndex,
        timeMs,
        pressureHpa,
        site?.lat ?? null,
        site?.lon ?? null,
        site?.altM ?? null,
      ],
    },
  ]);
}
