import { screen } from '@testing-library/react-native';

import { chooseMenuAction, pressButton } from '~test/support/app';

import {
  CAMP,
  CAR,
  getListedNames,
  openPlaces,
  pressRow,
  typeText,
} from './support';

const HUT = {
  ...CAR,
  name: 'Hut',
  altM: 387,
  accuracyM: 2.5,
  note: 'Key under the step',
};

async function openDetail(waypoint = HUT) {
  const phone = await openPlaces([waypoint, CAMP]);
  await pressRow(waypoint.name);
  return phone;
}

it('shows the note, coordinates, height, accuracy and date', async () => {
  await openDetail();

  for (const text of [
    'Key under the step',
    '47.600000, -122.330000',
    '387 m',
    '±3 m',
    '21 Jun 2026 13:00',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('shows the way from the user', async () => {
  await openDetail();

  expect(screen.getByTestId('wayThere')).toHaveTextContent(
    '1.34 km199° M · ↑ 259 m',
  );
});

it('shows an edit at once', async () => {
  await openDetail();

  await pressButton('Edit');
  await typeText('Coordinates', '47.5, -122.3');
  await pressButton('Save');

  expect(screen.getByText('47.500000, -122.300000')).toBeOnTheScreen();
  expect(screen.getByText('Not measured')).toBeOnTheScreen();
});

it('opens the weather of the place', async () => {
  await openDetail();

  await pressButton('Weather');

  expect(screen.getByLabelText('Hut, choose a place')).toBeOnTheScreen();
});

it('returns to the list after Delete', async () => {
  await openDetail();

  await pressButton('More');
  await chooseMenuAction('Delete');

  expect(getListedNames()).toEqual(['Camp']);
});
