import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
  getTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import { createWaypointTarget } from '~test/support/storedState';

import {
  CAMP,
  CAR,
  chooseRowAction,
  getListedNames,
  openPlaces,
  rejectCall,
} from './support';

const CAR_TARGET = {
  ...createWaypointTarget('Car', CAR.lat, CAR.lon),
  id: CAR.id,
};

describe('Save here', () => {
  it('stores the fix in one tap', async () => {
    const { database } = await openPlaces([]);

    await pressButton('Save here');

    expect(await listWaypoints(database)).toMatchObject([
      { lat: 47.61, lon: -122.32, altM: 128 },
    ]);
  });

  it('asks before it stores a stale fix', async () => {
    const phone = await openPlaces([]);
    await phone.setSimulator({ hasGpsSignal: false });
    await advanceTime(16_000, 1000);

    await pressButton('Save here');

    expect(screen.getByText(/^It was measured 16 s ago/)).toBeOnTheScreen();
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

    expect(screen.getByTestId('guidance')).toHaveTextContent(
      /Car1.34 km · 199° M/,
    );
  });

  it('Show on map puts the cross on the place', async () => {
    await openPlaces([CAR]);

    await chooseRowAction('Car', 'Show on map');
    await advanceTime(1000);

    expect(screen.getByText('47.600000, -122.330000')).toBeOnTheScreen();
    expect(getTab('Map')).toBeSelected();
  });

  it('Share names the place and not the sender', async () => {
    const phone = await openPlaces([CAR]);

    await chooseRowAction('Car', 'Share');

    expect(phone.eventLog.getDetails('share')).toEqual([
      'Car: 47.600000, -122.330000 – https://www.openstreetmap.org/?mlat=47.600000&mlon=-122.330000#map=17/47.600000/-122.330000',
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

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Set a bearing/);
  });

  it('keeps the target that is another place', async () => {
    await openPlaces([CAR, CAMP], { target: CAR_TARGET });

    await chooseRowAction('Camp', 'Delete');

    expect(screen.getByText('Guiding')).toBeOnTheScreen();
  });

  it('is undone together with the target', async () => {
    const { database } = await openPlaces([CAR], { target: CAR_TARGET });

    await chooseRowAction('Car', 'Delete');
    await pressButton('Undo');

    expect(await listWaypoints(database)).toEqual([CAR]);
    expect(screen.getByText('Guiding')).toBeOnTheScreen();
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
    database.execute = rejectCall;

    await chooseRowAction('Car', 'Delete');

    expect(
      screen.getByText(/^The place could not be deleted/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Guiding')).toBeOnTheScreen();
  });
});
