import { act, screen } from '@testing-library/react-native';

import type { ZipRequest } from '~/services/archive';
import {
  advanceTime,
  pressButton,
  pressControl,
  type TestPhone,
} from '~test/support/app';
import { doubleTapButton } from '~test/support/doubleTap';
import { readCsv, readZip } from '~test/support/exportReaders';
import { hangCall, rejectCall } from '~test/support/faults';
import { launchGallery, MILL_2, PROJECT_PHOTOS } from '~test/support/gallery';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';

async function openExport() {
  await pressButton('Export day: Today');
  await advanceTime(200);
}

async function runExport() {
  await openExport();
  await pressButton('Export and share');
  await advanceTime(200);
}

function readSharedCsv({ sharedFiles }: TestPhone) {
  return sharedFiles.flatMap(file =>
    readCsv(readZip(file.bytes).get('photos.csv')),
  );
}

const listTemporaryPaths = ({ services }: TestPhone) =>
  services.files.listPaths().filter(path => path.startsWith('temporary/'));

/** Starts an export whose archiver runs until it is aborted. */
async function startUnfinishedExport() {
  const phone = await launchGallery(PROJECT_PHOTOS);
  const requests: ZipRequest[] = [];
  phone.services.archive.createZip = request =>
    new Promise((_, reject) => {
      requests.push(request);
      request.signal.addEventListener('abort', () =>
        reject(new Error('Operation cancelled')),
      );
    });
  await runExport();
  return { ...phone, requests };
}

it.each([
  [{}, 'The export includes positions'],
  [
    { lat: null, lon: null },
    'The export includes place names, but no positions',
  ],
  [
    { lat: null, lon: null, placeName: null },
    'The export includes no positions',
  ],
])('says of a photo with %j: %s', async (fields, expected) => {
  await launchGallery([buildPhoto('a', fields)], {
    settings: { stampFields: [] },
  });

  await openExport();

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('counts the photos that have a field, and omits a field that none has', async () => {
  const { takenAt, utcOffsetMinutes } = MILL_2;
  await launchGallery([
    MILL_2,
    buildPhoto('a', { ...SNAPSHOT_WITHOUT_FIELDS, takenAt, utcOffsetMinutes }),
  ]);

  await openExport();

  expect(screen.getByText('Coordinates · 1 of 2')).toBeOnTheScreen();
  expect(screen.queryByText(/^Note/)).toBeNull();
});

it('exports a whole project from its chip', async () => {
  const phone = await launchGallery(PROJECT_PHOTOS);

  await pressButton('Export project: Mill Lane');
  await advanceTime(200);
  await pressButton('Export and share');
  await advanceTime(200);

  expect(readSharedCsv(phone).map(row => row.number)).toEqual(['1', '2']);
});

it('keeps running after a double tap, whose second tap is on Cancel', async () => {
  const { services } = await launchGallery([MILL_2]);
  services.archive.createZip = hangCall;
  await openExport();

  await doubleTapButton('Export and share', 'Cancel');

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

it('shares a day’s photos as one ZIP', async () => {
  const phone = await launchGallery(PROJECT_PHOTOS);

  await runExport();

  expect(phone.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  expect(readSharedCsv(phone).map(row => row.project)).toEqual([
    'Quay',
    'Mill Lane',
  ]);
});

it('exports only the filtered project’s photos of a day', async () => {
  const phone = await launchGallery(PROJECT_PHOTOS);
  await pressControl('radio', 'Quay');
  await advanceTime(200);

  await runExport();

  expect(readSharedCsv(phone).map(row => row.project)).toEqual(['Quay']);
});

it('writes the coordinates in the chosen format', async () => {
  const phone = await launchGallery([MILL_2], {
    settings: { coordFormat: 'DDM' },
  });

  await runExport();

  expect(readSharedCsv(phone)[0]?.coordinates).toBe('54°34.103′N 3°10.250′W');
});

it('shares the finished archive again', async () => {
  const phone = await launchGallery([MILL_2]);
  await runExport();

  await pressButton('Share again');

  expect(phone.sharedFiles).toHaveLength(2);
});

it('names a photo whose file is missing and exports the rest', async () => {
  const phone = await launchGallery(PROJECT_PHOTOS);
  await phone.files.deleteFile('photos/quay-1.jpg');

  await runExport();

  expect(
    screen.getByText('1 photo is left out because its file is missing'),
  ).toBeOnTheScreen();
  expect(screen.getByText('12 Jun 2027 10:00:00, Quay #1')).toBeOnTheScreen();
  expect(readSharedCsv(phone).map(row => row.project)).toEqual(['Mill Lane']);
});

it('offers no export when every file is missing', async () => {
  const { files } = await launchGallery([MILL_2]);
  await files.deleteFile('photos/mill-2.jpg');

  await openExport();

  expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
});

it('shows the progress', async () => {
  const { requests } = await startUnfinishedExport();

  await act(async () => requests[0]?.onProgress(0.5));

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 70 });
});

it('keeps the screen on while it runs', async () => {
  const { services } = await startUnfinishedExport();

  expect(services.display.isKeptAwake).toBe(true);
});

it.each(['Cancel', 'Close'])(
  'leaves no file and reports no failure after %s',
  async name => {
    const phone = await startUnfinishedExport();

    await pressButton(name);

    expect(listTemporaryPaths(phone)).toEqual([]);
    expect(screen.queryByText(/The export failed/)).toBeNull();
  },
);

it('names the space that it needs on a full disk', async () => {
  const phone = await launchGallery([MILL_2]);
  await phone.setSimulator({ isDiskFull: true });

  await runExport();

  expect(
    screen.getByText(/storage is too full. This export needs 0.1 MB free/),
  ).toBeOnTheScreen();
});

it.each(['copyFile', 'getFreeSpaceBytes'] as const)(
  'says that it failed when files.%s rejects',
  async methodName => {
    const { files } = await launchGallery([MILL_2]);
    await openExport();
    files[methodName] = rejectCall;

    await pressButton('Export and share');

    expect(
      screen.getByText('The export failed. Your photos are unchanged.'),
    ).toBeOnTheScreen();
  },
);

it('succeeds on a retry after the archiver failed', async () => {
  const phone = await launchGallery([MILL_2]);
  jest
    .spyOn(phone.services.archive, 'createZip')
    .mockRejectedValueOnce(new Error('unable to zip'));
  await runExport();

  await pressButton('Try again');

  expect(screen.getByText('The ZIP file is ready')).toBeOnTheScreen();
});

it('names the cause when the files cannot be inspected', async () => {
  const { files } = await launchGallery([MILL_2]);
  files.getInfo = rejectCall;

  await openExport();

  expect(
    screen.getByText('The phone’s storage reported an error.'),
  ).toBeOnTheScreen();
});
