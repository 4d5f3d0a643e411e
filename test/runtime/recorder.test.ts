import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import { listTracks } from '~/lib/tracks/repository';
import type { Runtime } from '~/runtime';
import type { RecordingSubscriber } from '~/services/recording';
import { rejectCall } from '~test/support/faults';
import { createFakeTimerPhone } from '~test/support/phone';
import { launchRuntime, startRuntime } from '~test/support/runtime';

const WALK = { simulator: { speedMs: 1.3 } };

const advanceSeconds = (durationS: number) =>
  jest.advanceTimersByTimeAsync(durationS * 1000);

const getRecording = ({ store }: Runtime) => store.getState().recording;

const getSegmentCount = async ({ recorder }: Runtime) =>
  (await recorder.readSegments()).length;

/** Records a walk of about 78 m. */
async function recordOneMinute() {
  const phone = await launchRuntime(WALK);
  await phone.runtime.recorder.start();
  await advanceSeconds(60);
  return phone;
}

it('does not start by itself', async () => {
  const { services } = await launchRuntime(WALK);

  await advanceSeconds(60);

  expect(services.recording.isRegistered()).toBe(false);
});

it('saves the walk as a track', async () => {
  const { runtime } = await recordOneMinute();

  await runtime.recorder.save('Walk');

  expect(await listTracks(runtime.database)).toMatchObject([
    { name: 'Walk', lengthM: expect.closeTo(75, -1) },
  ]);
});

it('stops the background updates with the recording', async () => {
  const { runtime, services } = await recordOneMinute();

  await runtime.recorder.discard();

  expect(services.recording.isRegistered()).toBe(false);
});

it('reports a stored track as saved when the updates cannot be stopped', async () => {
  const { runtime, services } = await recordOneMinute();
  services.recording.stopUpdates = rejectCall;

  const track = await runtime.recorder.save('Walk');

  expect(track.name).toBe('Walk');
});

it('ends updates that the system delivers without a recording', async () => {
  const { services, simulator } = createFakeTimerPhone(WALK);
  await services.recording.startUpdates({ title: '', body: '' });
  simulator.setState({ isForeground: false });
  await startRuntime(services);

  await advanceSeconds(2);

  expect(services.recording.isRegistered()).toBe(false);
});

it('records no line for a phone at rest', async () => {
  const { runtime } = await launchRuntime();
  await runtime.recorder.start();

  await advanceSeconds(60);

  expect(getRecording(runtime).hasLine).toBe(false);
});

describe('a 3-hour, 14 km walk with the app in front a tenth of the time', () => {
  let stats: ReturnType<Runtime['store']['getState']>['trip']['stats'];

  beforeAll(async () => {
    const { runtime, simulator } = await launchRuntime({
      simulator: { speedMs: 14_000 / 10_800, altM: 1000, isOnline: false },
    });
    await runtime.recorder.start();
    for (let minute = 0; minute < 180; minute++) {
      // The summit, 2000 m at minute 95, is passed in the background.
      const altM = 2000 - (Math.abs(minute - 95) * 1000) / 95;
      simulator.setState({ isForeground: minute % 10 === 0, altM });
      await advanceSeconds(60);
    }
    stats = runtime.store.getState().trip.stats;
  });

  it('reads within 3% in the trip statistics', () => {
    expect(Math.abs(stats.totalDistanceM / 14_000 - 1)).toBeLessThan(0.03);
  });

  it('includes the summit', () => {
    expect(stats.maxAltM).toBe(2000);
  });
});

describe('after a kill', () => {
  it('is interrupted, and has lost under 5 s', async () => {
    const { services, runtime } = await recordOneMinute();
    const { distanceM } = getRecording(runtime);

    const restarted = getRecording(await startRuntime(services));

    expect(restarted.status).toBe('interrupted');
    expect(distanceM - restarted.distanceM).toBeLessThan(6.5);
  });

  it('has kept the time of a rest', async () => {
    const { services, simulator } = await recordOneMinute();
    simulator.setState({ speedMs: 0 });
    await advanceSeconds(60);

    const { durationS } = getRecording(await startRuntime(services));

    expect(durationS).toBeGreaterThan(114);
  });

  it('ends the updates that the system has restored', async () => {
    const { services } = await recordOneMinute();

    await startRuntime(services);

    expect(services.recording.isRegistered()).toBe(false);
  });

  it('resumes in a second segment', async () => {
    const { services } = await recordOneMinute();
    const runtime = await startRuntime(services);

    await runtime.recorder.start();
    await advanceSeconds(20);

    expect(await getSegmentCount(runtime)).toBe(2);
  });

  it('continues when the system restarts the app in the background', async () => {
    const { services, simulator } = await recordOneMinute();
    simulator.setState({ isForeground: false });
    const runtime = await startRuntime(services);

    await advanceSeconds(60);

    expect(getRecording(runtime)).toMatchObject({
      status: 'running',
      distanceM: expect.closeTo(152, -1),
    });
  });
});

