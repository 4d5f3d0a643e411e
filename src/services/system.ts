import type { Unsubscribe } from './types';

export interface SystemService {
  appVersion: string;
  /** The user's languages in order of preference, such as ['de', 'en']. */
  getLanguageCodes(): string[];
  /** Reports the present state, then every change. */
  watchForeground(onChange: (isForeground: boolean) => void): Unsubscribe;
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
