import { migrateDatabase, NewerFormatError } from '~/lib/database/migrate';
import { createSimulatedDatabase } from '~dev/services/database';

const CREATE_TABLE = ['CREATE TABLE item (name TEXT)'];
const ADD_COLUMN = ['ALTER TABLE item ADD COLUMN note TEXT'];

it('applies only the pending migrations and keeps stored rows', async () => {
  const database = await createSimulatedDatabase();
  await migrateDatabase(database, [CREATE_TABLE]);
  await database.execute('INSERT INTO item VALUES (?)', ['cairn']);

  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);

  expect(await database.query('SELECT * FROM item')).toEqual([
    { name: 'cairn', note: null },
  ]);
});

it('rolls back a migration that fails part-way', async () => {
  const database = await createSimulatedDatabase();

  await expect(
    migrateDatabase(database, [[...CREATE_TABLE, 'NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(await database.query('SELECT name FROM sqlite_master')).toEqual([]);
});

it('leaves a database from a newer release untouched', async () => {
  const database = await createSimulatedDatabase();
  await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN]);
  const bytesBefore = database.exportFileBytes();

  await expect(migrateDatabase(database, [CREATE_TABLE])).rejects.toThrow(
    NewerFormatError,
  );

  expect(database.exportFileBytes()).toEqual(bytesBefore);
});
