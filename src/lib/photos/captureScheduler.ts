import { createSerialQueue } from '~/lib/async/serialQueue';

import { awaitStep } from './stepTimeout';

/** Long enough for the shutter's feedback to finish and for the next press of a burst to arrive. */
const IDLE_DELAY_MS = 250;

/**
 * Runs the camera's captures one at a time, and holds stamping back until the camera is idle. Stamping blocks the
 * JavaScript thread, which would delay a press, its feedback and its readings.
 */
export function createCaptureScheduler() {
  const enqueueTask = createSerialQueue();
  let captureCount = 0;
  let isForeground = true;
  let waiters: (() => void)[] = [];
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseWaiters() {
    waiters.forEach(resolve => resolve());
    waiters = [];
  }

  function scheduleRelease() {
    clearTimeout(idleTimer);
    if (waiters.length === 0) return;

    // Android pauses timers in the background, where the app can be killed at any moment.
    if (!isForeground) releaseWaiters();
    else if (captureCount === 0) {
      idleTimer = setTimeout(releaseWaiters, IDLE_DELAY_MS);
    }
  }

  return {
    async runCapture(capturePhoto: () => Promise<string>): Promise<string> {
      captureCount++;
      scheduleRelease();
      try {
        return await enqueueTask(() => awaitStep(capturePhoto(), 'capture'));
      } finally {
        captureCount--;
        scheduleRelease();
      }
    },

    waitUntilIdle: () =>
      new Promise<void>(resolve => {
        waiters.push(resolve);
        scheduleRelease();
      }),

    setForeground(value: boolean) {
      isForeground = value;
      scheduleRelease();
    },
  };
}
