import { migrateDatabase } from '~/lib/database/migrate';
import { insertTrack } from '~/lib/tracks/repository';
import type { Runtime } from '~/runtime';
import { targetChanged, trackRenamed } from '~/store/target';
import {
  selectFollowedTrack,
  selectTrackProgress,
} from '~/store/trackProgress';
import { createFakeTimerPhone } from '~test/support/phone';
import { startRuntime } from '~test/support/runtime';
import {
  createNewTrack,
  createPoint,
  createPoints,
  ORIGIN,
  RIDGE_CORNERS,
} from '~test/support/tracks';

const OUT_AND_BACK = createPoints([
  [0, 0],
  [0, 400],
  [0, 0],
]);
const TARGET = {
  kind: 'track',
  id: 'ridge',
  name: 'Ridge',
  isReversed: false,
  setAt: '2026-06-21T12:00:00.000Z',
} as const;

async function startFollowing(track = createNewTrack(), isReversed = false) {
  const phone = createFakeTimerPhone({
    simulator: { ...ORIGIN, hasMagnetometer: false },
  });
  const database = await phone.services.openDatabase();
  await migrateDatabase(database);
  await insertTrack(database, track);

  const runtime = await startRuntime(phone.services);
  runtime.store.dispatch(targetChanged({ ...TARGET, isReversed }));
  await jest.advanceTimersByTimeAsync(100);

  async function visitNorthOffsets(...offsetsM: number[]) {
    for (const northM of offsetsM) {
      const { lat, lon } = createPoint([0, northM]);
      phone.simulator.setState({ lat, lon });
      await jest.advanceTimersByTimeAsync(2000);
    }
  }
  return { ...phone, runtime, database, visitNorthOffsets };
}

const getProgress = ({ store }: Runtime) =>
  selectTrackProgress(store.getState());

const startOutAndBack = () =>
  startFollowing(createNewTrack({ segments: [OUT_AND_BACK] }));

it('publishes the progress at each fix', async () => {
  const { runtime, visitNorthOffsets } = await startFollowing();

  await visitNorthOffsets(100);

  expect(getProgress(runtime)?.remainingDistanceM).toBeCloseTo(1900, 0);
});

it('follows back from the end, with the descent as the climb', async () => {
  const { runtime, simulator } = await startFollowing(createNewTrack(), true);
  const { lat, lon } = createPoint([1000, 1000]);

  simulator.setState({ lat, lon });
  await jest.advanceTimersByTimeAsync(2000);

  expect(getProgress(runtime)).toMatchObject({
    remainingDistanceM: expect.closeTo(2000, 0),
    remainingAscentM: expect.closeTo(100, 0),
  });
});

it('stays on the way back after a restart', async () => {
  const { services, visitNorthOffsets } = await startOutAndBack();
  await visitNorthOffsets(100, 200, 300, 400, 300, 200);

  const restarted = await startRuntime(services);

  expect(getProgress(restarted)?.remainingDistanceM).toBeCloseTo(200, 0);
});

it('stays finished after a restart', async () => {
  const { services, visitNorthOffsets } = await startOutAndBack();
  await visitNorthOffsets(200, 400, 200, 0);

  expect(getProgress(await startRuntime(services))?.isFinished).toBe(true);
});

it('starts afresh when the track is followed again', async () => {
  const { runtime, visitNorthOffsets } = await startOutAndBack();
  await visitNorthOffsets(200, 400, 200, 0);

  runtime.store.dispatch(
    targetChanged({ ...TARGET, setAt: '2026-06-22T12:00:00.000Z' }),
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(getProgress(runtime)?.remainingDistanceM).toBeCloseTo(800, 0);
});

it('ignores the points that a track gained after following began', async () => {
  const { services, database, runtime } = await startFollowing(
    createNewTrack(),
    true,
  );
  const grown = [...RIDGE_CORNERS, createPoint([500, 1000])];
  await insertTrack(
    database,
    createNewTrack({ id: 'saved', segments: [grown] }),
  );
  runtime.store.dispatch(
    targetChanged({ ...TARGET, id: 'saved', isReversed: true }),
  );
  await jest.advanceTimersByTimeAsync(100);

  expect(getProgress(await startRuntime(services))?.lengthM).toBeCloseTo(
    2000,
    0,
  );
});

it('does not load the track again for a new name', async () => {
  const { runtime } = await startFollowing();

  runtime.store.dispatch(trackRenamed({ id: 'ridge', name: 'Crest' }));

  expect(selectFollowedTrack(runtime.store.getState())?.status).toBe('ready');
});

it('keeps guiding on a full disk', async () => {
  const { runtime, simulator, visitNorthOffsets } = await startFollowing();
  simulator.setState({ isDiskFull: true });

  await visitNorthOffsets(100, 200);

  expect(getProgress(runtime)?.remainingDistanceM).toBeCloseTo(1800, 0);
});

it('withdraws the progress with the target', async () => {
  const { runtime } = await startFollowing();

  runtime.store.dispatch(targetChanged(null));
  await jest.advanceTimersByTimeAsync(2000);

  expect(getProgress(runtime)).toBeNull();
});

it('reports a track that cannot be loaded', async () => {
  const { runtime } = await startFollowing(createNewTrack({ id: 'other' }));

  expect(selectFollowedTrack(runtime.store.getState())?.status).toBe('failed');
});
