import type { SqlDatabase } from '~/services/storage';

import type { Checkpoint } from './follower';

/** The progress along the latest track target. It holds no position. */
export interface StoredProgress {
  targetKey: string;
  /** The track's size when following began. A recording grows afterwards, with the way back. */
  pointCount: number;
  checkpoint: Checkpoint | null;
}

export async function readProgress(
  database: SqlDatabase,
  targetKey: string,
): Promise<StoredProgress | null> {
  const [row] = await database.query<{
    pointCount: number;
    checkpoint: string;
  }>('SELECT pointCount, checkpoint FROM trackProgress WHERE targetKey = ?', [
    targetKey,
  ]);
  if (!row) return null;

  const checkpoint: Checkpoint | null = JSON.parse(row.checkpoint);
  return { targetKey, pointCount: row.pointCount, checkpoint };
}

export function writeProgress(
  database: SqlDatabase,
  { targetKey, pointCount, checkpoint }: StoredProgress,
): Promise<void> {
  return database.execute(
    'INSERT OR REPLACE INTO trackProgress (id, targetKey, pointCount, checkpoint) VALUES (1, ?, ?, ?)',
    [targetKey, pointCount, JSON.stringify(checkpoint)],
  );
}
