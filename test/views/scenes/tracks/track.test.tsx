import { fireEventAsync, screen } from '@testing-library/react-native';

import { listTracks } from '~/lib/tracks/repository';
import {
  advanceTime,
  chooseMenuAction,
  getTab,
  pressButton,
} from '~test/support/app';
import {
  createNewTrack,
  createPoint,
  RIDGE_CORNERS,
} from '~test/support/tracks';

import {
  failQueries,
  launchWithTracks,
  openTrack,
  openTrackList,
} from './support';

const TARGET = {
  kind: 'track',
  id: 'ridge',
  name: 'Ridge',
  isReversed: false,
  setAt: '2027-06-12T12:00:00.000Z',
} as const;

const WITHOUT_HEIGHTS = createNewTrack({
  segments: [RIDGE_CORNERS.map(point => ({ ...point, altM: null }))],
});

const openFollowedTrack = () => openTrack(createNewTrack(), { target: TARGET });

async function chooseAction(name: string) {
  await pressButton('More');
  await chooseMenuAction(name);
}

async function renameTrack(name: string) {
  await chooseAction('Rename');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

const getGuidance = () =>
  screen.getByTestId('guidance', { includeHiddenElements: true });

describe('figures', () => {
  it('are the length, the climb and the walking time', async () => {
    await openTrack();

    for (const label of [
      'Length: 2.00 km',
      'Ascent: 300 m',
      'Descent: 100 m',
      'Walking: 1 h 5 min',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it("include the range of heights in the user's units", async () => {
    await openTrack(createNewTrack(), { settings: { units: 'imperial' } });

    expect(screen.getByText('3281 – 4265 ft')).toBeOnTheScreen();
  });

  it('say that a track has no heights', async () => {
    await openTrack(WITHOUT_HEIGHTS);

    expect(screen.getByLabelText('Ascent: —')).toBeOnTheScreen();
    expect(screen.getByText(/has no heights/)).toBeOnTheScreen();
    expect(screen.queryByText('Weather at the highest point')).toBeNull();
  });

  it('give way to a failure to load the points', async () => {
    const { database } = await launchWithTracks([createNewTrack()]);
    failQueries(database, 'trackChunk');
    await openTrackList();

    await pressButton(/^Ridge/);

    expect(screen.getByText('The track could not be loaded')).toBeOnTheScreen();
  });
});

describe('the user', () => {
  it('shows on the outline and on the profile', async () => {
    await openTrack();

    expect(screen.getByLabelText('Your position')).toBeOnTheScreen();
    // A quarter of the chart's 334 points, less the dot's radius.
    expect(
      screen.getByLabelText('Your position on the height profile').props.style,
    ).toContainEqual(
      expect.objectContaining({ left: expect.closeTo(75.5, 0) }),
    );
  });

  it('is described by a distance when far away', async () => {
    const { lat, lon } = createPoint([0, -5000]);

    await openTrack(createNewTrack(), { simulator: { lat, lon } });

    expect(screen.getByText('5.00 km away · ±4 m')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Your position/)).toBeNull();
  });
});

describe('following', () => {
  it.each([
    ['Follow', /1\.50 km/],
    ['Follow back', /500 m/],
  ])('starts on Compass with "%s"', async (label, distance) => {
    await openTrack();

    await pressButton(label);
    await advanceTime(100);

    expect(getTab('Compass')).toBeSelected();
    expect(getGuidance()).toHaveTextContent(distance);
  });

  it('shows what is left', async () => {
    await openFollowedTrack();

    expect(screen.getByText('Following · 1.50 km left')).toBeOnTheScreen();
  });

  it('shows how far the user is off the track', async () => {
    const phone = await openFollowedTrack();
    const { lat, lon } = createPoint([-80, 500]);

    await phone.setSimulator({ lat, lon });
    await advanceTime(1000, 500);

    expect(
      screen.getByText('Following · 80 m off the track'),
    ).toBeOnTheScreen();
  });

  it('stops', async () => {
    await openFollowedTrack();

    await pressButton('Stop');

    expect(screen.getByRole('button', { name: 'Follow' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('open the weather at the highest point', async () => {
    const { eventLog } = await openTrack(createNewTrack(), {
      simulator: { isOnline: true },
    });

    await pressButton('Weather at the highest point');
    await advanceTime(1000, 500);

    expect(getTab('Weather')).toBeSelected();
    expect(eventLog.getDetails('request')).toContainEqual(
      expect.stringContaining('elevation=1300'),
    );
  });

  it('rename the track and the target', async () => {
    await openFollowedTrack();

    await renameTrack('Crest');

    expect(screen.getByRole('heading', { name: 'Crest' })).toBeOnTheScreen();
    expect(getGuidance()).toHaveTextContent(/Crest/);
  });

  it('refuse an empty name', async () => {
    await openTrack();

    await renameTrack('  ');

    expect(screen.getByText('Type a name.')).toBeOnTheScreen();
  });

  it('keep a name that could not be saved in the form', async () => {
    const phone = await openTrack();
    await phone.setSimulator({ isDiskFull: true });

    await renameTrack('Crest');

    expect(screen.getByText(/could not be renamed/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Crest');
  });

  it('export the track under its name', async () => {
    const { sharedFiles } = await openTrack();

    await chooseAction('Export GPX');

    expect(sharedFiles).toMatchObject([{ name: 'Ridge-2027-06-12.gpx' }]);
  });

  it('delete the track and stop following it', async () => {
    const { database } = await openFollowedTrack();

    await chooseAction('Delete');

    expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
    expect(await listTracks(database)).toEqual([]);
    expect(
      screen.queryByText('Ridge', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('undo a deletion, and follow the track again', async () => {
    await openFollowedTrack();
    await chooseAction('Delete');

    await pressButton('Undo');

    expect(screen.getByTestId('trackRow')).toHaveTextContent(
      /^Ridge.*Following/,
    );
  });
});
