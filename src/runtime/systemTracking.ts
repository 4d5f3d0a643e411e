import { focusManager } from '@tanstack/react-query';

import { getSupportedLanguage } from '~/lib/i18n';
import { systemChanged } from '~/store/system';

import type { RuntimeContext } from './context';
import type { HeadingFeed } from './headingFeed';

/** Start-up counts as complete after this long even without a heading. */
const MAX_STARTUP_MS = 3000;

/** Mirrors the device's state into the system slice. */
export function startSystemTracking({ services, store }: RuntimeContext) {
  const { system, connectivity } = services;

  system.watchForeground(isForeground => {
    const deviceLanguage = getSupportedLanguage(system.getLanguageCodes());
    store.dispatch(systemChanged({ isForeground, deviceLanguage }));
    // Stale queries refetch when focus returns.
    focusManager.setFocused(isForeground);
  });

  connectivity.watchOnline(isOnline =>
    store.dispatch(systemChanged({ isOnline })),
  );
}

/** Releases the work that waits for the first heading. */
export function trackStartupCompletion(
  { store }: RuntimeContext,
  headingFeed: HeadingFeed,
) {
  const timer = setTimeout(completeStartup, MAX_STARTUP_MS);
  const unsubscribe = headingFeed.watchState(
    ({ estimate, isSensorMissing }) => {
      if (estimate !== null || isSensorMissing) completeStartup();
    },
  );

  function completeStartup() {
    clearTimeout(timer);
    unsubscribe();
    store.dispatch(systemChanged({ isStartupComplete: true }));
  }
}
