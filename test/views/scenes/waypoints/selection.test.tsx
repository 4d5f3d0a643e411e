import { screen } from '@testing-library/react-native';

import { chooseMenuAction, pressButton } from '~test/support/app';

import {
  CAMP,
  CAR,
  chooseRowAction,
  getListedNames,
  openPlaces,
  pressRow,
  typeText,
} from './support';

const HUT = { ...CAR, id: 'hut', name: 'Hut', lat: 48 };

async function selectCarAndCamp() {
  const phone = await openPlaces([CAR, CAMP, HUT]);
  await chooseRowAction('Car', 'Select');
  await pressRow('Camp');
  return phone;
}

it('counts the selected places', async () => {
  await selectCarAndCamp();

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});

it('deletes only the selected places', async () => {
  await selectCarAndCamp();

  await pressButton('Delete');

  expect(getListedNames()).toEqual(['Hut']);
});

it('restores all deleted places with Undo', async () => {
  await selectCarAndCamp();
  await pressButton('Delete');

  await pressButton('Undo');

  expect(getListedNames()).toEqual(['Car', 'Camp', 'Hut']);
});

it('exports only the selected places', async () => {
  const { sharedFiles } = await selectCarAndCamp();

  await pressButton('Export GPX');

  const gpx = Buffer.from(sharedFiles[0]?.bytes ?? []).toString();
  expect(gpx.match(/(?<=<name>)\w+/g)?.sort()).toEqual(['Camp', 'Car']);
});

it('selects only the places that the filter shows', async () => {
  await openPlaces([CAR, CAMP, HUT]);
  await typeText('Filter by name', 'ca');
  await pressButton('More');
  await chooseMenuAction('Select places');

  await pressButton('Select all shown');

  expect(screen.getByText('2 selected')).toBeOnTheScreen();
});
