import { listPressureSamples } from '~/lib/pressure/repository';
import type { SimulatorState } from '~dev/simulator/state';
import { createFakeTimerPhone } from '~test/support/phone';
import { launchRuntime, startRuntime } from '~test/support/runtime';

async function launchFeed(simulator: Partial<SimulatorState> = {}) {
  const phone = await launchRuntime({
    simulator: { hasMagnetometer: false, ...simulator },
  });
  await jest.advanceTimersByTimeAsync(1500);

  return {
    ...phone,
    feed: phone.runtime.pressureFeed,

    /** Applies `changes` in the background, and returns to the app. */
    async resumeWith(changes: Partial<SimulatorState>) {
      phone.simulator.setState({ isForeground: false });
      phone.simulator.setState(changes);
      phone.simulator.setState({ isForeground: true });
      await jest.advanceTimersByTimeAsync(1500);
    },
  };
}

it('keeps one sample for 5 minutes, with the fix’s height', async () => {
  const { feed, simulator } = await launchFeed();

  simulator.setState({ pressureHpa: 1009 });

  expect(feed.getSamples()).toMatchObject([
    { pressureHpa: 1009.8, site: { altM: 128 } },
  ]);
});

it.each([
  ['is from before the return to the app', { hasGpsSignal: false }],
  ['is coarser than 20 m', { accuracyM: 35 }],
])('stores no height from a fix that %s', async (_, changes) => {
  const { feed, resumeWith } = await launchFeed();

  await resumeWith({ time: '2027-06-12T16:32:00Z', ...changes });

  expect(feed.getSamples()[1]?.site).toBeNull();
});

it('takes no sample in the background', async () => {
  const { feed, simulator } = await launchFeed();

  simulator.setState({ isForeground: false });
  simulator.setState({ time: '2027-06-12T16:32:00Z', pressureHpa: 1003 });

  expect(feed.getSamples()).toHaveLength(1);
});

it('keeps the samples through a restart', async () => {
  const { services, simulator } = await launchFeed();
  simulator.setState({ isForeground: false });
  simulator.setState({ time: '2027-06-12T16:32:00Z', pressureHpa: 1003 });
  simulator.setState({ isForeground: true });

  const { pressureFeed } = await startRuntime(services);

  expect(pressureFeed.getSamples()).toMatchObject([
    { pressureHpa: 1009.8, site: { altM: 128 } },
    { pressureHpa: 1003 },
  ]);
});

it('recognizes its spot after a restart', async () => {
  const { feed, services, simulator } = await launchFeed();
  const [first] = feed.getSamples();
  simulator.setState({ isForeground: false });
  simulator.setState({ time: '2027-06-12T16:32:00Z' });

  const { pressureFeed } = await startRuntime(services);
  simulator.setState({ isForeground: true });
  await jest.advanceTimersByTimeAsync(1500);

  expect(pressureFeed.getSamples().at(1)?.site).toEqual({
    altM: 128,
    spotId: first?.timeMs,
  });
});

it('stores no position but the latest', async () => {
  const { runtime, resumeWith } = await launchFeed();

  await resumeWith({ time: '2027-06-12T16:32:00Z', lat: 51.6 });

  const rows = [
    ...(await runtime.database.query<object>('SELECT * FROM pressureSample')),
    ...(await runtime.database.query<object>('SELECT * FROM pressureSpot')),
  ];
  expect(rows.filter(row => 'lat' in row)).toMatchObject([{ lat: 51.6 }]);
});

it.each([
  ['are over 12 hours old', '2027-06-13T01:40:00Z'],
  ['are ahead of a clock that was set back', '2027-06-12T10:00:00Z'],
])('deletes samples that %s', async (_, time) => {
  const { feed, runtime, resumeWith } = await launchFeed();

  await resumeWith({ time, pressureHpa: 1003 });

  const expected = [{ pressureHpa: 1003 }];
  expect(feed.getSamples()).toMatchObject(expected);
  expect(await listPressureSamples(runtime.database)).toMatchObject(expected);
});

it('does not start the barometer while the location prompt is open', async () => {
  const { services } = createFakeTimerPhone({
    simulator: { hasMagnetometer: false, locationPermission: 'prompt' },
  });
  services.location.requestPermission = () => new Promise(() => {});

  const { pressureFeed } = await startRuntime(services);

  expect(pressureFeed.getReading()).toBeNull();
});

it('reads the barometer when location is refused', async () => {
  const { feed } = await launchFeed({ locationPermission: 'blocked' });

  expect(feed.getReading()).toBe(1009.8);
});
