import { fireEventAsync, screen } from '@testing-library/react-native';

import { createPhotoRepository } from '~/lib/photos/repository';
import { advanceTime, pressButton, pressControl } from '~test/support/app';
import {
  launchGallery,
  launchPhoto,
  MILL_2,
  pressTile,
  PROJECT_PHOTOS,
} from '~test/support/gallery';

const getField = () => screen.getByLabelText('Note on this photo');

async function typeNote(text: string) {
  await pressButton('Add a note');
  await fireEventAsync.changeText(getField(), text);
}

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

describe('Save and next', () => {
  it('saves each note to its own photo', async () => {
    const { database } = await launchPhoto(PROJECT_PHOTOS);
    await typeNote('Crack');

    await pressButton('Save and next');
    await fireEventAsync.changeText(getField(), 'Rust');
    await pressButton('Save');

    const { photos } = await createPhotoRepository(database).listPhotos();
    expect(photos.map(photo => photo.note)).toEqual(['Crack', 'Rust', '']);
  });

  it('shows the next photo of the filtered project, with its own note', async () => {
    await launchGallery(PROJECT_PHOTOS);
    await pressControl('radio', 'Mill Lane');
    await advanceTime(200);
    await pressTile(0);
    await typeNote('Crack');

    await pressButton('Save and next');

    expect(
      screen.getByRole('img', { name: /Mill Lane #1$/ }),
    ).toBeOnTheScreen();
    expect(getField()).toHaveDisplayValue('');
  });

  it('is absent on the oldest photo', async () => {
    await launchPhoto([MILL_2]);

    await typeNote('Crack');

    expect(screen.queryByText('Save and next')).toBeNull();
  });
});
