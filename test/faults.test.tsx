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

/** The longest timeout of a call in this file. */
const MAX_WAIT_MS = 10_000;

const STORAGE_FAILURE = 'Your saved data could not be opened';
const SAVE_FAILURE = /^Settings and statistics could not be saved/;
const GRANT_FAILURE =
  'Open the phone’s settings and allow location for Northmark.';
const POSITION = 'Position · ±4 m';

interface FaultCase {
  name: string;
  injectFault: (services: Services, call: FaultyCall) => void;
  simulator?: Partial<SimulatorState>;
  /** Leads to the call, unless the first screen makes it. */
  triggerCall?: () => Promise<void>;
  textOnRejection: string | RegExp;
  /** A call that opens a system screen can rightly stay pending, and then the app's screen stays as it was. */
  textOnHang: string | RegExp;
}

const waitForStartupCompletion = () => advanceTime(3000, 1000);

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

const FAULT_CASES: FaultCase[] = [
  {
    name: 'keyValueStorage.getItem',
    injectFault: (services, call) => (services.keyValueStorage.getItem = call),
    textOnRejection: STORAGE_FAILURE,
    textOnHang: STORAGE_FAILURE,
  },
  {
    name: 'keyValueStorage.setItem',
    injectFault: (services, call) => (services.keyValueStorage.setItem = call),
    textOnRejection: SAVE_FAILURE,
    textOnHang: SAVE_FAILURE,
  },
  {
    name: 'openDatabase',
    injectFault: (services, call) => (services.openDatabase = call),
    textOnRejection: STORAGE_FAILURE,
    textOnHang: STORAGE_FAILURE,
  },
  {
    name: 'the query for the database version',
    injectFault: (services, call) =>
      replaceDatabaseMethod(services, 'query', call),
    textOnRejection: STORAGE_FAILURE,
    textOnHang: STORAGE_FAILURE,
  },
  {
    name: 'a database migration',
    injectFault: (services, call) =>
      replaceDatabaseMethod(services, 'executeTransaction', call),
    textOnRejection: STORAGE_FAILURE,
    textOnHang: STORAGE_FAILURE,
  },
  {
    name: 'files.deleteDirectory in photo recovery',
    injectFault: (services, call) => (services.files.deleteDirectory = call),
    triggerCall: waitForStartupCompletion,
    textOnRejection: POSITION,
    textOnHang: POSITION,
  },
  {
    name: 'files.listNames in photo recovery',
    injectFault: (services, call) => (services.files.listNames = call),
    triggerCall: waitForStartupCompletion,
    textOnRejection: POSITION,
    textOnHang: POSITION,
  },
  {
    name: 'fetch for the temperature',
    injectFault: (services, call) => (services.fetch = call),
    triggerCall: waitForStartupCompletion,
    textOnRejection: POSITION,
    textOnHang: POSITION,
  },
  {
    name: 'location.getAccess',
    injectFault: (services, call) => (services.location.getAccess = call),
    textOnRejection: 'Location is not responding',
    textOnHang: 'Location is not responding',
  },
  {
    name: 'location.requestPermission at the first start',
    injectFault: (services, call) =>
      (services.location.requestPermission = call),
    simulator: { locationPermission: 'prompt' },
    textOnRejection: 'Location access is off',
    textOnHang: 'Location access is off',
  },
  {
    name: 'location.requestPermission from Grant',
    injectFault: (services, call) =>
      (services.location.requestPermission = call),
    simulator: { locationPermission: 'denied' },
    triggerCall: () => pressButton('Grant'),
    textOnRejection: GRANT_FAILURE,
    textOnHang: 'Location access is off',
  },
  {
    name: 'system.openAppSettings',
    injectFault: (services, call) => (services.system.openAppSettings = call),
    simulator: { locationPermission: 'blocked' },
    triggerCall: () => pressButton('Grant'),
    textOnRejection: GRANT_FAILURE,
    textOnHang: 'Location access is off',
  },
  {
    name: 'system.openLocationSettings',
    injectFault: (services, call) =>
      (services.system.openLocationSettings = call),
    simulator: { isLocationEnabled: false },
    triggerCall: () => pressButton('Turn on'),
    textOnRejection: GRANT_FAILURE,
    textOnHang: 'Location services are off',
  },
  {
    name: 'sharing.copyText',
    injectFault: (services, call) => (services.sharing.copyText = call),
    triggerCall: () => sharePosition('Copy'),
    textOnRejection: 'The coordinates could not be copied.',
    textOnHang: 'The coordinates could not be copied.',
  },
  {
    name: 'sharing.composeSms',
    injectFault: (services, call) => (services.sharing.composeSms = call),
    triggerCall: () => sharePosition('SMS'),
    textOnRejection: 'This device cannot send SMS.',
    textOnHang: POSITION,
  },
  {
    name: 'sharing.shareText',
    injectFault: (services, call) => (services.sharing.shareText = call),
    triggerCall: () => sharePosition('Share'),
    textOnRejection: 'The share sheet could not be opened.',
    textOnHang: POSITION,
  },
  {
    name: 'motion.hasGyroscope',
    injectFault: (services, call) => (services.motion.hasGyroscope = call),
    triggerCall: () => openTab('Settings'),
    textOnRejection: 'A steadier heading that resists nearby metal',
    textOnHang: 'A steadier heading that resists nearby metal',
  },
  {
    name: 'system.openUrl',
    injectFault: (services, call) => (services.system.openUrl = call),
    async triggerCall() {
      await openTab('Settings');
      await pressButton(/^About/);
      await pressControl('link', /Open-Meteo/);
    },
    textOnRejection: /^No app could open https:\/\/open-meteo\.com/,
    textOnHang: 'No account, no tracking',
  },
];

describe.each(FAULT_CASES)('$name', faultCase => {
  async function runWithFault(faultyCall: FaultyCall) {
    // Without motion samples, the simulated wait passes quickly.
    const { services } = createTestPhone({
      simulator: { hasMagnetometer: false, ...faultCase.simulator },
    });
    const call = jest.fn(faultyCall);
    faultCase.injectFault(services, call);

    await startApp(services);
    await faultCase.triggerCall?.();

    expect(call).toHaveBeenCalled();
  }

  it(`shows "${faultCase.textOnRejection}" when it rejects`, async () => {
    await runWithFault(rejectCall);

    expect(screen.getByText(faultCase.textOnRejection)).toBeOnTheScreen();
  });

  it(`shows "${faultCase.textOnHang}" when it hangs`, async () => {
    await runWithFault(hangCall);

    await advanceTime(MAX_WAIT_MS, 2000);

    expect(screen.getByText(faultCase.textOnHang)).toBeOnTheScreen();
  });
});

it('waits for a fix again once location.getAccess answers', async () => {
  const { services } = createTestPhone({
    simulator: { hasMagnetometer: false, hasGpsSignal: false },
  });
  jest.spyOn(services.location, 'getAccess').mockImplementationOnce(rejectCall);
  await startApp(services);

  await advanceTime(3000, 1000);

  expect(screen.getByText('Waiting for location…')).toBeOnTheScreen();
});

it('keeps the last position when a fix has invalid coordinates', async () => {
  const phone = createTestPhone({ settings: { coordFormat: 'UTM' } });
  const { watchFixes } = phone.services.location;
  phone.services.location.watchFixes = ({ onFix, onError }) =>
    watchFixes({
      onError,
      onFix(fix) {
        onFix(fix);
        onFix({ ...fix, lat: NaN, time: fix.time + 1 });
      },
    });

  await startApp(phone.services);

  expect(screen.getByText('30U 699889 5709362')).toBeOnTheScreen();
});
