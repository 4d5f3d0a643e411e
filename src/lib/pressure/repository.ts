import type { SqlDatabase } from '~/services/storage';

import {
  getSlotIndex,
  HISTORY_DURATION_MS,
  type PressurePoint,
  type PressureSample,
  type Spot,
} from './samples';

type SampleRow = PressurePoint &
  ({ altM: number; spotId: number } | { altM: null; spotId: null });

/** Oldest first. */
export async function listPressureSamples(
  database: SqlDatabase,
): Promise<PressureSample[]> {
  const rows = await database.query<SampleRow>(
    'SELECT timeMs, pressureHpa, altM, spotId FROM pressureSample ORDER BY slotIndex',
  );
  return rows.map(({ timeMs, pressureHpa, ...site }) => ({
    timeMs,
    pressureHpa,
    site: site.altM === null ? null : site,
  }));
}

export async function findLastSpot(
  database: SqlDatabase,
): Promise<Spot | null> {
  const [spot] = await database.query<Spot>(
    'SELECT id, lat, lon FROM pressureSpot',
  );
  return spot ?? null;
}

/** Changes the stored history as `addSample` changes the one in memory, and replaces the stored spot. */
export function writePressureSample(
  database: SqlDatabase,
  { timeMs, pressureHpa, site }: PressureSample,
  spot: Spot | null,
): Promise<void> {
  const slotIndex = getSlotIndex(timeMs);

  return database.executeTransaction([
    {
      sql: 'DELETE FROM pressureSample WHERE timeMs < ? OR slotIndex >= ?',
      parameters: [timeMs - HISTORY_DURATION_MS, slotIndex],
    },
    {
      sql: `INSERT INTO pressureSample (slotIndex, timeMs, pressureHpa, altM, spotId)
        VALUES (?, ?, ?, ?, ?)`,
      parameters: [
        slotIndex,
        timeMs,
        pressureHpa,
        site?.altM ?? null,
        site?.spotId ?? null,
      ],
    },
    { sql: 'DELETE FROM pressureSpot', parameters: [] },
    ...(spot
      ? [
          {
            sql: 'INSERT INTO pressureSpot (id, lat, lon) VALUES (?, ?, ?)',
            parameters: [spot.id, spot.lat, spot.lon],
          },
        ]
      : []),
  ]);
}
