import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';

import { getGeoidHeightM } from '~/lib/geo/geoid';
import type { Fix } from '~/lib/geo/types';

type OptionalValues = Pick<Fix, 'altM' | 'speedMs' | 'courseDeg'>;

/** Core Location marks an invalid value with a negative number. */
function readIosValues({
  altitude,
  altitudeAccuracy,
  speed,
  heading,
}: LocationObjectCoords): OptionalValues {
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
}: LocationObjectCoords): OptionalValues {
  return {
    altM: altitude
      ? altitude - getGeoidHeightM({ lat: latitude, lon: longitude })
      : null,
    speedMs: speed || null,
    courseDeg: heading || null,
  };
}

/** null: the position is invalid (negative accuracy on iOS) or has no accuracy (0 on Android). */
export function toFix({ coords, timestamp }: LocationObject): Fix | null {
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
