import { convertDirection, convertFromTrue } from '~/lib/geo/north';
import { getWaypointGuidance } from '~/lib/waypoints/guidance';

import { createLatestSelector } from './createLatestSelector';
import type { RootState } from './index';
import { selectDisplayNorth, selectPositionReading } from './selectors';
import { selectFollowedTrack, selectTrackProgress } from './trackProgress';

/** The dial steers only while the status is 'steering'. */
export type TargetStatus =
  | 'none'
  | 'steering'
  | 'waitingForFix'
  | 'weakFix'
  | 'arrived'
  | 'loadingTrack'
  | 'trackFailed'
  | 'trackFinished';

export const selectTarget = (state: RootState) => state.target;

/** The way to a waypoint target from the user's position. */
export const selectGuidance = createLatestSelector(
  [selectTarget, selectPositionReading],
  (target, reading) =>
    target?.kind === 'waypoint' && reading !== null
      ? getWaypointGuidance(reading, target)
      : null,
);

function selectDestinationBearingDeg(state: RootState): number | null {
  const guidance = selectGuidance(state);
  if (guidance && 'bearingDeg' in guidance) return guidance.bearingDeg;

  const progress = selectTrackProgress(state);
  return progress && !progress.isFinished ? progress.bearingDeg : null;
}

/** The last known bearing to follow, in the displayed reference where the declination is known. */
export const selectBearing = createLatestSelector(
  [selectTarget, selectDestinationBearingDeg, selectDisplayNorth],
  (target, destinationBearingDeg, north) => {
    if (target?.kind === 'bearing') {
      return convertDirection(
        { angleDeg: target.bearingDeg, reference: target.reference },
        north,
      );
    }
    return destinationBearingDeg === null
      ? null
      : convertFromTrue(destinationBearingDeg, north);
  },
);

function selectBearingStatus(state: RootState): TargetStatus {
  // A true bearing cannot be drawn on a magnetic dial until a fix has given the declination.
  return selectBearing(state)?.reference === selectDisplayNorth(state).reference
    ? 'steering'
    : 'waitingForFix';
}

function selectWaypointStatus(state: RootState): TargetStatus {
  const reading = selectPositionReading(state);
  const guidance = selectGuidance(state);
  if (reading === null || guidance === null) return 'waitingForFix';
  if (reading.isStale || guidance.status === 'uncertain') return 'weakFix';
  return guidance.status === 'arrived' ? 'arrived' : 'steering';
}

function selectTrackStatus(state: RootState): TargetStatus {
  const loadStatus = selectFollowedTrack(state)?.status;
  if (loadStatus === 'failed') return 'trackFailed';
  if (loadStatus !== 'ready') return 'loadingTrack';

  const reading = selectPositionReading(state);
  const progress = selectTrackProgress(state);
  if (reading === null || progress === null) return 'waitingForFix';
  if (progress.isFinished) return 'trackFinished';

  // The point ahead lies inside the error circle of a coarse fix. The way back to a distant track does not.
  const isTooCoarse = reading.isCoarse && !progress.isOffTrack;
  return reading.isStale || isTooCoarse ? 'weakFix' : 'steering';
}

export function selectTargetStatus(state: RootState): TargetStatus {
  switch (state.target?.kind) {
    case undefined:
      return 'none';
    case 'bearing':
      return selectBearingStatus(state);
    case 'waypoint':
      return selectWaypointStatus(state);
    case 'track':
      return selectTrackStatus(state);
  }
}

/** The bearing to steer by, in the displayed reference. */
export const selectDrawnBearingDeg = (state: RootState) =>
  selectTargetStatus(state) === 'steering'
    ? (selectBearing(state)?.angleDeg ?? null)
    : null;
