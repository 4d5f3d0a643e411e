import { createSimulatedPhone } from '~dev/services';
import type { SharedFile } from '~dev/services/sharing';
import { createSimulator } from '~dev/simulator/state';

import { nodeImaging } from './imaging';
import {
  serializeStoredState,
  START_TIME,
  STORAGE_KEY,
  type LaunchOptions,
} from './storedState';

/** A simulated phone on fake timers. */
export function createFakeTimerPhone(options: LaunchOptions = {}) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  const storedTexts = new Map([[STORAGE_KEY, serializeStoredState(options)]]);
  const sharedFiles: SharedFile[] = [];
  const filesToPick: Uint8Array[] = [];

  const phone = createSimulatedPhone(
    createSimulator({ time: START_TIME, ...options.simulator }),
    {
      textStore: {
        getItem: key => storedTexts.get(key) ?? null,
        setItem: (key, text) => storedTexts.set(key, text),
        removeItem: key => storedTexts.delete(key),
      },
      imaging: { ...nodeImaging },
      chooseFile: async () => filesToPick.shift() ?? null,
      receiveSharedFile: file => sharedFiles.push(file),
    },
  );

  return {
    ...phone,
    storedTexts,
    sharedFiles,
    filesToPick,
  };
}
