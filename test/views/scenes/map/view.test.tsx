import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  openTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import {
  getCardCoordinates,
  launchMap,
  submitSearchText,
} from '~test/support/map';

const FIX_INTERVAL_MS = 1000;

const queryBaseMap = (mapType: string) =>
  screen.queryByTestId(`map-${mapType}`, { includeHiddenElements: true });

describe('the header', () => {
  it('shows the local date and time, and GMT', async () => {
    await launchMap();

    expect(screen.getByText('Sat 12 Jun · 14:32')).toBeOnTheScreen();
    expect(screen.getByText('13:32 GMT')).toBeOnTheScreen();
  });

  it('adds the GMT date when it is another day', async () => {
    await launchMap({ simulator: { timeZone: 'Pacific/Auckland' } });

    expect(screen.getByText('Sun 13 Jun · 01:32')).toBeOnTheScreen();
    expect(screen.getByText('Sat 12 Jun · 13:32 GMT')).toBeOnTheScreen();
  });
});

describe('the user’s location', () => {
  it('is marked, and under the cross at first', async () => {
    await launchMap();

    expect(screen.getByTestId('user-dot')).toBeOnTheScreen();
    expect(getCardCoordinates()).toHaveTextContent('51.500000, -0.120000');
  });

  it('returns under the cross with "Centre on me"', async () => {
    const { setSimulator } = await launchMap();
    await setSimulator({ lat: 51.6 });
    await advanceTime(FIX_INTERVAL_MS);
    expect(getCardCoordinates()).toHaveTextContent('51.500000, -0.120000');

    await pressButton('Centre on me');

    expect(getCardCoordinates()).toHaveTextContent('51.600000, -0.120000');
  });

  it('is replaced by a world view and "Grant" when denied', async () => {
    await launchMap({ simulator: { locationPermission: 'blocked' } });

    expect(getCardCoordinates()).toHaveTextContent('20.000000, 0.000000');
    expect(screen.getByRole('button', { name: 'Grant' })).toBeOnTheScreen();
    expect(screen.queryByTestId('user-dot')).toBeNull();
  });

  it('moves the world view when the first fix arrives', async () => {
    const { setSimulator } = await launchMap({
      simulator: { hasGpsSignal: false },
    });

    await setSimulator({ hasGpsSignal: true });
    await advanceTime(FIX_INTERVAL_MS);

    expect(getCardCoordinates()).toHaveTextContent('51.500000, -0.120000');
  });

  it('is explained by "Centre on me" while it is missing', async () => {
    await launchMap({ simulator: { hasGpsSignal: false, isOnline: false } });

    await pressButton('Centre on me');

    expect(screen.getByText('Waiting for location…')).toBeOnTheScreen();
  });
});

describe('the map type', () => {
  it.each([
    ['Satellite', 'satellite'],
    ['Hybrid', 'hybrid'],
    ['Terrain', 'terrain'],
  ])('changes to %s', async (label, mapType) => {
    await launchMap();

    await pressButton('Map type: Standard');
    await chooseMenuAction(label);

    expect(queryBaseMap(mapType)).toBeOnTheScreen();
  });

  it('survives a restart', async () => {
    const phone = await launchMap();
    await pressButton('Map type: Standard');
    await chooseMenuAction('Hybrid');

    await restartApp(phone);
    await openTab('Map');

    expect(queryBaseMap('hybrid')).toBeOnTheScreen();
  });

  it('cannot be Terrain on Apple Maps, and the menu says why', async () => {
    await launchMap({ simulator: { mapProvider: 'apple' } });

    await pressButton('Map type: Standard');

    expect(
      screen.getByText('Apple Maps has no terrain map.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Terrain' })).toBeDisabled();
  });

  it('falls back from a stored Terrain on Apple Maps', async () => {
    await launchMap({
      simulator: { mapProvider: 'apple' },
      settings: { mapType: 'terrain' },
    });

    expect(queryBaseMap('standard')).toBeOnTheScreen();
  });

  it('is tinted in Night-red', async () => {
    await launchMap({ settings: { theme: 'nightRed' } });

    expect(screen.getByTestId('night-tint')).toBeOnTheScreen();
  });
});

describe('without a map key', () => {
  it('says so and mounts no map', async () => {
    await launchMap({ simulator: { mapProvider: 'none' } });

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.queryByTestId('map')).toBeNull();
  });

  it('still searches and shares', async () => {
    const { eventLog } = await launchMap({
      geocoder: new FakeGeocoder(),
      simulator: { mapProvider: 'none' },
    });

    await submitSearchText('eiffel');
    await pressButton(/^Eiffel Tower/);
    await pressButton('Share');

    expect(eventLog.getDetails('share')[0]).toContain(
      'Eiffel Tower, 48.858300, 2.294500',
    );
  });

  it('has no card until there is a position', async () => {
    await launchMap({
      simulator: { mapProvider: 'none', locationPermission: 'blocked' },
    });

    expect(screen.queryByTestId('cross-card')).toBeNull();
  });
});
