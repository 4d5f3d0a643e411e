import { act, renderAsync, screen } from '@testing-library/react-native';
import { watchPositionAsync } from 'expo-location';
import { AppRegistry } from 'react-native';

import { emitAllSensors, IS_IOS } from '~test/support/sensorEvents';

// Nothing of the app is replaced here, only the packages that need a phone.

const mockLoadedPackageNames: string[] = [];

function mockRecordLoad(packageName: string) {
  mockLoadedPackageNames.push(packageName);
  return {};
}

jest.mock('@shopify/react-native-skia', () => mockRecordLoad('Skia'));
jest.mock('city-timezones', () => mockRecordLoad('cities'));
jest.mock('react-native-maps', () => mockRecordLoad('maps'));
jest.mock('react-native-vision-camera', () => mockRecordLoad('camera'));
jest.mock('react-native-zip-archive', () => mockRecordLoad('ZIP'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-media-library', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask() {} }));

jest.mock('expo-network', () => ({
  addNetworkStateListener: () => ({ remove() {} }),
  getNetworkStateAsync: async () => ({ isConnected: false }),
}));

jest.mock('expo-sensors', () => {
  const { createFakeSensor } = require('~test/support/fakeSensor');
  return {
    Accelerometer: createFakeSensor(),
    Barometer: createFakeSensor(),
    DeviceMotion: createFakeSensor(),
    Gyroscope: createFakeSensor(),
    Magnetometer: createFakeSensor(),
  };
});

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  hasStartedLocationUpdatesAsync: async () => false,
  hasServicesEnabledAsync: async () => true,
  watchHeadingAsync: async () => ({ remove() {} }),
  watchPositionAsync: jest.fn(async () => ({ remove() {} })),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { createSimulatedDatabase } = require('~dev/services/database');
    const { query, execute } = await createSimulatedDatabase();
    return { getAllAsync: query, runAsync: execute, execAsync: execute };
  },
}));

jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

// The tests share one process, as the mounts of a phone's activity do.
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('../index');

// The scene tests' helper imports the simulated services, which load the city package.
const runPendingWork = () =>
  act(async () => jest.advanceTimersByTimeAsync(500));

async function startPhoneApp() {
  const App = registerComponent.mock.lastCall?.[1]();
  if (!App) throw new Error('index.ts registered no component');

  await renderAsync(<App />);
  await runPendingWork();
}

/** The phone lies face up with its top edge to the magnetic east. */
async function emitMotion() {
  await act(async () => {
    for (let index = 0; index < 10; index++) emitAllSensors(100 + index / 50);
  });
  await runPendingWork();
}

/** A phone at rest in Greenwich, 30 m above sea level and 76 m above the ellipsoid. */
async function emitFix() {
  const platformValues = IS_IOS
    ? { altitude: 30, speed: -1, heading: -1 }
    : { altitude: 76, speed: 0, heading: 0 };
  const coords = {
    latitude: 51.4779,
    longitude: -0.0015,
    accuracy: 5,
    altitudeAccuracy: 3,
    ...platformValues,
  };
  const onLocation = jest.mocked(watchPositionAsync).mock.lastCall?.[1];

  await act(async () => onLocation?.({ coords, timestamp: Date.now() }));
}

it('reads 90° from the raw sensor events of a phone that points east', async () => {
  await startPhoneApp();

  await emitMotion();

  expect(screen.getByTestId('heading')).toHaveTextContent('90°');
});

it('shows the position of a raw location event', async () => {
  await startPhoneApp();

  await emitFix();

  expect(screen.getByText('51.477900, -0.001500')).toBeOnTheScreen();
});

it('shows the altitude above sea level', async () => {
  await startPhoneApp();

  await emitFix();

  expect(screen.getByLabelText(/^Altitude: 30 m/)).toBeOnTheScreen();
});

it('loads no map, camera, Skia, ZIP or city package at start-up', async () => {
  await startPhoneApp();

  await emitFix();
  await emitMotion();

  expect(mockLoadedPackageNames).toEqual([]);
});
