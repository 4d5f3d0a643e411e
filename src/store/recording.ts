import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RecordingTotals } from '~/lib/recording/types';

export interface RecordingState extends RecordingTotals {
  /** 'interrupted': the app was killed or lost its location access. The points are kept until the user decides. */
  status: 'idle' | 'running' | 'interrupted';
  /** There are enough points for a line. */
  hasLine: boolean;
  /** The newest points are only in memory. */
  hasSaveFailed: boolean;
}

const initialState: RecordingState = {
  status: 'idle',
  startedAtMs: 0,
  distanceM: 0,
  durationS: 0,
  hasLine: false,
  hasSaveFailed: false,
};

/** What screens show of the recorder. The recording itself is in SQLite. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingChanged(state, action: PayloadAction<Partial<RecordingState>>) {
      Object.assign(state, action.payload);
    },

    recordingEnded: () => initialState,
  },
});

export const { recordingChanged, recordingEnded } = recordingSlice.actions;
