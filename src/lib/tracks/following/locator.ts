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
/** Pace is measured over at least this long, so that noise hardly adds to it. */
const PACE_WINDOW_S = 60;
const PACE_SMOOTHING = 0.3;
/** A faster advance than this multiple of the straight-line speed was a change of pass. */
const MAX_WINDING_FACTOR = 3;

/** A place on the track at a time. */
interface Placement {
  distanceM: number;
  position: Position;
  time: number;
}

function createPaceMeter() {
  let paceMs = DEFAULT_PACE_MS;
  let windowStart: Placement | null = null;

  return {
    getPaceMs: () => paceMs,

    addStep(step: Placement) {
      windowStart ??= step;
      const elapsedS = (step.time - windowStart.time) / 1000;
      if (elapsedS < PACE_WINDOW_S) return;

      // A longer window holds a rest or a gap.
      if (elapsedS < 2 * PACE_WINDOW_S) {
        const advanceM = Math.min(
          Math.abs(step.distanceM - windowStart.distanceM),
          MAX_WINDING_FACTOR *
            getApproximateDistanceM(windowStart.position, step.position),
        );
        paceMs += (advanceM / elapsedS - paceMs) * PACE_SMOOTHING;
      }
      windowStart = step;
    },
  };
}

/** Decides on which pass of the track the user is, from the fixes so far. */
export function createLocator(start: Placement | null) {
  let hypotheses: Hypothesis[] = start
    ? [{ distanceM: start.distanceM, cost: 0 }]
    : [];
  let lastStep = start;
  let lastReliableTime = start?.time ?? 0;
  const paceMeter = createPaceMeter();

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
        ? paceMeter.getPaceMs() * Math.min(gapS, MAX_PACED_GAP_S)
        : 0;
    const nearestOffsetM = Math.min(...matches.map(({ offsetM }) => offsetM));

    const updated = updateHypotheses(hypotheses, {
      matches,
      toleranceM: Math.max(MIN_TOLERANCE_M, fix.accuracyM, nearestOffsetM),
      expectedAdvanceM: Math.max(displacementM, pacedAdvanceM),
      canBeOutlier: !isGap,
    });

    const distanceM = updated[0]?.distanceM ?? 0;
    if (!isReliable) return distanceM;

    lastReliableTime = fix.time;
    if (!lastStep || displacementM >= Math.max(STEP_M, 2 * fix.accuracyM)) {
      hypotheses = updated;
      lastStep = { distanceM, position: fix, time: fix.time };
      paceMeter.addStep(lastStep);
    }
    return distanceM;
  };
}
