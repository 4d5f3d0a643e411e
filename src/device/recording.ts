import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';

import type {
  RecordingService,
  RecordingSubscriber,
} from '~/services/recording';

import { toFix } from './fix';
import { WATCH_OPTIONS } from './location';

// The system stores this name with the registration, so it must not change.
const TASK_NAME = 'recordTrack';
const FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION = 33;

let subscriber: RecordingSubscriber | null = null;
let reportSubscription: () => void;
const subscription = new Promise<void>(resolve => {
  reportSubscription = resolve;
});

// Android can start the process for this task alone, so it is defined when the module loads.
defineTask<{ locations: Location.LocationObject[] }>(
  TASK_NAME,
  async ({ data, error }) => {
    // The runtime subscribes once storage has opened.
    await subscription;
    if (error) return subscriber?.onError(new Error(error.message));

    await subscriber?.onFixes(
      data.locations.flatMap(location => toFix(location) ?? []),
    );
  },
);

/** Asks at most twice, by Android's own rule. After a refusal the service runs without a visible notification. */
async function requestNotificationPermission() {
  if (
    Platform.OS === 'android' &&
    Platform.Version >= FIRST_API_LEVEL_WITH_NOTIFICATION_PERMISSION
  ) {
    await PermissionsAndroid.request('android.permission.POST_NOTIFICATIONS');
  }
}

export const recordingService: RecordingService = {
  async startUpdates({ title, body }) {
    const isRestart = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    await Location.startLocationUpdatesAsync(TASK_NAME, {
      ...WATCH_OPTIONS,
      activityType: Location.ActivityType.Fitness,
      // The native default is true, although the documentation says false. A paused recording never resumes.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    // The prompt pauses the activity, and the service can start only while that is resumed.
    if (!isRestart) await requestNotificationPermission();
  },

  async stopUpdates() {
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },

  watchFixes(newSubscriber) {
    subscriber = newSubscriber;
    reportSubscription();
    return () => {
      subscriber = null;
    };
  },
};
