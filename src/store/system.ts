import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '~/lib/settings/schema';

interface SystemState {
  isForeground: boolean;
  isOnline: boolean;
  deviceLanguage: Language;
  /** The last write of the persisted slices failed. */
  hasSaveFailed: boolean;
  /** The first heading is on screen, or cannot come. Work that can wait does so until then. */
  isStartupComplete: boolean;
}

const initialState: SystemState = {
  isForeground: true,
  isOnline: true,
  deviceLanguage: 'en',
  hasSaveFailed: false,
  isStartupComplete: false,
};

export const systemSlice = createSlice({
  name: 'system',
  initialState,
  reducers: {
    systemChanged(state, action: PayloadAction<Partial<SystemState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { systemChanged } = systemSlice.actions;
