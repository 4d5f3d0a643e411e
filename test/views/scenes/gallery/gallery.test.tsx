import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  pressControl,
} from '~test/support/app';
import {
  getTileLabels,
  launchGallery,
  launchWithPhotos,
  MILL_2,
  openGallery,
  pressTile,
  PROJECT_PHOTOS,
} from '~test/support/gallery';
import { hangCall } from '~test/support/faults';
import { buildPhoto } from '~test/support/photos';
import { buildPhotoSeries } from '~test/support/storePhotos';

const EMPTY_TEXT = 'No photos yet – take one from the Camera tab.';

async function chooseProject(name: string) {
  await pressControl('radio', name);
  await advanceTime(200);
}

async function deleteAll() {
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete');
  await chooseMenuAction('Delete');
  await advanceTime(200);
}

describe('grid', () => {
  it('leads from the empty state to the camera', async () => {
    await launchGallery([]);
    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

    await pressButton('Open camera');

    expect(
      screen.getByRole('button', { name: 'Take photo' }),
    ).toBeOnTheScreen();
  });

  it('lists the newest photo first', async () => {
    await launchGallery(PROJECT_PHOTOS);

    expect(getTileLabels()).toEqual([
      'Photo, 12 Jun 2027 14:32:08, Mill Lane #2',
      'Photo, 12 Jun 2027 10:00:00, Quay #1',
      'Photo, 10 Jun 2027 10:00:00, Mill Lane #1',
    ]);
  });

  it('names and counts each day', async () => {
    await launchGallery([
      ...PROJECT_PHOTOS,
      buildPhoto('after-local-midnight', {
        takenAt: '2027-06-10T23:30:00.000Z',
      }),
      buildPhoto('last-year', { takenAt: '2026-12-31T12:00:00.000Z' }),
    ]);

    expect(
      screen.getAllByText(/ · \d+ photo/).map(header => header.props.children),
    ).toEqual([
      'Today · 2 photos',
      'Yesterday · 1 photo',
      'Thu 10 Jun · 1 photo',
      'Thu 31 Dec 2026 · 1 photo',
    ]);
  });

  it('tints the thumbnails in Night-red', async () => {
    await launchGallery(PROJECT_PHOTOS, { settings: { theme: 'nightRed' } });

    expect(screen.getAllByTestId('night-tint')).toHaveLength(3);
  });

  it('keeps the tile of a photo whose thumbnail does not load', async () => {
    await launchGallery([MILL_2]);

    await fireEventAsync(screen.getByTestId('thumbnail'), 'error', {
      nativeEvent: {},
    });

    expect(screen.queryByTestId('thumbnail')).toBeNull();
    expect(getTileLabels()).toHaveLength(1);
  });

  it.each([
    ['portrait', { width: 3000, height: 4000 }, ['100%', '133%']],
    ['landscape', { width: 4000, height: 3000 }, ['178%', '133%']],
    [
      'landscape from an earlier release',
      { width: 4000, height: 3000, stampHeight: null },
      ['187%', '140%'],
    ],
  ])('crops a thumbnail in %s above its stamp', async (_, fields, expected) => {
    await launchGallery([buildPhoto('a', { stampHeight: 750, ...fields })]);

    const { width, height } = screen.getByTestId('thumbnail').props.style;

    expect(
      [width, height].map(size => `${Math.round(parseFloat(size))}%`),
    ).toEqual(expected);
  });

  it('shows a skeleton while the photos load', async () => {
    const { database } = await launchWithPhotos([MILL_2]);
    database.query = hangCall;

    await openGallery();

    expect(screen.getByLabelText('Loading photos')).toBeOnTheScreen();
  });

  it('loads the photos on a retry', async () => {
    const { database } = await launchWithPhotos([MILL_2]);
    const query = jest
      .spyOn(database, 'query')
      .mockRejectedValue(new Error('disk I/O error'));
    await openGallery();
    query.mockRestore();

    await pressButton('Try again');
    await advanceTime(200);

    expect(getTileLabels()).toHaveLength(1);
  });
});

describe('project filter', () => {
  it('is absent without a project', async () => {
    await launchGallery([buildPhoto('a')]);

    expect(screen.queryByText('All photos')).toBeNull();
  });

  it('shows only the chosen project', async () => {
    await launchGallery(PROJECT_PHOTOS);

    await chooseProject('Quay');

    expect(getTileLabels()).toEqual(['Photo, 12 Jun 2027 10:00:00, Quay #1']);
  });

  it('clears the selection', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await pressButton('Select');
    await pressTile(0);

    await chooseProject('Quay');

    expect(screen.getByText('0 selected')).toBeOnTheScreen();
  });

  it('returns to the other photos after the whole project is deleted', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await chooseProject('Mill Lane');

    await deleteAll();

    expect(getTileLabels()).toEqual(['Photo, 12 Jun 2027 10:00:00, Quay #1']);
  });
});

describe('selection', () => {
  it('offers no action until a photo is selected', async () => {
    await launchGallery(PROJECT_PHOTOS);

    await pressButton('Select');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  it('starts with a long press on a photo', async () => {
    await launchGallery(PROJECT_PHOTOS);

    await fireEventAsync(screen.getByLabelText(/^Photo, .*Quay/), 'longPress');

    expect(screen.getByRole('checkbox', { name: /Quay/ })).toBeChecked();
  });

  it('deselects a photo that is pressed again', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await pressButton('Select');

    for (const index of [0, 1, 0]) await pressTile(index);

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('selects the photos of a day that have not loaded', async () => {
    const { database } = await launchWithPhotos(buildPhotoSeries(61));
    const { query } = database;
    // Only a query for a later page has a cursor comparison.
    database.query = (sql, parameters) =>
      sql.includes('<') ? hangCall() : query(sql, parameters);
    await openGallery();
    await pressButton('Select');

    await pressControl('checkbox', 'Select day: Today');

    expect(screen.getByText('61 selected')).toBeOnTheScreen();
  });

  it('deselects one day of all', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await pressButton('Select');
    await pressButton('Select all');

    await pressControl('checkbox', 'Select day: Today');

    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  it('deletes the selected photos after one confirmation', async () => {
    const { files } = await launchGallery(PROJECT_PHOTOS);

    await deleteAll();

    expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
    expect(files.listPaths()).toEqual([]);
  });

  it('keeps the photos selected that could not be deleted', async () => {
    const { files } = await launchGallery(PROJECT_PHOTOS);
    jest
      .spyOn(files, 'moveFile')
      .mockImplementationOnce(source => files.deleteFile(source))
      .mockRejectedValue(new Error('EIO'));

    await deleteAll();

    expect(
      screen.getByText(
        '2 photos could not be deleted. The phone’s storage reported an error.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });
});
