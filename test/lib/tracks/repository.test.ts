import {
  deleteTrack,
  insertTrack,
  listTracks,
  readTrackSegments,
  renameTrack,
  restoreTrack,
} from '~/lib/tracks/repository';
import type { SqlDatabase } from '~/services/storage';
import { createMigratedDatabase } from '~test/support/database';
import { createLongTrack, createNewTrack } from '~test/support/tracks';

const SEGMENTS = [
  [
    { lat: 46.5, lon: 8, altM: 1000.25, time: 1_782_028_800_000 },
    { lat: 46.501, lon: 8, altM: null },
  ],
  [{ lat: 46.502, lon: -8.0000001, altM: -3 }],
];

let database: SqlDatabase;

beforeEach(async () => {
  database = await createMigratedDatabase();
});

it('keeps segments, heights and times', async () => {
  await insertTrack(database, createNewTrack({ segments: SEGMENTS }));

  expect(await readTrackSegments(database, 'ridge')).toEqual(SEGMENTS);
});

it('reads a track of more chunks than one query returns', async () => {
  const segments = [createLongTrack(26_000)];
  await insertTrack(database, createNewTrack({ segments }));

  const [points] = await readTrackSegments(database, 'ridge');

  expect(points?.map(({ time }) => time)).toEqual(
    segments[0]?.map(({ time }) => time),
  );
});

it('lists a track with its totals', async () => {
  await insertTrack(database, createNewTrack());

  expect(await listTracks(database)).toMatchObject([
    {
      name: 'Ridge',
      pointCount: 3,
      lengthM: expect.closeTo(2000, 0),
      heights: { ascentM: 300, descentM: 100 },
    },
  ]);
});

it('lists the newest first', async () => {
  await insertTrack(database, createNewTrack({ id: 'old' }));
  await insertTrack(
    database,
    createNewTrack({ id: 'new', createdAt: '2027-01-01T00:00:00.000Z' }),
  );

  expect(await listTracks(database)).toMatchObject([
    { id: 'new' },
    { id: 'old' },
  ]);
});

it('stores nothing when another statement of the transaction fails', async () => {
  await expect(
    insertTrack(database, createNewTrack(), [{ sql: 'DELETE FROM missing' }]),
  ).rejects.toThrow('no such table');

  expect(await listTracks(database)).toEqual([]);
});

it('renames a track', async () => {
  await insertTrack(database, createNewTrack());

  await renameTrack(database, 'ridge', 'Crest');

  expect(await listTracks(database)).toMatchObject([{ name: 'Crest' }]);
});

it('deletes the points with the track', async () => {
  await deleteTrack(database, await insertTrack(database, createNewTrack()));

  expect(await database.query('SELECT * FROM trackChunk')).toEqual([]);
});

it('restores a deleted track', async () => {
  const track = await insertTrack(
    database,
    createNewTrack({ segments: SEGMENTS }),
  );

  await restoreTrack(database, await deleteTrack(database, track));

  expect(await listTracks(database)).toEqual([track]);
  expect(await readTrackSegments(database, 'ridge')).toEqual(SEGMENTS);
});
