import {
  createAction,
  createSlice,
  type ActionReducerMapBuilder,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { createWaypointTarget, type Target } from '~/lib/settings/target';
import type { Waypoint } from '~/lib/waypoints/types';

type TargetState = Target | null;

export const waypointUpdated = createAction<Waypoint>('target/waypointUpdated');

export const trackRenamed = createAction<{ id: string; name: string }>(
  'target/trackRenamed',
);

/** `ids` are those of deleted waypoints or tracks. */
export const destinationsDeleted = createAction<{ ids: readonly string[] }>(
  'target/destinationsDeleted',
);

/** A target is a copy of its waypoint or track, so it takes their changes. */
function addDestinationCases(builder: ActionReducerMapBuilder<TargetState>) {
  builder
    .addCase(waypointUpdated, (target, { payload: waypoint }) =>
      target?.kind === 'waypoint' && target.id === waypoint.id
        ? createWaypointTarget(waypoint, target.setAt)
        : target,
    )
    .addCase(trackRenamed, (target, { payload: { id, name } }) =>
      target?.kind === 'track' && target.id === id
        ? { ...target, name }
        : target,
    )
    .addCase(destinationsDeleted, (target, { payload: { ids } }) =>
      target && target.kind !== 'bearing' && ids.includes(target.id)
        ? null
        : target,
    );
}

export const targetSlice = createSlice({
  name: 'target',
  initialState: null as TargetState,
  reducers: {
    targetChanged: (_state, action: PayloadAction<TargetState>) =>
      action.payload,
  },
  extraReducers: addDestinationCases,
});

/** The target that Undo restores. It is not persisted. */
export const replacedTargetSlice = createSlice({
  name: 'replacedTarget',
  initialState: null as TargetState,
  reducers: {
    targetReplaced: (_state, action: PayloadAction<Target>) => action.payload,
  },
  extraReducers: addDestinationCases,
});

export const { targetChanged } = targetSlice.actions;
export const { targetReplaced } = replacedTargetSlice.actions;
