import { screen } from '@testing-library/react-native';

import type { Services } from '~/services';
import type { SimulatorState } from '~dev/simulator/state';
import {
  advanceTime,
  chooseMenuAction,
  createTestPhone,
  openTab,
  pressButton,
  pressControl,
  startApp,
} from '~test/support/app';
import { hangCall, rejectCall, type FaultyCall } from '~test/support/faults';

const TIMEOUT_MS = 10_000;

const STORAGE_FAILURE = 'Your saved data could not be opened';
const GRANT_FAILURE =
  'Open the phone’s settings and allow location for Northmark.';

interface FaultCase {
  name: string;
  injectFault: (services: Services, call: FaultyCall) => void;
  simulator?: Partial<SimulatorState>;
  /** Leads to the call, unless the first screen makes it. */
  triggerCall?: () => Promise<void>;
  /** Shows only after the fault. */
  expectedText: string | RegExp;
}

async function sharePosition(actionName: string) {
  await pressButton('Share position');
  await chooseMenuAction(actionName);
}

function replaceDatabaseMethod(
  services: Services,
  methodName: 'query' | 'executeTransaction',
  call: FaultyCall,
) {
  const { openDatabase } = services;
  services.openDatabase = async () => ({
    ...(await openDatabase()),
    [methodName]: call,
  });
}

/** Native reads that can also hang. */
const READ_CASES: FaultCase[] = [
  {
    name: 'keyValueStorage.getItem',
    injectFault: (services, call) => (services.keyValueStorage.getItem = call),
    expectedText: STORAGE_FAILURE,
  },
  {
    name: 'openDatabase',
    injectFault: (services, call) => (services.openDatabase = call),
    expectedText: STORAGE_FAILURE,
  },
  {
    name: 'location.getAccess',
    injectFault: (services, call) => (services.location.getAccess = call),
    expectedText: 'Location is not responding',
  },
];

const OTHER_CASES: FaultCase[] = [
  {
    name: 'keyValueStorage.setItem',
    injectFault: (services, call) => (services.keyValueStorage.setItem = call),
    expectedText: 'Your changes are not saved yet',
  },
  {
    name: 'the query for the database version',
    injectFault: (services, call) =>
      replaceDatabaseMethod(services, 'query', call),
    expectedText: STORAGE_FAILURE,
  },
  {
    name: 'a database migration',
    injectFault: (services, call) =>
      replaceDatabaseMethod(services, 'executeTransaction', call),
    expectedText: STORAGE_FAILURE,
  },
  {
    name: 'location.requestPermission',
    injectFault: (services, call) =>
      (services.location.requestPermission = call),
    simulator: { locationPermission: 'denied' },
    triggerCall: () => pressButton('Grant'),
    expectedText: GRANT_FAILURE,
  },
  {
    name: 'system.openAppSettings',
    injectFault: (services, call) => (services.system.openAppSettings = call),
    simulator: { locationPermission: 'blocked' },
    triggerCall: () => pressButton('Grant'),
    expectedText: GRANT_FAILURE,
  },
  {
    name: 'system.openLocationSettings',
    injectFault: (services, call) =>
      (services.system.openLocationSettings = call),
    simulator: { isLocationEnabled: false },
    triggerCall: () => pressButton('Turn on'),
    expectedText: GRANT_FAILURE,
  },
  {
    name: 'recording.startUpdates',
    injectFault: (services, call) => (services.recording.startUpdates = call),
    triggerCall: () => pressButton('Record'),
    expectedText: /^The recording could not be started/,
  },
  {
    name: 'sharing.copyText',
    injectFault: (services, call) => (services.sharing.copyText = call),
    triggerCall: () => sharePosition('Copy'),
    expectedText: 'The coordinates could not be copied.',
  },
  {
    name: 'sharing.composeSms',
    injectFault: (services, call) => (services.sharing.composeSms = call),
    triggerCall: () => sharePosition('SMS'),
    expectedText: 'This device cannot send SMS.',
  },
  {
    name: 'sharing.shareText',
    injectFault: (services, call) => (services.sharing.shareText = call),
    triggerCall: () => sharePosition('Share'),
    expectedText: 'The share sheet could not be opened.',
  },
  {
    name: 'system.openUrl',
    injectFault: (services, call) => (services.system.openUrl = call),
    async triggerCall() {
      await openTab('Settings');
      await pressButton(/^About/);
      await pressControl('link', /Open-Meteo/);
    },
    expectedText: /^No app could open https:\/\/open-meteo\.com/,
  },
];

async function runWithFault(faultCase: FaultCase, call: FaultyCall) {
  // Without motion samples, simulated time costs little.
  const { services } = createTestPhone({
    simulator: { hasMagnetometer: false, ...faultCase.simulator },
  });
  faultCase.injectFault(services, call);

  await startApp(services);
  await faultCase.triggerCall?.();
}

it.each([...READ_CASES, ...OTHER_CASES])(
  'shows $expectedText when $name rejects',
  async faultCase => {
    await runWithFault(faultCase, rejectCall);

    expect(screen.getByText(faultCase.expectedText)).toBeOnTheScreen();
  },
);

it.each(READ_CASES)('shows $expectedText when $name hangs', async faultCase => {
  await runWithFault(faultCase, hangCall);

  await advanceTime(TIMEOUT_MS, 2000);

  expect(screen.getByText(faultCase.expectedText)).toBeOnTheScreen();
});
