import { awaitWithTimeout } from '~/lib/async/timeout';
import { migrateDatabase } from '~/lib/database/migrate';
import { logError } from '~/lib/diagnostics/logError';
import type { Services } from '~/services';
import type { KeyValueStorage, SqlDatabase } from '~/services/storage';
import { createAppStore, STORAGE_KEY, type AppStore } from '~/store';
import { parseStoredState } from '~/store/storedState';

export interface AppStorage {
  store: AppStore;
  database: SqlDatabase;
  /** Set when the settings or the database could not be opened. What is stored for that part then stays untouched. */
  failure: { error: unknown } | null;
}

type StorageServices = Pick<
  Services,
  'clock' | 'keyValueStorage' | 'openDatabase'
>;

const DISCARDING_STORAGE: KeyValueStorage = {
  getItem: async () => null,
  setItem: async () => undefined,
  removeItem: async () => undefined,
};

/** A store starts to write when it is created, so a read that has timed out must not lead to one. */
async function openStore({ keyValueStorage, clock }: StorageServices) {
  const text = await awaitWithTimeout(
    keyValueStorage.getItem(STORAGE_KEY),
    'keyValueStorage.getItem',
  );
  return createAppStore(
    parseStoredState(text, clock.getTimeMs()),
    keyValueStorage,
  );
}

async function openMigratedDatabase({ openDatabase }: StorageServices) {
  const database = await awaitWithTimeout(openDatabase(), 'openDatabase');
  await migrateDatabase(database);
  return database;
}

function createUnsavedStore({ clock }: StorageServices): AppStore {
  const defaults = parseStoredState(null, clock.getTimeMs());
  // The user's theme is unknown, and a white screen would spoil night vision.
  const settings = { ...defaults.settings, theme: 'dark' as const };
  return createAppStore({ ...defaults, settings }, DISCARDING_STORAGE);
}

function createUnavailableDatabase(error: unknown): SqlDatabase {
  const rejectCall = () => Promise.reject(error);
  return {
    query: rejectCall,
    execute: rejectCall,
    executeTransaction: rejectCall,
  };
}

/** Calls share the pending or fulfilled result. Only a rejection makes the next call run `open` again. */
function memoizeUntilRejected<Result>(open: () => Promise<Result>) {
  let attempt: Promise<Result> | null = null;

  return () => {
    attempt ??= open().catch((error: unknown) => {
      attempt = null;
      throw error;
    });
    return attempt;
  };
}

/**
 * Returns `openStorage`, which never rejects: the compass must stay usable on a phone whose storage fails.
 * A repeated call retries only the part that failed, so that two stores never write to one key.
 */
export function createStorageOpener(services: StorageServices) {
  const getStore = memoizeUntilRejected(() => openStore(services));
  const getDatabase = memoizeUntilRejected(() =>
    openMigratedDatabase(services),
  );

  return async function openStorage(): Promise<AppStorage> {
    let failure: AppStorage['failure'] = null;

    const [store, database] = await Promise.all([
      getStore().catch((error: unknown) => {
        logError('openSettings', error);
        failure = { error };
        return createUnsavedStore(services);
      }),
      getDatabase().catch((error: unknown) => {
        logError('openDatabase', error);
        failure = { error };
        return createUnavailableDatabase(error);
      }),
    ]);

    return { store, database, failure };
  };
}
