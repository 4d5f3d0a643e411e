import { insertExifSegment } from '~/lib/photos/exifSegment';
import { getPhotoPath } from '~/lib/photos/paths';
import { createJpeg } from '~test/support/jpeg';
import { buildSnapshot } from '~test/support/photos';
import { setUpPhotoQueue } from '~test/support/photoQueue';

import { VERSION_1_EXIF } from './photoFixtures';

type Setup = Awaited<ReturnType<typeof setUpPhotoQueue>>;

const IN_PROJECT = {
  snapshot: buildSnapshot({ projectName: 'Мост 橋', placeName: 'Tromsø 🌄' }),
};

afterEach(() => jest.useRealTimers());

/** Runs `startOperation` and stops it for good, as a kill does, once `writeCount` writes have been made. */
async function killAfterWrites(
  { files, database }: Setup,
  writeCount: number,
  startOperation: () => Promise<unknown>,
) {
  const originalFiles = { ...files };
  const originalDatabase = { ...database };
  let remainingCount = writeCount;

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

  Object.assign(files, originalFiles);
  Object.assign(database, originalDatabase);
}

it.each([
  ['writing the capture’s data', 0],
  ['reserving the number', 1],
  ['writing the file', 2],
  ['renaming the file', 3],
  ['writing the thumbnail', 4],
  ['inserting the row', 5],
  ['removing the capture’s image', 6],
  ['removing the capture’s data', 7],
])('matches files and rows after a kill before %s', async (_, writeCount) => {
  const setup = await setUpPhotoQueue();
  await killAfterWrites(setup, writeCount, () =>
    setup.pressShutter(IN_PROJECT),
  );

  await setup.restartApp();

  const photos = await setup.listPhotos();
  expect(photos).toHaveLength(1);
  expect(setup.files.listPaths()).toEqual(
    photos.flatMap(({ id }) => [`photos/${id}.jpg`, `thumbnails/${id}.jpg`]),
  );
});

it.each([
  ['row', 1],
  ['thumbnail', 2],
  ['file', 3],
])(
  'finishes a deletion that was killed before removing the %s',
  async (_, writeCount) => {
    const setup = await setUpPhotoQueue();
    const photo = await setup.takePhoto();
    await killAfterWrites(setup, writeCount, () =>
      setup.queue.deletePhotos([photo.id]),
    );

    await setup.restartApp();

    expect(await setup.listPhotos()).toEqual([]);
    expect(setup.files.listPaths()).toEqual([]);
  },
);

it('does not reuse the project number of a killed save', async () => {
  const setup = await setUpPhotoQueue();
  await killAfterWrites(setup, 3, () => setup.pressShutter(IN_PROJECT));

  await setup.restartApp();

  expect(await setup.listPhotos()).toMatchObject([{ projectNumber: 2 }]);
});

