import { createCaptureScheduler } from '~/lib/photos/captureScheduler';

const captureAfter = (durationMs: number) => () =>
  new Promise<string>(resolve => setTimeout(resolve, durationMs, 'uri'));

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function getResolutionTimeMs(promise: Promise<unknown>) {
  const timeMs = promise.then(Date.now);
  await jest.runAllTimersAsync();
  return timeMs;
}

it('runs captures one at a time', async () => {
  const scheduler = createCaptureScheduler();
  void scheduler.runCapture(captureAfter(300));

  const secondCapture = scheduler.runCapture(captureAfter(300));

  expect(await getResolutionTimeMs(secondCapture)).toBe(600);
});

it('holds stamping until 250 ms after a capture that starts during the wait', async () => {
  const scheduler = createCaptureScheduler();
  const idle = scheduler.waitUntilIdle();
  await jest.advanceTimersByTimeAsync(200);

  void scheduler.runCapture(captureAfter(300));

  expect(await getResolutionTimeMs(idle)).toBe(750);
});

it('releases stamping at once when the app leaves the foreground', async () => {
  const scheduler = createCaptureScheduler();
  const idle = scheduler.waitUntilIdle();

  scheduler.setForeground(false);

  expect(await getResolutionTimeMs(idle)).toBe(0);
});

it('accepts a result that arrives just after the timeout, as it does on resuming', async () => {
  const capture = createCaptureScheduler().runCapture(captureAfter(15_100));

  await jest.runAllTimersAsync();

  expect(await capture).toBe('uri');
});
