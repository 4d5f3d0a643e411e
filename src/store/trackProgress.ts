import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TrackProgress } from '~/lib/tracks/following/follower';
import type { PathVertex } from '~/lib/tracks/types';

type FollowedTrack =
  | { status: 'loading' | 'failed' }
  /** `line` runs in the direction of travel, and is simplified for drawing. */
  | { status: 'ready'; line: PathVertex[] };

interface TrackProgressState {
  /** Null unless the target is a track. */
  followedTrack: FollowedTrack | null;
  /** Null until the track is ready and there is a fix. */
  progress: TrackProgress | null;
}

const initialState: TrackProgressState = {
  followedTrack: null,
  progress: null,
};

export const trackProgressSlice = createSlice({
  name: 'trackProgress',
  initialState,
  reducers: {
    followedTrackChanged: (
      _state,
      action: PayloadAction<FollowedTrack | null>,
    ) => ({ followedTrack: action.payload, progress: null }),

    trackProgressed: (state, action: PayloadAction<TrackProgress | null>) => {
      state.progress = action.payload;
    },
  },
  selectors: {
    selectFollowedTrack: state => state.followedTrack,
    selectTrackProgress: state => state.progress,
  },
});

export const { followedTrackChanged, trackProgressed } =
  trackProgressSlice.actions;
export const { selectFollowedTrack, selectTrackProgress } =
  trackProgressSlice.selectors;
