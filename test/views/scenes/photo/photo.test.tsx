import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Photo } from '~/lib/photos/types';
import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  pressControl,
} from '~test/support/app';
import {
  launchGallery,
  MILL_2,
  neverSettle,
  pressTile,
  PROJECT_PHOTOS,
} from '~test/support/gallery';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import type { LaunchOptions } from '~test/support/storedState';

const ANIMATION_MS = 300;
const LEFT = -300;
const RIGHT = 300;

async function launchPhoto(photos: Photo[], options?: LaunchOptions) {
  const phone = await launchGallery(photos, options);
  await pressTile(0);
  return phone;
}

async function fireGesture(
  name: string,
  start: object = {},
  end: object = start,
) {
  await act(() =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      end,
      { state: State.END, ...end },
    ]),
  );
  await advanceTime(ANIMATION_MS);
}

const swipePhoto = (translationX: number) =>
  fireGesture('photo-pan', { translationX: 0 }, { translationX, velocityX: 0 });

const pinchPhoto = (scale: number) =>
  fireGesture('photo-pinch', { scale: 1 }, { scale });

function getScale() {
  const { transform } = getAnimatedStyle(
    screen.getByLabelText('Stamped photo'),
  ) as {
    transform: { scale?: number }[];
  };
  return transform.at(-1)?.scale;
}

async function deletePhoto() {
  await pressButton('Delete');
  await chooseMenuAction('Delete');
  await advanceTime(200);
}

async function typeNote(text: string) {
  await pressButton('Add a note');
  await fireEvent.changeText(screen.getByLabelText('Note on this photo'), text);
}

