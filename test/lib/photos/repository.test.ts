import { migrateDatabase } from '~/lib/database/migrate';
import { MIGRATIONS } from '~/lib/database/migrations';
import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { createSimulatedDatabase } from '~dev/services/database';
import { createMigratedDatabase } from '~test/support/database';
import { buildPhoto } from '~test/support/photos';

async function createRepository(...photos: Photo[]) {
  const repository = createPhotoRepository(await createMigratedDatabase());
  for (const photo of photos) await repository.insertPhoto(photo);
  return repository;
}

const getIds = ({ photos }: { photos: Photo[] }) => photos.map(({ id }) => id);

const buildProjectPhoto = (id: string, projectName: string) =>
  buildPhoto(id, { projectName, projectNumber: 1 });

const VALUES_ADDED_IN_VERSION_6 = {
  headingAccuracyDeg: null,
  elevationDeg: null,
  stampHeight: null,
};

const FRIDAY = buildPhoto('friday', { takenAt: '2027-06-11T10:00:00.000Z' });
const SATURDAY = buildPhoto('saturday');

it('returns a photo as it was inserted', async () => {
  const photo = buildPhoto('a', { nightMode: true, isGmtStamped: false });
  const repository = await createRepository(photo);

  expect(await repository.getPhoto('a')).toEqual(photo);
});

it('lists the newest photo first', async () => {
  const repository = await createRepository(SATURDAY, FRIDAY);

  expect(getIds(await repository.listPhotos())).toEqual(['saturday', 'friday']);
});

it('continues after the cursor, despite equal times and a later insert', async () => {
  const repository = await createRepository(
    ...['a', 'b', 'c', 'd'].map(id => buildPhoto(id)),
  );
  const { nextCursor } = await repository.listPhotos({ pageSize: 2 });
  await repository.insertPhoto(buildPhoto('e'));

  const page = await repository.listPhotos({ pageSize: 2, cursor: nextCursor });

  expect(getIds(page)).toEqual(['b', 'a']);
  expect(page.nextCursor).toBeNull();
});

it('filters by project', async () => {
  const repository = await createRepository(
    buildProjectPhoto('a', "O'Neill 100%"),
    buildProjectPhoto('b', 'Pier'),
    SATURDAY,
  );

  const page = await repository.listPhotos({ projectName: "O'Neill 100%" });

  expect(getIds(page)).toEqual(['a']);
});

it("counts photos by each photo's own local date", async () => {
  const takenAt = '2027-06-12T23:30:00.000Z';
  const repository = await createRepository(
    buildPhoto('berlin', { takenAt, utcOffsetMinutes: 120 }),
    buildPhoto('newYork', { takenAt, utcOffsetMinutes: -240 }),
    SATURDAY,
  );

  expect(await repository.countPhotosByDay()).toEqual([
    { localDate: '2027-06-13', photoCount: 1 },
    { localDate: '2027-06-12', photoCount: 2 },
  ]);
});

it('lists the keys of one day', async () => {
  const repository = await createRepository(FRIDAY, SATURDAY);

  expect(await repository.listPhotoKeys({ localDate: '2027-06-11' })).toEqual([
    { id: 'friday', localDate: '2027-06-11' },
  ]);
});

it('lists photos by id oldest first, without the unknown ids', async () => {
  const repository = await createRepository(SATURDAY, FRIDAY);

  const photos = await repository.listPhotosById([
    'saturday',
    'unknown',
    'friday',
  ]);

  expect(photos).toEqual([FRIDAY, SATURDAY]);
});

it('returns the photo saved last after the clock went back', async () => {
  const repository = await createRepository(SATURDAY, FRIDAY);

  expect(await repository.getLatestPhoto()).toEqual(FRIDAY);
});

it('lists projects with their counts, most recently used first', async () => {
  const repository = await createRepository(
    buildProjectPhoto('a', 'Pier'),
    buildProjectPhoto('b', 'Dam'),
    buildProjectPhoto('c', 'Pier'),
    SATURDAY,
  );

  expect(await repository.listProjects()).toEqual([
    { projectName: 'Pier', photoCount: 2 },
    { projectName: 'Dam', photoCount: 1 },
  ]);
});

it('continues the numbers of a project typed in another case', async () => {
  const repository = await createRepository(buildProjectPhoto('a', 'Pier'));

  expect(await repository.reserveProjectNumber('pier')).toBe(2);
});

it('stores a note', async () => {
  const repository = await createRepository(SATURDAY);

  await repository.updateNote('saturday', 'Crack, "north" wall\n2 mm ');

  expect(await repository.getPhoto('saturday')).toMatchObject({
    note: 'Crack, "north" wall\n2 mm',
  });
});

it('refuses a note of more than 2000 characters', async () => {
  const repository = await createRepository(SATURDAY);

  await expect(
    repository.updateNote('saturday', 'x'.repeat(2001)),
  ).rejects.toThrow('at most 2000 characters, received 2001');
});

it('opens a photo stored at format version 3 unchanged', async () => {
  const database = await createSimulatedDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 3));
  await database.execute(
    `INSERT INTO photo VALUES (1, 'a', 'a.jpg', '2027-06-12T13:32:08.000Z', 60, '2027-06-12', 1, 1,
      54.568389, -3.170833, 4, 451, 214, 'true', 'Cat Bells, Cumberland', 1, 0, 3024, 4032)`,
  );

  await migrateDatabase(database);

  const { photos } = await createPhotoRepository(database).listPhotos();
  expect(photos).toEqual([buildPhoto('a', VALUES_ADDED_IN_VERSION_6)]);
});

it('takes the project of a photo stored at format version 5 as the stamped one', async () => {
  const database = await createSimulatedDatabase();
  await migrateDatabase(database, MIGRATIONS.slice(0, 5));
  await database.execute(
    `INSERT INTO photo VALUES (1, 'a', 'a.jpg', '2027-06-12T13:32:08.000Z', 60, '2027-06-12', 1, 1,
      54.568389, -3.170833, 4, 451, 214, 'true', 'Cat Bells, Cumberland', 1, 0, 3024, 4032, 'Pier', 7, '')`,
  );

  await migrateDatabase(database);

  expect(await createPhotoRepository(database).getPhoto('a')).toMatchObject({
    projectName: 'Pier',
    projectNumber: 7,
    stampedProjectName: 'Pier',
    stampedProjectNumber: 7,
  });
});
