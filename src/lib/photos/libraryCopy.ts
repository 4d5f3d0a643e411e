import { logError } from '~/lib/diagnostics/logError';
import type { MediaLibraryService } from '~/services/mediaLibrary';

export type LibraryCopyResult = 'copied' | 'refused' | 'failed';

/** Returns a function that copies a photo to the device's library. Its promise never rejects. */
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
    copyPhoto(fileUri).catch(error => {
      logError('copyToLibrary', error);
      return 'failed';
    });
}
