import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix, Position } from '~/lib/geo/types';

import { updateHypotheses, type Hypothesis } from './hypotheses';
import type { Match } from './legTree';

/** Fixes within this distance of the last step add no evidence, so that noise cannot accumulate during a rest. */
const STEP_M = 15;

/** The error of a track's own line, and the least that is assumed of a fix. */
const MIN_TOLERANCE_M = 10;

/** After this long without a usable fix, the user's pace predicts the advance better than the displacement does. */
const MIN_GAP_S = 30;
/** Pace is extrapolated for no longer, because a longer gap includes rests. */
const MAX_PACED_GAP_S = 3600;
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
  let lastUsableTime = start?.time ?? 0;
  /** The total of the gaps since the last fix on the track. A detour with fixes is no gap. */
  let gapS = 0;
  let isAfterDetour = false;
  const paceMeter = createPaceMeter();

  /** Returns the distance along the track. Only a usable fix on the track changes the hypotheses. */
  return function locateFix(
    fix: Fix,
    matches: Match[],
    { isUsable, isOffTrack }: { isUsable: boolean; isOffTrack: boolean },
  ): number {
    const displacementM = lastStep
      ? getApproximateDistanceM(lastStep.position, fix)
      : 0;
    const intervalS = (fix.time - lastUsableTime) / 1000;
    const totalGapS = gapS + (intervalS > MIN_GAP_S ? intervalS : 0);
    const pacedAdvanceM =
      displacementM > MIN_PACED_DISPLACEMENT_M
        ? paceMeter.getPaceMs() * Math.min(totalGapS, MAX_PACED_GAP_S)
        : 0;
    const nearestOffsetM = Math.min(...matches.map(({ offsetM }) => offsetM));

    const updated = updateHypotheses(hypotheses, {
      matches,
      toleranceM: Math.max(MIN_TOLERANCE_M, fix.accuracyM, nearestOffsetM),
      expectedAdvanceM: Math.max(displacementM, pacedAdvanceM),
      canBeOutlier: totalGapS === 0 && !isAfterDetour,
    });

    const distanceM = updated[0]?.distanceM ?? 0;
    if (!isUsable) return distanceM;

    lastUsableTime = fix.time;
    gapS = isOffTrack ? totalGapS : 0;
    isAfterDetour = isOffTrack;
    if (isOffTrack) return distanceM;

    if (!lastStep || displacementM >= Math.max(STEP_M, 2 * fix.accuracyM)) {
      hypotheses = updated;
      lastStep = { distanceM, position: fix, time: fix.time };
      paceMeter.addStep(lastStep);
    }
    return distanceM;
  };
}
