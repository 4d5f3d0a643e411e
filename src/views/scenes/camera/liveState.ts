import type { Fix } from '~/lib/geo/types';
import { findPlaceName, type NamedArea } from '~/lib/photos/placeName';
import type { LiveState } from '~/lib/photos/snapshot';
import type { ClockService } from '~/services/clock';
import type { RootState } from '~/store';
import { createLatestSelector } from '~/store/createLatestSelector';
import { selectFix } from '~/store/selectors';

/** The fix with its time on the device clock, so that a clock that is set wrong does not make it look old. */
export const selectObservedFix = createLatestSelector(
  [selectFix, (state: RootState) => state.location.observedAtMs],
  (fix, observedAtMs): Fix | null =>
    fix && observedAtMs !== null ? { ...fix, time: observedAtMs } : null,
);

interface Readings extends Pick<LiveState, 'fix' | 'heading' | 'north'> {
  timeMs: number;
  areas: readonly NamedArea[];
}

/** Serves the overlay and the shutter alike. */
export function buildLiveState(
  clock: ClockService,
  { timeMs, areas, ...readings }: Readings,
): LiveState {
  return {
    ...readings,
    time: { timeMs, utcOffsetMinutes: clock.getUtcOffsetMinutes(timeMs) },
    placeName: readings.fix && findPlaceName(areas, readings.fix),
  };
}
