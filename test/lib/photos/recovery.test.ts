import { getPhotoPath } from '~/lib/photos/paths';
import { createJpeg } from '~test/support/jpeg';
import { buildSnapshot } from '~test/support/photos';
import { setUpPhotoStore } from '~test/support/photoStore';

type Setup = Awaited<ReturnType<typeof setUpPhotoStore>>;

const IN_PROJECT = {
  snapshot: buildSnapshot({ projectName: 'Мост 橋', placeName: 'Tromsø 🌄' }),
};

/** Runs `startOperation` and stops it for good, as a kill does, once `writeCount` writes have been made. */
async function killAfterWrites(
  { files, database }: Setup,
  writeCount: number,
  startOperation: () => Promise<unknown>,
) {
  const originalFiles = { ...files };
  const originalDatabase = { ...database };
  let remainingCount = writeCount;
  // A killed app's timeouts never fire.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });

  await new Promise((resolve, reject) => {
    const limitWrites =
      <Arguments extends unknown[]>(
        write: (...parameters: Arguments) => Promise<void>,
      ) =>
      (...parameters: Arguments) =>
        remainingCount-- > 0
          ? write(...parameters)
          : new Promise<void>(() => resolve(undefined));

    files.writeFile = limitWrites(files.writeFile);
    files.moveFile = limitWrites(files.moveFile);
    files.deleteFile = limitWrites(files.deleteFile);
    database.execute = limitWrites(database.execute);
    database.executeTransaction = limitWrites(database.executeTransaction);
    startOperation().then(
      () => reject(new Error(`finished within ${writeCount} writes`)),
      reject,
    );
  });

  jest.useRealTimers();
  Object.assign(files, originalFiles);
  Object.assign(database, originalDatabase);
}

it.each([
  ['writing the capture’s data', 0, 0],
  ['reserving the number', 1, 1],
  ['writing the file', 2, 1],
  ['renaming the file', 3, 1],
  ['writing the thumbnail', 4, 1],
  ['inserting the row', 5, 1],
  ['removing the capture’s data', 6, 1],
  ['removing the capture’s image', 7, 1],
])(
  'matches files and rows after a kill before %s',
  async (_, writeCount, photoCount) => {
    const setup = await setUpPhotoStore();
    await killAfterWrites(setup, writeCount, () => setup.takePhoto(IN_PROJECT));

    await setup.restartApp();

    const photos = await setup.listPhotos();
    expect(photos).toHaveLength(photoCount);
    expect(setup.files.listPaths()).toEqual(
      photos.flatMap(({ id }) => [`photos/${id}.jpg`, `thumbnails/${id}.jpg`]),
    );
  },
);

it.each([
  ['row', 1],
  ['thumbnail', 2],
  ['file', 3],
])(
  'finishes a deletion that was killed before removing the %s',
  async (_, writeCount) => {
    const setup = await setUpPhotoStore();
    const { photo } = await setup.takePhoto();
    await killAfterWrites(setup, writeCount, () =>
      setup.store.deletePhotos([photo.id]),
    );

    await setup.restartApp();

    expect(await setup.listPhotos()).toEqual([]);
    expect(setup.files.listPaths()).toEqual([]);
  },
);

it('does not reuse the project number of a killed save', async () => {
  const setup = await setUpPhotoStore();
  await killAfterWrites(setup, 3, () => setup.takePhoto(IN_PROJECT));

  await setup.restartApp();

  expect(await setup.listPhotos()).toMatchObject([{ projectNumber: 2 }]);
});

it('saves a queued burst after a kill, numbered in the order taken', async () => {
  const setup = await setUpPhotoStore();
  const takePhotoAt = (takenAt: string) =>
    setup.takePhoto({ snapshot: { ...IN_PROJECT.snapshot, takenAt } });
  await killAfterWrites(setup, 2, () =>
    Promise.all([
      takePhotoAt('2027-06-12T13:32:09.000Z'),
      takePhotoAt('2027-06-12T13:32:08.000Z'),
    ]),
  );

  await setup.restartApp();

  expect(await setup.listPhotos()).toMatchObject([
    { takenAt: '2027-06-12T13:32:09.000Z', projectNumber: 2 },
    { takenAt: '2027-06-12T13:32:08.000Z', projectNumber: 1 },
  ]);
});

