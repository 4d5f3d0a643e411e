import { runTaskSync } from '~/lib/async/task';
import {
  getApproximateDistanceM,
  getDistanceAndBearing,
} from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';

import { interpolateProfile, interpolateVertex } from '../path';
import type { TrackPoint } from '../types';
import { estimateWalkingTimeS } from '../walkingTime';
import { createFinishZone } from './finishZone';
import { buildFollowedPath, type FollowedPath } from './followedPath';
import { findMatches, findNearestMatch, type Match } from './legTree';
import { createLocator } from './locator';
import { findPointAhead } from './lookAhead';

const OFF_TRACK_M = 40;
const OFF_TRACK_ACCURACY_FACTOR = 2;
/** The user is back on the track within this fraction of the threshold, so that the alert does not repeat. */
const RETURN_FRACTION = 0.75;

/** A pass is a candidate if it is at most this much farther than the nearest. */
const MATCH_MARGIN_M = 40;

/** A coarser fix is placed on the track, but changes no stored progress. */
const MAX_USABLE_ACCURACY_M = 100;

// Each of these is reduced to a quarter of the length of a short track.
/** A track whose ends are closer than this is a loop. */
const LOOP_CLOSURE_M = 50;
/** The user has left the start once they have been this far along the track from both ends. */
const DEPARTURE_M = 150;

export interface TrackProgress {
  lengthM: number;
  doneDistanceM: number;
  remainingDistanceM: number;
  /** Null for a track without heights. */
  remainingAscentM: number | null;
  /** At walking pace, with the climb. */
  remainingTimeS: number;
  /** True. To a point a little ahead, or back to the track when `isOffTrack`. */
  bearingDeg: number;
  offTrackDistanceM: number;
  isOffTrack: boolean;
  isFinished: boolean;
}

/** What a new follower of the same path needs to continue. */
export interface Checkpoint {
  distanceM: number;
  time: number;
  hasLeftStart: boolean;
  hasFinished: boolean;
}

export function getOffTrackThresholdM(accuracyM: number): number {
  return Math.max(OFF_TRACK_M, OFF_TRACK_ACCURACY_FACTOR * accuracyM);
}

function getRemainingClimb(
  { profile, lengthM }: FollowedPath,
  distanceM: number,
) {
  if (profile.length === 0) return null;

  const done = interpolateProfile(profile, distanceM);
  const total = interpolateProfile(profile, lengthM);
  return {
    ascentM: total.ascentM - done.ascentM,
    descentM: total.descentM - done.descentM,
  };
}

export function createPathFollower(
  path: FollowedPath,
  savedCheckpoint: Checkpoint | null = null,
) {
  const { vertices, tree, lengthM } = path;
  const start = interpolateVertex(vertices, 0);
  const end = interpolateVertex(vertices, lengthM);
  const closureM = Math.min(LOOP_CLOSURE_M, lengthM / 4);
  const departureM = Math.min(DEPARTURE_M, lengthM / 4);
  const isLoop = getApproximateDistanceM(start, end) < closureM;

  const isInFinishZone = createFinishZone(path);
  const locateFix = createLocator(
    savedCheckpoint && {
      ...savedCheckpoint,
      position: interpolateVertex(vertices, savedCheckpoint.distanceM),
    },
  );
  let checkpoint = savedCheckpoint;
  let isOffTrack = false;

  /** Until the user has left the start of a loop, its end is its start. */
  function excludeLoopEnd(matches: Match[], nearest: Match, fix: Fix): Match[] {
    if (!isLoop || checkpoint?.hasLeftStart) return matches;

    // A user on the last leg is approaching the start, even if a later pass crosses it.
    const endZoneStartM = lengthM - closureM;
    const limitM =
      nearest.distanceM < endZoneStartM ? endZoneStartM : departureM;
    const others = matches.filter(each => each.distanceM < limitM);
    return others.length > 0
      ? others
      : [{ distanceM: 0, offsetM: getApproximateDistanceM(fix, start) }];
  }

  function getProgress(
    fix: Fix,
    distanceM: number,
    offTrackDistanceM: number,
    isFinished: boolean,
  ): TrackProgress {
    const doneDistanceM = isFinished ? lengthM : distanceM;
    const aim =
      isOffTrack || isFinished
        ? interpolateVertex(vertices, doneDistanceM)
        : findPointAhead(path, distanceM, fix);
    const climb = getRemainingClimb(path, doneDistanceM);
    // Beside the end, nothing is left along the track, but the end is not reached.
    const remainingDistanceM = isFinished
      ? 0
      : Math.max(lengthM - distanceM, Math.min(offTrackDistanceM, OFF_TRACK_M));

    return {
      lengthM,
      doneDistanceM,
      remainingDistanceM,
      remainingAscentM: climb?.ascentM ?? null,
      remainingTimeS: estimateWalkingTimeS(remainingDistanceM, climb),
      bearingDeg: getDistanceAndBearing(fix, aim).bearingDeg,
      offTrackDistanceM,
      isOffTrack: isOffTrack && !isFinished,
      isFinished,
    };
  }

  return {
    /** Null until a usable fix has been on the track. */
    getCheckpoint: () => checkpoint,

    addFix(fix: Fix): TrackProgress {
      const matches = findMatches(vertices, tree, fix, MATCH_MARGIN_M);
      const nearest = findNearestMatch(vertices, matches, fix);
      const offTrackDistanceM = nearest.offsetM;
      const thresholdM = getOffTrackThresholdM(fix.accuracyM);
      isOffTrack =
        offTrackDistanceM > thresholdM * (isOffTrack ? RETURN_FRACTION : 1);

      const isUsable = fix.accuracyM <= MAX_USABLE_ACCURACY_M;
      const distanceM = locateFix(fix, excludeLoopEnd(matches, nearest, fix), {
        isUsable,
        isOffTrack,
      });
      const isAtEnd = isInFinishZone(fix, distanceM);

      if (isUsable && !isOffTrack) {
        const hasLeftStart =
          checkpoint?.hasLeftStart === true ||
          Math.min(distanceM, lengthM - distanceM) >= departureM;
        // A user who begins at the end can still go to the start and walk the track.
        const hasFinished =
          checkpoint?.hasFinished === true || (hasLeftStart && isAtEnd);
        checkpoint = { distanceM, time: fix.time, hasLeftStart, hasFinished };
      }

      const isFinished = isAtEnd || checkpoint?.hasFinished === true;
      return getProgress(fix, distanceM, offTrackDistanceM, isFinished);
    },
  };
}

/** Prepares the path in one call. The app prepares it in time slices, with `buildFollowedPath`. */
export function createTrackFollower(points: readonly TrackPoint[]) {
  return createPathFollower(runTaskSync(buildFollowedPath(points)));
}
