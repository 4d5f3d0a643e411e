import type { Target } from '~/lib/settings/target';
import { insertTrack } from '~/lib/tracks/repository';
import { targetChanged } from '~/store/target';
import type { SimulatorState } from '~dev/simulator/state';
import { launchRuntime, startRuntime } from '~test/support/runtime';
import {
  createBearingTarget,
  createWaypointTarget,
  START_TIME,
} from '~test/support/storedState';

const HUT = { ...createWaypointTarget('Hut', 46.5771, 8.0053), altM: 2320 };
const HUT_QUERY = 'latitude=46.58&longitude=8.01&elevation=2320&';

async function launchUpdates(simulator: Partial<SimulatorState> = {}) {
  const phone = await launchRuntime({
    simulator: { hasMagnetometer: false, ...simulator },
  });
  // Without a heading, start-up completes after at most 3 s.
  await jest.advanceTimersByTimeAsync(3000);

  return {
    ...phone,
    listRequests: () => phone.eventLog.getDetails('request'),

    async setTarget(target: Target) {
      phone.runtime.store.dispatch(targetChanged(target));
      await jest.advanceTimersByTimeAsync(500);
    },
  };
}

it('fetches the forecast for a place that becomes the target', async () => {
  const { setTarget, listRequests } = await launchUpdates();

  await setTarget(HUT);

  expect(listRequests()).toEqual([expect.stringContaining(HUT_QUERY)]);
});

it.each([
  [
    'highest point',
    [1600, 2320, 1900],
    'latitude=46.51&longitude=8&elevation=2320&',
  ],
  [
    'end, without heights',
    [null, null, null],
    'latitude=46.52&longitude=8&current',
  ],
])('fetches it for a track’s %s', async (_, altitudesM, expected) => {
  const { runtime, setTarget, listRequests } = await launchUpdates();
  const track = { id: 'trail', name: 'Trail' };
  const points = altitudesM.map((altM, index) => ({
    lat: 46.5 + index / 100,
    lon: 8,
    altM,
  }));
  const insertion = insertTrack(runtime.database, {
    ...track,
    createdAt: START_TIME,
    segments: [points],
  });
  await jest.advanceTimersByTimeAsync(100);
  await insertion;

  await setTarget({
    kind: 'track',
    ...track,
    isReversed: false,
    setAt: START_TIME,
  });

  expect(listRequests()).toEqual([expect.stringContaining(expected)]);
});

it('fetches nothing for a bearing', async () => {
  const { setTarget, listRequests } = await launchUpdates();

  await setTarget(createBearingTarget(120));

  expect(listRequests()).toEqual([]);
});

it('does not fetch it again after a restart on the next day', async () => {
  const { services, simulator, setTarget, listRequests } =
    await launchUpdates();
  await setTarget(HUT);

  simulator.setState({ time: '2027-06-13T13:32:00Z' });
  await startRuntime(services);
  await jest.advanceTimersByTimeAsync(4000);

  expect(listRequests()).toHaveLength(1);
});

it('waits for a connection', async () => {
  const { simulator, setTarget, listRequests } = await launchUpdates({
    isOnline: false,
  });
  await setTarget(HUT);
  expect(listRequests()).toEqual([]);

  simulator.setState({ isOnline: true });
  await jest.advanceTimersByTimeAsync(500);

  expect(listRequests()).toEqual([expect.stringContaining(HUT_QUERY)]);
});

it('repeats a request without a response until one succeeds', async () => {
  const { simulator, setTarget, listRequests } = await launchUpdates({
    weatherServer: 'timeout',
  });
  await setTarget(HUT);

  simulator.setState({ weatherServer: 'normal' });
  await jest.advanceTimersByTimeAsync(90_000);

  expect(listRequests()).toHaveLength(2);
});
