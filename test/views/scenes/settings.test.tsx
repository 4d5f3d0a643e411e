import { fireEventAsync, screen } from '@testing-library/react-native';

import {
  chooseMenuAction,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  restartApp,
} from '~test/support/app';
import type { LaunchOptions } from '~test/support/storedState';

async function openSettings(options?: LaunchOptions) {
  const phone = await launchApp(options);
  await openTab('Settings');
  return phone;
}

it.each(['Night-red', 'Nautical', '°F', 'True'])(
  'keeps the choice %s over a restart',
  async name => {
    const phone = await openSettings();
    await pressControl('radio', name);

    await restartApp(phone);
    await openTab('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  },
);

it.each([/^Gyroscope assist/, 'Elevation angle'])(
  'keeps the switch %s off over a restart',
  async name => {
    const phone = await openSettings();
    await pressControl('switch', name);

    await restartApp(phone);
    await openTab('Settings');

    expect(screen.getByRole('switch', { name })).not.toBeChecked();
  },
);

it('colours the window behind the app with the theme', async () => {
  const { services } = await openSettings();

  await pressControl('radio', 'Night-red');

  expect(services.display.windowColor).toBe('#000000');
});

it('shows the present position as the sample of the chosen format', async () => {
  await openSettings({ simulator: { lat: 61.296661, lon: 5.015308 } });

  await pressButton(/^Coordinates/);
  await chooseMenuAction('UTM');

  expect(screen.getByText(/^32V /)).toBeOnTheScreen();
});

it('keeps the national grid over a restart', async () => {
  const phone = await openSettings();
  await pressButton(/^Coordinates/);
  await chooseMenuAction('National grid');

  await restartApp(phone);
  await openTab('Settings');

  expect(
    screen.getByRole('button', { name: /^Coordinates, National grid, TQ / }),
  ).toBeOnTheScreen();
});

it('shows an example instead of a coarse position', async () => {
  await openSettings({ simulator: { accuracyM: 2000 } });

  expect(screen.getByText(/^Example: 51\.500000/)).toBeOnTheScreen();
});

it('stays magnetic, with a note, when true north is chosen without location', async () => {
  await openSettings({ simulator: { locationPermission: 'blocked' } });

  await pressControl('radio', 'True');

  expect(screen.getByRole('radio', { name: 'Magnetic' })).toBeChecked();
  expect(screen.getByText('True north needs location')).toBeOnTheScreen();
});

it('shows a western declination with its direction', async () => {
  await openSettings({ simulator: { lat: 40.71, lon: -74.01 } });

  expect(screen.getByText(/^12\.\d° W$/)).toBeOnTheScreen();
});

it('dates a declination that is over a day old', async () => {
  const phone = await openSettings();
  await phone.setSimulator({ locationPermission: 'blocked' });
  await phone.setSimulator({ time: '2027-06-14T13:32:08Z' });

  await restartApp(phone);
  await openTab('Settings');

  expect(screen.getByText('At your position on 12 Jun 2027')).toBeOnTheScreen();
});

it('says that the stamp fields apply to new photos', async () => {
  await openSettings();

  expect(screen.getByText(/^Applies to new photos/)).toBeOnTheScreen();
});

it('offers no gyroscope switch on a device without a gyroscope', async () => {
  await openSettings({ simulator: { hasGyroscope: false } });

  expect(screen.getByText('This device has no gyroscope')).toBeOnTheScreen();
});

it('hides the project field from someone without a project', async () => {
  await openSettings();

  expect(
    screen.queryByRole('switch', { name: 'Project and number' }),
  ).toBeNull();
});

describe('search server', () => {
  async function submitAddress(text: string) {
    await pressButton(/^Search server/);
    await fireEventAsync.changeText(
      screen.getByLabelText('Server address'),
      text,
    );
    await pressButton('Save');
  }

  it('accepts an address without a scheme', async () => {
    await openSettings();
    await submitAddress(' geocoder.example.org ');

    await pressButton(/^Search server/);

    expect(
      screen.getByDisplayValue('https://geocoder.example.org'),
    ).toBeOnTheScreen();
  });

  it('refuses an unencrypted address', async () => {
    await openSettings();

    await submitAddress('http://geocoder.example.org');

    expect(
      screen.getByText('Type an address like https://nominatim.example.org.'),
    ).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('shows the version', async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
  });

  it('links to a data source', async () => {
    const phone = await openSettings();
    await pressButton('About');

    await pressControl('link', /Open-Meteo/);

    expect(phone.eventLog.getDetails('openUrl')).toEqual([
      'https://open-meteo.com/',
    ]);
  });
});
