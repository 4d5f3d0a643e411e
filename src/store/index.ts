import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  createTransform,
  PERSIST,
  persistReducer,
  persistStore,
} from 'redux-persist';

import { createStatsState, type StatsState } from '~/lib/stats/stats';
import type { KeyValueStorage } from '~/services/storage';

import { declinationSlice } from './declination';
import { locationSlice } from './location';
import { recordingSlice } from './recording';
import { settingsSlice } from './settings';
import { createStateWriter } from './stateWriter';
import { STORED_FORMAT_VERSION, type StoredState } from './storedState';
import { systemChanged, systemSlice } from './system';
import { replacedTargetSlice, targetSlice } from './target';
import { trackProgressSlice } from './trackProgress';
import { tripSlice } from './trip';

const PERSIST_KEY = 'northmark';
export const STORAGE_KEY = `persist:${PERSIST_KEY}`;

const rootReducer = combineSlices(
  settingsSlice,
  targetSlice,
  tripSlice,
  declinationSlice,
  locationSlice,
  recordingSlice,
  replacedTargetSlice,
  trackProgressSlice,
  systemSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

/**
 * The rest of the trip slice holds recent positions, which are not stored. The counted time is stored in whole minutes,
 * so that a phone at rest does not write on every fix.
 */
const storeOnlyStats = createTransform(
  ({ stats }: StatsState) => ({
    ...stats,
    countedSeconds: Math.floor(stats.countedSeconds / 60) * 60,
  }),
  null,
  { whitelist: [tripSlice.name] },
);

export function createAppStore(
  { stats, ...storedSlices }: StoredState,
  storage: KeyValueStorage,
) {
  const writeState = createStateWriter(storage, hasSaveFailed => {
    if (store.getState().system.hasSaveFailed !== hasSaveFailed) {
      store.dispatch(systemChanged({ hasSaveFailed }));
    }
  });

  const reducer = persistReducer<RootState>(
    {
      key: PERSIST_KEY,
      version: STORED_FORMAT_VERSION,
      whitelist: [
        settingsSlice.name,
        targetSlice.name,
        tripSlice.name,
        declinationSlice.name,
      ],
      transforms: [storeOnlyStats],
      storage: {
        getItem: storage.getItem,
        removeItem: storage.removeItem,
        setItem: writeState,
      },
      // After a failed or slow read of its own, redux-persist overwrites the stored state with
      // defaults. The caller has therefore read it already, and it arrives as preloadedState.
      getStoredState: async () => undefined,
      timeout: 0,
    },
    rootReducer,
  );

  const trip = { ...createStatsState(new Date(stats.startedAt)), stats };
  const store = configureStore({
    reducer,
    preloadedState: { ...storedSlices, trip } as ReturnType<typeof reducer>,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        immutableCheck: false,
        serializableCheck: { ignoredActions: [PERSIST], warnAfter: Infinity },
      }),
  });
  persistStore(store);
  return store;
}

export type AppStore = ReturnType<typeof createAppStore>;
