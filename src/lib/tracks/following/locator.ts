import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';

import { createPaceMeter, predictAdvance, type Placement } from './advance';
import { updateHypotheses, type Hypothesis } from './hypotheses';
import type { Match } from './legTree';

/** Fixes within this distance of the last step add no evidence, so that noise cannot accumulate during a rest. */
const STEP_M = 15;

/** The error of a track's own line, and the least that is assumed of a fix. */
const MIN_TOLERANCE_M = 7;

/** After this long without a usable fix, the user's pace predicts the advance better than the displacement does. */
const MIN_GAP_S = 30;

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
    const nearestOffsetM = Math.min(...matches.map(({ offsetM }) => offsetM));

    const updated = updateHypotheses(hypotheses, {
      matches,
      toleranceM: Math.max(MIN_TOLERANCE_M, fix.accuracyM, nearestOffsetM),
      advance: predictAdvance({
        displacementM,
        elapsedS: (fix.time - (lastStep ?? fix).time) / 1000,
        gapS: totalGapS,
        paceMs: paceMeter.getPaceMs(),
      }),
      canBeOutlier: totalGapS === 0 && !isAfterDetour,
    });

    const distanceM = updated[0]?.distanceM ?? 0;
    if (!isUsable) return distanceM;

    lastUsableTime = fix.time;
    gapS = isOffTrack ? totalGapS : 0;
    isAfterDetour = isOffTrack;
    if (isOffTrack) return distanceM;

    // A gap is evidence even without displacement, because the user may have been to a turning point and back.
    const hasMoved = displacementM >= Math.max(STEP_M, fix.accuracyM);
    if (!lastStep || hasMoved || totalGapS > 0) {
      hypotheses = updated;
      lastStep = { distanceM, position: fix, time: fix.time };
      paceMeter.addStep(lastStep);
    }
    return distanceM;
  };
}
