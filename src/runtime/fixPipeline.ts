import { createEmitter } from '~/lib/async/observable';
import type { Task } from '~/lib/async/task';
import { logError } from '~/lib/diagnostics/logError';
import { createRateMeter } from '~/lib/diagnostics/rateMeter';
import { isValidPosition } from '~/lib/geo/position';
import type { Fix } from '~/lib/geo/types';
import {
  getFixAgeMs,
  getObservationTimeMs,
  STALE_FIX_AGE_MS,
  type FixTiming,
} from '~/lib/location/fixAge';
import { getPositionReading } from '~/lib/location/reading';
import type { Unsubscribe } from '~/services/types';
import type { RootState } from '~/store';
import { declinationMeasured } from '~/store/declination';
import {
  canReceiveFixes,
  fixAged,
  fixReceived,
  locationFailed,
} from '~/store/location';
import {
  selectFix,
  selectIsForeground,
  selectIsRecording,
  selectMagneticField,
} from '~/store/selectors';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

const RETRY_INTERVAL_MS = 3000;
const AGE_INTERVAL_MS = 1000;

/** Fixes arrive once a second. Screens show a younger fix as current, so that its accuracy does not flicker. */
const MIN_SHOWN_AGE_MS = 2000;

/** On return to the foreground, a recording first delivers what the system held back. A newer fix would supersede all of it. */
const RECORDING_BACKLOG_MS = 10_000;

/** Changes whenever the foreground subscription must restart, and is null while it cannot run. */
const selectUsableAccess = (state: RootState) =>
  selectIsForeground(state) && canReceiveFixes(state.location.access)
    ? state.location.access
    : null;

/** The only path from a fix to the store, and through it to the readings and statistics, on every tab. */
export function createFixPipeline({ services, store }: RuntimeContext) {
  const { location, clock } = services;
  const fixEmitter = createEmitter<Fix>();
  const rateMeter = createRateMeter();
  let previousTiming: FixTiming | null = null;

  function readAgeMs(): number {
    const { observedAtMs } = store.getState().location;
    return observedAtMs === null
      ? 0
      : getFixAgeMs(observedAtMs, clock.getTimeMs());
  }

  function addFix(fix: Fix, source: 'foreground' | 'recording') {
    if (!isValidPosition(fix)) return;

    // Both sources can report one fix, and the recording's can be late. In the foreground, an earlier time means that the clock was set back.
    const latestTime = selectFix(store.getState())?.time ?? -Infinity;
    const isLate = source === 'recording' && fix.time < latestTime;
    if (isLate || fix.time === latestTime) return;

    const timing = { fixTimeMs: fix.time, receivedAtMs: clock.getTimeMs() };
    const observedAtMs = getObservationTimeMs(timing, previousTiming);
    const ageMs = getFixAgeMs(observedAtMs, timing.receivedAtMs);
    const isCached = source === 'foreground' && ageMs > STALE_FIX_AGE_MS;
    previousTiming = timing;
    rateMeter.addEvent(fix.time / 1000);

    store.dispatch(
      fixReceived({
        fix,
        observedAtMs,
        ageMs: ageMs < MIN_SHOWN_AGE_MS ? 0 : ageMs,
        isCached,
      }),
    );
    if (!isCached) fixEmitter.emit(fix);
  }

  function subscribeWithRetry(delayMs: number): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let unsubscribe: Unsubscribe | undefined;

    function subscribe() {
      timer = undefined;
      unsubscribe?.();
      unsubscribe = location.watchFixes({
        onFix: fix => addFix(fix, 'foreground'),
        onError(error) {
          logError('watchFixes', error);
          store.dispatch(locationFailed());
          timer ??= setTimeout(subscribe, RETRY_INTERVAL_MS);
        },
      });
    }

    if (delayMs > 0) timer = setTimeout(subscribe, delayMs);
    else subscribe();

    return () => {
      clearTimeout(timer);
      unsubscribe?.();
    };
  }

  function updateAge() {
    const ageMs = readAgeMs();
    if (ageMs >= MIN_SHOWN_AGE_MS) store.dispatch(fixAged({ ageMs }));
  }

  watchSelector(store, selectUsableAccess, access => {
    if (access === null) return;
    const isRecording = selectIsRecording(store.getState());
    return subscribeWithRetry(isRecording ? RECORDING_BACKLOG_MS : 0);
  });

  watchSelector(store, selectIsForeground, isForeground => {
    if (!isForeground) return;
    updateAge();
    const timer = setInterval(updateAge, AGE_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  watchSelector(store, selectMagneticField, field => {
    const { observedAtMs } = store.getState().location;
    if (field === null || observedAtMs === null) return;
    store.dispatch(
      declinationMeasured({
        declinationDeg: field.declinationDeg,
        measuredAtMs: observedAtMs,
      }),
    );
  });

  return {
    /** The reading at this moment, or null without a fix. */
    readPosition() {
      const {
        location: { fix },
        trip,
      } = store.getState();
      return fix && getPositionReading(fix, trip, readAgeMs());
    },

    /** A task, because Android can deliver the fixes of many minutes in one batch. */
    *addRecordedFixes(fixes: readonly Fix[]): Task<void> {
      const sortedFixes = [...fixes].sort(
        (first, second) => first.time - second.time,
      );
      for (const fix of sortedFixes) {
        addFix(fix, 'recording');
        yield;
      }
    },

    /** Reports each measured fix after the store has it. */
    watchFixes: fixEmitter.subscribe,

    getRateHz: rateMeter.getRateHz,
  };
}

export type FixPipeline = ReturnType<typeof createFixPipeline>;
