import { screen } from '@testing-library/react-native';

import { advanceTime, chooseMenuAction, pressButton } from '~test/support/app';
import { createLongTrack, createNewTrack } from '~test/support/tracks';

import { failQueries, launchWithTracks, openTrackList } from './support';

async function exportAll() {
  await pressButton(/^(More|Import and export)$/);
  await chooseMenuAction('Export all as GPX');
}

it('shows the length and the ascent of a track', async () => {
  await launchWithTracks([createNewTrack()]);

  await openTrackList();

  expect(screen.getByTestId('trackRow')).toHaveTextContent(
    /^Ridge2\.00 km · ↑\s300 m/,
  );
});

it('shows the date of a recorded track', async () => {
  await launchWithTracks([createNewTrack({ segments: [createLongTrack(10)] })]);

  await openTrackList();

  expect(screen.getByTestId('trackRow')).toHaveTextContent(/21 Jun 2026/);
});

it('loads again after a failure', async () => {
  const { database } = await launchWithTracks([createNewTrack()]);
  const restoreQueries = failQueries(database, 'FROM track ');
  await openTrackList();
  await advanceTime(100);
  expect(screen.getByText('Your tracks could not be loaded')).toBeOnTheScreen();

  restoreQueries();
  await pressButton('Try again');

  expect(screen.getByTestId('trackRow')).toBeOnTheScreen();
});

describe('backup', () => {
  it('shares a dated file with the tracks', async () => {
    const { sharedFiles } = await launchWithTracks([createNewTrack()]);
    await openTrackList();

    await exportAll();

    expect(sharedFiles).toMatchObject([
      {
        name: 'northmark-backup-2027-06-12.gpx',
        mimeType: 'application/gpx+xml',
      },
    ]);
    expect(Buffer.from(sharedFiles[0]?.bytes ?? []).toString()).toContain(
      '<trk><name>Ridge</name>',
    );
  });

  it('is disabled with nothing to export', async () => {
    const { sharedFiles } = await launchWithTracks([]);
    await openTrackList();

    await exportAll();

    expect(sharedFiles).toEqual([]);
  });

  it('names a full disk', async () => {
    const phone = await launchWithTracks([createNewTrack()]);
    await openTrackList();
    await phone.setSimulator({ isDiskFull: true });

    await exportAll();

    expect(
      screen.getByText(
        'The GPX file could not be written. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
  });
});
