import { useMemo } from 'react';

import { findIndexAfter, interpolateVertex } from '~/lib/tracks/path';
import type { RootState } from '~/store';
import { useAppSelector } from '~/store/hooks';
import {
  selectFollowedTrack,
  selectTrackProgress,
} from '~/store/trackProgress';

/** The map rebuilds both lines at each change, so the split moves in steps. */
const SPLIT_STEP_M = 25;

const selectSplitDistanceM = (state: RootState) => {
  const doneDistanceM = selectTrackProgress(state)?.doneDistanceM ?? 0;
  return Math.round(doneDistanceM / SPLIT_STEP_M) * SPLIT_STEP_M;
};

const selectTargetTrackId = ({ target }: RootState) =>
  target?.kind === 'track' ? target.id : null;

/** The followed track, split at the user's progress. Null unless the target is a track that has loaded. */
export const useFollowedTrackLines = () => {
  const trackId = useAppSelector(selectTargetTrackId);
  const followedTrack = useAppSelector(selectFollowedTrack);
  const splitDistanceM = useAppSelector(selectSplitDistanceM);

  return useMemo(() => {
    if (trackId === null || followedTrack?.status !== 'ready') return null;

    const { line } = followedTrack;
    const index = findIndexAfter(line, splitDistanceM);
    const split = interpolateVertex(line, splitDistanceM);
    return {
      trackId,
      done: [...line.slice(0, index), split],
      remaining: [split, ...line.slice(index)],
    };
  }, [trackId, followedTrack, splitDistanceM]);
};
