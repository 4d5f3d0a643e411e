import { createSerialQueue } from '~/lib/async/serialQueue';
import type { ArchiveService, ZipRequest } from '~/services/archive';

// The native module has one cancellation flag, which a new operation resets, and one progress event.
const enqueueTask = createSerialQueue();

const loadZipLibrary = (): typeof import('react-native-zip-archive') =>
  require('react-native-zip-archive');

// The library removes the scheme but does not decode the rest.
function toNativePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

async function runZip({
  directoryUri,
  archiveUri,
  signal,
  onProgress,
}: ZipRequest): Promise<void> {
  if (signal.aborted) throw new Error('signal was aborted before zip started');

  const { cancel, NO_COMPRESSION, subscribe, zip } = loadZipLibrary();

  // The library's own `signal` option rejects while the native thread is still writing.
  const cancelZip = () => void cancel();
  signal.addEventListener('abort', cancelZip);
  const subscription = subscribe(event => onProgress(event.progress));

  try {
    // One directory in an array is the only form that works on both platforms: iOS cannot cancel a bare
    // directory, and Android reports 100% after the first of a list of files.
    await zip(
      [toNativePath(directoryUri)],
      toNativePath(archiveUri),
      NO_COMPRESSION,
    );
  } finally {
    subscription.remove();
    signal.removeEventListener('abort', cancelZip);
  }
}

export const archiveService: ArchiveService = {
  createZip: request => enqueueTask(() => runZip(request)),
};
