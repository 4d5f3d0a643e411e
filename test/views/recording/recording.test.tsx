import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  chooseMenuAction,
  launchApp,
  openTab,
  pressButton,
  restartApp,
} from '~test/support/app';

async function recordWalk() {
  const phone = await launchApp({
    simulator: { hasMagnetometer: false, speedMs: 2 },
  });
  await pressButton('Record');
  await advanceTime(8000, 1000);
  return phone;
}

it.each(['Weather', 'Map', 'Camera', 'Settings'])(
  'shows on %s that a recording is running',
  async tabName => {
    await recordWalk();

    await openTab(tabName);

    expect(screen.getByText(/^Recording · 14 m · 7 s/)).toBeOnTheScreen();
  },
);

it('names a saved recording after its start', async () => {
  await recordWalk();

  await pressButton('Stop');
  await chooseMenuAction('Stop and save');

  expect(screen.getByText('Saved “Track 12 Jun 14:32”')).toBeOnTheScreen();
});

it('asks before it discards a recording', async () => {
  const { services } = await recordWalk();

  await pressButton('Stop');
  await chooseMenuAction('Discard');

  expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  expect(services.recording.isRegistered()).toBe(true);
});

it('resumes an interrupted recording on request', async () => {
  const phone = await recordWalk();
  await restartApp(phone);

  await pressButton('Resume');

  expect(phone.services.recording.isRegistered()).toBe(true);
});

it('asks for the precise location before it records', async () => {
  await launchApp({
    simulator: { hasMagnetometer: false, isLocationPrecise: false },
  });

  await pressButton('Record');

  expect(
    screen.getByText('Recording needs your precise location'),
  ).toBeOnTheScreen();
});

it('says on Compass that coarse fixes pause the recording', async () => {
  const phone = await recordWalk();

  await phone.setSimulator({ accuracyM: 80 });
  await advanceTime(1000, 1000);

  expect(screen.getByText('Paused: weak GPS')).toBeOnTheScreen();
});

it('says on another tab that the recording gets no fixes', async () => {
  await launchApp({
    simulator: { hasMagnetometer: false, hasGpsSignal: false },
  });
  await pressButton('Record');

  await openTab('Settings');

  expect(screen.getByText('Recording · Paused: no GPS')).toBeOnTheScreen();
});

it('shows on Compass that it is running when large text moves the panel out of view', async () => {
  const phone = await recordWalk();

  await phone.setSimulator({ fontScale: 2 });

  expect(screen.getByText(/^Recording · 14 m · 7 s/)).toBeOnTheScreen();
});
