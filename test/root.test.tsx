import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createTestPhone,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  remountApp,
  startApp,
} from '~test/support/app';
import { STORAGE_KEY } from '~test/support/storedState';

const STORAGE_FAILURE = 'Your saved data could not be opened';
const UNSAVED_NOTICE = 'Your changes are not saved yet';

describe('start-up', () => {
  it('keeps the splash until storage has opened', async () => {
    const { services } = createTestPhone();
    services.openDatabase = () => new Promise(() => {});

    await startApp(services);

    expect(services.display.isSplashVisible).toBe(true);
  });

  it('hides the splash with the first screen', async () => {
    const { services } = await launchApp();

    expect(services.display.isSplashVisible).toBe(false);
  });

  it('sends no request before the first heading', async () => {
    const { services, eventLog } = createTestPhone();
    services.motion.watchSamples = () => () => {};
    await startApp(services);

    await advanceTime(2000);

    expect(eventLog.getDetails('request')).toEqual([]);
  });

  it('keeps one location subscription when the screens are mounted again', async () => {
    const { services } = createTestPhone();
    const watchFixes = jest.spyOn(services.location, 'watchFixes');
    await startApp(services);

    await remountApp();

    expect(watchFixes).toHaveBeenCalledTimes(1);
  });
});

describe('truncated stored settings', () => {
  async function launchWithDamagedSettings() {
    const phone = createTestPhone({ settings: { stampFields: [] } });
    const damagedText = phone.storedTexts.get(STORAGE_KEY)?.slice(0, -5) ?? '';
    phone.storedTexts.set(STORAGE_KEY, damagedText);
    await startApp(phone.services);
    return { ...phone, damagedText };
  }

  it('lead to the storage screen', async () => {
    await launchWithDamagedSettings();

    expect(screen.getByText(/^Your settings are damaged/)).toBeOnTheScreen();
  });

  it('stay untouched while the user has not confirmed a fresh start', async () => {
    const { storedTexts, damagedText } = await launchWithDamagedSettings();

    await pressButton('Start afresh');

    expect(storedTexts.get(STORAGE_KEY)).toBe(damagedText);
  });

  it('are replaced, and the compass opens, once the user has confirmed', async () => {
    await launchWithDamagedSettings();

    await pressButton('Start afresh');
    await pressButton('Reset settings');
    await advanceTime(400);

    expect(screen.getByTestId('heading')).toHaveTextContent('90°');
  });
});

describe('storage that cannot be opened', () => {
  it('opens with the stored settings after a successful retry', async () => {
    const phone = await launchApp({
      simulator: { isStorageReadable: false },
      settings: { coordFormat: 'UTM' },
    });
    await phone.setSimulator({ isStorageReadable: true });

    await pressButton('Try again');
    await advanceTime(400);

    expect(screen.getByText('30U 699889 5709362')).toBeOnTheScreen();
  });

  it('stays on the compass when a retry fails after the user has continued without saving', async () => {
    const { services } = createTestPhone({
      simulator: { hasMagnetometer: false },
    });
    services.openDatabase = jest
      .fn(() => new Promise<never>(() => {}))
      .mockRejectedValueOnce(new Error('injected fault'));
    await startApp(services);
    await pressButton('Try again');
    await pressButton('Use the compass without saving');

    await advanceTime(10_000, 1000);

    expect(screen.queryByText(STORAGE_FAILURE)).toBeNull();
  });

  it('still offers the compass', async () => {
    await launchApp({ simulator: { isStorageReadable: false } });

    await pressButton('Use the compass without saving');

    expect(screen.getByTestId('heading')).toHaveTextContent('90°');
  });

  it('does not overwrite settings that it could not read', async () => {
    const { storedTexts, services } = createTestPhone({
      simulator: { isStorageReadable: false },
      settings: { units: 'nautical' },
    });
    const storedText = storedTexts.get(STORAGE_KEY);
    await startApp(services);

    await pressButton('Use the compass without saving');
    await advanceTime(1500);

    expect(storedTexts.get(STORAGE_KEY)).toBe(storedText);
  });

  it('asks for an update when the database is from a newer version', async () => {
    const { services } = createTestPhone();
    await (await services.openDatabase()).execute('PRAGMA user_version = 99');

    await startApp(services);

    expect(screen.getByText(/saved by a newer version/)).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  async function changeUnitsOnFullDisk() {
    const phone = await launchApp({
      simulator: { hasGpsSignal: false, hasMagnetometer: false },
    });
    await openTab('Settings');
    await phone.setSimulator({ isDiskFull: true });
    await pressControl('radio', 'Nautical');
    return phone;
  }

  it('keeps a notice up while the disk is full', async () => {
    await changeUnitsOnFullDisk();

    await advanceTime(10_000, 1000);

    expect(screen.getByText(UNSAVED_NOTICE)).toBeOnTheScreen();
  });

  it('removes the notice once the change is stored', async () => {
    const phone = await changeUnitsOnFullDisk();

    await phone.setSimulator({ isDiskFull: false });
    await advanceTime(1500);

    expect(screen.queryByText(UNSAVED_NOTICE)).toBeNull();
  });

  it('is retried without a further change', async () => {
    const phone = await changeUnitsOnFullDisk();

    await phone.setSimulator({ isDiskFull: false });
    await advanceTime(1500);

    expect(phone.storedTexts.get(STORAGE_KEY)).toContain('nautical');
  });
});

async function launchWithRenderingError() {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { services, eventLog } = createTestPhone();
  const getOffset = jest
    .spyOn(services.clock, 'getUtcOffsetMinutes')
    .mockImplementation(() => {
      throw new Error('injected fault');
    });
  await startApp(services);
  getOffset.mockRestore();
  consoleError.mockRestore();
  return eventLog;
}

it('recovers from a rendering error', async () => {
  await launchWithRenderingError();

  await pressButton('Back to the compass');

  expect(screen.getByTestId('heading')).toHaveTextContent('90°');
});

it('lists a rendering error in the shared diagnostics', async () => {
  const eventLog = await launchWithRenderingError();

  await pressButton('Share diagnostics');

  expect(eventLog.getDetails('share')).toEqual([
    expect.stringContaining(' render ×1 Error'),
  ]);
});

it('shares the versions and sensor rates from About', async () => {
  const { eventLog } = await launchApp();
  await openTab('Settings');
  await pressButton(/^About/);

  await pressButton(/^Share diagnostics/);

  expect(eventLog.getDetails('share')).toEqual([
    expect.stringMatching(/^Northmark .* on simulator\nMotion: 50.0 Hz\n/),
  ]);
});
