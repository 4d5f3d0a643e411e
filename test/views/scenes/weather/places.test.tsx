import { screen } from '@testing-library/react-native';

import { migrateDatabase } from '~/lib/database/migrate';
import { insertWaypoints } from '~/lib/waypoints/repository';
import { advanceTime, chooseMenuAction, pressButton } from '~test/support/app';
import { createWaypointTarget } from '~test/support/storedState';
import { createWaypoint } from '~test/support/waypoints';
import {
  createWeatherPhone,
  launchWeather,
  RESPONSE_TIME_MS,
  restartOnWeather,
  resumeWith,
  startOnWeather,
} from '~test/support/weatherScene';

const GRINDELWALD = { lat: 46.62, lon: 8.04, timeZone: 'Europe/Zurich' };
const HUT = { ...createWaypointTarget('Eiger hut', 46.58, 8.01), altM: 2320 };

const getTitle = (name: string) => screen.getByRole('heading', { name });

async function choosePlace(name: string) {
  await pressButton(/choose a place$/);
  await chooseMenuAction(name);
  await advanceTime(RESPONSE_TIME_MS);
}

describe('a place', () => {
  it('is chosen from the title, and shown for its height', async () => {
    await launchWeather({
      target: HUT,
      simulator: { ...GRINDELWALD, altM: 2200 },
    });

    await choosePlace('Eiger hut');

    expect(getTitle('Eiger hut')).toBeOnTheScreen();
    expect(screen.getByText('For 2320 m · Updated 15:32')).toBeOnTheScreen();
  });

  it('can be any saved one', async () => {
    const phone = createWeatherPhone();
    const database = await phone.services.openDatabase();
    phone.services.openDatabase = async () => database;
    await migrateDatabase(database);
    await insertWaypoints(database, [
      createWaypoint({ name: 'Car', altM: 40 }),
    ]);
    await startOnWeather(phone);

    await choosePlace('Car');

    expect(screen.getByText(/^For 40 m/)).toBeOnTheScreen();
  });

  it('is left by choosing the user’s position', async () => {
    await launchWeather({ target: HUT });
    await choosePlace('Eiger hut');

    await choosePlace('Your location');

    expect(screen.getByText('For 150 m · Updated 14:32')).toBeOnTheScreen();
  });

  it('is readable offline once it has been the target', async () => {
    const phone = await launchWeather({
      target: HUT,
      simulator: { ...GRINDELWALD, altM: 1280 },
    });
    await phone.setSimulator({ isOnline: false });
    await restartOnWeather(phone);

    await choosePlace('Eiger hut');

    expect(screen.getByText('For 2320 m, 1040 m above you')).toBeOnTheScreen();
  });

  it('has times in its own zone, with a label', async () => {
    await launchWeather({
      target: createWaypointTarget('Fuji', 35.36, 138.73),
    });

    await choosePlace('Fuji');

    expect(
      screen.getByText(/Updated 22:32 · Times in GMT\+09:00$/),
    ).toBeOnTheScreen();
    expect(screen.getAllByTestId('hour')[1]).toHaveAccessibleName(/^23:00/);
    expect(screen.getByLabelText(/^Sunset: 19:0\d$/)).toBeOnTheScreen();
  });

  it('needs no location access', async () => {
    await launchWeather({
      target: HUT,
      simulator: { locationPermission: 'blocked' },
    });

    await pressButton('Choose a place');
    await chooseMenuAction('Eiger hut');

    expect(screen.getByText(/^For 2320 m/)).toBeOnTheScreen();
  });
});

describe('the user’s position', () => {
  it('has the height of a forecast from the valley stated', async () => {
    const phone = await launchWeather({
      simulator: { ...GRINDELWALD, altM: 600 },
    });

    await resumeWith(phone, { isOnline: false, lat: 46.656, altM: 1280 });

    expect(screen.getByText('Weather 4 km away')).toBeOnTheScreen();
    expect(screen.getByText('For 600 m, 680 m below you')).toBeOnTheScreen();
  });

  it('is not "Your location" when the fix is 3 hours old', async () => {
    const phone = await launchWeather();
    expect(getTitle('Your location')).toBeOnTheScreen();

    await resumeWith(phone, {
      hasGpsSignal: false,
      time: '2027-06-12T16:32:10Z',
    });

    expect(getTitle('Last known position')).toBeOnTheScreen();
    expect(screen.getByText(/^Your position is from 3 h/)).toBeOnTheScreen();
  });

  it('has its stored forecast without a fix', async () => {
    const phone = await launchWeather();
    await phone.setSimulator({ locationPermission: 'blocked' });

    await restartOnWeather(phone);

    expect(getTitle('Last known position')).toBeOnTheScreen();
    expect(screen.getByText('Location access is off')).toBeOnTheScreen();
    expect(screen.getAllByTestId('day')).toHaveLength(7);
  });
});
