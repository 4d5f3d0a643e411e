import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import {
  chooseMenuAction,
  openTab,
  pressButton,
  restartApp,
} from '~test/support/app';
import { FakeGeocoder } from '~test/support/FakeGeocoder';
import { launchMap, submitSearchText } from '~test/support/map';

const queryBaseMap = (mapType: string) =>
  screen.queryByTestId(`map-${mapType}`, { includeHiddenElements: true });

describe('the clock', () => {
  it('shows the local date and time, and GMT', async () => {
    await launchMap();

    expect(screen.getByTestId('map-clock')).toHaveTextContent(
      'Sat 12 Jun · 14:32 · 13:32 GMT',
    );
  });

  it('adds the GMT date when it is another day', async () => {
    await launchMap({ simulator: { timeZone: 'Pacific/Auckland' } });

    expect(screen.getByTestId('map-clock')).toHaveTextContent(
      'Sun 13 Jun · 01:32 · 12 Jun 13:32 GMT',
    );
  });
});

describe('the scale bar', () => {
  // A point is 1.487 m here.
  it.each([
    ['metric', '100 m', 67.3],
    ['imperial', '500 ft', 102.5],
  ] as const)('is a round %s length', async (units, label, width) => {
    await launchMap({ settings: { units } });

    expect(screen.getByLabelText(`Scale: ${label}`)).toBeOnTheScreen();
    expect(
      StyleSheet.flatten(screen.getByTestId('scale-bar').props.style).width,
    ).toBeCloseTo(width, 0);
  });
});

it('opens Places', async () => {
  await launchMap();

  await pressButton('Places');

  expect(screen.getByRole('heading', { name: 'Places' })).toBeOnTheScreen();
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
