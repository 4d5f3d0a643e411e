import { act, fireEventAsync, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
} from '~test/support/app';

import {
  CAMP,
  CAR,
  getListedNames,
  loseSignalUntil,
  openPlaces,
  rejectCall,
  typeText,
} from './support';

const NEAR_CAMP = { lat: 47.649 };

function getCellLayoutHandler(waypointName: string) {
  let element = screen.getByText(waypointName);
  while (!element.props.onLayout && element.parent) element = element.parent;
  return element.props.onLayout;
}

it('switches to the tracks', async () => {
  await openPlaces([CAR, CAMP]);
  expect(screen.getByRole('radio', { name: 'Places · 2' })).toBeChecked();

  await pressControl('radio', 'Tracks');

  expect(screen.getByText('No tracks yet')).toBeOnTheScreen();
});

describe('rows', () => {
  it.each([
    ['true', '214° T'],
    ['magnetic', '199° M'],
  ] as const)(
    'show the distance and the %s bearing offline',
    async (north, bearing) => {
      await openPlaces([CAR], { settings: { north } });

      expect(screen.getByTestId('waypoint')).toHaveTextContent(
        `Car47.600000, -122.3300001.34 km${bearing}`,
      );
    },
  );

  it('point the arrow along the bearing', async () => {
    await openPlaces([CAR], { settings: { north: 'true' } });

    expect(screen.getByTestId('directionArrow')).toHaveStyle({
      transform: [{ rotate: '214deg' }],
    });
  });

  it.each([
    [{ altM: 387 }, '↑ 259 m'],
    [{ altM: 8, accuracyM: 2 }, '↓ 120 m · ±2 m'],
    [{ note: 'Reliable until August\nBoil it' }, 'Reliable until August'],
    [
      { accuracyM: 4, createdAt: '2027-01-10T08:05:00.000Z' },
      '±4 m · Today 08:05',
    ],
  ])('describe %j as "%s"', async (values, expectedText) => {
    await openPlaces([{ ...CAR, ...values }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('give no direction or height difference inside the circle of a coarse fix', async () => {
    await openPlaces([{ ...CAR, altM: 387 }], {
      simulator: { accuracyM: 2000 },
    });

    expect(screen.getByTestId('waypoint')).toHaveTextContent(
      /Car47.600000, -122.3300001.34 km—$/,
    );
    expect(
      screen.getByText('Approximate position · ±2000 m'),
    ).toBeOnTheScreen();
  });

  it('do not claim "Here" inside the circle of a ±50 m fix', async () => {
    await openPlaces([{ ...CAR, lat: 47.6104, lon: -122.32 }], {
      simulator: { accuracyM: 50 },
    });

    expect(screen.getByText('Within 50 m')).toBeOnTheScreen();
  });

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

    await loseSignalUntil(phone, '2027-01-10T09:05:10Z');

    expect(screen.queryByText('Here')).toBeNull();
    expect(
      screen.getByText('Your last known position · ±4 m · 5 min ago'),
    ).toBeOnTheScreen();
  });

  it('show decimal degrees where the chosen grid does not exist', async () => {
    await openPlaces([{ ...CAR, lat: 89 }], {
      settings: { coordFormat: 'MGRS' },
    });

    expect(screen.getByText('n/a · 89.000000, -122.330000')).toBeOnTheScreen();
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

  async function scrollAndMove() {
    const phone = await openPlaces([CAR, CAMP]);
    await fireEventAsync.scroll(screen.getByTestId('waypointList'), {
      nativeEvent: { contentOffset: { x: 0, y: 50 } },
    });
    await phone.setSimulator(NEAR_CAMP);
    await advanceTime(4000, 1000);
  }

  it('is not called nearest first after a scroll and a move', async () => {
    await scrollAndMove();

    expect(screen.getByText('You have moved · ±4 m')).toBeOnTheScreen();
  });

  it('is nearest first again after "Sort again"', async () => {
    await scrollAndMove();

    await pressButton('Sort again');

    expect(getListedNames()).toEqual(['Camp', 'Car']);
    expect(screen.getByText('Nearest first · ±4 m')).toBeOnTheScreen();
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
  const typeFilter = (text: string) => typeText('Filter by name', text);

  it('keeps the matching places', async () => {
    await openPlaces([CAR, CAMP]);

    await typeFilter('CAM');

    expect(getListedNames()).toEqual(['Camp']);
  });

  it('survives the layout event of a row that it has just removed', async () => {
    await openPlaces([CAR, CAMP]);
    const reportLayout = getCellLayoutHandler('Camp');

    await typeFilter('car');
    await act(async () =>
      reportLayout({ nativeEvent: { layout: { width: 366, height: 64 } } }),
    );
    await typeFilter('ca');

    expect(getListedNames()).toEqual(['Car', 'Camp']);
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
