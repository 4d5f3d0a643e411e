import type { Unsubscribe } from './types';

export interface SystemService {
  appVersion: string;
  /** Such as "ios 26.1" or "android 36". */
  systemVersion: string;
  /** The user's languages in order of preference, such as ['de', 'en']. */
  getLanguageCodes(): string[];
  /** The ISO 3166 code of the region in the phone's settings, such as 'US'. */
  getRegionCode(): string | null;
  /** Reports the present state, then every change. */
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
  /** An uncaught error takes its usual course, which can end the process, once `onError` has settled. */
  interceptUncaughtErrors(onError: (error: unknown) => Promise<void>): void;
  openAppSettings(): Promise<void>;
  openLocationSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
  createUuid(): string;
}

export interface DisplayService {
  /** Reports the system's text size factor, then every change. */
  watchFontScale(onChange: (fontScale: number) => void): Unsubscribe;
  hideSplash(): void;
  /** The colour behind the app, which shows during transitions. */
  setWindowColor(color: string): void;
  keepAwake(): Unsubscribe;
}

export interface HapticsService {
  playPulse(): void;
}
