import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '~test/support/app';
import {
  getTileLabels,
  launchGallery,
  pressTile,
  PROJECT_PHOTOS,
} from '~test/support/gallery';

/** Selects the photo "Quay #1". */
async function openMove() {
  const phone = await launchGallery(PROJECT_PHOTOS);
  await pressButton('Select');
  await pressTile(1);
  await pressButton('Move to project');
  await advanceTime(200);
  return phone;
}

async function moveToMillLane() {
  await pressControl('radio', /^Mill Lane, /);
  await pressButton('Move 1 photo');
  await advanceTime(200);
}

it('says that the image and its stamp do not change', async () => {
  await openMove();

  expect(
    screen.getByText('The image and its stamp do not change'),
  ).toBeOnTheScreen();
});

it('gives the photo the project’s next number, and leaves its file unchanged', async () => {
  const { files } = await openMove();

  await moveToMillLane();

  expect(getTileLabels()[1]).toBe('Photo, 12 Jun 2027 10:00:00, Mill Lane #3');
  expect(await files.readText('photos/quay-1.jpg')).toBe('JPEG quay-1');
});

it('starts a project from a typed name', async () => {
  await openMove();
  await fireEventAsync.changeText(
    screen.getByLabelText('Project name'),
    'Weir',
  );

  await pressButton('Move 1 photo');
  await advanceTime(200);

  expect(getTileLabels()[1]).toBe('Photo, 12 Jun 2027 10:00:00, Weir #1');
});

it('removes the photo from its project', async () => {
  await openMove();

  await pressButton('Remove from project');
  await advanceTime(200);

  expect(getTileLabels()[1]).toBe(
    'Photo, 12 Jun 2027 10:00:00, Cat Bells, Cumberland',
  );
});

it('ends the selection', async () => {
  await openMove();

  await moveToMillLane();

  expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
});

it('keeps the selection when it is closed', async () => {
  await openMove();

  await pressButton('Close');

  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

it('names the cause of a failure', async () => {
  const phone = await openMove();
  await phone.setSimulator({ isDiskFull: true });

  await moveToMillLane();

  expect(
    screen.getByText(
      'The photos could not be moved. The phone’s storage is full.',
    ),
  ).toBeOnTheScreen();
});
