import { convertDirection, convertFromTrue } from '~/lib/geo/north';
import { getGuidance } from '~/lib/waypoints/guidance';

import { createLatestSelector } from './createLatestSelector';
import type { RootState } from './index';
import {
  selectDisplayNorth,
  selectFix,
  selectIsFixStale,
  selectSpeedMs,
} from './selectors';

export const selectTarget = (state: RootState) => state.target;

/** The way to a waypoint target from the fix. */
export const selectGuidance = createLatestSelector(
  [selectTarget, selectFix, selectSpeedMs],
  (target, fix, speedMs) =>
    target?.kind === 'waypoint' && fix !== null
      ? getGuidance(fix, speedMs, target)
      : null,
);

/** The bearing to follow, in the displayed reference where the declination is known. */
export const selectBearing = createLatestSelector(
  [selectTarget, selectGuidance, selectDisplayNorth],
  (target, guidance, north) => {
    if (target?.kind === 'bearing') {
      return convertDirection(
        { angleDeg: target.bearingDeg, reference: target.reference },
        north,
      );
    }
    return guidance?.status === 'enRoute'
      ? convertFromTrue(guidance.bearingDeg, north)
      : null;
  },
);

/** The way to the waypoint is known only from a position that the user may have left. */
export const selectIsGuidanceStale = (state: RootState) =>
  state.target?.kind === 'waypoint' && selectIsFixStale(state);

/** null for stale guidance, and for a true bearing on a magnetic dial before the first fix gives the declination. */
export const selectDrawnBearingDeg = (state: RootState) => {
  if (selectIsGuidanceStale(state)) return null;

  const bearing = selectBearing(state);
  return bearing?.reference === selectDisplayNorth(state).reference
    ? bearing.angleDeg
    : null;
};
