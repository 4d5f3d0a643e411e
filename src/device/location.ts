import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { logError } from '~/lib/diagnostics/logError';
import type { LocationService } from '~/services/location';
import type { Unsubscribe } from '~/services/types';

import { toFix } from './fix';
import { toPermissionStatus } from './permissions';

export const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  // Android's accuracy presets otherwise set their own minimum distance and interval.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android otherwise opens a settings dialog at each subscription while network location is off.
  mayShowUserSettingsDialog: false,
};

// expo-location's compass accuracy: 0 none, 1 low, 2 medium, 3 high.
const COMPASS_ACCURACY_NONE = 0;
const COMPASS_ACCURACY_MEDIUM = 2;

/** Gives an asynchronous native subscription a synchronous unsubscribe, after which no callback runs. */
function subscribe<Value>(
  startWatch: (
    onValue: (value: Value) => void,
    onError: (error: unknown) => void,
  ) => Promise<Location.LocationSubscription>,
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  let isActive = true;
  let subscription: Location.LocationSubscription | null = null;

  const handleValue = (value: Value) => {
    if (isActive) onValue(value);
  };
  const handleError = (error: unknown) => {
    if (isActive) onError(error);
  };

  startWatch(handleValue, handleError).then(started => {
    if (isActive) subscription = started;
    else started.remove();
  }, handleError);

  return () => {
    isActive = false;
    subscription?.remove();
    subscription = null;
  };
}

export const locationService: LocationService = {
  async getAccess() {
    const [response, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    const isApproximate =
      response.ios?.accuracy === 'reduced' ||
      response.android?.accuracy === 'coarse';

    return {
      permission: toPermissionStatus(response),
      isPrecise: !isApproximate,
      isServiceEnabled,
    };
  },

  async requestPermission() {
    await Location.requestForegroundPermissionsAsync();
  },

  watchFixes({ onFix, onError }) {
    return subscribe<Location.LocationObject>(
      (...callbacks) =>
        Location.watchPositionAsync(WATCH_OPTIONS, ...callbacks),
      location => {
        const fix = toFix(location);
        if (fix) onFix(fix);
      },
      onError,
    );
  },

  watchCompassCalibration(onChange) {
    let needsCalibration: boolean | null = null;

    const reportChange = (nextValue: boolean) => {
      if (nextValue === needsCalibration) return;
      needsCalibration = nextValue;
      onChange(nextValue);
    };

    return subscribe<Location.LocationHeadingObject>(
      Location.watchHeadingAsync,
      ({ accuracy }) => {
        // Android reports "none" until the sensor has sent its first status.
        const isStatusPending =
          Platform.OS === 'android' &&
          needsCalibration === null &&
          accuracy === COMPASS_ACCURACY_NONE;
        if (!isStatusPending) reportChange(accuracy < COMPASS_ACCURACY_MEDIUM);
      },
      error => {
        logError('watchCompassCalibration', error);
        // No later event would clear the warning. The field-strength warning still applies.
        reportChange(false);
      },
    );
  },
};