describe('a gap of two minutes', () => {
  async function recordAcrossGap() {
    const { runtime, simulator } = await recordOneMinute();
    simulator.setState({ hasGpsSignal: false });
    await advanceSeconds(120);
    simulator.setState({ hasGpsSignal: true, lat: 51.51 });
    await advanceSeconds(60);
    return runtime;
  }

  it('starts a segment', async () => {
    expect(await getSegmentCount(await recordAcrossGap())).toBe(2);
  });

  it('adds no distance', async () => {
    expect(getRecording(await recordAcrossGap()).distanceM).toBeCloseTo(
      154,
      -1,
    );
  });
});

describe('fixes that the system delivers in batches', () => {
  /** Returns the fixes of a 130 m walk that ends now, and a function that delivers fixes. */
  async function recordInBackground() {
    const { services, simulator } = createFakeTimerPhone({
      simulator: { hasGpsSignal: false },
    });
    let subscriber: RecordingSubscriber | undefined;
    services.recording.watchFixes = newSubscriber => {
      subscriber = newSubscriber;
      return () => {};
    };
    const runtime = await startRuntime(services);
    await runtime.recorder.start();
    simulator.setState({ isForeground: false });
    await advanceSeconds(101);

    const fixes = Array.from({ length: 101 }, (_, index): Fix => ({
      ...getDestination({ lat: 51.5, lon: -0.12 }, 90, 1.3 * index),
      accuracyM: 4,
      altM: 128,
      speedMs: 1.3,
      courseDeg: 90,
      time: services.clock.getTimeMs() - (100 - index) * 1000,
    }));
    return {
      runtime,
      simulator,
      fixes,
      deliverFixes: (batch: Fix[]) => subscriber?.onFixes(batch),
    };
  }

  it('count once when they repeat', async () => {
    const { runtime, fixes, deliverFixes } = await recordInBackground();

    await deliverFixes(fixes);
    await deliverFixes(fixes);

    expect(getRecording(runtime).distanceM).toBeCloseTo(130, 0);
  });

  it('count when they are out of order', async () => {
    const { runtime, fixes, deliverFixes } = await recordInBackground();

    await deliverFixes(fixes.reverse());

    expect(getRecording(runtime).distanceM).toBeCloseTo(130, 0);
  });

  it('count when they arrive after the app has returned to the front', async () => {
    const { runtime, simulator, fixes, deliverFixes } =
      await recordInBackground();
    simulator.setState({ isForeground: true, hasGpsSignal: true });
    await advanceSeconds(3);

    await deliverFixes(fixes);

    expect(getRecording(runtime).distanceM).toBeCloseTo(130, 0);
  });

  it('leave a position jump out of the track', async () => {
    const { runtime, fixes, deliverFixes } = await recordInBackground();

    await deliverFixes(
      fixes.map((fix, index) => (index === 48 ? { ...fix, lat: 51.6 } : fix)),
    );

    const points = (await runtime.recorder.readSegments()).flat();
    expect(Math.max(...points.map(({ lat }) => lat))).toBeCloseTo(51.5, 4);
  });
});

describe('on a full disk', () => {
  async function recordOnFullDisk() {
    const phone = await recordOneMinute();
    phone.simulator.setState({ isDiskFull: true });
    await advanceSeconds(60);
    return phone;
  }

  it('reports that the points are not stored', async () => {
    const { runtime } = await recordOnFullDisk();

    expect(getRecording(runtime).hasSaveFailed).toBe(true);
  });

  it('stores every point once there is room', async () => {
    const { runtime, simulator, services } = await recordOnFullDisk();
    simulator.setState({ isDiskFull: false });
    await advanceSeconds(10);
    const segments = await runtime.recorder.readSegments();

    const { recorder } = await startRuntime(services);

    expect(await recorder.readSegments()).toEqual(segments);
  });

  it('keeps recording when the track cannot be saved', async () => {
    const { runtime } = await recordOnFullDisk();

    await expect(runtime.recorder.save('Walk')).rejects.toThrow();

    expect(getRecording(runtime).status).toBe('running');
  });
});

it('is interrupted, and keeps its points, when the permission is revoked', async () => {
  const { runtime, simulator } = await recordOneMinute();

  simulator.setState({ locationPermission: 'blocked' });
  await advanceSeconds(20);

  expect(getRecording(runtime)).toMatchObject({
    status: 'interrupted',
    hasLine: true,
  });
});