it('keeps a queued capture through a start on a full disk', async () => {
  const setup = await setUpPhotoStore();
  await killAfterWrites(setup, 1, () => setup.takePhoto());
  setup.simulator.setState({ isDiskFull: true });
  await setup.restartApp();
  setup.simulator.setState({ isDiskFull: false });

  await setup.restartApp();

  expect(await setup.listPhotos()).toHaveLength(1);
});

it('gives up a queued capture that cannot be decoded', async () => {
  const setup = await setUpPhotoStore();
  await killAfterWrites(setup, 1, () => setup.takePhoto({}, Uint8Array.of(0)));

  await setup.restartApp();

  expect(setup.files.listPaths()).toEqual([]);
});

it('gives up a capture whose recovery was killed too', async () => {
  const setup = await setUpPhotoStore();
  await killAfterWrites(setup, 1, () => setup.takePhoto());
  await killAfterWrites(setup, 1, setup.restartApp);

  await setup.restartApp();

  expect(setup.files.listPaths()).toEqual([]);
});

it('adds back a photo without a row, with all of its data', async () => {
  const { takePhoto, database, restartApp, listPhotos } =
    await setUpPhotoStore();
  const { photo } = await takePhoto({
    ...IN_PROJECT,
    zoom: 5,
    nightMode: true,
  });
  await database.execute('DELETE FROM photo');

  await restartApp();

  expect(await listPhotos()).toEqual([photo]);
});

it('restores the project counter after the database was lost', async () => {
  const { takePhoto, database, restartApp, store } = await setUpPhotoStore();
  await takePhoto(IN_PROJECT);
  await database.execute('DELETE FROM photo');
  await database.execute('DELETE FROM projectCounter');

  await restartApp();

  expect(await store.repository.getNextProjectNumber('Мост 橋')).toBe(2);
});

it('adds back a JPEG without a maker note, and claims no data for it', async () => {
  const { files, restartApp, listPhotos } = await setUpPhotoStore();
  const jpegBytes = await createJpeg({ width: 40, height: 30 });
  await files.writeFile('photos/a.jpg', jpegBytes);

  await restartApp();

  expect(await listPhotos()).toMatchObject([
    { id: 'a', width: 40, lat: null, isLocalTimeStamped: false },
  ]);
});

it('keeps a file that it cannot decode', async () => {
  const { files, restartApp } = await setUpPhotoStore();
  await files.writeFile('photos/a.jpg', 'damaged');

  expect(await restartApp()).toEqual({ restoredCount: 0, failedCount: 1 });
  expect(files.listPaths()).toEqual(['photos/a.jpg']);
});

it('keeps the row of a missing file, which still holds the data', async () => {
  const { takePhoto, files, restartApp, listPhotos } = await setUpPhotoStore();
  const { photo } = await takePhoto();
  await files.deleteFile(getPhotoPath(photo.fileName));

  await restartApp();

  expect(await listPhotos()).toEqual([photo]);
});

it('leaves alone the captures made just before and after it starts', async () => {
  const { takePhoto, store, listPhotos } = await setUpPhotoStore();

  const [, result] = await Promise.all([
    takePhoto(),
    store.recoverPhotos(),
    takePhoto(),
  ]);

  expect(result).toEqual({ restoredCount: 0, failedCount: 0 });
  expect(await listPhotos()).toHaveLength(2);
});

it('does not load Skia when nothing was interrupted', async () => {
  const { takePhoto, imaging, restartApp } = await setUpPhotoStore();
  await takePhoto();
  const loadSkia = jest.spyOn(imaging, 'loadSkia');

  await restartApp();

  expect(loadSkia).not.toHaveBeenCalled();
});
