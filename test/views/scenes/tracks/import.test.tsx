import { act, screen } from '@testing-library/react-native';

import { listTracks } from '~/lib/tracks/repository';
import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  getTab,
  pressButton,
  startApp,
  type TestPhone,
} from '~test/support/app';
import {
  createGpx,
  createWaypointXml,
  formatTrackXml,
} from '~test/support/gpx';
import { createNewTrack, RIDGE_CORNERS } from '~test/support/tracks';

import {
  createPhoneWithTracks,
  launchWithTracks,
  openFile,
  openTrackList,
} from './support';

const RIDGE_XML = formatTrackXml('Ridge', [RIDGE_CORNERS]);
const TRIP_GPX = createGpx(createWaypointXml('Hut') + RIDGE_XML);

const waitMs = (durationMs: number) =>
  new Promise(resolve => setTimeout(resolve, durationMs));

function delayRead({ services: { documentPicker } }: TestPhone) {
  const { readDocument } = documentPicker;
  documentPicker.readDocument = document =>
    waitMs(1000).then(() => readDocument(document));
}

describe('from the picker', () => {
  it('lists the new track after the report', async () => {
    const phone = await launchWithTracks([]);
    await openTrackList();
    phone.filesToPick.push(Buffer.from(TRIP_GPX));

    await pressButton('Import GPX');
    await advanceTime(100);
    await pressButton('Done');

    expect(screen.getByTestId('trackRow')).toHaveTextContent(/^Ridge/);
  });

  it('stays on the list when the picker is cancelled', async () => {
    await launchWithTracks([]);
    await openTrackList();

    await pressButton('Import GPX');

    expect(
      screen.getByRole('heading', { name: 'No tracks yet' }),
    ).toBeOnTheScreen();
  });

  it('imports another file after a failure', async () => {
    const phone = await launchWithTracks([]);
    await openFile(phone, '<kml/>');
    phone.filesToPick.push(Buffer.from(TRIP_GPX));

    await pressButton('Choose a file');
    await advanceTime(100);

    expect(screen.getByText('1 track and 1 place added')).toBeOnTheScreen();
  });
});

describe('from another app', () => {
  it('imports the file that launched the app', async () => {
    const { services } = await createPhoneWithTracks([]);
    services.incomingLinks.openFile(Buffer.from(TRIP_GPX), 'trip.gpx');

    await startApp(services);

    expect(screen.getByText('1 track and 1 place added')).toBeOnTheScreen();
  });

  it('names an unnamed track after the file', async () => {
    const text = createGpx(formatTrackXml('', [RIDGE_CORNERS]));

    await openFile(await launchWithTracks([]), text, 'Eiger_Trail.gpx');

    expect(screen.getByTestId('trackRow')).toHaveTextContent(/^Eiger Trail/);
  });

  it('opens a geo: link on Map', async () => {
    const { services } = await launchWithTracks([]);

    await act(async () =>
      services.incomingLinks.openGeoLink('geo:0,0?q=46.5776,8.0053(Eiger hut)'),
    );
    await advanceTime(1500, 500);

    expect(getTab('Map')).toBeSelected();
    expect(screen.getByText(/46\.577600, 8\.005300/)).toBeOnTheScreen();
  });

  it('says that a geo: link has no position', async () => {
    const { services } = await launchWithTracks([]);

    await act(async () => services.incomingLinks.openGeoLink('geo:95,8'));

    expect(screen.getByText('This link has no position.')).toBeOnTheScreen();
  });
});

describe('report', () => {
  it('names what was left out', async () => {
    const phone = await launchWithTracks([createNewTrack()]);

    await openFile(
      phone,
      createGpx(RIDGE_XML + createWaypointXml('Summit', '147')),
    );

    const [duplicates, invalid] = screen.getAllByTestId('importNotice');
    expect(screen.getByText('Nothing new was added')).toBeOnTheScreen();
    expect(duplicates).toHaveTextContent('Already saved · 1Ridge');
    expect(invalid).toHaveTextContent('Places without a position · 1Summit');
  });

  it.each([
    ['This file has no places or tracks', createGpx('')],
    ['It is not a GPX file.', '<kml></kml>'],
    [
      'It has more than the limit of 2,000 tracks.',
      createGpx('<trk/>'.repeat(2001)),
    ],
  ])('says "%s"', async (message, text) => {
    await openFile(await launchWithTracks([]), text);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('names a full disk', async () => {
    const phone = await launchWithTracks([]);
    await phone.setSimulator({ isDiskFull: true });

    await openFile(phone, TRIP_GPX);

    expect(screen.getByText('The phone’s storage is full.')).toBeOnTheScreen();
  });

  it('undoes the import', async () => {
    const phone = await launchWithTracks([]);
    await openFile(phone, TRIP_GPX);

    await pressButton('Undo');

    expect(screen.getByText('Import undone')).toBeOnTheScreen();
    expect(await listTracks(phone.database)).toEqual([]);
    expect(await listWaypoints(phone.database)).toEqual([]);
  });
});

describe('progress', () => {
  it('shows while the file is read', async () => {
    const phone = await launchWithTracks([]);
    delayRead(phone);

    await openFile(phone, TRIP_GPX);

    expect(
      screen.getByRole('progressbar', { name: 'Reading the file' }),
    ).toBeOnTheScreen();
  });

  it('can be cancelled, which adds nothing', async () => {
    const phone = await launchWithTracks([]);
    delayRead(phone);
    await openFile(phone, TRIP_GPX);

    await pressButton('Cancel');
    await advanceTime(1000, 500);

    expect(await listTracks(phone.database)).toEqual([]);
  });

  it('reports an import that was already being saved when its scene closed', async () => {
    const phone = await launchWithTracks([]);
    const { executeTransaction } = phone.database;
    phone.database.executeTransaction = statements =>
      waitMs(1000).then(() => executeTransaction(statements));
    await openFile(phone, TRIP_GPX);

    await pressButton('Close');
    await advanceTime(1000, 500);

    expect(screen.getByText('1 track and 1 place added')).toBeOnTheScreen();
  });
});
