import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
  getTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import { doubleTapButton } from '~test/support/doubleTap';

import {
  CAMP,
  CAR,
  CAR_TARGET,
  chooseRowAction,
  getListedNames,
  loseSignalUntil,
  openPlaces,
  rejectCall,
} from './support';

describe('Save here', () => {
  it('stores the fix and its accuracy in one tap', async () => {
    const { database } = await openPlaces([]);

    await pressButton('Save here');

    expect(await listWaypoints(database)).toMatchObject([
      { lat: 47.61, lon: -122.32, altM: 128, accuracyM: 4 },
    ]);
  });

  it('stores one place for a double tap', async () => {
    const { database } = await openPlaces([]);

    await doubleTapButton('Save here');

    expect(await listWaypoints(database)).toHaveLength(1);
  });

  it('stores the fix that arrived while it asked', async () => {
    const phone = await openPlaces([], { simulator: { accuracyM: 2000 } });
    await pressButton('Save here');
    await phone.setSimulator({ lat: 47.71, accuracyM: 4 });
    await advanceTime(1000, 1000);

    await chooseMenuAction('Save anyway');

    expect(await listWaypoints(phone.database)).toMatchObject([
      { lat: 47.71, accuracyM: 4 },
    ]);
  });

  it('stores one place, and reports no failure, when the write takes a minute', async () => {
    const { database } = await openPlaces([]);
    const { executeTransaction } = database;
    database.executeTransaction = async statements => {
      await new Promise(resolve => setTimeout(resolve, 60_000));
      return executeTransaction(statements);
    };

    await pressButton('Save here');
    await advanceTime(30_000, 30_000);
    await pressButton('Save here');
    await advanceTime(31_000, 31_000);

    expect(screen.getByText('Saved “Place 10 Jan 09:00”')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save here' })).toBeEnabled();
    expect(await listWaypoints(database)).toHaveLength(1);
  });

  it('asks before it stores a stale fix', async () => {
    const phone = await openPlaces([]);
    await loseSignalUntil(phone, '2027-01-10T09:05:10Z');

    await pressButton('Save here');

    expect(screen.getByText(/^It was measured 5 min ago/)).toBeOnTheScreen();
    expect(await listWaypoints(phone.database)).toEqual([]);
  });

  it('asks before it stores a coarse fix', async () => {
    const { database } = await openPlaces([], {
      simulator: { accuracyM: 120 },
    });

    await pressButton('Save here');

    expect(screen.getByText(/only accurate to ±120 m/)).toBeOnTheScreen();
    expect(await listWaypoints(database)).toEqual([]);
  });

  it('stores a coarse fix that the user accepts', async () => {
    await openPlaces([], { simulator: { accuracyM: 120 } });

    await pressButton('Save here');
    await chooseMenuAction('Save anyway');

    expect(getListedNames()).toEqual(['Place 10 Jan 09:00']);
  });

  it('says why there is no position', async () => {
    await openPlaces([], { simulator: { isLocationEnabled: false } });

    await pressButton('Save here');

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  });

  it('reports a full disk', async () => {
    const phone = await openPlaces([]);
    await phone.setSimulator({ isDiskFull: true });

    await pressButton('Save here');

    expect(
      screen.getByText(
        'The place could not be saved. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  it('Go to guides on Compass, also after a restart', async () => {
    const phone = await openPlaces([CAR]);

    await chooseRowAction('Car', 'Go to');
    await restartApp(phone);

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Car/);
  });

  it('Show on map names the chosen one of two places on one point', async () => {
    await openPlaces([CAR, { ...CAR, id: 'van', name: 'Van' }]);

    await chooseRowAction('Car', 'Show on map');
    await advanceTime(1000);

    expect(getTab('Map')).toBeSelected();
    expect(screen.getByText('Car')).toBeOnTheScreen();
  });

  it('Weather opens the forecast of the place', async () => {
    await openPlaces([CAR]);

    await chooseRowAction('Car', 'Weather');

    expect(screen.getByLabelText('Car, choose a place')).toBeOnTheScreen();
  });

  it('Share names the place and not the sender', async () => {
    const phone = await openPlaces([CAR]);

    await chooseRowAction('Car', 'Share');

    expect(phone.eventLog.getDetails('share')).toEqual([
      'Location: Car, 47.600000, -122.330000 – https://www.openstreetmap.org/?mlat=47.600000&mlon=-122.330000#map=17/47.600000/-122.330000',
    ]);
  });

  it('Share reports a share sheet that fails', async () => {
    const phone = await openPlaces([CAR]);
    phone.services.sharing.shareText = rejectCall;

    await chooseRowAction('Car', 'Share');

    expect(
      screen.getByText('The share sheet could not be opened.'),
    ).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  it('removes the place', async () => {
    await openPlaces([CAR, CAMP]);

    await chooseRowAction('Car', 'Delete');

    expect(getListedNames()).toEqual(['Camp']);
  });

  it('clears the target that was the place', async () => {
    await openPlaces([CAR], { target: CAR_TARGET });

    await chooseRowAction('Car', 'Delete');
    await pressButton('Back');

    expect(screen.getByTestId('guidance')).not.toHaveTextContent(/Car/);
  });

  it('keeps the target that is another place', async () => {
    await openPlaces([CAR, CAMP], { target: CAR_TARGET });

    await chooseRowAction('Camp', 'Delete');

    expect(screen.getByText(/^Guiding · 47/)).toBeOnTheScreen();
  });

  it('is undone together with the target', async () => {
    const { database } = await openPlaces([CAR], { target: CAR_TARGET });

    await chooseRowAction('Car', 'Delete');
    await pressButton('Undo');

    expect(await listWaypoints(database)).toEqual([CAR]);
    expect(screen.getByText(/^Guiding · 47/)).toBeOnTheScreen();
  });

  it('is undone without replacing a newer target', async () => {
    await openPlaces([CAR, CAMP], { target: CAR_TARGET });

    await chooseRowAction('Car', 'Delete');
    await chooseRowAction('Camp', 'Go to');
    await pressButton('Undo');

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Camp/);
  });

  it('can be undone again after an undo that failed', async () => {
    const phone = await openPlaces([CAR]);
    await chooseRowAction('Car', 'Delete');
    await phone.setSimulator({ isDiskFull: true });
    await pressButton('Undo');

    await phone.setSimulator({ isDiskFull: false });
    await pressButton('Try again');

    expect(getListedNames()).toEqual(['Car']);
  });

  it('keeps the place and the target when it fails', async () => {
    const { database } = await openPlaces([CAR], { target: CAR_TARGET });
    database.executeTransaction = rejectCall;

    await chooseRowAction('Car', 'Delete');

    expect(
      screen.getByText(/^The place could not be deleted/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Guiding · 47/)).toBeOnTheScreen();
  });
});
