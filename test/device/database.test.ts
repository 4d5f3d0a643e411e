import { openDatabase } from '~/device/database';

const mockCalls: string[] = [];
let mockIsInTransaction = true;

jest.mock('expo-sqlite', () => {
  const runSql = async (sql: string) => {
    mockCalls.push(sql);
    if (sql === 'FAIL') throw new Error('database or disk is full');
    return [];
  };
  return {
    openDatabaseAsync: async () => ({
      execAsync: runSql,
      runAsync: runSql,
      getAllAsync: runSql,
      isInTransactionAsync: async () => mockIsInTransaction,
    }),
  };
});

beforeEach(() => {
  mockCalls.length = 0;
  mockIsInTransaction = true;
});

it('keeps a concurrent query out of a transaction', async () => {
  const database = await openDatabase();

  await Promise.all([
    database.executeTransaction([{ sql: 'A' }, { sql: 'B' }]),
    database.query('C'),
  ]);

  expect(mockCalls).toEqual(['BEGIN', 'A', 'B', 'COMMIT', 'C']);
});

it('rolls back a transaction that fails', async () => {
  const database = await openDatabase();

  await expect(
    database.executeTransaction([{ sql: 'FAIL' }, { sql: 'B' }]),
  ).rejects.toThrow('disk is full');

  expect(mockCalls).toEqual(['BEGIN', 'FAIL', 'ROLLBACK']);
});

it('sends no second rollback after SQLite has rolled back by itself', async () => {
  const database = await openDatabase();
  mockIsInTransaction = false;

  await expect(database.executeTransaction([{ sql: 'FAIL' }])).rejects.toThrow(
    'disk is full',
  );

  expect(mockCalls).toEqual(['BEGIN', 'FAIL']);
});
