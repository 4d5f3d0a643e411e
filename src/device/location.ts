import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { getGeoidHeightM } from '~/lib/geo/geoid';
import type { Fix } from '~/lib/geo/types';
import type { LocationService } from '~/services/location';
import type { Unsubscribe } from '~/services/types';

import { toPermissionStatus } from './permissions';

const WATCH_OPTIONS: Location.LocationOptions = {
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

type OptionalValues = Pick<Fix, 'altM' | 'speedMs' | 'courseDeg'>;

/** Core Location marks an invalid value with a negative number. */
function readIosValues({
  altitude,
  altitudeAccuracy,
  speed,
  heading,
}: Location.LocationObjectCoords): OptionalValues {
  return {
    // Above sea level in SDK 57. SDK 59 reports the ellipsoidal height, which needs Android's correction.
    altM: altitudeAccuracy !== null && altitudeAccuracy > 0 ? altitude : null,
    speedMs: speed !== null && speed >= 0 ? speed : null,
    courseDeg: heading !== null && heading >= 0 ? heading : null,
  };
}

/** Android reports an absent value as 0, and altitude above the ellipsoid. */
function readAndroidValues({
  latitude,
  longitude,
  altitude,
  speed,
  heading,
}: Location.LocationObjectCoords): OptionalValues {
  return {
    altM: altitude
      ? altitude - getGeoidHeightM({ lat: latitude, lon: longitude })
      : null,
    speedMs: speed || null,
    courseDeg: heading || null,
  };
}

/** null: the position is invalid (negative accuracy on iOS) or has no accuracy (0 on Android). */
function toFix({ coords, timestamp }: Location.LocationObject): Fix | null {
  if (coords.accuracy === null || coords.accuracy <= 0) return null;

  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    time: Math.round(timestamp),
    ...(Platform.OS === 'ios'
      ? readIosValues(coords)
      : readAndroidValues(coords)),
  };
}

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
      // No later event would clear the warning. The field-strength warning still applies.
      () => reportChange(false),
    );
  },
};
