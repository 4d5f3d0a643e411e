import { fireEventAsync, screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
  getTab,
  pressButton,
} from '~test/support/app';
import { launchPhoto, MILL_2, PROJECT_PHOTOS } from '~test/support/gallery';
import { hangCall } from '~test/support/faults';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';

async function deletePhoto() {
  await pressButton('Delete');
  await chooseMenuAction('Delete');
  await advanceTime(200);
}

async function typeNote(text: string) {
  await pressButton('Add a note');
  await fireEventAsync.changeText(
    screen.getByLabelText('Note on this photo'),
    text,
  );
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
    await pressButton('Older photo');

    await deletePhoto();

    expect(screen.getByText('Mill Lane · #1')).toBeOnTheScreen();
  });

  it('names the cause when the storage hangs', async () => {
    const { files } = await launchPhoto([MILL_2]);
    files.moveFile = hangCall;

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

    expect(getTab('Compass')).toBeSelected();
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
