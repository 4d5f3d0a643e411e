import type { Fix } from '~/lib/geo/types';

import type { Unsubscribe } from './types';

/** The text of Android's notification. */
export interface RecordingNotification {
  title: string;
  body: string;
}

export interface RecordingSubscriber {
  /** The system keeps the app running until the result settles. Fixes can repeat, and can be out of order. */
  onFixes(fixes: Fix[]): Promise<void>;
  onError(error: unknown): void;
}

/** Location updates that continue with the screen off. They stay registered across a kill, until `stopUpdates`. */
export interface RecordingService {
  /** Needs the while-in-use permission, and the app in the foreground. A repeated call restarts the updates. */
  startUpdates(notification: RecordingNotification): Promise<void>;
  /** Does nothing if no updates are registered. */
  stopUpdates(): Promise<void>;
  /** Takes one subscriber. Fixes that arrived before it are delivered to it. */
  watchFixes(subscriber: RecordingSubscriber): Unsubscribe;
}
