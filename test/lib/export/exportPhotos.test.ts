import type { Photo } from '~/lib/photos/types';
import { DiskFullError } from '~/lib/storage/diskFull';
import { MINUTE_MS } from '~/util/time';
import { ARCHIVE_REQUEST, setUpExport } from '~test/support/export';
import {
  readCsv,
  readFirstEntryYear,
  readZip,
} from '~test/support/exportReaders';
import { buildPhoto } from '~test/support/photos';

const FIRST = buildPhoto('first', { projectName: '東京', projectNumber: 1 });
const SECOND = buildPhoto('second', { takenAt: '2027-06-12T13:40:00.000Z' });
const STORED_PATHS = [
  'photos/first.jpg',
  'photos/second.jpg',
  'thumbnails/first.jpg',
  'thumbnails/second.jpg',
];

async function setUpArchive(photos: Photo[] = [SECOND, FIRST]) {
  const services = await setUpExport(photos);
  const runExport = async (onProgress?: (fraction: number) => void) =>
    (await services.runExport(ARCHIVE_REQUEST, onProgress)).path;

  return {
    ...services,
    runExport,
    readArchive: async () =>
      readZip(await services.files.readBytes(await runExport())),
  };
}

afterEach(() => jest.restoreAllMocks());

it('archives the photos, the CSV and the KML', async () => {
  const { readArchive } = await setUpArchive();

  expect([...(await readArchive()).keys()]).toEqual([
    '東京_001_2027-06-12_14-32-08.jpg',
    'Photo_2027-06-12_14-40-00.jpg',
    'photos.csv',
    'photos.kml',
  ]);
});

it('lists each photo in the CSV, oldest first, under the name of its unchanged file', async () => {
  const { readArchive } = await setUpArchive();

  const entries = await readArchive();

  const contents = readCsv(entries.get('photos.csv')).map(({ file = '' }) =>
    String(entries.get(file)),
  );
  expect(contents).toEqual(['JPEG first', 'JPEG second']);
});

it('dates the entry of a photo without a stamped time to the export', async () => {
  const getTimeMs = jest.spyOn(Date, 'now');
  getTimeMs.mockReturnValue(Date.parse('2025-06-12'));
  const { runExport, files } = await setUpArchive([
    buildPhoto('first', { isLocalTimeStamped: false, isGmtStamped: false }),
  ]);
  getTimeMs.mockReturnValue(Date.parse('2027-06-12'));

  const archiveBytes = await files.readBytes(await runExport());

  expect(readFirstEntryYear(archiveBytes)).toBe(2027);
});

it('reports progress that rises to 1', async () => {
  const { runExport } = await setUpArchive();
  const percentages: number[] = [];

  await runExport(fraction => percentages.push(Math.round(fraction * 100)));

  expect(percentages).toEqual([20, 40, 55, 70, 85, 100]);
});

it.each([
  [
    'the project that all photos share',
    [FIRST],
    '東京_2027-06-12_14-32-08.zip',
  ],
  [
    'no project when they differ',
    [FIRST, SECOND],
    'Photos_2027-06-12_14-32-08.zip',
  ],
])('names the archive after %s', async (_, photos, expected) => {
  const { runExport } = await setUpArchive(photos);

  expect((await runExport()).split('/').at(-1)).toBe(expected);
});

it('keeps only the archive', async () => {
  const { runExport, listSharedPaths } = await setUpArchive();

  const archivePath = await runExport();

  expect(listSharedPaths()).toEqual([archivePath]);
});

it('reports a photo whose file is missing', async () => {
  const { files, createPlan } = await setUpArchive();
  await files.deleteFile('photos/first.jpg');

  expect(await createPlan()).toEqual({
    photos: [SECOND],
    missingPhotos: [FIRST],
    photoSizeBytes: 11,
  });
});

describe.each([
  ['copying', 0.2],
  ['archiving', 0.55],
])('while %s', (_, interruptionFraction) => {
  it('leaves no file after a cancellation', async () => {
    const { runExport, controller, files } = await setUpArchive();

    const result = runExport(
      fraction => fraction >= interruptionFraction && controller.abort(),
    );

    await expect(result).rejects.toThrow(/aborted|cancelled/);
    expect(files.listPaths()).toEqual(STORED_PATHS);
  });

  it('names a disk that fills, and leaves no file', async () => {
    const { runExport, simulator, files } = await setUpArchive();

    const result = runExport(fraction =>
      simulator.setState({ isDiskFull: fraction >= interruptionFraction }),
    );

    await expect(result).rejects.toThrow(DiskFullError);
    expect(files.listPaths()).toEqual(STORED_PATHS);
  });
});

it('refuses before copying when the space is insufficient', async () => {
  const { runExport, files } = await setUpArchive();
  files.getFreeSpaceBytes = async () => 1000;

  await expect(runExport()).rejects.toThrow(DiskFullError);
});

it('rejects an archive that the archiver truncated without an error', async () => {
  const { runExport, archive } = await setUpArchive();
  archive.createZip = async () => undefined;

  await expect(runExport()).rejects.toThrow(
    'archive must have at least 21 bytes, received 0',
  );
});

describe('an earlier archive', () => {
  it('stays while its receiver can still be reading it', async () => {
    const { runExport, advanceClock, listSharedPaths } = await setUpArchive();
    const earlierPath = await runExport();
    advanceClock(9 * MINUTE_MS);

    await runExport();

    expect(listSharedPaths()).toContain(earlierPath);
  });

  it.each([11, -11])(
    'is deleted once the clock has moved by %d minutes',
    async minutes => {
      const { runExport, advanceClock, listSharedPaths } = await setUpArchive();
      await runExport();
      advanceClock(minutes * MINUTE_MS);

      const archivePath = await runExport();

      expect(listSharedPaths()).toEqual([archivePath]);
    },
  );

  it('is deleted when the next export needs its space', async () => {
    const { runExport, files, listSharedPaths } = await setUpArchive();
    await runExport();
    files.getFreeSpaceBytes = async () =>
      listSharedPaths().length > 0 ? 0 : 1e9;

    const archivePath = await runExport();

    expect(listSharedPaths()).toEqual([archivePath]);
  });
});
