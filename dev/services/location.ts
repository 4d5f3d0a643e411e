import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';
import type { ClockService } from '~/services/clock';
import type { LocationService } from '~/services/location';
import {
  answerPermissionPrompt,
  getPermissionStatus,
} from '~dev/simulator/permissions';
import { watchField, type Simulator } from '~dev/simulator/state';

const FIRST_FIX_DELAY_MS = 200;
const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

export interface SimulatedLocation extends LocationService {
  /** Plays a track, whose times start at 0, in place of the simulated position; null ends the replay. */
  replayTrack(fixes: Fix[] | null): void;
}

export function createSimulatedLocation(
  simulator: Simulator,
  clock: ClockService,
): SimulatedLocation {
  let replay: { pendingFixes: Fix[]; startTimeMs: number } | null = null;

  const listeners = new Set<(fix: Fix) => void>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeDueReplayFixes({
    pendingFixes,
    startTimeMs,
  }: NonNullable<typeof replay>): Fix[] {
    const elapsedMs = clock.getTimeMs() - startTimeMs;
    const dueCount = pendingFixes.filter(fix => fix.time <= elapsedMs).length;
    return pendingFixes
      .splice(0, dueCount)
      .map(fix => ({ ...fix, time: startTimeMs + fix.time }));
  }

  function advancePosition(): Fix {
    const state = simulator.getState();
    const { speedMs, courseDeg } = state;
    if (speedMs > 0) {
      simulator.setState(
        getDestination(state, courseDeg, (speedMs * FIX_INTERVAL_MS) / 1000),
      );
    }

    const { lat, lon } = simulator.getState();
    return {
      lat,
      lon,
      accuracyM: state.isLocationPrecise
        ? state.accuracyM
        : APPROXIMATE_ACCURACY_M,
      altM: state.isLocationPrecise ? state.altM : null,
      speedMs,
      courseDeg: speedMs > 0 ? courseDeg : null,
      time: clock.getTimeMs(),
    };
  }

  function getDueFixes(): Fix[] {
    const { hasGpsSignal, isLocationEnabled, locationPermission } =
      simulator.getState();
    if (!hasGpsSignal || !isLocationEnabled || locationPermission !== 'granted')
      return [];
    return replay ? takeDueReplayFixes(replay) : [advancePosition()];
  }

  /** One receiver serves every subscriber, so that the position advances once a second. */
  function emitFixes() {
    timer = setTimeout(emitFixes, FIX_INTERVAL_MS);
    for (const fix of getDueFixes()) {
      [...listeners].forEach(listener => listener(fix));
    }
  }

  return {
    getAccess: async () => ({
      permission: getPermissionStatus(simulator, 'locationPermission'),
      isPrecise: simulator.getState().isLocationPrecise,
      isServiceEnabled: simulator.getState().isLocationEnabled,
    }),

    requestPermission: async () =>
      answerPermissionPrompt(simulator, 'locationPermission'),

    watchFixes({ onFix }) {
      if (listeners.size === 0) {
        timer = setTimeout(emitFixes, FIRST_FIX_DELAY_MS);
      }
      listeners.add(onFix);

      return () => {
        listeners.delete(onFix);
        if (listeners.size === 0) clearTimeout(timer);
      };
    },

    watchCompassCalibration: onChange =>
      watchField(simulator, 'needsCalibration', onChange),

    replayTrack(fixes) {
      replay = fixes && {
        pendingFixes: [...fixes],
        startTimeMs: clock.getTimeMs(),
      };
    },
  };
}
