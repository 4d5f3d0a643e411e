import { formatFormerProject } from '~/lib/photos/describePhoto';
import { getPhotoPath } from '~/lib/photos/paths';
import { setUpPhotoQueue } from '~test/support/photoQueue';
import { buildSnapshot } from '~test/support/photos';

const inProject = (projectName: string | null) => ({
  snapshot: buildSnapshot({ projectName }),
});

/** Takes one photo for each name, in order. */
async function setUpPhotos(...projectNames: (string | null)[]) {
  const setup = await setUpPhotoQueue();
  const ids: string[] = [];
  for (const name of projectNames) {
    ids.push((await setup.takePhoto(inProject(name))).id);
  }
  const listNumbers = async () =>
    (await setup.queue.repository.listPhotosById(ids)).map(
      photo => `${photo.projectName} ${photo.projectNumber}`,
    );
  return { ...setup, ids, listNumbers };
}

describe('project numbers', () => {
  it('count up per project', async () => {
    const { listNumbers } = await setUpPhotos('Pier', 'Dam', 'Pier');

    expect(await listNumbers()).toEqual(['Pier 1', 'Dam 1', 'Pier 2']);
  });

  it.each([
    ['Pier', 'Pier'],
    ['Ölhafen', 'ölhafen'],
    ['Мост', 'МОСТ'],
  ])('of a deleted photo in %s are not reused in %s', async (first, second) => {
    const { takePhoto, queue, ids } = await setUpPhotos(first);
    await queue.deletePhotos(ids);

    expect((await takePhoto(inProject(second))).projectNumber).toBe(2);
  });

  it('continue from the higher of two counters that an earlier release kept apart', async () => {
    const { takePhoto, database } = await setUpPhotos();
    await database.execute(
      "INSERT INTO projectCounter VALUES ('Ölhafen', 3), ('ölhafen', 7)",
    );

    expect((await takePhoto(inProject('Ölhafen'))).projectNumber).toBe(8);
  });
});

describe('moving photos', () => {
  it('gives them the next numbers, and leaves those already there', async () => {
    const { queue, ids, listNumbers } = await setUpPhotos('Pier', 'Dam', null);

    await queue.movePhotos(ids, 'Dam');

    expect(await listNumbers()).toEqual(['Dam 2', 'Dam 1', 'Dam 3']);
  });

  it.each(['Pier', 'Dam'])('uses up their numbers in %s', async name => {
    const { queue, ids, takePhoto } = await setUpPhotos('Pier');

    await queue.movePhotos(ids, 'Dam');

    expect((await takePhoto(inProject(name))).projectNumber).toBe(2);
  });

  it('takes the spelling of an existing project', async () => {
    const { queue, ids, listNumbers } = await setUpPhotos('Ölhafen', 'Dam');

    await queue.movePhotos(ids, 'ölhafen');

    expect(await listNumbers()).toEqual(['Ölhafen 1', 'Ölhafen 2']);
  });

  it('merges two spellings that an earlier release numbered separately', async () => {
    const { queue, database, ids, listNumbers } = await setUpPhotos(
      'Ölhafen',
      'Dam',
    );
    await database.execute(
      "UPDATE photo SET projectName = 'ölhafen', stampedProjectName = 'ölhafen' WHERE projectName = 'Dam'",
    );

    await queue.movePhotos(ids, 'Ölhafen');

    expect(await listNumbers()).toEqual(['Ölhafen 1', 'Ölhafen 2']);
  });

  it('back restores the numbers on their stamps', async () => {
    const { queue, ids, listNumbers } = await setUpPhotos('Pier', 'Pier');
    await queue.movePhotos(ids, 'Dam');

    await queue.movePhotos(ids, 'Pier');

    expect(await listNumbers()).toEqual(['Pier 1', 'Pier 2']);
  });

  it('out of every project removes their numbers', async () => {
    const { queue, ids, listNumbers } = await setUpPhotos('Pier');

    await queue.movePhotos(ids, null);

    expect(await listNumbers()).toEqual(['null null']);
  });

  it('keeps what was stamped', async () => {
    const { queue, ids, listPhotos } = await setUpPhotos('Dam', 'Pier');

    await queue.movePhotos(ids, 'Dam');

    expect((await listPhotos()).map(formatFormerProject)).toEqual([
      'Pier #1',
      null,
    ]);
  });

  it('does not change the file', async () => {
    const { queue, files, takePhoto } = await setUpPhotos();
    const { id, fileName } = await takePhoto(inProject('Pier'));
    const bytesBefore = await files.readBytes(getPhotoPath(fileName));

    await queue.movePhotos([id], 'Dam');

    expect(await files.readBytes(getPhotoPath(fileName))).toEqual(bytesBefore);
  });

  it('during a burst duplicates no number', async () => {
    const { queue, ids, pressShutter, listPhotos } = await setUpPhotos('Pier');

    await Promise.all([
      pressShutter(inProject('Dam')),
      queue.movePhotos(ids, 'Dam'),
      pressShutter(inProject('Dam')),
    ]);

    const numbers = (await listPhotos()).map(photo => photo.projectNumber);
    expect(numbers.sort()).toEqual([1, 2, 3]);
  });
});
