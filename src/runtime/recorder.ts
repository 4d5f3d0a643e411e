import { createObservable } from '~/lib/async/observable';
import { createSerialQueue } from '~/lib/async/serialQueue';
import { runTask } from '~/lib/async/task';
import { logError } from '~/lib/diagnostics/logError';
import type { Fix } from '~/lib/geo/types';
import { createI18n } from '~/lib/i18n';
import { extendLines, type RecordedLines } from '~/lib/recording/lines';
import { splitSegments } from '~/lib/recording/pointSelector';
import { DELETE_RECORDING, readRecording } from '~/lib/recording/repository';
import { RECORDING_TRACK_ID } from '~/lib/recording/types';
import { insertTrack } from '~/lib/tracks/repository';
import type { Track } from '~/lib/tracks/types';
import type { RootState } from '~/store';
import { canReceiveFixes } from '~/store/location';
import {
  recordingChanged,
  recordingEnded,
  type RecordingState,
} from '~/store/recording';
import {
  selectIsForeground,
  selectIsRecording,
  selectLanguage,
} from '~/store/selectors';
import { destinationsDeleted, targetChanged } from '~/store/target';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';
import type { FixPipeline } from './fixPipeline';
import type { LocationAccessTracker } from './locationAccess';
import { TRACKS_QUERY_KEY } from './queryKeys';
import {
  createRecordingSession,
  type RecordingSession,
} from './recordingSession';

const selectHasLostAccess = (state: RootState) =>
  selectIsRecording(state) &&
  state.location.access !== null &&
  !canReceiveFixes(state.location.access);

/** Records a track, with the screen off too. Its operations are serialized. */
export function createRecorder(
  context: RuntimeContext,
  fixPipeline: FixPipeline,
  locationAccess: LocationAccessTracker,
) {
  const { services, store, database, queryClient } = context;
  const enqueueTask = createSerialQueue();
  const lines = createObservable<RecordedLines>([]);
  let session: RecordingSession | null = null;
  /** True until the app is first in the foreground: Android may have restarted the process to deliver fixes. */
  let isHeadless = true;

  const setStatus = (status: RecordingState['status']) =>
    store.dispatch(recordingChanged({ status }));

  const runInQueue = (
    operationName: string,
    runOperation: () => Promise<void>,
  ) => enqueueTask(runOperation).catch(error => logError(operationName, error));

  const storeChanges = async () => session?.storeChanges();

  async function loadRecording() {
    const stored = await readRecording(database);
    if (stored === null) return;

    session = createRecordingSession(context, stored);
    lines.setState(extendLines([], stored.points));
    setStatus('interrupted');
  }

  async function startUpdates() {
    const { t } = createI18n(selectLanguage(store.getState()));
    await services.recording.startUpdates({
      title: t('Recording your track'),
      body: t('Open Northmark to stop or to find the way back.'),
    });
  }

  /** Never rejects. After a failure, the next fix that arrives causes another attempt. */
  async function stopUpdates() {
    session?.endSegment();
    if (session) setStatus('interrupted');
    await services.recording
      .stopUpdates()
      .catch(error => logError('stopRecordingUpdates', error));
  }

  /** A registration outlives a kill, whereas Android's service may not. */
  function reconcileUpdates() {
    return selectIsRecording(store.getState()) ? startUpdates() : stopUpdates();
  }

  async function receiveFixes(fixes: Fix[]) {
    if (session && isHeadless) setStatus('running');
    if (!selectIsRecording(store.getState())) return stopUpdates();

    await runTask(fixPipeline.addRecordedFixes(fixes));
    await storeChanges();
  }

  function addFix(fix: Fix) {
    if (!session || !selectIsRecording(store.getState())) return;

    const points = session.addFix(fix);
    if (points.length === 0) return;
    lines.setState(extendLines(lines.getState(), points));
    void enqueueTask(storeChanges);
  }

  /** Guidance along the recording continues along `savedTrack`, or ends without one. */
  async function endSession(savedTrack: Track | null) {
    const { target } = store.getState();
    if (
      savedTrack &&
      target?.kind === 'track' &&
      target.id === RECORDING_TRACK_ID
    ) {
      const { id, name } = savedTrack;
      store.dispatch(targetChanged({ ...target, id, name }));
    }
    store.dispatch(destinationsDeleted({ ids: [RECORDING_TRACK_ID] }));
    session = null;
    lines.setState([]);
    store.dispatch(recordingEnded());
    await stopUpdates();
  }

  const loading = runInQueue('readRecording', loadRecording);
  fixPipeline.watchFixes(addFix);
  services.recording.watchFixes({
    onFixes: fixes => runInQueue('recordFixes', () => receiveFixes(fixes)),
    onError(error) {
      logError('recordingUpdates', error);
      void locationAccess.refreshAccess();
    },
  });
  watchSelector(store, selectIsForeground, isForeground => {
    if (!isForeground) return;
    isHeadless = false;
    void runInQueue('reconcileRecording', reconcileUpdates);
  });
  watchSelector(store, selectHasLostAccess, hasLostAccess => {
    if (hasLostAccess) void enqueueTask(stopUpdates);
  });

  return {
    /** Starts a recording, or resumes the interrupted one. */
    start: () =>
      enqueueTask(async () => {
        await startUpdates();
        session ??= createRecordingSession(context, null);
        setStatus('running');
        await session.storeChanges();
      }),

    /** Ends the recording as a track. It needs a point. After a failure the recording continues. */
    save: (name: string) =>
      enqueueTask(async () => {
        const segments = splitSegments(session?.points ?? []);
        const id = services.system.createUuid();
        const createdAt = new Date(services.clock.getTimeMs()).toISOString();
        const track = await insertTrack(
          database,
          { id, name, createdAt, segments },
          DELETE_RECORDING,
        );
        await endSession(track);
        await queryClient.invalidateQueries({ queryKey: TRACKS_QUERY_KEY });
        return track;
      }),

    discard: () =>
      enqueueTask(async () => {
        await database.executeTransaction(DELETE_RECORDING);
        await endSession(null);
      }),

    async readSegments() {
      await loading;
      return splitSegments(session?.points ?? []);
    },

    getLines: lines.getState,
    watchLines: lines.watchState,
  };
}
