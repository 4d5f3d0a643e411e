import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import {
  advanceTime,
  getTab,
  launchApp,
  openTab,
  pressButton,
} from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import {
  getCard,
  launchMap,
  LOOKUP_TIME_MS,
  panMap,
  submitSearchText,
} from '~test/support/map';
import { createWaypoint, createWaypoints } from '~test/support/waypoints';

import { chooseRowAction } from '../waypoints/support';

const CAR = createWaypoint({ name: 'Car', lat: 51.5012, lon: -0.1225 });

it('centres on a tapped marker and names it', async () => {
  await launchMap({ waypoints: [CAR] });

  await pressButton('Car');

  expect(getCard()).toHaveTextContent(/^Car.*51\.501200, -0\.122500/);
});

it('guides to a marker without saving a duplicate', async () => {
  const { database } = await launchMap({ waypoints: [CAR] });
  await pressButton('Car');

  await pressButton('Go to');

  expect(getTab('Compass')).toBeSelected();
  expect(screen.getByText(/^Car/)).toBeOnTheScreen();
  expect(await listWaypoints(database)).toEqual([CAR]);
});

it('saves the cross under its name', async () => {
  const { database } = await launchMap();
  await panMap(-200, 0);
  await advanceTime(LOOKUP_TIME_MS);

  await pressButton('Save place');

  expect(await listWaypoints(database)).toMatchObject([
    { name: 'Big Ben', lon: expect.closeTo(-0.124292, 6) },
  ]);
});

it('saves a search result', async () => {
  const { database } = await launchMap({ geocoder: new FakeGeocoder() });
  await submitSearchText('eiffel');
  await pressButton(/^Eiffel Tower/);

  await pressButton('Save place');

  expect(await listWaypoints(database)).toMatchObject([
    { name: 'Eiffel Tower', lat: 48.8583, lon: 2.2945 },
  ]);
});

it('saves the cross once when "Go to" follows "Save place"', async () => {
  const { database } = await launchMap();
  await panMap(-200, 30);

  await pressButton('Save place');
  await pressButton('Go to');

  expect(await listWaypoints(database)).toHaveLength(1);
});

it('saves the user’s position with its height and accuracy', async () => {
  const { database } = await launchMap();

  await pressButton('Save place');

  expect(await listWaypoints(database)).toMatchObject([
    { lat: 51.5, lon: -0.12, altM: 128, accuracyM: expect.closeTo(4) },
  ]);
});

describe('"Go to" on an unsaved point', () => {
  async function goToEiffelTower() {
    const phone = await launchMap({ geocoder: new FakeGeocoder() });
    await submitSearchText('eiffel');
    await pressButton(/^Eiffel Tower/);
    await pressButton('Go to');
    return phone;
  }

  it('guides to it and saves no place', async () => {
    const { database } = await goToEiffelTower();

    expect(getTab('Compass')).toBeSelected();
    expect(screen.getByText(/Eiffel Tower/)).toBeOnTheScreen();
    expect(await listWaypoints(database)).toEqual([]);
  });

  it('gives it a marker', async () => {
    await goToEiffelTower();

    await openTab('Map');

    expect(screen.getByTestId('map-marker')).toHaveAccessibleName(
      'Eiffel Tower',
    );
  });
});

it('reports a failed save and allows another attempt', async () => {
  const { setSimulator } = await launchMap();
  await setSimulator({ isDiskFull: true });

  await pressButton('Save place');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save place' })).toBeEnabled();
});

it('draws at most 100 markers of 1,000 in view', async () => {
  const waypoints = createWaypoints(1000, index => ({
    lat: 51.497 + (index % 40) * 0.00015,
    lon: -0.123 + Math.floor(index / 40) * 0.00025,
  }));

  await launchMap({ waypoints });

  const markerCount = screen.getAllByTestId('map-marker').length;
  expect(markerCount).toBeGreaterThan(20);
  expect(markerCount).toBeLessThanOrEqual(100);
});

it('says when the database cannot be read, and still names the position', async () => {
  const { services } = await launchApp();
  const database = await services.openDatabase();
  jest.spyOn(database, 'query').mockRejectedValue(new Error('disk I/O error'));

  await openTab('Map');
  await advanceTime(LOOKUP_TIME_MS);

  expect(screen.getByText('Your places could not be loaded')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/Westminster Bridge Road/);
});

describe('"Show on map"', () => {
  async function showOnMap(name: string) {
    await pressButton('Places');
    await chooseRowAction(name, 'Show on map');
  }

  it('centres on the waypoint each time', async () => {
    await launchMap({ waypoints: [CAR] });
    await showOnMap('Car');
    await panMap(100, 0);

    await showOnMap('Car');

    expect(getCard()).toHaveTextContent(/^Car.*51\.501200, -0\.122500/);
  });

  it.each(['Car', 'Tent'])(
    'names %s, which shares its point with another place',
    async name => {
      await launchMap({
        waypoints: [CAR, { ...CAR, id: 'tent', name: 'Tent' }],
      });

      await showOnMap(name);

      expect(getCard()).toHaveTextContent(new RegExp(`^${name}`));
    },
  );

  it('is not repeated by a return to the tab', async () => {
    await launchMap({ waypoints: [CAR] });
    await showOnMap('Car');
    await pressButton('Follow me');

    await openTab('Settings');
    await openTab('Map');

    expect(getCard()).toHaveTextContent(/You, ±4 m/);
  });
});
