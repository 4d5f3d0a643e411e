import { migrateDatabase } from '~/lib/database/migrate';
import { createSimulatedDatabase } from '~dev/services/database';

export async function createMigratedDatabase() {
  const database = await createSimulatedDatabase();
  await migrateDatabase(database);
  return database;
}
