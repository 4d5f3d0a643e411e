import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { Fix } from '~/lib/geo/types';
import type { LocationAccess } from '~/services/location';

interface LocationState {
  /** null until the system has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
  /** When `fix` was measured, on the device clock. */
  observedAtMs: number | null;
  /** The age of `fix` as screens show it. It advances once a second while no new fix arrives. */
  ageMs: number;
  /** The last call to the location service failed. */
  hasFailed: boolean;
}

interface FixReport {
  fix: Fix;
  observedAtMs: number;
  ageMs: number;
  /** The system's last known position, which can belong to an earlier trip. */
  isCached: boolean;
}

const NO_FIX = { fix: null, observedAtMs: null, ageMs: 0 };

const initialState: LocationState = {
  ...NO_FIX,
  access: null,
  hasFailed: false,
};

export function canReceiveFixes(access: LocationAccess | null): boolean {
  return access?.permission === 'granted' && access.isServiceEnabled;
}

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    accessChanged(state, { payload: access }: PayloadAction<LocationAccess>) {
      // The fix subscription restarts whenever `access` is a new object.
      if (shallowEqual(state.access, access)) return;

      Object.assign(state, { access, hasFailed: false });
      if (!canReceiveFixes(access)) Object.assign(state, NO_FIX);
    },

    fixReceived(state, action: PayloadAction<FixReport>) {
      const { fix, observedAtMs, ageMs } = action.payload;
      Object.assign(state, { fix, observedAtMs, ageMs, hasFailed: false });
    },

    fixAged(state, action: PayloadAction<{ ageMs: number }>) {
      state.ageMs = action.payload.ageMs;
    },

    locationFailed(state) {
      state.hasFailed = true;
    },
  },
});

export const { accessChanged, fixReceived, fixAged, locationFailed } =
  locationSlice.actions;
