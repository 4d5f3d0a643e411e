import { fireEventAsync, screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import { chooseMenuAction, pressButton } from '~test/support/app';

import { CAR, chooseRowAction, getListedNames, openPlaces } from './support';

const typeText = (label: string, text: string) =>
  fireEventAsync.changeText(screen.getByLabelText(label), text);

async function openAddForm(coordinates: string) {
  const phone = await openPlaces([]);
  await pressButton('Type coordinates');
  await typeText('Coordinates', coordinates);
  return phone;
}

describe('adding', () => {
  it('stores typed coordinates under the typed name', async () => {
    const { database } = await openAddForm('51,5; -0,12');

    await typeText('Name', ' Mooring ');
    await pressButton('Save');

    expect(await listWaypoints(database)).toMatchObject([
      { name: 'Mooring', lat: 51.5, lon: -0.12, altM: null },
    ]);
  });

  it('previews the distance of the typed position', async () => {
    await openAddForm('47.6N 122.33W');

    expect(screen.getByText('1.34 km')).toBeOnTheScreen();
  });

  it.each([
    ['', /^Type or paste the coordinates/],
    ['91, 10', /^Latitude must be between/],
    ['10 Downing Street', /^These coordinates are not recognised/],
  ])('refuses "%s" with the cause', async (coordinates, message) => {
    await openAddForm(coordinates);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('keeps the text when the save fails', async () => {
    const phone = await openAddForm('51.5, -0.12');
    await phone.setSimulator({ isDiskFull: true });

    await pressButton('Save');

    expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue(
      '51.5, -0.12',
    );
  });

  it('asks before it discards typed text', async () => {
    await openAddForm('51.5');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers to rename the place after the form has closed', async () => {
    await openAddForm('51.5, -0.12');

    await pressButton('Save');
    await pressButton('Rename');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(
      'Place 10 Jan 09:00',
    );
  });
});

describe('renaming', () => {
  async function renameCar(name: string) {
    await chooseRowAction('Car', 'Rename');
    await typeText('Name', name);
    await pressButton('Save');
  }

  it('shows the new name in the list', async () => {
    await openPlaces([CAR]);

    await renameCar('Van');

    expect(getListedNames()).toEqual(['Van']);
  });

  it('renames the target of the dial', async () => {
    await openPlaces([CAR]);
    await chooseRowAction('Car', 'Go to');
    await pressButton('Places');

    await renameCar('Van');
    await pressButton('Back');

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Van1.34 km/);
  });

  it('refuses a blank name', async () => {
    await openPlaces([CAR]);

    await renameCar('  ');

    expect(screen.getByText('Type a name.')).toBeOnTheScreen();
  });

  it('keeps the text and names the cause when the save fails', async () => {
    const phone = await openPlaces([CAR]);
    await phone.setSimulator({ isDiskFull: true });

    await renameCar('Van');

    expect(
      screen.getByText(
        'The place could not be renamed. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van');
  });

  it('keeps the old name when the change is discarded', async () => {
    await openPlaces([CAR]);
    await chooseRowAction('Car', 'Rename');
    await typeText('Name', 'Van');

    await pressButton('Close');
    await chooseMenuAction('Discard');

    expect(getListedNames()).toEqual(['Car']);
  });
});
