import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceTime, pressButton, pressControl } from '~test/support/app';
import {
  launchGallery,
  launchPhoto,
  MILL_2,
  pressTile,
  PROJECT_PHOTOS,
} from '~test/support/gallery';
import { buildPhoto } from '~test/support/photos';

const ANIMATION_MS = 300;
const LEFT = -300;
const RIGHT = 300;

async function fireGesture(
  name: string,
  start: object = {},
  end: object = start,
) {
  await act(async () =>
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

describe('details', () => {
  it('opens with the note and without the details', async () => {
    await launchPhoto([{ ...MILL_2, note: 'Crack' }]);

    expect(screen.getByText('Crack')).toBeOnTheScreen();
    expect(screen.queryByText('Cat Bells, Cumberland')).toBeNull();
  });

  it('shows the stamp data, with the accuracies, and the zoom', async () => {
    await launchPhoto([MILL_2]);

    await pressButton('Show details');

    for (const text of [
      'Cat Bells, Cumberland',
      '54.568389, -3.170833 ±4 m',
      '451 m',
      '214° SW T ±5°',
      '+12.4°',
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
    await pressButton('Show details');

    expect(
      screen.getByText('10 Jun 2027 16:51:00 +02:00 14:51:00 GMT'),
    ).toBeOnTheScreen();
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

    await fireEventAsync(screen.getByTestId('full-image'), 'error', {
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

    await swipePhoto(LEFT);

    expect(
      screen.getByRole('heading', { name: 'Mill Lane #1' }),
    ).toBeOnTheScreen();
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
