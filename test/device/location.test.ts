import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { locationService } from '~/device/location';
import type { Fix } from '~/lib/geo/types';

jest.mock('expo-location', () => ({
  Accuracy: { BestForNavigation: 6 },
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const nativeLocation = jest.mocked(Location);
const removeSubscription = jest.fn();

const INNSBRUCK: Location.LocationObjectCoords = {
  latitude: 47.27,
  longitude: 11.39,
  accuracy: 4,
  altitude: 1048,
  altitudeAccuracy: 3,
  speed: 1.5,
  heading: 270,
};

function flushPromises(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve));
}

function watchFixes() {
  const onFix = jest.fn<void, [Fix]>();
  const onError = jest.fn();
  const unsubscribe = locationService.watchFixes({ onFix, onError });
  const [options, onLocation, emitError] =
    nativeLocation.watchPositionAsync.mock.lastCall ?? [];

  const emitLocation = (coords: Partial<Location.LocationObjectCoords> = {}) =>
    onLocation?.({
      coords: { ...INNSBRUCK, ...coords },
      timestamp: 1_799_582_400_000.25,
    });
  return { onFix, onError, unsubscribe, options, emitLocation, emitError };
}

function convertLocation(
  coords: Partial<Location.LocationObjectCoords> = {},
): Fix | undefined {
  const { onFix, emitLocation } = watchFixes();
  emitLocation(coords);
  return onFix.mock.lastCall?.[0];
}

/** Returns the values that the service reports for a sequence of native accuracies. */
function collectCalibrationChanges(accuracies: number[]): boolean[] {
  const changes: boolean[] = [];
  locationService.watchCompassCalibration(change => changes.push(change));

  const [onHeading] = nativeLocation.watchHeadingAsync.mock.lastCall ?? [];
  for (const accuracy of accuracies) {
    onHeading?.({ accuracy, magHeading: 90, trueHeading: 93 });
  }
  return changes;
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeLocation.watchPositionAsync.mockResolvedValue({
    remove: removeSubscription,
  });
  nativeLocation.watchHeadingAsync.mockResolvedValue({
    remove: removeSubscription,
  });
});

describe('fix subscription', () => {
  it('requests the highest accuracy every second, with no minimum distance', () => {
    expect(watchFixes().options).toMatchObject({
      accuracy: 6,
      timeInterval: 1000,
      distanceInterval: 0,
    });
  });

  it("does not allow Android's settings dialog", () => {
    expect(watchFixes().options?.mayShowUserSettingsDialog).toBe(false);
  });

  it('removes the native subscription once', async () => {
    const { unsubscribe } = watchFixes();
    await flushPromises();

    unsubscribe();
    unsubscribe();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('removes a native subscription that resolves after the unsubscribe', async () => {
    watchFixes().unsubscribe();
    await flushPromises();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });

  it('delivers no fix after the unsubscribe', () => {
    const { onFix, unsubscribe, emitLocation } = watchFixes();

    unsubscribe();
    emitLocation();

    expect(onFix).not.toHaveBeenCalled();
  });

  it('reports a rejected subscription', async () => {
    nativeLocation.watchPositionAsync.mockRejectedValue(
      new Error('Not authorized'),
    );

    const { onError } = watchFixes();
    await flushPromises();

    expect(onError).toHaveBeenCalledWith(new Error('Not authorized'));
  });

  it('reports an error during the subscription', () => {
    const { onError, emitError } = watchFixes();

    emitError?.('Location services are disabled');

    expect(onError).toHaveBeenCalledWith('Location services are disabled');
  });

  it('reports no error after the unsubscribe', () => {
    const { onError, unsubscribe, emitError } = watchFixes();

    unsubscribe();
    emitError?.('Location services are disabled');

    expect(onError).not.toHaveBeenCalled();
  });
});

describe('fix conversion', () => {
  it('keeps degrees, metres and m/s, and rounds the time to milliseconds', () => {
    expect(convertLocation()).toMatchObject({
      lat: 47.27,
      lon: 11.39,
      accuracyM: 4,
      speedMs: 1.5,
      courseDeg: 270,
      time: 1_799_582_400_000,
    });
  });

  it.each([-1, 0, null])('drops a fix with accuracy %s', accuracy => {
    expect(convertLocation({ accuracy })).toBeUndefined();
  });
});

describe('compass calibration', () => {
  it('is needed at low accuracy and at none', () => {
    expect(collectCalibrationChanges([3, 1, 2, 0])).toEqual([
      false,
      true,
      false,
      true,
    ]);
  });

  it('is reported only when it changes', () => {
    expect(collectCalibrationChanges([3, 2, 3, 1, 1])).toEqual([false, true]);
  });

  it('is not needed when the accuracy is unavailable', async () => {
    nativeLocation.watchHeadingAsync.mockRejectedValue(
      new Error('Not authorized'),
    );

    const changes = collectCalibrationChanges([]);
    await flushPromises();

    expect(changes).toEqual([false]);
  });

  it('removes a native subscription that resolves after the unsubscribe', async () => {
    locationService.watchCompassCalibration(jest.fn())();
    await flushPromises();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});

if (Platform.OS === 'ios') {
  describe('on iOS', () => {
    it('keeps the altitude, which is above sea level', () => {
      expect(convertLocation()?.altM).toBe(1048);
    });

    it.each([-1, 0])(
      'has no altitude when its accuracy is %d',
      altitudeAccuracy => {
        expect(convertLocation({ altitudeAccuracy })?.altM).toBeNull();
      },
    );

    it('reads speed and course -1 as unreported', () => {
      expect(convertLocation({ speed: -1, heading: -1 })).toMatchObject({
        speedMs: null,
        courseDeg: null,
      });
    });

    it('keeps a speed, course and altitude of 0', () => {
      expect(
        convertLocation({ speed: 0, heading: 0, altitude: 0 }),
      ).toMatchObject({ speedMs: 0, courseDeg: 0, altM: 0 });
    });

    it('needs calibration when the first compass accuracy is none', () => {
      expect(collectCalibrationChanges([0])).toEqual([true]);
    });
  });
} else {
  describe('on Android', () => {
    it('converts the ellipsoidal height to altitude above sea level', () => {
      const altM = convertLocation()?.altM ?? NaN;

      expect(Math.abs(altM - 1000)).toBeLessThan(3);
    });

    it('keeps an altitude that has no accuracy', () => {
      expect(convertLocation({ altitudeAccuracy: 0 })?.altM).toBeGreaterThan(
        997,
      );
    });

    it('reads speed, course and altitude 0 as unreported', () => {
      expect(
        convertLocation({ speed: 0, heading: 0, altitude: 0 }),
      ).toMatchObject({ speedMs: null, courseDeg: null, altM: null });
    });

    it('ignores the compass accuracy that precedes the first status', () => {
      expect(collectCalibrationChanges([0, 0, 3])).toEqual([false]);
    });
  });
}
