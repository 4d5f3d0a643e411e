import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';

/** Pace is extrapolated for no longer, because a longer gap includes rests. */
const MAX_PACED_GAP_S = 3600;
/** A smaller displacement across a gap is a rest. */
const MIN_PACED_DISPLACEMENT_M = 30;
/** With fixes, a step that takes longer than this includes a rest. */
const MAX_STEP_DURATION_S = 60;

const ADVANCE_TOLERANCE_M = 10;
const RELATIVE_ADVANCE_TOLERANCE = 0.5;

const DEFAULT_PACE_MS = 1.2;
/** Pace is measured over at least this long, so that noise hardly adds to it. */
const PACE_WINDOW_S = 60;
const PACE_SMOOTHING = 0.3;
/** A faster advance than this multiple of the straight-line speed was a change of pass. */
const MAX_WINDING_FACTOR = 3;

/** A point of the track at a time. */
export interface Placement {
  distanceM: number;
  position: Position;
  time: number;
}

export function createPaceMeter() {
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

/** How far along the track the user has probably moved in one step. */
export interface ExpectedAdvance {
  minM: number;
  maxM: number;
  /** The typical error beyond that range. */
  toleranceM: number;
}

interface Step {
  displacementM: number;
  elapsedS: number;
  /** The part of `elapsedS` without usable fixes. */
  gapS: number;
  paceMs: number;
}

export function predictAdvance({
  displacementM,
  elapsedS,
  gapS,
  paceMs,
}: Step): ExpectedAdvance {
  const movingAdvanceM = Math.max(
    displacementM,
    paceMs * Math.min(gapS, MAX_PACED_GAP_S),
  );
  const minM =
    displacementM > MIN_PACED_DISPLACEMENT_M ? movingAdvanceM : displacementM;

  return {
    minM,
    // Around a bend the advance exceeds the displacement.
    maxM: Math.max(minM, paceMs * Math.min(elapsedS, MAX_STEP_DURATION_S)),
    toleranceM:
      ADVANCE_TOLERANCE_M + RELATIVE_ADVANCE_TOLERANCE * movingAdvanceM,
  };
}
