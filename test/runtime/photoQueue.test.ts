import { getPhotoPath } from '~/lib/photos/paths';
import { hangCall } from '~test/support/faults';
import { setUpPhotoQueue } from '~test/support/photoQueue';
import { buildSnapshot } from '~test/support/photos';

const inProject = (projectName: string) => ({
  snapshot: buildSnapshot({ projectName }),
});

afterEach(() => jest.useRealTimers());

async function setUpOnFakeTimers(
  state?: Parameters<typeof setUpPhotoQueue>[0],
) {
  const setup = await setUpPhotoQueue(state);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  return setup;
}

describe('saving', () => {
  it('records the snapshot and the zoom in the row', async () => {
    const { takePhoto } = await setUpPhotoQueue();

    const photo = await takePhoto({ zoom: 5, cropFactor: 2.5 });

    expect(photo).toMatchObject({ ...buildSnapshot(), zoom: 5 });
  });

  it('keeps the photo and its thumbnail, and no unstamped file', async () => {
    const { takePhoto, files } = await setUpPhotoQueue();

    const { id } = await takePhoto();

    expect(files.listPaths()).toEqual([
      `photos/${id}.jpg`,
      `thumbnails/${id}.jpg`,
    ]);
  });

  it('saves a burst in the order of the shutter presses', async () => {
    const { pressShutter, listPhotos } = await setUpPhotoQueue();

    await Promise.all([1, 2, 3, 4].map(zoom => pressShutter({ zoom })));

    expect((await listPhotos()).map(({ zoom }) => zoom)).toEqual([4, 3, 2, 1]);
  });

  it('saves the captures queued behind an undecodable one', async () => {
    const { pressShutter } = await setUpPhotoQueue();

    expect(
      await Promise.all([pressShutter({}, new Uint8Array(10)), pressShutter()]),
    ).toEqual([false, true]);
  });

  it('saves the press behind one that the camera never answers', async () => {
    const { queue, pressShutter } = await setUpOnFakeTimers();

    const results = Promise.all([
      queue.takePhoto(null, hangCall),
      pressShutter(),
    ]);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await results).toEqual([false, true]);
  });
});

describe('a capture whose row cannot be inserted', () => {
  async function setUpFailedCapture() {
    const setup = await setUpPhotoQueue();
    jest
      .spyOn(setup.database, 'executeTransaction')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await setup.pressShutter(inProject('Pier'));
    return setup;
  }

  it('keeps its unstamped files and loses the stamped ones', async () => {
    const { files } = await setUpFailedCapture();

    expect(files.listPaths()).toEqual([
      expect.stringMatching(/\.capture$/),
      expect.stringMatching(/\.pending$/),
    ]);
  });

  it('is saved with its first number when the user tries again', async () => {
    const { queue, listPhotos } = await setUpFailedCapture();

    await queue.retryWaitingCaptures();

    expect(await listPhotos()).toMatchObject([{ projectNumber: 1 }]);
  });

  it('leaves no file when the user deletes it', async () => {
    const { queue, files } = await setUpFailedCapture();

    await queue.deleteWaitingCaptures();

    expect(files.listPaths()).toEqual([]);
  });
});

