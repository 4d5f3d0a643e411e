import type { Fix } from '~/lib/geo/types';

import type { PermissionStatus, Unsubscribe } from './types';

export interface LocationAccess {
  permission: PermissionStatus;
  /** False when the user granted only an approximate location. */
  isPrecise: boolean;
  /** The system-wide location switch. */
  isServiceEnabled: boolean;
}

export interface LocationService {
  getAccess(): Promise<LocationAccess>;
  requestPermission(): Promise<void>;
  /** Needs the permission. Fixes arrive about once a second. */
  watchFixes(subscriber: {
    onFix: (fix: Fix) => void;
    onError: (error: unknown) => void;
  }): Unsubscribe;
  /** Needs the permission, because the platforms report compass accuracy through their location APIs. */
  watchCompassCalibration(
    onChange: (needsCalibration: boolean) => void,
  ): Unsubscribe;
}
