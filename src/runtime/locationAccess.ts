import { awaitWithTimeout } from '~/lib/async/timeout';
import { logError } from '~/lib/diagnostics/logError';
import type { RootState } from '~/store';
import { accessChanged, locationFailed } from '~/store/location';
import { selectIsForeground, selectPositionReading } from '~/store/selectors';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

const POLL_INTERVAL_MS = 3000;

const selectIsMissingFixes = (state: RootState) =>
  selectIsForeground(state) && (selectPositionReading(state)?.isStale ?? true);

const selectShouldPrompt = (state: RootState) =>
  selectIsForeground(state) &&
  state.location.access?.permission === 'undetermined';

/** Keeps the permission and the location switch in the store, and asks for the permission at the first start. */
export function createLocationAccess({ services, store }: RuntimeContext) {
  const { location, system } = services;
  let hasPrompted = false;

  /** Never rejects. */
  async function refreshAccess() {
    try {
      const access = await awaitWithTimeout(
        location.getAccess(),
        'location.getAccess',
      );
      store.dispatch(accessChanged(access));
    } catch (error) {
      logError('getLocationAccess', error);
      store.dispatch(locationFailed());
    }
  }

  /** Prompts while the system allows it, and opens the system settings otherwise. */
  async function requestAccess() {
    const { access } = store.getState().location;
    const canPrompt =
      access?.permission === 'undetermined' || access?.permission === 'denied';

    if (access?.isServiceEnabled === false) await system.openLocationSettings();
    else if (canPrompt) await location.requestPermission();
    else await system.openAppSettings();
    await refreshAccess();
  }

  watchSelector(store, selectIsForeground, isForeground => {
    if (isForeground) void refreshAccess();
  });

  // The location switch can change without the app leaving the foreground.
  watchSelector(store, selectIsMissingFixes, isMissingFixes => {
    if (!isMissingFixes) return;
    const timer = setInterval(refreshAccess, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  });

  watchSelector(store, selectShouldPrompt, shouldPrompt => {
    if (!shouldPrompt || hasPrompted) return;
    hasPrompted = true;
    location
      .requestPermission()
      .then(refreshAccess, error => logError('requestLocationAccess', error));
  });

  return { refreshAccess, requestAccess };
}

export type LocationAccessTracker = ReturnType<typeof createLocationAccess>;
