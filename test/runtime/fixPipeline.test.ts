import {
  selectDisplayNorth,
  selectLocationStatus,
  selectPositionReading,
} from '~/store/selectors';
import { rejectCall } from '~test/support/faults';
import { createFakeTimerPhone } from '~test/support/phone';
import { launchRuntime, startRuntime } from '~test/support/runtime';

const SEATTLE = { lat: 47.6, lon: -122.33 };

async function loseSignalAtSpeed(speedMs: number, durationMs: number) {
  const { runtime, simulator } = await launchRuntime({
    simulator: { speedMs },
  });
  // The last fix arrives at 3.2 s.
  await jest.advanceTimersByTimeAsync(2800);
  simulator.setState({ hasGpsSignal: false });
  await jest.advanceTimersByTimeAsync(durationMs);
  return runtime;
}

it('widens the accuracy by the travel since the signal was lost', async () => {
  const { fixPipeline } = await loseSignalAtSpeed(10, 40_000);

  expect(fixPipeline.readPosition()?.accuracyM).toBe(404);
});

it('keeps the accuracy of a phone that was at rest', async () => {
  const { fixPipeline } = await loseSignalAtSpeed(0, 40_000);

  expect(fixPipeline.readPosition()?.accuracyM).toBe(4);
});

it('withdraws the speed from screens after 15 s without a fix', async () => {
  const { store } = await loseSignalAtSpeed(10, 16_000);

  expect(selectPositionReading(store.getState())).toMatchObject({
    isStale: true,
    speedMs: null,
  });
});

it('shows the age of the fix at once on return from the background', async () => {
  const { runtime, simulator } = await launchRuntime();
  simulator.setState({ isForeground: false });
  await jest.advanceTimersByTimeAsync(3_599_800);

  simulator.setState({ isForeground: true });

  expect(selectPositionReading(runtime.store.getState())?.ageMs).toBe(
    3_600_000,
  );
});

it('keeps the last position when a fix has invalid coordinates', async () => {
  const { services } = createFakeTimerPhone();
  const { watchFixes } = services.location;
  services.location.watchFixes = ({ onFix, onError }) =>
    watchFixes({
      onError,
      onFix(fix) {
        onFix(fix);
        onFix({ ...fix, lat: NaN, time: fix.time + 1 });
      },
    });

  const { fixPipeline } = await startRuntime(services);

  expect(fixPipeline.readPosition()?.lat).toBe(51.5);
});

it('reports a repeated fix once', async () => {
  const { services } = createFakeTimerPhone();
  const { watchFixes } = services.location;
  services.location.watchFixes = ({ onFix, onError }) =>
    watchFixes({ onError, onFix: fix => [fix, fix].forEach(onFix) });
  const { fixPipeline } = await startRuntime(services);
  const onFix = jest.fn();
  fixPipeline.watchFixes(onFix);

  await jest.advanceTimersByTimeAsync(3000);

  expect(onFix).toHaveBeenCalledTimes(3);
});

it('subscribes again after the location service reports an error', async () => {
  const { services } = createFakeTimerPhone();
  jest
    .spyOn(services.location, 'watchFixes')
    .mockImplementationOnce(({ onError }) => {
      onError(new Error('injected fault'));
      return () => {};
    });
  const { fixPipeline } = await startRuntime(services);

  await jest.advanceTimersByTimeAsync(3000);

  expect(fixPipeline.readPosition()?.lat).toBe(51.5);
});

it('waits for a fix again once location.getAccess answers', async () => {
  const { services } = createFakeTimerPhone({
    simulator: { hasGpsSignal: false },
  });
  jest.spyOn(services.location, 'getAccess').mockImplementationOnce(rejectCall);
  const { store } = await startRuntime(services);

  await jest.advanceTimersByTimeAsync(3000);

  expect(selectLocationStatus(store.getState())).toBe('waiting');
});

it('keeps true north through a restart without a fix', async () => {
  const { services, simulator } = await launchRuntime({
    simulator: SEATTLE,
    settings: { north: 'true' },
  });
  simulator.setState({ hasGpsSignal: false });

  const { store } = await startRuntime(services);

  expect(selectDisplayNorth(store.getState())).toEqual({
    reference: 'true',
    declinationDeg: expect.closeTo(14.8, 0),
  });
});
