import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlDatabase, SqlValue } from '~/services/storage';

interface SimulatedDatabaseOptions {
  /** The content of an SQLite file to start from. */
  fileBytes?: Uint8Array;
  /** Runs before each write that needs space, and fails it by throwing. */
  onWrite?: () => void;
}

export interface SimulatedDatabase extends SqlDatabase {
  exportFileBytes(): Uint8Array;
}

/** Real SQLite, compiled to WebAssembly and held in memory. */
export async function createSimulatedDatabase({
  fileBytes,
  onWrite,
}: SimulatedDatabaseOptions = {}): Promise<SimulatedDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes);

  return {
    async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
      const statement = database.prepare(sql, [...parameters]);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },

    async execute(sql, parameters = []) {
      if (!sql.startsWith('DELETE')) onWrite?.();
      database.run(sql, [...parameters]);
    },

    async executeTransaction(statements) {
      onWrite?.();
      database.run('BEGIN');
      try {
        for (const { sql, parameters = [] } of statements) {
          database.run(sql, [...parameters]);
        }
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },

    exportFileBytes: () => database.export(),
  };
}
