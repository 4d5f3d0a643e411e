import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Fix } from '~/lib/geo/types';
import type { LocationAccess } from '~/services/location';

interface LocationState {
  /** null until the system has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
  /** When `fix` was measured, on the device clock. */
  observedAtMs: number | null;
  isFixStale: boolean;
  /** The last call to the location service failed. */
  hasFailed: boolean;
}

export interface FixReport {
  fix: Fix;
  observedAtMs: number;
  isFixStale: boolean;
}

const initialState: LocationState = {
  access: null,
  fix: null,
  observedAtMs: null,
  isFixStale: false,
  hasFailed: false,
};

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access?.permission === 'granted' && access.isServiceEnabled;
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    accessChanged: (
      state,
      { payload: access }: PayloadAction<LocationAccess>,
    ) =>
      canReceiveFixes(access)
        ? { ...state, access, hasFailed: false }
        : { ...initialState, access },

    fixReceived(state, action: PayloadAction<FixReport>) {
      Object.assign(state, action.payload, { hasFailed: false });
    },

    fixExpired(state) {
      state.isFixStale = true;
    },

    locationFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { accessChanged, fixReceived, fixExpired, locationFailed } =
  locationSlice.actions;
