import { randomUUID } from 'node:crypto';

import { exportPhotos } from '~/lib/export/exportPhotos';
import { planExport } from '~/lib/export/planExport';
import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import { DiskFullError } from '~/lib/storage/diskFull';
import { MINUTE_MS } from '~/util/time';
import { createSimulatedArchive } from '~dev/services/archive';
import { createSimulatedFiles } from '~dev/services/files';
import { createSimulator } from '~dev/simulator/state';
import { createMigratedDatabase } from '~test/support/database';
import {
  readCsv,
  readFirstEntryYear,
  readZip,
} from '~test/support/exportReaders';
import { buildPhoto } from '~test/support/photos';
import { START_TIME } from '~test/support/storedState';
import { storePhotos } from '~test/support/storePhotos';

const FIRST = buildPhoto('first', { projectName: '東京', projectNumber: 1 });
const SECOND = buildPhoto('second', { takenAt: '2027-06-12T13:40:00.000Z' });
const STORED_PATHS = [
  'photos/first.jpg',
  'photos/second.jpg',
  'thumbnails/first.jpg',
  'thumbnails/second.jpg',
];

async function setUpExport(photos: Photo[] = [FIRST, SECOND]) {
  const simulator = createSimulator();
  const files = createSimulatedFiles(simulator);
  const database = await createMigratedDatabase();
  await storePhotos({ database, files }, photos);

  let timeMs = Date.parse(START_TIME);
  const controller = new AbortController();
  const services = {
    archive: createSimulatedArchive({ simulator, files }),
    clock: { getTimeMs: () => timeMs, getUtcOffsetMinutes: () => 60 },
    files,
    createUuid: () => randomUUID(),
  };
  const createPlan = () =>
    planExport({ files, repository: createPhotoRepository(database) }, [
      'second',
      'first',
    ]);
  const runExport = async (
    onProgress: (fraction: number) => void = () => undefined,
  ) =>
    exportPhotos(services, await createPlan(), {
      coordFormat: 'DD',
      signal: controller.signal,
      onProgress,
    });

  return {
    ...services,
    simulator,
    controller,
    createPlan,
    runExport,
    readArchive: async () => readZip(await files.readBytes(await runExport())),
    listTemporaryPaths: () =>
      files.listPaths().filter(path => path.startsWith('temporary/')),
    advanceClock: (durationMs: number) => (timeMs += durationMs),
  };
}

afterEach(() => jest.restoreAllMocks());

it('archives the photos, the CSV and the KML', async () => {
  const { readArchive } = await setUpExport();

  expect([...(await readArchive()).keys()]).toEqual([
    '東京_001_2027-06-12_14-32-08.jpg',
    'Photo_2027-06-12_14-40-00.jpg',
    'photos.csv',
    'photos.kml',
  ]);
});

it('lists each photo in the CSV, oldest first, under the name of its unchanged file', async () => {
  const { readArchive } = await setUpExport();

  const entries = await readArchive();

  const contents = readCsv(entries.get('photos.csv')).map(({ file = '' }) =>
    String(entries.get(file)),
  );
  expect(contents).toEqual(['JPEG first', 'JPEG second']);
});

it('dates the entry of a photo without a stamped time to the export', async () => {
  const getTimeMs = jest.spyOn(Date, 'now');
  getTimeMs.mockReturnValue(Date.parse('2025-06-12'));
  const { runExport, files } = await setUpExport([
    buildPhoto('first', { isLocalTimeStamped: false, isGmtStamped: false }),
  ]);
  getTimeMs.mockReturnValue(Date.parse('2027-06-12'));

  const archiveBytes = await files.readBytes(await runExport());

  expect(readFirstEntryYear(archiveBytes)).toBe(2027);
});

it('reports progress that rises to 1', async () => {
  const { runExport } = await setUpExport();
  const percentages: number[] = [];

  await runExport(fraction => percentages.push(Math.round(fraction * 100)));

  expect(percentages).toEqual([20, 40, 55, 70, 85, 100]);
});

it('keeps only the archive', async () => {
  const { runExport, listTemporaryPaths } = await setUpExport();

  const archivePath = await runExport();

  expect(listTemporaryPaths()).toEqual([archivePath]);
});

it('reports a photo whose file is missing', async () => {
  const { files, createPlan } = await setUpExport();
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
    const { runExport, controller, files } = await setUpExport();

    const result = runExport(
      fraction => fraction >= interruptionFraction && controller.abort(),
    );

    await expect(result).rejects.toThrow(/aborted|cancelled/);
    expect(files.listPaths()).toEqual(STORED_PATHS);
  });

  it('names a disk that fills, and leaves no file', async () => {
    const { runExport, simulator, files } = await setUpExport();

    const result = runExport(fraction =>
      simulator.setState({ isDiskFull: fraction >= interruptionFraction }),
    );

    await expect(result).rejects.toThrow(DiskFullError);
    expect(files.listPaths()).toEqual(STORED_PATHS);
  });
});

it('refuses before copying when the space is insufficient', async () => {
  const { runExport, files } = await setUpExport();
  files.getFreeSpaceBytes = async () => 1000;

  await expect(runExport()).rejects.toThrow(DiskFullError);
});

it('rejects an archive that the archiver truncated without an error', async () => {
  const { runExport, archive } = await setUpExport();
  archive.createZip = async () => undefined;

  await expect(runExport()).rejects.toThrow(
    'archive must have at least 21 bytes, received 0',
  );
});

describe('an earlier archive', () => {
  it('stays while its receiver can still be reading it', async () => {
    const { runExport, advanceClock, listTemporaryPaths } = await setUpExport();
    const earlierPath = await runExport();
    advanceClock(9 * MINUTE_MS);

    await runExport();

    expect(listTemporaryPaths()).toContain(earlierPath);
  });

  it.each([11, -11])(
    'is deleted once the clock has moved by %d minutes',
    async minutes => {
      const { runExport, advanceClock, listTemporaryPaths } =
        await setUpExport();
      await runExport();
      advanceClock(minutes * MINUTE_MS);

      const archivePath = await runExport();

      expect(listTemporaryPaths()).toEqual([archivePath]);
    },
  );

  it('is deleted when the next export needs its space', async () => {
    const { runExport, files, listTemporaryPaths } = await setUpExport();
    await runExport();
    files.getFreeSpaceBytes = async () =>
      listTemporaryPaths().length > 0 ? 0 : 1e9;

    const archivePath = await runExport();

    expect(listTemporaryPaths()).toEqual([archivePath]);
  });
});
