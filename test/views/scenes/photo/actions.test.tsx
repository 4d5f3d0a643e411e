import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
  getTab,
  pressButton,
} from '~test/support/app';
import { doubleTapButton } from '~test/support/doubleTap';
import { rejectCall } from '~test/support/faults';
import { launchPhoto, MILL_2, PROJECT_PHOTOS } from '~test/support/gallery';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';

async function deletePhoto() {
  await pressButton('Delete');
  await chooseMenuAction('Delete');
  await advanceTime(200);
}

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
    await pressButton('Show details');
    await pressButton('Older photo');

    await deletePhoto();

    expect(
      screen.getByRole('heading', { name: 'Mill Lane #1' }),
    ).toBeOnTheScreen();
  });

  it('names the cause when the storage fails', async () => {
    const { files } = await launchPhoto([MILL_2]);
    files.moveFile = rejectCall;

    await deletePhoto();

    expect(
      screen.getByText(
        '1 photo could not be deleted. The phone’s storage reported an error.',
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
  it('is saved as a waypoint, with its accuracy', async () => {
    const { database } = await launchPhoto([buildPhoto('a')]);

    await pressButton('Save place');

    expect(await listWaypoints(database)).toMatchObject([
      {
        name: 'Cat Bells, Cumberland',
        lat: 54.568389,
        lon: -3.170833,
        altM: 451,
        accuracyM: 4,
      },
    ]);
  });

  it('is saved once on a double tap', async () => {
    const { database } = await launchPhoto([MILL_2]);

    await doubleTapButton('Save place');

    expect(await listWaypoints(database)).toHaveLength(1);
  });

  it('becomes the target on Compass', async () => {
    await launchPhoto([MILL_2]);

    await pressButton('Go to');

    expect(getTab('Compass')).toBeSelected();
    expect(screen.getByText(/Mill Lane #2/)).toBeOnTheScreen();
  });

  it('cannot be used when the photo has none', async () => {
    await launchPhoto([buildPhoto('a', SNAPSHOT_WITHOUT_FIELDS)]);

    expect(screen.getByRole('button', { name: 'Save place' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Go to' })).toBeDisabled();
  });
});
