import type { SqlDatabase } from '~/services/storage';

import { MIGRATIONS } from './migrations';

export class NewerFormatError extends Error {
  constructor(storageName: string, version: number, maxVersion: number) {
    super(
      `${storageName} has format version ${version}, and this release reads up to ${maxVersion}`,
    );
    this.name = 'NewerFormatError';
  }
}

/** Applies each pending migration in its own transaction. A database from a newer release is left untouched. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly (readonly string[])[] = MIGRATIONS,
): Promise<void> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) {
    throw new NewerFormatError('database', storedVersion, migrations.length);
  }

  for (const [index, statements] of migrations.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;

    await database.executeTransaction(
      [...statements, `PRAGMA user_version = ${version}`].map(sql => ({ sql })),
    );
  }
}
