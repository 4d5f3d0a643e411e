import { TimeoutError } from '~/lib/async/timeout';
import { stagePhoto } from '~/lib/export/stagePhoto';
import { getPhotoPath } from '~/lib/photos/paths';
import { isDiskFullError } from '~/lib/storage/diskFull';
import { buildSnapshot } from '~test/support/photos';
import { setUpPhotoStore } from '~test/support/photoStore';

const inProject = (projectName: string) => ({
  snapshot: buildSnapshot({ projectName }),
});

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('records the snapshot and the zoom in the row', async () => {
    const { takePhoto, listPhotos } = await setUpPhotoStore();

    await takePhoto({ zoom: 5, cropFactor: 2.5 });

    expect(await listPhotos()).toMatchObject([{ ...buildSnapshot(), zoom: 5 }]);
  });

  it('keeps the photo and its thumbnail, and no unstamped file', async () => {
    const { takePhoto, files } = await setUpPhotoStore();

    const { photo } = await takePhoto();

    expect(files.listPaths()).toEqual([
      `photos/${photo.id}.jpg`,
      `thumbnails/${photo.id}.jpg`,
    ]);
  });

  it('removes the files when the insert fails', async () => {
    const { takePhoto, files, database } = await setUpPhotoStore();
    jest
      .spyOn(database, 'executeTransaction')
      .mockRejectedValue(new Error('disk I/O error'));

    await expect(takePhoto()).rejects.toThrow('disk I/O error');

    expect(files.listPaths()).toEqual([]);
  });

  it('keeps the file when an insert is applied after its timeout', async () => {
    const { takePhoto, files, database, listPhotos } = await setUpPhotoStore();
    const { executeTransaction } = database;
    database.executeTransaction = async statements => {
      await executeTransaction(statements);
      throw new TimeoutError('database call', 15_000);
    };

    await expect(takePhoto()).rejects.toThrow(TimeoutError);

    const [photo] = await listPhotos();
    expect(await files.listNames('photos')).toEqual([photo?.fileName]);
  });

  it('reports a full disk and leaves no file or row', async () => {
    const { takePhoto, files, listPhotos } = await setUpPhotoStore({
      isDiskFull: true,
    });

    expect(await takePhoto().catch(isDiskFullError)).toBe(true);
    expect(files.listPaths()).toEqual([]);
    expect(await listPhotos()).toEqual([]);
  });

  it('saves a burst in the order of the shutter presses', async () => {
    const { takePhoto, listPhotos } = await setUpPhotoStore();

    await Promise.all([1, 2, 3, 4].map(zoom => takePhoto({ zoom })));

    expect((await listPhotos()).map(({ zoom }) => zoom)).toEqual([4, 3, 2, 1]);
  });

  it('saves the captures queued behind an undecodable one', async () => {
    const { takePhoto } = await setUpPhotoStore();

    const results = await Promise.allSettled([
      takePhoto({}, new Uint8Array(10)),
      takePhoto(),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
    ]);
  });

  it('saves the captures queued behind a file call that hangs', async () => {
    const { takePhoto, files } = await setUpPhotoStore();
    await takePhoto();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    jest.spyOn(files, 'readBytes').mockReturnValueOnce(new Promise(() => {}));

    const results = Promise.allSettled([takePhoto(), takePhoto()]);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await results).toMatchObject([
      { status: 'rejected', reason: { name: 'TimeoutError' } },
      { status: 'fulfilled' },
    ]);
  });

  it('loads the fonts again after a failed attempt', async () => {
    const { takePhoto, imaging, listPhotos } = await setUpPhotoStore();
    jest
      .spyOn(imaging, 'loadStampFonts')
      .mockRejectedValueOnce(new Error('EIO'));

    await Promise.allSettled([takePhoto(), takePhoto()]);

    expect(await listPhotos()).toHaveLength(1);
  });
});

describe('project numbers', () => {
  it('count up per project', async () => {
    const { takePhoto } = await setUpPhotoStore();

    const captures = await Promise.all(
      ['Pier', 'Dam', 'Pier'].map(name => takePhoto(inProject(name))),
    );

    expect(captures.map(({ photo }) => photo.projectNumber)).toEqual([1, 1, 2]);
  });

  it('are not reused after a deletion', async () => {
    const { takePhoto, store } = await setUpPhotoStore();
    const first = await takePhoto(inProject('Pier'));
    await store.deletePhotos([first.photo.id]);

    const { photo } = await takePhoto(inProject('Pier'));

    expect(photo.projectNumber).toBe(2);
  });
});

describe('the library copy', () => {
  it('asks once for a burst and copies every photo', async () => {
    const { takePhoto, mediaLibrary } = await setUpPhotoStore({
      mediaLibraryPermission: 'prompt',
    });
    const { requestPermission } = mediaLibrary;
    let answerPrompt = () => {};
    const request = jest
      .spyOn(mediaLibrary, 'requestPermission')
      .mockImplementation(() =>
        new Promise<void>(resolve => (answerPrompt = resolve)).then(
          requestPermission,
        ),
      );

    const captures = await Promise.all([takePhoto(), takePhoto()]);
    answerPrompt();
    await Promise.all(captures.map(({ libraryCopy }) => libraryCopy));

    expect(request).toHaveBeenCalledTimes(1);
    expect(mediaLibrary.getPhotoCount()).toBe(2);
  });

  it('keeps the photo when refused', async () => {
    const { takePhoto, listPhotos } = await setUpPhotoStore({
      mediaLibraryPermission: 'denied',
    });

    const { libraryCopy } = await takePhoto();

    expect(await libraryCopy).toBe('refused');
    expect(await listPhotos()).toHaveLength(1);
  });

  it('keeps the photo when it fails', async () => {
    const { takePhoto, listPhotos, mediaLibrary } = await setUpPhotoStore();
    jest.spyOn(mediaLibrary, 'addPhoto').mockRejectedValue(new Error('EIO'));

    const { libraryCopy } = await takePhoto();

    expect(await libraryCopy).toBe('failed');
    expect(await listPhotos()).toHaveLength(1);
  });

  it('times out without blocking later captures when it hangs', async () => {
    const { takePhoto, listPhotos, mediaLibrary } = await setUpPhotoStore();
    jest.spyOn(mediaLibrary, 'addPhoto').mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers();

    const [{ libraryCopy }] = await Promise.all([takePhoto(), takePhoto()]);
    jest.advanceTimersByTime(120_000);

    expect(await libraryCopy).toBe('failed');
    expect(await listPhotos()).toHaveLength(2);
  });
});

describe('deleting', () => {
  async function setUpWithPhoto() {
    const setup = await setUpPhotoStore();
    const { photo } = await setup.takePhoto();
    const deletePhoto = () => setup.store.deletePhotos([photo.id]);
    return { ...setup, photo, deletePhoto };
  }

  it('removes the file, the thumbnail and the row', async () => {
    const { deletePhoto, files, listPhotos } = await setUpWithPhoto();

    await deletePhoto();

    expect(files.listPaths()).toEqual([]);
    expect(await listPhotos()).toEqual([]);
  });

  it('removes the copies and archives of earlier shares', async () => {
    const { deletePhoto, files, clock, createUuid, photo } =
      await setUpWithPhoto();
    await stagePhoto({ files, clock, createUuid }, photo);

    await deletePhoto();

    expect(files.listPaths()).toEqual([]);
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
