import { launchRuntime } from '~test/support/runtime';
import type { LaunchOptions } from '~test/support/storedState';

const advanceTime = (durationMs: number) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Starts the runtime with one user of the feed, and runs the sensors for 2 s. */
async function launchFeed(options?: LaunchOptions) {
  const { runtime, services, simulator } = await launchRuntime(options);
  const feed = runtime.headingFeed;
  const release = feed.acquire();
  await advanceTime(2000);
  return { feed, release, simulator, motion: services.motion, runtime };
}

describe('the sensors', () => {
  it('stay off until the first user', async () => {
    const { services } = await launchRuntime();

    expect(services.motion.getSubscriberCount()).toBe(0);
  });

  it('have one subscription for two users', async () => {
    const { feed, motion } = await launchFeed();

    feed.acquire();

    expect(motion.getSubscriberCount()).toBe(1);
  });

  it.each([
    [29_900, 1],
    [30_000, 0],
  ])(
    'have, %d ms after the last user, %d subscriptions',
    async (elapsedMs, expectedCount) => {
      const { release, motion } = await launchFeed();

      release();
      await advanceTime(elapsedMs);

      expect(motion.getSubscriberCount()).toBe(expectedCount);
    },
  );

  it('keep running for a user who arrives before the stop', async () => {
    const { feed, release, motion } = await launchFeed();
    release();
    await advanceTime(20_000);

    feed.acquire();
    await advanceTime(20_000);

    expect(motion.getSubscriberCount()).toBe(1);
  });

  it('stop at once in the background', async () => {
    const { simulator, motion } = await launchFeed();

    simulator.setState({ isForeground: false });

    expect(motion.getSubscriberCount()).toBe(0);
  });

  it('start again in the foreground', async () => {
    const { feed, simulator } = await launchFeed();
    simulator.setState({ isForeground: false });
    await advanceTime(5000);

    simulator.setState({ isForeground: true, headingDeg: 200 });
    await advanceTime(200);

    expect(feed.getLatestEstimate()?.headingDeg).toBeCloseTo(200, 0);
  });
});

describe('the heading', () => {
  it('is withdrawn when the sensors stop', async () => {
    const { feed, simulator } = await launchFeed();

    simulator.setState({ isForeground: false });

    expect(feed.getLatestEstimate()).toBeNull();
  });

  it('holds beside a 60 µT magnet across a change of user', async () => {
    const { feed, release, simulator } = await launchFeed();
    simulator.setState({ interferenceUt: 60 });
    await advanceTime(2000);

    release();
    await advanceTime(3000);
    feed.acquire();
    await advanceTime(200);

    expect(feed.getState()).toMatchObject({
      estimate: { headingDeg: expect.closeTo(90, 0) },
      warning: 'interference',
    });
  });

  it('is withdrawn after 2 s without a sample', async () => {
    const { services, runtime } = await launchRuntime();
    const watchSamples = jest.spyOn(services.motion, 'watchSamples');
    runtime.headingFeed.acquire();
    await advanceTime(500);

    watchSamples.mock.results[0]?.value();
    await advanceTime(2200);

    expect(runtime.headingFeed.getState()).toMatchObject({
      estimate: null,
      hasSensorStalled: true,
    });
  });

  it('reports a missing sensor when no sample ever came', async () => {
    const { feed } = await launchFeed({
      simulator: { hasMagnetometer: false },
    });

    expect(feed.getState()).toMatchObject({
      isSensorMissing: true,
      hasSensorStalled: false,
    });
  });

  it('reports a stalled sensor when it fails after its first samples', async () => {
    const { feed, simulator } = await launchFeed();

    simulator.setState({ hasMagnetometer: false });

    expect(feed.getState()).toMatchObject({
      isSensorMissing: false,
      hasSensorStalled: true,
    });
  });
});

describe('the accuracy', () => {
  it('is 35° while the sensor needs calibration', async () => {
    const { feed } = await launchFeed({
      simulator: { needsCalibration: true },
    });

    expect(feed.getState()).toMatchObject({
      estimate: { accuracyDeg: 35 },
      warning: 'calibration',
    });
  });

  it('is at least 90° near the magnetic pole', async () => {
    const { feed } = await launchFeed({ simulator: { lat: 86, lon: 140 } });

    expect(feed.getState().warning).toBe('pole');
    expect(feed.getState().estimate?.accuracyDeg).toBeGreaterThanOrEqual(90);
  });
});

describe('a second of 50 samples', () => {
  const TURNING = { simulator: { turnRateDegS: 30, hasGpsSignal: false } };

  it('causes no Redux action of its own', async () => {
    const { runtime } = await launchFeed(TURNING);
    const onStoreChange = jest.fn();
    runtime.store.subscribe(onStoreChange);

    await advanceTime(1000);

    // The location access is polled every 3 s.
    expect(onStoreChange.mock.calls.length).toBeLessThanOrEqual(1);
  });

  it('publishes the state 10 times', async () => {
    const { feed } = await launchFeed(TURNING);
    const onStateChange = jest.fn();
    feed.watchState(onStateChange);

    await advanceTime(1000);

    expect(onStateChange).toHaveBeenCalledTimes(10);
  });

  it('emits 50 estimates', async () => {
    const { feed } = await launchFeed(TURNING);
    const onEstimate = jest.fn();
    feed.watchEstimates(onEstimate);

    await advanceTime(1000);

    expect(onEstimate).toHaveBeenCalledTimes(50);
  });
});
