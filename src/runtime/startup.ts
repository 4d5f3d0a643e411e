import { createObservable } from '~/lib/async/observable';
import { logError } from '~/lib/diagnostics/logError';
import type { Settings } from '~/lib/settings/schema';
import type { Services } from '~/services';
import { STORAGE_KEY } from '~/store';

import { createErrorLog } from './errorLog';
import { createRuntime, type Runtime } from './index';
import { createStorageOpener, type AppStorage } from './storage';

type StartupState =
  | { status: 'opening' }
  | {
      status: 'failed';
      error: unknown;
      settings: Settings;
      storage: AppStorage;
    }
  | { status: 'ready'; runtime: Runtime };

function createStartup(services: Services) {
  const errorLog = createErrorLog(services);
  const openStorage = createStorageOpener(services);
  const { getState, watchState, setState } = createObservable<StartupState>({
    status: 'opening',
  });

  function startRuntime(storage: AppStorage) {
    const runtime = createRuntime(services, storage, errorLog);
    setState({ status: 'ready', runtime });
  }

  async function open() {
    const storage = await openStorage();
    // The user can continue without saving while a retry is pending.
    if (getState().status === 'ready') return;

    if (storage.failure === null) return startRuntime(storage);

    const { settings } = storage.store.getState();
    setState({ status: 'failed', ...storage.failure, settings, storage });
  }

  void open();

  return {
    getState,
    watchState,
    retry: () => void open(),

    continueWithoutSaving() {
      const state = getState();
      if (state.status === 'failed') startRuntime(state.storage);
    },

    /** Deletes the stored settings, target and statistics. The database stays. */
    resetSettings() {
      services.keyValueStorage
        .removeItem(STORAGE_KEY)
        .then(open, error => logError('resetSettings', error));
    },
  };
}

export type Startup = ReturnType<typeof createStartup>;

const startups = new WeakMap<Services, Startup>();

/**
 * Opens storage and builds the runtime at the first call for `services`, and returns the same start-up afterwards.
 * Android remounts the root component when it recreates the activity, and runs a recording without mounting it.
 */
export function ensureStartup(services: Services): Startup {
  const startup = startups.get(services) ?? createStartup(services);
  startups.set(services, startup);
  return startup;
}
