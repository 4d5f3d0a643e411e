import type { ClockService } from '~/services/clock';
import { watchField, type Simulator } from '~dev/simulator/state';

const offsetFormats = new Map<string, Intl.DateTimeFormat>();

function getZoneOffsetMinutes(timeZone: string, timeMs: number): number {
  const format =
    offsetFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  offsetFormats.set(timeZone, format);

  const [, sign, hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(format.format(timeMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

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
