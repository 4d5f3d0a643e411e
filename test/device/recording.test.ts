import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import { recordingService } from '~/device/recording';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  ActivityType: { Fitness: 3 },
  hasStartedLocationUpdatesAsync: jest.fn(async () => false),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const IS_ANDROID = Platform.OS === 'android';
const NOTIFICATION = { title: 'Recording', body: 'Open the app to stop.' };
const [taskName, executor] = jest.mocked(defineTask).mock.calls[0] ?? [];

const createLocation = (accuracy: number) => ({
  timestamp: 1000,
  coords: {
    latitude: 51.4779,
    longitude: -0.0015,
    accuracy,
    altitude: IS_ANDROID ? 76 : 30,
    altitudeAccuracy: 3,
    speed: 1.3,
    heading: 90,
  },
});

const runTask = (
  data: unknown,
  error: { code: number; message: string } | null = null,
) =>
  executor?.({
    data,
    error,
    executionInfo: { eventId: '1', taskName: 'recordTrack' },
  });

function subscribe() {
  const subscriber = { onFixes: jest.fn(async () => {}), onError: jest.fn() };
  recordingService.watchFixes(subscriber);
  return subscriber;
}

const requestPermission = jest
  .spyOn(PermissionsAndroid, 'request')
  .mockResolvedValue('granted');

beforeEach(() => jest.clearAllMocks());

it('defines the task when the module loads', () => {
  expect(taskName).toBe('recordTrack');
});

// This test runs before any other has subscribed.
it('holds fixes that arrive before the runtime has subscribed', async () => {
  const task = runTask({ locations: [createLocation(5)] });

  const { onFixes } = subscribe();
  await task;

  expect(onFixes).toHaveBeenCalledTimes(1);
});

it('delivers the altitude above sea level', async () => {
  const { onFixes } = subscribe();

  await runTask({ locations: [createLocation(5)] });

  expect(onFixes).toHaveBeenCalledWith([
    expect.objectContaining({ altM: expect.closeTo(30, 0) }),
  ]);
});

it('drops a location without an accuracy', async () => {
  const { onFixes } = subscribe();

  await runTask({ locations: [createLocation(IS_ANDROID ? 0 : -1)] });

  expect(onFixes).toHaveBeenCalledWith([]);
});

it('finishes the task only when the fixes are stored', async () => {
  const events: string[] = [];
  subscribe().onFixes.mockImplementation(async () => {
    await new Promise(resolve => setTimeout(resolve, 0));
    events.push('stored');
  });

  await runTask({ locations: [] });
  events.push('finished');

  expect(events).toEqual(['stored', 'finished']);
});

it('passes a native error on', async () => {
  const { onError } = subscribe();

  await runTask(null, { code: 1, message: 'denied' });

  expect(onError).toHaveBeenCalledWith(new Error('denied'));
});

it('asks for every fix, without pauses, under the system’s indicator', async () => {
  await recordingService.startUpdates(NOTIFICATION);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
    'recordTrack',
    expect.objectContaining({
      distanceInterval: 0,
      timeInterval: 1000,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording',
        notificationBody: 'Open the app to stop.',
      },
    }),
  );
});

it('asks for the notification permission on Android 13 only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);

  await recordingService.startUpdates(NOTIFICATION);

  expect(requestPermission).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

it('stops registered updates', async () => {
  jest
    .mocked(Location.hasStartedLocationUpdatesAsync)
    .mockResolvedValueOnce(true);

  await recordingService.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('recordTrack');
});

it('does not stop updates that are not registered, which would reject', async () => {
  await recordingService.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});