describe('ten stored captures and a disk that fills before they are stamped', () => {
  async function setUpFullDisk() {
    const setup = await setUpOnFakeTimers();
    const { runOperation } = setup.imaging;
    jest
      .spyOn(setup.imaging, 'runOperation')
      .mockImplementationOnce(async (operation, input) => {
        await new Promise(resolve => setImmediate(resolve));
        setup.simulator.setState({ isDiskFull: true });
        return runOperation(operation, input);
      });
    await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        setup.pressShutter({ ...inProject('Pier'), zoom: index + 1 }),
      ),
    );
    return setup;
  }

  it('wait, with their files kept', async () => {
    const { queue, files } = await setUpFullDisk();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(queue.getState().captures.map(({ status }) => status)).toEqual(
      Array(10).fill('diskFull'),
    );
    expect(files.listPaths()).toHaveLength(20);
  });

  it('are saved and numbered in order when there is room', async () => {
    const { simulator, listPhotos } = await setUpFullDisk();

    simulator.setState({ isDiskFull: false });
    await jest.advanceTimersByTimeAsync(5000);

    expect(await listPhotos()).toMatchObject(
      [10, 9, 8, 7, 6, 5, 4, 3, 2, 1].map(zoom => ({
        zoom,
        projectNumber: zoom,
      })),
    );
  });

  it('are saved before the next press', async () => {
    const { simulator, takePhoto } = await setUpFullDisk();
    simulator.setState({ isDiskFull: false });

    expect(await takePhoto(inProject('Pier'))).toMatchObject({
      projectNumber: 11,
    });
  });

  it('are saved by a later start', async () => {
    const { simulator, restartApp, listPhotos } = await setUpFullDisk();
    simulator.setState({ isDiskFull: false });

    await restartApp();

    expect(await listPhotos()).toHaveLength(10);
  });
});

it('stamps a capture whose data did not fit on the disk when there is room', async () => {
  const { pressShutter, simulator, listPhotos } = await setUpOnFakeTimers({
    isDiskFull: true,
  });
  await pressShutter();

  simulator.setState({ isDiskFull: false });
  await jest.advanceTimersByTimeAsync(5000);

  expect(await listPhotos()).toMatchObject([buildSnapshot()]);
});

describe('the library copy', () => {
  it('asks once for a burst and copies every photo', async () => {
    const { pressShutter, mediaLibrary } = await setUpOnFakeTimers({
      mediaLibraryPermission: 'prompt',
    });
    const { requestPermission } = mediaLibrary;
    const request = jest
      .spyOn(mediaLibrary, 'requestPermission')
      .mockImplementation(() =>
        new Promise(resolve => setTimeout(resolve, 1000)).then(
          requestPermission,
        ),
      );

    await Promise.all([pressShutter(), pressShutter()]);
    await jest.advanceTimersByTimeAsync(1000);

    expect(request).toHaveBeenCalledTimes(1);
    expect(mediaLibrary.getPhotoCount()).toBe(2);
  });

  it('does not hold up later captures', async () => {
    const { pressShutter, mediaLibrary } = await setUpPhotoQueue();
    mediaLibrary.addPhoto = hangCall;

    expect(await Promise.all([pressShutter(), pressShutter()])).toEqual([
      true,
      true,
    ]);
  });
});

describe('deleting', () => {
  async function setUpWithPhoto() {
    const setup = await setUpPhotoQueue();
    const photo = await setup.takePhoto();
    const deletePhoto = () => setup.queue.deletePhotos([photo.id]);
    return { ...setup, photo, deletePhoto };
  }

  it('removes the file, the thumbnail and the row', async () => {
    const { deletePhoto, files, listPhotos } = await setUpWithPhoto();

    await deletePhoto();

    expect(files.listPaths()).toEqual([]);
    expect(await listPhotos()).toEqual([]);
  });

  it('removes a row whose file is missing', async () => {
    const { deletePhoto, files, photo, listPhotos } = await setUpWithPhoto();
    await files.deleteFile(getPhotoPath(photo.fileName));

    await deletePhoto();

    expect(await listPhotos()).toEqual([]);
  });

  it('keeps the files when the row cannot be deleted', async () => {
    const { deletePhoto, files, database } = await setUpWithPhoto();
    const pathsBefore = files.listPaths();
    jest.spyOn(database, 'execute').mockRejectedValue(new Error('locked'));

    await expect(deletePhoto()).rejects.toThrow('locked');

    expect(files.listPaths()).toEqual(pathsBefore);
  });

  it('succeeds on a full disk', async () => {
    const { deletePhoto, simulator, database, listPhotos } =
      await setUpWithPhoto();
    simulator.setState({ isDiskFull: true });
    jest
      .spyOn(database, 'execute')
      .mockRejectedValueOnce(new Error('database or disk is full'));

    await deletePhoto();

    expect(await listPhotos()).toEqual([]);
  });
});
