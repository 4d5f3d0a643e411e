import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Target } from '~/lib/settings/target';

export const targetSlice = createSlice({
  name: 'target',
  initialState: null as Target | null,
  reducers: {
    targetChanged: (_state, action: PayloadAction<Target | null>) =>
      action.payload,
  },
});

export const { targetChanged } = targetSlice.actions;
