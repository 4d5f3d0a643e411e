import { runTask, type Task } from '~/lib/async/task';
import { logError } from '~/lib/diagnostics/logError';
import type { TrackTarget } from '~/lib/settings/target';
import {
  buildFollowedPath,
  type FollowedPath,
} from '~/lib/tracks/following/followedPath';
import { createPathFollower } from '~/lib/tracks/following/follower';
import {
  readProgress,
  writeProgress,
  type StoredProgress,
} from '~/lib/tracks/following/progressRepository';
import {
  joinLines,
  MAP_LINE_LIMITS,
  reduceLines,
} from '~/lib/tracks/reduceLines';
import type { TrackSegments } from '~/lib/tracks/types';
import type { Unsubscribe } from '~/services/types';
import type { RootState } from '~/store';
import { selectFix, selectPositionReading } from '~/store/selectors';
import { followedTrackChanged, trackProgressed } from '~/store/trackProgress';
import { watchSelector } from '~/store/watchSelector';

import type { RuntimeContext } from './context';

/** A restart can set the progress back by this much, until the first fix. */
const SAVE_INTERVAL_M = 25;

/** A new name keeps the key, and so does the new id of a recording that is saved. */
function getTargetKey({ setAt, isReversed }: TrackTarget): string {
  return `${setAt} ${isReversed ? 'reversed' : 'forward'}`;
}

const selectTrackTargetKey = ({ target }: RootState) =>
  target?.kind === 'track' ? getTargetKey(target) : null;

function* preparePath(
  segments: TrackSegments,
  isReversed: boolean,
  maxPointCount?: number,
): Task<{
  path: FollowedPath;
  line: FollowedPath['vertices'];
  pointCount: number;
}> {
  const points = (yield* joinLines(segments)).slice(0, maxPointCount);
  if (isReversed) points.reverse();

  const path = yield* buildFollowedPath(points);
  const [line = []] = yield* reduceLines([path.vertices], MAP_LINE_LIMITS);
  return { path, line, pointCount: points.length };
}

/** Publishes the progress along the track target at each fix, and stores it for the next start. */
export function startTrackFollowing(
  { store, database }: RuntimeContext,
  readSegments: (trackId: string) => Promise<TrackSegments>,
): void {
  function followPath(path: FollowedPath, stored: StoredProgress): Unsubscribe {
    const follower = createPathFollower(path, stored.checkpoint);
    let saved = stored.checkpoint;

    function saveCheckpoint() {
      saved = follower.getCheckpoint();
      writeProgress(database, { ...stored, checkpoint: saved }).catch(error =>
        logError('writeTrackProgress', error),
      );
    }

    function isSaveDue(): boolean {
      const checkpoint = follower.getCheckpoint();
      if (!checkpoint || !saved) return checkpoint !== null;
      return (
        checkpoint.hasFinished !== saved.hasFinished ||
        Math.abs(checkpoint.distanceM - saved.distanceM) >= SAVE_INTERVAL_M
      );
    }

    saveCheckpoint();
    return watchSelector(store, selectFix, fix => {
      // A stale fix can belong to an earlier trip, so it is shown through a copy of the follower.
      const receiver = selectPositionReading(store.getState())?.isStale
        ? createPathFollower(path, follower.getCheckpoint())
        : follower;
      store.dispatch(trackProgressed(fix && receiver.addFix(fix)));
      if (isSaveDue()) saveCheckpoint();
    });
  }

  async function loadTarget(target: TrackTarget, signal: AbortSignal) {
    const targetKey = getTargetKey(target);
    const stored = await readProgress(database, targetKey);
    const segments = await readSegments(target.id);
    const { path, line, pointCount } = await runTask(
      preparePath(segments, target.isReversed, stored?.pointCount),
      signal,
    );
    const progress = stored ?? { targetKey, pointCount, checkpoint: null };
    return { path, line, progress };
  }

  watchSelector(store, selectTrackTargetKey, () => {
    const { target } = store.getState();
    if (target?.kind !== 'track') return;

    const loading = new AbortController();
    let stopFollowing: Unsubscribe | undefined;

    store.dispatch(followedTrackChanged({ status: 'loading' }));
    loadTarget(target, loading.signal).then(
      ({ path, line, progress }) => {
        if (loading.signal.aborted) return;
        store.dispatch(followedTrackChanged({ status: 'ready', line }));
        stopFollowing = followPath(path, progress);
      },
      error => {
        if (loading.signal.aborted) return;
        logError('loadFollowedTrack', error);
        store.dispatch(followedTrackChanged({ status: 'failed' }));
      },
    );

    return () => {
      loading.abort();
      stopFollowing?.();
      store.dispatch(followedTrackChanged(null));
    };
  });
}
