import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  pressButton,
  type TestPhone,
} from '~test/support/app';
import {
  createGpx,
  createTrackXml,
  createWaypointXml,
} from '~test/support/gpx';

import { CAR, getListedNames, openPlaces } from './support';

const HUT_GPX = createGpx(createWaypointXml('Hut'));

async function chooseTransfer(actionName: string) {
  await pressButton('Import and export');
  await chooseMenuAction(actionName);
}

async function importText(phone: TestPhone, text: string) {
  phone.filesToPick.push(Buffer.from(text));
  await chooseTransfer('Import GPX');
}

/** Makes the picker return HUT_GPX, whose read takes `durationMs`. */
function delayRead({ services }: TestPhone, durationMs: number) {
  services.documentPicker.pickDocument = async () => ({
    sizeBytes: null,
    readBytes: () =>
      new Promise(resolve =>
        setTimeout(() => resolve(Buffer.from(HUT_GPX)), durationMs),
      ),
    release: () => undefined,
  });
}

describe('import', () => {
  it('lists the new places after the report', async () => {
    await importText(await openPlaces([]), HUT_GPX);

    await pressButton('Done');

    expect(getListedNames()).toEqual(['Hut']);
  });

  it('reports what it added, and what it skipped and why', async () => {
    const content = [
      createWaypointXml('Hut'),
      createWaypointXml('Car'),
      createWaypointXml('Summit', '147'),
      createTrackXml(2),
    ];

    await importText(await openPlaces([CAR]), createGpx(content.join('')));

    const [duplicates, invalid, tracks] = screen.getAllByTestId('skipped');
    expect(screen.getByText('1 place added')).toBeOnTheScreen();
    expect(duplicates).toHaveTextContent('Already saved1Car');
    expect(invalid).toHaveTextContent('Invalid coordinates1Summit');
    expect(tracks).toHaveTextContent('Tracks1Only places are imported.');
  });

  it.each([
    ['This file has no places', createGpx('')],
    ['No new places', createGpx(createWaypointXml('Car'))],
    ['It is not a GPX file.', '<kml></kml>'],
    ['It is larger than the limit of 20 MB.', ' '.repeat(21 * 1024 * 1024)],
    [
      'It has more than the limit of 10,000 places.',
      createGpx(createWaypointXml('Hut').repeat(10_001)),
    ],
  ])('says "%s"', async (message, text) => {
    await importText(await openPlaces([CAR]), text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('names a full disk', async () => {
    const phone = await openPlaces([]);
    await phone.setSimulator({ isDiskFull: true });

    await importText(phone, HUT_GPX);

    expect(screen.getByText('The phone’s storage is full.')).toBeOnTheScreen();
  });

  it('keeps the list when the picker is cancelled', async () => {
    await openPlaces([CAR]);

    await chooseTransfer('Import GPX');

    expect(getListedNames()).toEqual(['Car']);
  });

  it('is busy while it reads the file', async () => {
    delayRead(await openPlaces([]), 2000);

    await chooseTransfer('Import GPX');

    expect(screen.getByText('Importing places…')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Import and export' }),
    ).toBeDisabled();
  });

  it('reports its outcome after the user has left', async () => {
    delayRead(await openPlaces([]), 2000);
    await chooseTransfer('Import GPX');

    await pressButton('Back');
    await advanceTime(2000, 500);

    expect(screen.getByText('1 place added')).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares a dated GPX file', async () => {
    const phone = await openPlaces([CAR]);

    await chooseTransfer('Export GPX');

    expect(phone.sharedFiles).toMatchObject([
      {
        name: 'northmark-places-2027-01-10.gpx',
        mimeType: 'application/gpx+xml',
      },
    ]);
  });

  it('is disabled without places', async () => {
    const phone = await openPlaces([]);

    await chooseTransfer('Export GPX');

    expect(phone.sharedFiles).toEqual([]);
  });

  it('names a full disk', async () => {
    const phone = await openPlaces([CAR]);
    await phone.setSimulator({ isDiskFull: true });

    await chooseTransfer('Export GPX');

    expect(
      screen.getByText(
        'The places could not be exported. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
  });

  it('stops waiting for a write that hangs', async () => {
    const phone = await openPlaces([CAR]);
    phone.services.files.writeFile = () => new Promise(() => undefined);

    await chooseTransfer('Export GPX');
    await advanceTime(15_000, 1000);

    expect(screen.getByText(/storage is not responding/)).toBeOnTheScreen();
  });

  it('reports a share sheet that fails', async () => {
    const phone = await openPlaces([CAR]);
    phone.services.sharing.shareFile = () =>
      Promise.reject(new Error('no activity'));

    await chooseTransfer('Export GPX');

    expect(
      screen.getByText('The share sheet could not be opened.'),
    ).toBeOnTheScreen();
  });
});
