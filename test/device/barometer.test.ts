import type { FakeSensor } from '~test/support/fakeSensor';
import { barometerService } from '~/device/barometer';

jest.mock('expo-sensors', () => ({
  Barometer: require('~test/support/fakeSensor').createFakeSensor(),
}));

const { Barometer } = jest.requireMock<{ Barometer: FakeSensor }>(
  'expo-sensors',
);

function watchPressure() {
  const subscriber = { onPressure: jest.fn(), onUnavailable: jest.fn() };
  return {
    ...subscriber,
    unsubscribe: barometerService.watchPressure(subscriber),
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  Barometer.removeAllListeners();
});

it('reports the pressure in hPa', () => {
  const { onPressure } = watchPressure();

  Barometer.emitEvent({ pressure: 1009.8, timestamp: 100 });

  expect(onPressure.mock.calls).toEqual([[1009.8]]);
});

it.each([0, NaN])('discards a pressure of %d', pressure => {
  const { onPressure } = watchPressure();

  Barometer.emitEvent({ pressure, timestamp: 100 });

  expect(onPressure).not.toHaveBeenCalled();
});

it('is unavailable after 5 s without a reading', () => {
  const { onUnavailable } = watchPressure();

  jest.advanceTimersByTime(5000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

it('stays available after the first reading', () => {
  const { onUnavailable } = watchPressure();

  Barometer.emitEvent({ pressure: 1009.8, timestamp: 100 });
  jest.advanceTimersByTime(60_000);

  expect(onUnavailable).not.toHaveBeenCalled();
});

it('reports a reading that follows a slow answer to the permission prompt', () => {
  const { onPressure } = watchPressure();

  jest.advanceTimersByTime(20_000);
  Barometer.emitEvent({ pressure: 1009.8, timestamp: 100 });

  expect(onPressure).toHaveBeenCalledWith(1009.8);
});

it('releases the sensor and the timeout on unsubscribe', () => {
  const { onUnavailable, unsubscribe } = watchPressure();

  unsubscribe();
  jest.advanceTimersByTime(5000);

  expect(Barometer.getListenerCount()).toBe(0);
  expect(onUnavailable).not.toHaveBeenCalled();
});
