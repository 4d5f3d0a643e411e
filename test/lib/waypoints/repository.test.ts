import {
  deleteWaypoint,
  insertWaypoints,
  listWaypoints,
  renameWaypoint,
} from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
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

it('renames only the given waypoint', async () => {
  await renameWaypoint(database, 'car', "Ann's van");

  expect(await listWaypoints(database)).toEqual([
    CAMP,
    { ...CAR, name: "Ann's van" },
  ]);
});

it('deletes only the given waypoint', async () => {
  await deleteWaypoint(database, 'camp');

  expect(await listWaypoints(database)).toEqual([CAR]);
});

it('restores a deleted waypoint that is inserted again', async () => {
  await deleteWaypoint(database, 'car');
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
