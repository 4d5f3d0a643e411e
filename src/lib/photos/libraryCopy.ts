import { awaitWithTimeout } from '~/lib/async/timeout';
import type { MediaLibraryService } from '~/services/mediaLibrary';
import { MINUTE_MS } from '~/util/time';

// Long enough for the user to read the permission prompt.
const COPY_TIMEOUT_MS = 2 * MINUTE_MS;

export type LibraryCopyResult = 'copied' | 'refused' | 'failed';

/** Returns a function that copies a photo to the device's library. Its promise always resolves. */
export function createLibraryCopier(mediaLibrary: MediaLibraryService) {
  // The photos of a burst share one prompt.
  let permissionRequest: Promise<unknown> | undefined;

  async function copyPhoto(fileUri: string): Promise<LibraryCopyResult> {
    if ((await mediaLibrary.getPermission()) === 'undetermined') {
      permissionRequest ??= mediaLibrary.requestPermission().finally(() => {
        permissionRequest = undefined;
      });
      await permissionRequest;
    }
    if ((await mediaLibrary.getPermission()) !== 'granted') return 'refused';

    await mediaLibrary.addPhoto(fileUri);
    return 'copied';
  }

  return (fileUri: string): Promise<LibraryCopyResult> =>
    awaitWithTimeout(
      copyPhoto(fileUri),
      'library copy',
      COPY_TIMEOUT_MS / 1000,
    ).catch(() => 'failed');
}
