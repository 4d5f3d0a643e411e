import { RECORDING_TRACK_ID } from '~/lib/recording/types';
import { readTrackSegments } from '~/lib/tracks/repository';
import type { Services } from '~/services';

import type { RuntimeContext } from './context';
import type { ErrorLog } from './errorLog';
import { createFixPipeline } from './fixPipeline';
import { startForecastUpdates } from './forecastUpdates';
import { createHeadingFeed } from './headingFeed';
import { createLocationAccess } from './locationAccess';
import { createPhotoQueue } from './photoQueue';
import { createPressureFeed } from './pressureFeed';
import { createQueryClient } from './queryClient';
import { createRecorder } from './recorder';
import type { AppStorage } from './storage';
import { startSystemTracking, trackStartupCompletion } from './systemTracking';
import { startTrackFollowing } from './trackFollowing';

/** Builds and starts everything that lives as long as the process. React only subscribes to it. */
export function createRuntime(
  services: Services,
  { store, database }: AppStorage,
  errorLog: ErrorLog,
) {
  const queryClient = createQueryClient();
  const context: RuntimeContext = { services, store, database, queryClient };

  // This comes first, because the other parts read from the store whether the app is in the foreground.
  startSystemTracking(context);
  const locationAccess = createLocationAccess(context);
  const fixPipeline = createFixPipeline(context);
  const recorder = createRecorder(context, fixPipeline, locationAccess);
  const headingFeed = createHeadingFeed(context);
  const pressureFeed = createPressureFeed(context, fixPipeline);
  const photoQueue = createPhotoQueue(context);
  startTrackFollowing(context, id =>
    id === RECORDING_TRACK_ID
      ? recorder.readSegments()
      : readTrackSegments(database, id),
  );
  startForecastUpdates(context);
  trackStartupCompletion(context, headingFeed);

  return {
    ...context,
    errorLog,
    locationAccess,
    fixPipeline,
    headingFeed,
    pressureFeed,
    photoQueue,
    recorder,
  };
}

export type Runtime = ReturnType<typeof createRuntime>;
