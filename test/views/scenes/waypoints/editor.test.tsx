import { screen } from '@testing-library/react-native';

import { listWaypoints } from '~/lib/waypoints/repository';
import { chooseMenuAction, pressButton, pressControl } from '~test/support/app';
import { doubleTapButton } from '~test/support/doubleTap';
import type { LaunchOptions } from '~test/support/storedState';

import {
  CAMP,
  CAR,
  CAR_TARGET,
  chooseRowAction,
  getListedNames,
  openPlaces,
  typeText,
} from './support';

async function openAddForm(coordinates: string) {
  const phone = await openPlaces([]);
  await pressButton('Add');
  await chooseMenuAction('Type coordinates');
  await typeText('Coordinates', coordinates);
  return phone;
}

describe('adding', () => {
  it('stores typed coordinates under the typed name', async () => {
    const { database } = await openAddForm('51,5; -0,12');

    await typeText('Name', ' Mooring ');
    await pressButton('Save');

    expect(await listWaypoints(database)).toMatchObject([
      { name: 'Mooring', lat: 51.5, lon: -0.12, altM: null, accuracyM: null },
    ]);
  });

  it('previews the distance of the typed position', async () => {
    await openAddForm('47.6N 122.33W');

    expect(screen.getByText('1.34 km')).toBeOnTheScreen();
  });

  it.each([
    ['', /^Type or paste the coordinates/],
    ['91, 10', /^Latitude must be between/],
    ['maps.app.goo.gl/AbC123', /^This link has no position/],
    ['19S 372361 4107915', /^Choose one of the positions/],
    ['10 Downing Street', /^These coordinates are not recognised/],
  ])('refuses "%s" with the cause', async (coordinates, message) => {
    await openAddForm(coordinates);

    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('stores the chosen one of two readings', async () => {
    const { database } = await openAddForm('19S 372361 4107915');
    expect(screen.getAllByRole('radio')).toHaveLength(2);

    await pressControl('radio', /′S /);
    await pressButton('Save');

    const [waypoint] = await listWaypoints(database);
    expect(waypoint?.lat).toBeCloseTo(-53.16, 1);
  });

  it('stores one place, and does not hit the bar below, for a double tap', async () => {
    const { database } = await openAddForm('51.5, -0.12');

    await doubleTapButton('Save', 'Save here');

    expect(await listWaypoints(database)).toHaveLength(1);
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
    await chooseRowAction('Car', 'Edit');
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

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Van/);
  });

  it('renames the target that Undo restores', async () => {
    await openPlaces([CAR, CAMP], { target: CAR_TARGET });
    await chooseRowAction('Camp', 'Go to');
    await pressButton('Places');

    await renameCar('Van');
    await pressButton('Back');
    await pressButton('Undo');

    expect(screen.getByTestId('guidance')).toHaveTextContent(/Van/);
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
        'The place could not be saved. The phone’s storage is full.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Van');
  });

  it('keeps the old name when the change is discarded', async () => {
    await openPlaces([CAR]);
    await chooseRowAction('Car', 'Edit');
    await typeText('Name', 'Van');

    await pressButton('Close');
    await chooseMenuAction('Discard');

    expect(getListedNames()).toEqual(['Car']);
  });
});

describe('editing a measured place', () => {
  const STONE = {
    ...CAR,
    lat: 37.123456789,
    lon: -122.987654321,
    altM: 128.46,
    accuracyM: 2.5,
  };

  async function editStone(
    label: string,
    text: string,
    options?: LaunchOptions,
  ) {
    const { database } = await openPlaces([STONE], options);
    await chooseRowAction('Car', 'Edit');
    await typeText(label, text);
    await pressButton('Save');
    return listWaypoints(database);
  }

  // The UTM text is in band S, so it has two readings.
  it.each(['DD', 'UTM'] as const)(
    'rounds nothing that was not changed, in %s',
    async coordFormat => {
      const waypoints = await editStone('Note', ' Brass bolt ', {
        settings: { coordFormat },
      });

      expect(waypoints).toEqual([{ ...STONE, note: 'Brass bolt' }]);
    },
  );

  it('drops the accuracy of changed coordinates', async () => {
    expect(await editStone('Coordinates', '37.2, -122.9')).toEqual([
      { ...STONE, lat: 37.2, lon: -122.9, accuracyM: null },
    ]);
  });

  it('reads the height in the chosen unit', async () => {
    const [waypoint] = await editStone('Height (ft)', '1000', {
      settings: { units: 'imperial' },
    });

    expect(waypoint?.altM).toBeCloseTo(304.8);
  });

  it('removes a height that is cleared', async () => {
    expect(await editStone('Height (m)', '')).toEqual([
      { ...STONE, altM: null },
    ]);
  });

  it.each([
    ['high', 'Type a number, such as 1250 or 12.5.'],
    ['13000', 'A height is within 12000 m of sea level.'],
  ])('refuses the height "%s"', async (text, message) => {
    expect(await editStone('Height (m)', text)).toEqual([STONE]);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
