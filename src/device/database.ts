import { openDatabaseAsync } from 'expo-sqlite';

import { createSerialQueue } from '~/lib/async/serialQueue';
import type { SqlDatabase, SqlValue } from '~/services/storage';

export async function openDatabase(): Promise<SqlDatabase> {
  const database = await openDatabaseAsync('northmark.db');

  // A transaction captures every query that runs on the connection meanwhile, so calls are serialized.
  const enqueueTask = createSerialQueue();

  return {
    query: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      enqueueTask(() => database.getAllAsync<Row>(sql, [...parameters])),

    execute: (sql, parameters = []) =>
      enqueueTask(async () => {
        await database.runAsync(sql, [...parameters]);
      }),

    executeTransaction: statements =>
      enqueueTask(async () => {
        await database.execAsync('BEGIN');
        try {
          for (const { sql, parameters = [] } of statements) {
            await database.runAsync(sql, [...parameters]);
          }
          await database.execAsync('COMMIT');
        } catch (error) {
          // SQLite rolls back by itself on a full disk. withTransactionAsync would then
          // replace that error with the failure of its own ROLLBACK.
          if (await database.isInTransactionAsync()) {
            await database.execAsync('ROLLBACK');
          }
          throw error;
        }
      }),
  };
}
