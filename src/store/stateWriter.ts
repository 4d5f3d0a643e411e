import { awaitWithTimeout } from '~/lib/async/timeout';
import type { KeyValueStorage } from '~/services/storage';

const WRITE_TIMEOUT_MS = 10_000;
const RETRY_INTERVAL_MS = 1000;

/**
 * Returns a `setItem` for one key that writes one text at a time, and retries until the latest is stored.
 * It skips unchanged text, which a phone at rest would otherwise write on every fix.
 */
export function createStateWriter(
  storage: KeyValueStorage,
  onResult: (hasSaveFailed: boolean) => void,
) {
  let latestText = '';
  /** null: unknown, because a write that timed out can still be applied. */
  let storedText: string | null = null;
  let isWriting = false;

  async function writeText(key: string, text: string) {
    try {
      await awaitWithTimeout(
        storage.setItem(key, text),
        'keyValueStorage.setItem',
        WRITE_TIMEOUT_MS / 1000,
      );
      storedText = text;
      onResult(false);
    } catch {
      storedText = null;
      onResult(true);
      await new Promise(resolve => setTimeout(resolve, RETRY_INTERVAL_MS));
    }
  }

  return async function writeState(key: string, text: string) {
    latestText = text;
    if (isWriting) return;

    isWriting = true;
    while (storedText !== latestText) await writeText(key, latestText);
    isWriting = false;
  };
}
