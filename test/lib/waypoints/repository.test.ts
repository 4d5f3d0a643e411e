import { migrateDatabase } from '~/lib/database/migrate';
import { MIGRATIONS } from '~/lib/database/migrations';
import {
  deleteWaypoints,
  getNextNumberedName,
  insertWaypoints,
  listWaypoints,
  updateWaypoint,
} from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
import { createSimulatedDatabase } from '~dev/services/database';
import { createMigratedDatabase } from '~test/support/database';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

const CAR = createWaypoint();
const CAMP = createWaypoint({
  id: 'camp',
  name: 'Camp',
  altM: 1204.5,
  createdAt: '2026-06-22T08:00:00.000Z',
});

let database: SqlDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
  await insertWaypoints(database, [CAMP, CAR]);
});

it('lists the newest waypoint first', async () => {
  expect(await listWaypoints(database)).toEqual([CAMP, CAR]);
});

it('updates only the given waypoint', async () => {
  const van = {
    ...CAR,
    name: "Ann's van",
    lat: 1,
    lon: 2,
    altM: 3,
    note: 'Red',
    accuracyM: 4,
  };

  await updateWaypoint(database, van);

  expect(await listWaypoints(database)).toEqual([CAMP, van]);
});

it.each([
  [[], 'Mark 1'],
  [['Mark 9', 'Mark 10', 'Mark 2'], 'Mark 11'],
  [['Mark 3 man overboard'], 'Mark 4'],
  [['Market 7', 'Mark and Ann', 'Old Mark 5'], 'Mark 1'],
])('continues the names %j with "%s"', async (names, expectedName) => {
  await insertWaypoints(
    database,
    names.map(name => createWaypoint({ id: name, name })),
  );

  expect(await getNextNumberedName(database, 'Mark')).toBe(expectedName);
});

it('deletes only the given waypoint', async () => {
  await deleteWaypoints(database, ['camp']);

  expect(await listWaypoints(database)).toEqual([CAR]);
});

it('restores a deleted waypoint that is inserted again', async () => {
  await deleteWaypoints(database, ['car']);
  await insertWaypoints(database, [CAR]);

  expect(await listWaypoints(database)).toEqual([CAMP, CAR]);
});

it('inserts 10,000 waypoints', async () => {
  await insertWaypoints(database, createWaypoints(10_000));

  expect(await listWaypoints(database)).toHaveLength(10_002);
});

it('inserts nothing when the last of many waypoints is out of range', async () => {
  const waypoints = [
    ...createWaypoints(500),
    createWaypoint({ id: 'invalid', lat: 91 }),
  ];

  await expect(insertWaypoints(database, waypoints)).rejects.toThrow('CHECK');
  expect(await listWaypoints(database)).toEqual([CAMP, CAR]);
});

it('opens a waypoint of format version 5 without a note or an accuracy', async () => {
  const oldDatabase = await createSimulatedDatabase();
  await migrateDatabase(oldDatabase, MIGRATIONS.slice(0, 5));
  await oldDatabase.execute(
    "INSERT INTO waypoint VALUES ('car', 'Car', 47.6, -122.33, 56.5, '2026-06-21T12:00:00.000Z')",
  );

  await migrateDatabase(oldDatabase);

  expect(await listWaypoints(oldDatabase)).toEqual([{ ...CAR, altM: 56.5 }]);
});
