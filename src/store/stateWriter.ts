import { logError } from '~/lib/diagnostics/logError';
import type { KeyValueStorage } from '~/services/storage';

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
  /** null after a failed write, so that a change that is reverted still clears the failure. */
  let storedText: string | null = null;
  let isWriting = false;

  async function writeText(key: string, text: string) {
    try {
      await storage.setItem(key, text);
      storedText = text;
      onResult(false);
    } catch (error) {
      logError('writeSettings', error);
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