describe('details', () => {
  it('shows the stamp data and the zoom', async () => {
    await launchPhoto([MILL_2]);

    for (const text of [
      'Cat Bells, Cumberland',
      'Mill Lane · #2',
      '54.568389, -3.170833 ±4 m',
      '451 m · 214° SW T',
      '5× zoom · 3024 × 4032',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the time at the photo’s own offset in another time zone', async () => {
    const photo = buildPhoto('a', {
      takenAt: '2027-06-10T14:51:00.000Z',
      utcOffsetMinutes: 120,
    });

    await launchPhoto([photo], { simulator: { timeZone: 'America/New_York' } });

    expect(
      screen.getByText('10 Jun 2027 16:51:00 +02:00 · 14:51:00 GMT'),
    ).toBeOnTheScreen();
  });

  it('hides on a tap on the photo', async () => {
    await launchPhoto([MILL_2]);

    await fireGesture('photo-tap');

    expect(screen.queryByText('Mill Lane · #2')).toBeNull();
  });

  it('says that the file is missing, and cannot share it', async () => {
    const { files } = await launchGallery([MILL_2]);
    await files.deleteFile('photos/mill-2.jpg');

    await pressTile(0);

    expect(screen.getByText('This photo’s file is missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  it('says that a damaged file cannot be shown', async () => {
    await launchPhoto([MILL_2]);

    await fireEvent(screen.getByTestId('full-image'), 'error', {
      nativeEvent: {},
    });

    expect(screen.getByText('This photo cannot be shown')).toBeOnTheScreen();
  });
});

describe('paging and zoom', () => {
  it.each([
    [LEFT, '2 of 3'],
    [LEFT / 3, '1 of 3'],
    [RIGHT, '1 of 3'],
  ])(
    'ends a swipe of %d pt from the first photo at %s',
    async (distance, expected) => {
      await launchPhoto(PROJECT_PHOTOS);

      await swipePhoto(distance);

      expect(screen.getByText(expected)).toBeOnTheScreen();
    },
  );

  it('stays within the filtered project', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await pressControl('radio', 'Mill Lane');
    await advanceTime(200);
    await pressTile(0);

    await pressButton('Older photo');

    expect(screen.getByText('Mill Lane · #1')).toBeOnTheScreen();
  });

  it.each([
    [2, 2],
    [20, 8],
    [0.5, 1],
  ])('ends a pinch of %d× at %d×', async (scale, expected) => {
    await launchPhoto([MILL_2]);

    await pinchPhoto(scale);

    expect(getScale()).toBe(expected);
  });

  it('zooms on a double tap', async () => {
    await launchPhoto([MILL_2]);

    await fireGesture('photo-double-tap');

    expect(getScale()).toBe(3);
  });

  it('does not turn the page while zoomed', async () => {
    await launchPhoto(PROJECT_PHOTOS);
    await pinchPhoto(2);

    await swipePhoto(LEFT);

    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('shows the empty state and leaves no file after the only photo', async () => {
    const { files } = await launchPhoto([MILL_2]);

    await deletePhoto();

    expect(
      screen.getByText('No photos yet – take one from the Camera tab.'),
    ).toBeOnTheScreen();
    expect(files.listPaths()).toEqual([]);
  });

  it('keeps the photo when the confirmation is cancelled', async () => {
    const { files } = await launchPhoto([MILL_2]);
    await pressButton('Delete');
    expect(
      screen.getByText(/Copies in your phone’s photo library stay/),
    ).toBeOnTheScreen();

    await chooseMenuAction('Cancel');

    expect(files.listPaths()).toContain('photos/mill-2.jpg');
  });

  it('moves on to the next photo', async () => {
    await launchPhoto(PROJECT_PHOTOS);
    await pressButton('Older photo');

    await deletePhoto();

    expect(screen.getByText('Mill Lane · #1')).toBeOnTheScreen();
  });

  it('names the cause when the storage hangs', async () => {
    const { files } = await launchPhoto([MILL_2]);
    files.moveFile = neverSettle;

    await deletePhoto();
    await advanceTime(21_000, 3000);

    expect(
      screen.getByText(
        '1 photo could not be deleted. The phone’s storage is not responding.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('share', () => {
  it('shares the unchanged file under a readable name', async () => {
    const { sharedFiles, files } = await launchPhoto([MILL_2]);

    await pressButton('Share');

    expect(sharedFiles).toEqual([
      {
        name: 'Mill-Lane_002_2027-06-12_14-32-08.jpg',
        mimeType: 'image/jpeg',
        bytes: await files.readBytes('photos/mill-2.jpg'),
      },
    ]);
  });

  it('reports a share sheet that does not open', async () => {
    const { services } = await launchPhoto([MILL_2]);
    services.sharing.shareFile = () => Promise.reject(new Error('no activity'));

    await pressButton('Share');

    expect(
      screen.getByText('The share sheet could not be opened.'),
    ).toBeOnTheScreen();
  });
});

describe('position', () => {
  it('is saved as a waypoint', async () => {
    const { database } = await launchPhoto([buildPhoto('a')]);

    await pressButton('Save place');

    expect(await listWaypoints(database)).toMatchObject([
      {
        name: 'Cat Bells, Cumberland',
        lat: 54.568389,
        lon: -3.170833,
        altM: 451,
      },
    ]);
  });

  it('becomes the target on Compass', async () => {
    await launchPhoto([MILL_2]);

    await pressButton('Go to');

    expect(screen.getByRole('tab', { name: 'Compass' })).toBeSelected();
    expect(screen.getByText('Mill Lane #2')).toBeOnTheScreen();
  });

  it('cannot be used when the photo has none', async () => {
    await launchPhoto([buildPhoto('a', SNAPSHOT_WITHOUT_FIELDS)]);

    expect(screen.getByRole('button', { name: 'Save place' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Go to' })).toBeDisabled();
  });
});

describe('note', () => {
  it('shows after saving, and leaves the image unchanged', async () => {
    const { files } = await launchPhoto([MILL_2]);
    await typeNote(' Crack in lintel\n');

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: 'Edit note: Crack in lintel' }),
    ).toBeOnTheScreen();
    expect(await files.readText('photos/mill-2.jpg')).toBe('JPEG mill-2');
  });

  it('keeps the text and names the cause when saving fails', async () => {
    const phone = await launchPhoto([MILL_2]);
    await typeNote('Crack');
    await phone.setSimulator({ isDiskFull: true });

    await pressButton('Save');

    expect(
      screen.getByText(
        'The note could not be saved. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Note on this photo')).toHaveDisplayValue(
      'Crack',
    );
  });

  it('names the limit of a text that is too long', async () => {
    await launchPhoto([MILL_2]);

    await typeNote('a'.repeat(2001));

    expect(
      screen.getByText('A note can have 2000 characters. This one has 2001.'),
    ).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    await launchPhoto([MILL_2]);
    await typeNote('Crack');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
