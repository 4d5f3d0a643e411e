import { fireEventAsync, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, restartApp } from '~test/support/app';

import { CAMP, CAR, getListedNames, openPlaces, rejectCall } from './support';

const NEAR_CAMP = { lat: 47.649 };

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

  it('use MGRS and nautical miles', async () => {
    await openPlaces([CAR], {
      settings: { coordFormat: 'MGRS', units: 'nautical' },
    });

    expect(screen.getByText('10TET5036472060')).toBeOnTheScreen();
    expect(screen.getByText('0.72 NM')).toBeOnTheScreen();
  });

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

    await fireEventAsync(screen.getByTestId('waypointList'), 'touchStart');
    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(5000, 1000);

    expect(getListedNames()).toEqual(['Car', 'Camp']);
  });

  it.each([
    [2000, ['Car', 'Camp']],
    [4000, ['Camp', 'Car']],
  ])('%d ms after a touch is %j', async (durationMs, expectedNames) => {
    const phone = await openPlaces([CAR, CAMP]);

    await fireEventAsync(screen.getByTestId('waypointList'), 'touchStart');
    await fireEventAsync(screen.getByTestId('waypointList'), 'touchEnd');
    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(durationMs, 1000);

    expect(getListedNames()).toEqual(expectedNames);
  });
});

describe('filter', () => {
  const typeFilter = (text: string) =>
    fireEventAsync.changeText(screen.getByLabelText('Filter by name'), text);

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

    // Most of the timeout passes on Compass, because each frame of the skeleton is slow to simulate.
    await pressButton('Back');
    await advanceTime(14_500, 1000);
    await pressButton('Places');
    await advanceTime(400);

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
