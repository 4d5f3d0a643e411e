import { createEmitter } from '~/lib/async/observable';
import { logError } from '~/lib/diagnostics/logError';
import { createPhotoStore } from '~/lib/photos/photoStore';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

/** The start of the key of every photo query. */
export const PHOTOS_QUERY_KEY = ['photos'];

/** The one writer of photo files and rows. It recovers interrupted captures once start-up is complete. */
export function createPhotoQueue({
  services,
  store,
  database,
  queryClient,
}: RuntimeContext) {
  const recoveryFailures = createEmitter();
  const photoStore = createPhotoStore({
    ...services,
    database,
    createUuid: services.system.createUuid,
  });

  async function recoverPhotos() {
    const { failedCount } = await photoStore.recoverPhotos();
    if (failedCount > 0) recoveryFailures.emit();
    await queryClient.invalidateQueries({ queryKey: PHOTOS_QUERY_KEY });
  }

  watchSelector(
    store,
    state => state.system.isStartupComplete,
    isStartupComplete => {
      if (!isStartupComplete) return;
      recoverPhotos().catch(error => logError('recoverPhotos', error));
    },
  );

  return { ...photoStore, watchRecoveryFailures: recoveryFailures.subscribe };
}
