import type { ClockService } from '~/services/clock';
import { getZoneOffsetMinutes } from '~/util/timeZone';
import { watchField, type Simulator } from '~dev/simulator/state';

export function createSimulatedClock(simulator: Simulator): ClockService {
  let shiftMs = 0;
  watchField(simulator, 'time', time => {
    shiftMs = time === '' ? 0 : Date.parse(time) - Date.now();
  });

  return {
    getTimeMs: () => Date.now() + shiftMs,
    getUtcOffsetMinutes: timeMs =>
      getZoneOffsetMinutes(simulator.getState().timeZone, timeMs),
  };
}
