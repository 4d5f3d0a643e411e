import { fireEvent, screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  chooseMenuAction,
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
} from './support';

const NEAR_CAMP = { lat: 47.649 };
const CAR_TARGET = {
  ...createWaypointTarget('Car', CAR.lat, CAR.lon),
  id: CAR.id,
};

const rejectCall = () => Promise.reject(new Error('disk I/O error'));

describe('cards', () => {
  it.each([
    ['true', 'SW 214° T'],
    ['magnetic', 'SSW 199° M'],
  ] as const)(
    'show the distance and the %s bearing offline',
    async (north, bearing) => {
      await openPlaces([CAR], { settings: { north } });

      expect(screen.getByTestId('waypoint')).toHaveTextContent(
        `Car47.600000, -122.3300001.34 km${bearing}`,
      );
    },
  );

  it('follow the fix', async () => {
    const phone = await openPlaces([CAMP]);

    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(1000);

    expect(screen.getByText('111 m')).toBeOnTheScreen();
  });

  it('show no distance without location access', async () => {
    await openPlaces([CAR], { simulator: { locationPermission: 'blocked' } });

    expect(screen.getByTestId('waypoint')).toHaveTextContent(/——$/);
    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
  });

  it('do not claim "Here" from a stale fix', async () => {
    const phone = await openPlaces([CAR], {
      simulator: { lat: CAR.lat, lon: CAR.lon },
    });

    await phone.setSimulator({ hasGpsSignal: false });
    await advanceTime(16_000, 1000);

    expect(screen.queryByText('Here')).toBeNull();
    expect(screen.getByText('From your position 16 s ago')).toBeOnTheScreen();
  });

  it('show decimal degrees where the chosen grid does not exist', async () => {
    await openPlaces([{ ...CAR, lat: 89 }], {
      settings: { coordFormat: 'MGRS' },
    });

    expect(screen.getByText('89.000000, -122.330000')).toBeOnTheScreen();
  });
});

describe('order', () => {
  it('is nearest first', async () => {
    await openPlaces([CAR, CAMP]);

    expect(getListedNames()).toEqual(['Car', 'Camp']);
  });

  it('follows the fix', async () => {
    const phone = await openPlaces([CAR, CAMP]);

    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(1000);

    expect(getListedNames()).toEqual(['Camp', 'Car']);
  });

  it('holds while a finger is on the list', async () => {
    const phone = await openPlaces([CAR, CAMP]);

    await fireEvent(screen.getByTestId('waypointList'), 'touchStart');
    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(5000, 1000);

    expect(getListedNames()).toEqual(['Car', 'Camp']);
  });

  it.each([
    [2000, ['Car', 'Camp']],
    [4000, ['Camp', 'Car']],
  ])('%d ms after a touch is %j', async (durationMs, expectedNames) => {
    const phone = await openPlaces([CAR, CAMP]);

    await fireEvent(screen.getByTestId('waypointList'), 'touchStart');
    await fireEvent(screen.getByTestId('waypointList'), 'touchEnd');
    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(durationMs, 1000);

    expect(getListedNames()).toEqual(expectedNames);
  });
});

describe('filter', () => {
  const typeFilter = (text: string) =>
    fireEvent.changeText(screen.getByLabelText('Filter by name'), text);

  it('keeps the matching places', async () => {
    await openPlaces([CAR, CAMP]);

    await typeFilter('CAM');

    expect(getListedNames()).toEqual(['Camp']);
  });

  it('offers all places when none matches', async () => {
    await openPlaces([CAR, CAMP]);

    await typeFilter('boat');
    await pressButton('Show all places');

    expect(getListedNames()).toEqual(['Car', 'Camp']);
  });

  it('does not hide a place that was just saved', async () => {
    await openPlaces([CAR]);

    await typeFilter('car');
    await pressButton('Save here');

    expect(getListedNames()).toEqual(['Place 10 Jan 09:00', 'Car']);
  });
});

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

  it('Show on map opens the Map tab', async () => {
    await openPlaces([CAR]);

    await chooseRowAction('Car', 'Show on map');

    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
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

describe('loading', () => {
  async function reopenWithQuery(query: () => Promise<never>) {
    const phone = await openPlaces([CAR]);
    await restartApp(phone);
    const querySpy = jest
      .spyOn(phone.database, 'query')
      .mockImplementation(query);
    await pressButton('Places');
    return querySpy;
  }

  it('shows a skeleton until the database answers', async () => {
    await reopenWithQuery(() => new Promise(() => undefined));

    expect(screen.getByLabelText('Loading places')).toBeOnTheScreen();
  });

  it('names a database that does not answer', async () => {
    await reopenWithQuery(() => new Promise(() => undefined));

    await advanceTime(16_000, 1000);

    expect(
      screen.getByText('The phone’s storage is not responding.'),
    ).toBeOnTheScreen();
  });

  it('can be retried after a failure', async () => {
    const querySpy = await reopenWithQuery(rejectCall);

    querySpy.mockRestore();
    await pressButton('Try again');

    expect(getListedNames()).toEqual(['Car']);
  });

  it('keeps the loaded places when a refresh fails', async () => {
    const { database } = await openPlaces([CAR]);
    database.query = rejectCall;

    await pressButton('Save here');

    expect(getListedNames()).toEqual(['Car']);
    expect(screen.getByText('This list may be out of date')).toBeOnTheScreen();
  });
});
