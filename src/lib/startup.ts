import { awaitWithTimeout } from '~/lib/async/timeout';
import { addCallTimeout } from '~/lib/database/addCallTimeout';
import { migrateDatabase } from '~/lib/database/migrate';
import type { Services } from '~/services';
import type { KeyValueStorage, SqlDatabase } from '~/services/storage';
import { createAppStore, STORAGE_KEY, type AppStore } from '~/store';
import { parseStoredState } from '~/store/storedState';

const OPEN_TIMEOUT_MS = 10_000;

export interface AppStorage {
  store: AppStore;
  database: SqlDatabase;
  /** Set when the settings or the database could not be opened. That part then rejects every call and stays untouched. */
  failure: { error: unknown } | null;
}

async function openStore({ keyValueStorage, clock }: Services) {
  const text = await keyValueStorage.getItem(STORAGE_KEY);
  return createAppStore(
    parseStoredState(text, clock.getTimeMs()),
    keyValueStorage,
  );
}

async function openMigratedDatabase({ openDatabase }: Services) {
  const database = await openDatabase();
  await migrateDatabase(database);
  return addCallTimeout(database);
}

function createUnsavedStore({ clock }: Services, error: unknown): AppStore {
  const rejectCall = () => Promise.reject(error);
  const storage: KeyValueStorage = {
    getItem: rejectCall,
    setItem: rejectCall,
    removeItem: rejectCall,
  };
  return createAppStore(parseStoredState(null, clock.getTimeMs()), storage);
}

function createUnavailableDatabase(error: unknown): SqlDatabase {
  const rejectCall = () => Promise.reject(error);
  return {
    query: rejectCall,
    execute: rejectCall,
    executeTransaction: rejectCall,
  };
}

/** Never rejects: the compass must stay usable on a phone whose storage fails. */
export async function openAppStorage(services: Services): Promise<AppStorage> {
  let failure: AppStorage['failure'] = null;

  const [store, database] = await Promise.all([
    awaitWithTimeout(openStore(services), OPEN_TIMEOUT_MS, 'openStore').catch(
      (error: unknown) => {
        failure = { error };
        return createUnsavedStore(services, error);
      },
    ),
    awaitWithTimeout(
      openMigratedDatabase(services),
      OPEN_TIMEOUT_MS,
      'openDatabase',
    ).catch((error: unknown) => {
      failure = { error };
      return createUnavailableDatabase(error);
    }),
  ]);

  return { store, database, failure };
}