it('saves a queued burst after a kill, numbered in the order taken', async () => {
  const setup = await setUpPhotoQueue();
  const takePhotoAt = (takenAt: string) =>
    setup.pressShutter({ snapshot: { ...IN_PROJECT.snapshot, takenAt } });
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

it('keeps a queued capture through any number of starts on a full disk', async () => {
  const setup = await setUpPhotoQueue();
  await killAfterWrites(setup, 1, () => setup.pressShutter());
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  setup.simulator.setState({ isDiskFull: true });
  for (let index = 0; index < 4; index++) await setup.restartApp();
  setup.simulator.setState({ isDiskFull: false });

  await setup.restartApp();

  expect(await setup.listPhotos()).toHaveLength(1);
});

it('saves a capture whose data was lost without a stamp', async () => {
  const setup = await setUpPhotoQueue();
  await setup.files.writeFile('photos/a.capture', setup.smallJpeg);
  await setup.files.writeFile('photos/a.pending', '');

  await setup.restartApp();

  expect(await setup.listPhotos()).toMatchObject([
    { id: 'a', lat: null, stampHeight: 0 },
  ]);
});

describe('a capture whose recovery is killed', () => {
  async function setUpKilledRecoveries(killCount: number) {
    const setup = await setUpPhotoQueue();
    await killAfterWrites(setup, 1, () => setup.pressShutter());
    for (let index = 0; index < killCount; index++) {
      await killAfterWrites(setup, 1, setup.restartApp);
    }
    return setup;
  }

  it.each([1, 2])('%d times is saved by the next start', async killCount => {
    const { restartApp, listPhotos } = await setUpKilledRecoveries(killCount);

    await restartApp();

    expect(await listPhotos()).toMatchObject([buildSnapshot()]);
  });

  it('3 times waits, because it may be the cause', async () => {
    const { restartApp } = await setUpKilledRecoveries(3);

    const queue = await restartApp();

    expect(queue.getState().captures).toMatchObject([{ status: 'failed' }]);
  });

  it('3 times is saved when the user tries again', async () => {
    const { restartApp, listPhotos } = await setUpKilledRecoveries(3);
    const queue = await restartApp();

    await queue.retryWaitingCaptures();

    expect(await listPhotos()).toMatchObject([buildSnapshot()]);
  });
});

describe('what version 1.0 stored', () => {
  const { headingAccuracyDeg, elevationDeg, ...snapshot } = buildSnapshot({
    projectName: 'Pier',
  });
  const record = { ...snapshot, zoom: 2, nightMode: true };
  const expectedPhoto = {
    ...record,
    projectNumber: 1,
    headingAccuracyDeg: null,
    elevationDeg: null,
  };

  it.each(['pending', 'claimed'])('as a %s capture is saved', async suffix => {
    const { files, smallJpeg, restartApp, listPhotos } =
      await setUpPhotoQueue();
    const stampLines = [
      { kind: 'project', text: 'Pier', isTitle: false },
      { kind: 'altitudeAndHeading', text: '451 m · 214° SW T', isTitle: false },
    ];
    await files.writeFile('photos/a.capture', smallJpeg);
    await files.writeFile(
      `photos/a.${suffix}`,
      JSON.stringify({ record, stampLines, cropFactor: 1 }),
    );

    await restartApp();

    expect(await listPhotos()).toMatchObject([expectedPhoto]);
  });

  it('as a maker note restores the row', async () => {
    const { files, smallJpeg, restartApp, listPhotos } =
      await setUpPhotoQueue();
    const payload = Buffer.from(VERSION_1_EXIF, 'base64').toString('latin1');
    await files.writeFile(
      'photos/a.jpg',
      insertExifSegment(smallJpeg, payload),
    );

    await restartApp();

    expect(await listPhotos()).toMatchObject([expectedPhoto]);
  });
});

it('adds back a photo without a row, with all of its data', async () => {
  const { takePhoto, database, restartApp, listPhotos } =
    await setUpPhotoQueue();
  const photo = await takePhoto({
    ...IN_PROJECT,
    zoom: 5,
    nightMode: true,
  });
  await database.execute('DELETE FROM photo');

  await restartApp();

  expect(await listPhotos()).toEqual([{ ...photo, stampHeight: null }]);
});

it('restores the project counter after the database was lost', async () => {
  const { takePhoto, database, restartApp, queue } = await setUpPhotoQueue();
  await takePhoto(IN_PROJECT);
  await database.execute('DELETE FROM photo');
  await database.execute('DELETE FROM projectCounter');

  await restartApp();

  expect(await queue.repository.getNextProjectNumber('Мост 橋')).toBe(2);
});

it('adds back a JPEG without a maker note, and claims no data for it', async () => {
  const { files, restartApp, listPhotos } = await setUpPhotoQueue();
  const jpegBytes = await createJpeg({ width: 40, height: 30 });
  await files.writeFile('photos/a.jpg', jpegBytes);

  await restartApp();

  expect(await listPhotos()).toMatchObject([
    { id: 'a', width: 40, lat: null, isLocalTimeStamped: false },
  ]);
});

it('keeps a file that it cannot decode', async () => {
  const { files, restartApp } = await setUpPhotoQueue();
  await files.writeFile('photos/a.jpg', 'damaged');

  expect((await restartApp()).getState().hasRecoveryFailed).toBe(true);
  expect(files.listPaths()).toEqual(['photos/a.jpg']);
});

it('keeps the row of a missing file, which still holds the data', async () => {
  const { takePhoto, files, restartApp, listPhotos } = await setUpPhotoQueue();
  const photo = await takePhoto();
  await files.deleteFile(getPhotoPath(photo.fileName));

  await restartApp();

  expect(await listPhotos()).toEqual([photo]);
});

it('leaves alone the captures made just before and after it starts', async () => {
  const { pressShutter, completeStartup, queue, listPhotos } =
    await setUpPhotoQueue();

  await Promise.all([pressShutter(), completeStartup(), pressShutter()]);

  expect(queue.getState().captures).toEqual([]);
  expect(await listPhotos()).toHaveLength(2);
});

it('does not load Skia when nothing was interrupted', async () => {
  const { takePhoto, imaging, restartApp } = await setUpPhotoQueue();
  await takePhoto();
  const runOperation = jest.spyOn(imaging, 'runOperation');

  await restartApp();

  expect(runOperation).not.toHaveBeenCalled();
});
