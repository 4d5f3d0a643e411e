import type { Settings } from '~/lib/settings/schema';
import type { Target } from '~/lib/settings/target';
import type { SessionStats } from '~/lib/stats/stats';
import type { SimulatorState } from '~dev/simulator/state';

export const STORAGE_KEY = 'persist:northmark';

/** 14:32:08 on a Saturday in London. */
export const START_TIME = '2027-06-12T13:32:08Z';

/** The state of the phone when the app starts. */
export interface LaunchOptions {
  simulator?: Partial<SimulatorState>;
  settings?: Partial<Settings>;
  target?: Target;
  stats?: Partial<SessionStats>;
}

/** Writes stored format 2 without the app's code, so that a change to the format fails the tests. */
export function serializeStoredState({
  settings,
  target,
  stats,
}: LaunchOptions): string {
  return JSON.stringify({
    settings: JSON.stringify(settings ?? {}),
    target: JSON.stringify(target ?? null),
    trip: JSON.stringify(stats ?? {}),
    _persist: JSON.stringify({ version: 2, rehydrated: true }),
  });
}

export function createBearingTarget(
  bearingDeg: number,
  reference: Settings['north'] = 'magnetic',
): Target {
  return { kind: 'bearing', bearingDeg, reference, setAt: START_TIME };
}

export function createWaypointTarget(
  name: string,
  lat: number,
  lon: number,
): Target {
  return { kind: 'waypoint', id: 'target', name, lat, lon, setAt: START_TIME };
}

export function createTrackTarget(
  id: string,
  name: string,
  isReversed = false,
): Target {
  return { kind: 'track', id, name, isReversed, setAt: START_TIME };
}
