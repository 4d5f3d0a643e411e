import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix, Position } from '~/lib/geo/types';

import { updateHypotheses, type Hypothesis } from './hypotheses';
import type { Match } from './legTree';

/** Fixes within this distance of the last step add no evidence, so that noise cannot accumulate during a rest. */
const STEP_M = 15;

/** The error of a track's own line, and the least that is assumed of a fix. */
const MIN_TOLERANCE_M = 10;

/** After this long without a fix on the track, the user's pace predicts the advance better than the displacement does. */
const MIN_GAP_S = 30;
/** Pace is extrapolated for no longer, because a longer gap includes rests. */
const MAX_PACED_GAP_S = 20 * 60;
/** A smaller displacement across a gap is a rest. */
const MIN_PACED_DISPLACEMENT_M = 30;

const DEFAULT_PACE_MS = 1.2;
const PACE_SMOOTHING = 0.1;

/** A place on the track at a time. */
export interface Placement {
  distanceM: number;
  position: Position;
  time: number;
}

/** Decides on which pass of the track the user is, from the fixes so far. */
export function createLocator(start: Placement | null) {
  let hypotheses: Hypothesis[] = start
    ? [{ distanceM: start.distanceM, cost: 0 }]
    : [];
  let lastStep: Omit<Placement, 'distanceM'> | null = start;
  let lastReliableTime = start?.time ?? 0;
  let paceMs = DEFAULT_PACE_MS;

  /** Returns the distance along the track. A fix that is not `isReliable` has no effect on later ones. */
  return function locateFix(
    fix: Fix,
    matches: Match[],
    isReliable: boolean,
  ): number {
    const displacementM = lastStep
      ? getApproximateDistanceM(lastStep.position, fix)
      : 0;
    const gapS = (fix.time - lastReliableTime) / 1000;
    const isGap = gapS > MIN_GAP_S;
    const pacedAdvanceM =
      isGap && displacementM > MIN_PACED_DISPLACEMENT_M
        ? paceMs * Math.min(gapS, MAX_PACED_GAP_S)
        : 0;
    const nearestOffsetM = Math.min(...matches.map(({ offsetM }) => offsetM));

    const updated = updateHypotheses(hypotheses, {
      matches,
      toleranceM: Math.max(MIN_TOLERANCE_M, fix.accuracyM, nearestOffsetM),
      expectedAdvanceM: Math.max(displacementM, pacedAdvanceM),
      canBeOutlier: !isGap,
    });

    if (isReliable) {
      lastReliableTime = fix.time;
      if (!lastStep || displacementM >= Math.max(STEP_M, fix.accuracyM)) {
        const stepS = lastStep ? (fix.time - lastStep.time) / 1000 : 0;
        if (stepS > 0 && stepS < 2 * MIN_GAP_S) {
          paceMs += (displacementM / stepS - paceMs) * PACE_SMOOTHING;
        }
        hypotheses = updated;
        lastStep = { position: fix, time: fix.time };
      }
    }
    return updated[0]?.distanceM ?? 0;
  };
}
