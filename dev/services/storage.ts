import { DiskFullError } from '~/lib/storage/diskFull';
import type { Services } from '~/services';
import type { Simulator } from '~dev/simulator/state';

import { createSimulatedDatabase } from './database';

/** The part of the browser's localStorage that holds the key-value data. */
export type TextStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

/** The database lives as long as these services do, so it survives a restart of the app. */
export function createSimulatedStorage(
  simulator: Simulator,
  textStore: TextStore,
): Pick<Services, 'keyValueStorage' | 'openDatabase'> {
  let database: ReturnType<typeof createSimulatedDatabase> | undefined;

  function assertReadable() {
    if (!simulator.getState().isStorageReadable)
      throw new Error('isStorageReadable is false');
  }

  function assertWritable() {
    if (simulator.getState().isDiskFull)
      throw new DiskFullError('the database');
  }

  return {
    keyValueStorage: {
      async getItem(key) {
        assertReadable();
        return textStore.getItem(key);
      },
      async setItem(key, value) {
        assertWritable();
        textStore.setItem(key, value);
      },
      removeItem: async key => textStore.removeItem(key),
    },

    async openDatabase() {
      assertReadable();
      return (database ??= createSimulatedDatabase({
        onWrite: assertWritable,
      }));
    },
  };
}
