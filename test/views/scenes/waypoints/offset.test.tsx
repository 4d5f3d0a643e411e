import { screen } from '@testing-library/react-native';

import { getDistanceAndBearing } from '~/lib/geo/geodesic';
import { listWaypoints } from '~/lib/waypoints/repository';
import type { SqlDatabase } from '~/services/storage';
import { chooseMenuAction, pressButton, pressControl } from '~test/support/app';
import type { LaunchOptions } from '~test/support/storedState';

import { CAR, openPlaces, pressRow, typeText } from './support';

async function openOffsetFromHere(options: LaunchOptions) {
  const phone = await openPlaces([], options);
  await pressButton('Add');
  await chooseMenuAction('Offset from here');
  return phone;
}

async function saveOffset(database: SqlDatabase) {
  await pressButton('Save');
  const [waypoint] = await listWaypoints(database);
  if (!waypoint) throw new Error('no waypoint was saved');
  return waypoint;
}

it('starts from here, in the chosen north and units', async () => {
  const { database } = await openOffsetFromHere({
    settings: { north: 'true', units: 'nautical' },
  });
  await typeText('Degrees from true north', '45');
  await pressControl('radio', 'NM');
  await typeText('Distance (NM)', '0.5');

  const waypoint = await saveOffset(database);

  expect(getDistanceAndBearing({ lat: 47.61, lon: -122.32 }, waypoint)).toEqual(
    {
      distanceM: expect.closeTo(926),
      bearingDeg: expect.closeTo(45),
    },
  );
});

it('records the accuracy of a coarse origin in the note', async () => {
  const { database } = await openOffsetFromHere({
    simulator: { accuracyM: 120 },
  });
  await typeText('Degrees from magnetic north', '45');
  await typeText('Distance (m)', '30');

  expect(await saveOffset(database)).toMatchObject({
    note: '30 m at 45° M from your position (±120 m)',
    accuracyM: null,
  });
});

it('uses the declination at a place in Seattle for a user in London', async () => {
  const { database } = await openPlaces([CAR], {
    simulator: { lat: 51.5, lon: -0.12 },
  });
  await pressRow('Car');
  await pressButton('Offset from this place');
  await typeText('Degrees from magnetic north', '100');
  await typeText('Distance (m)', '500');

  const waypoint = await saveOffset(database);

  expect(getDistanceAndBearing(CAR, waypoint).bearingDeg).toBeCloseTo(114.8, 1);
});

it('names each invalid field', async () => {
  await openOffsetFromHere({});
  await typeText('Degrees from magnetic north', '361');
  await typeText('Distance (m)', '0');

  await pressButton('Save');

  expect(
    screen.getByText('A bearing is between 0° and 360°.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('A distance is above 0 and at most 1000 km.'),
  ).toBeOnTheScreen();
});

it('cannot be saved from here without a position', async () => {
  await openOffsetFromHere({ simulator: { isLocationEnabled: false } });

  expect(screen.getByText('Location services are off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
