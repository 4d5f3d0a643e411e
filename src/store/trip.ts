import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { applyFix, createStatsState } from '~/lib/stats/stats';

import { fixReceived } from './location';

export const tripSlice = createSlice({
  name: 'trip',
  // The store is always created with a preloaded trip, which has the real start time.
  initialState: createStatsState(new Date(0)),
  reducers: {
    statsReset: (_state, action: PayloadAction<{ timeMs: number }>) =>
      createStatsState(new Date(action.payload.timeMs)),
  },
  extraReducers: builder => {
    builder.addCase(fixReceived, (state, { payload }) =>
      payload.isCached ? state : applyFix(original(state), payload.fix),
    );
  },
});

export const { statsReset } = tripSlice.actions;
