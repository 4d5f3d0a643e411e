import type { Match } from './legTree';

// A Viterbi search over the passes of the track. Costs are negative log-likelihoods.

const MAX_HYPOTHESIS_COUNT = 6;

/** The most that a change of pass costs. It takes about 100 m of walking against the track's direction. */
const JUMP_COST = 12;

/** The cost of treating one fix as an outlier. */
const OUTLIER_COST = 7;

/** Prefers the earlier of two passes that fit equally. Walking 10 m outweighs it. */
const LATE_JOIN_COST = 0.5;

/** Makes the nearer pass win a tie, and is too small to accumulate to a jump during a rest. */
const OFFSET_TIE_COST = 0.01;

const ADVANCE_TOLERANCE_M = 10;
const RELATIVE_ADVANCE_TOLERANCE = 0.5;

/** A place on the track where the user may be. The cost is relative to the best one's. */
export interface Hypothesis {
  distanceM: number;
  cost: number;
}

export interface Observation {
  /** In track order; at least one. */
  matches: Match[];
  /** Offsets up to this are explained by the errors of the fix and of the track. */
  toleranceM: number;
  /** How far along the track the user is expected to have moved since the previous hypotheses. */
  expectedAdvanceM: number;
  canBeOutlier: boolean;
}

function getOffsetCost({ offsetM }: Match, toleranceM: number): number {
  const ratio = offsetM / toleranceM;
  return Math.max(ratio - 1, 0) ** 2 + ratio * OFFSET_TIE_COST;
}

/** Returns the hypotheses after an observation, best first. `previous` is empty when the user joins the track. */
export function updateHypotheses(
  previous: readonly Hypothesis[],
  { matches, toleranceM, expectedAdvanceM, canBeOutlier }: Observation,
): Hypothesis[] {
  const advanceToleranceM =
    ADVANCE_TOLERANCE_M + RELATIVE_ADVANCE_TOLERANCE * expectedAdvanceM;
  const firstDistanceM = matches[0]?.distanceM ?? 0;
  const spanM = (matches[matches.length - 1]?.distanceM ?? 0) - firstDistanceM;

  function getTransitionCost({ distanceM }: Match): number {
    // This also breaks the tie between jumps.
    const joinCost =
      (LATE_JOIN_COST * (distanceM - firstDistanceM)) / spanM || 0;
    if (previous.length === 0) return joinCost;

    let cost = JUMP_COST + joinCost;
    for (const hypothesis of previous) {
      const errorM = distanceM - hypothesis.distanceM - expectedAdvanceM;
      const total = hypothesis.cost + Math.abs(errorM) / advanceToleranceM;
      if (total < cost) cost = total;
    }
    return cost;
  }

  const candidates = matches.map(match => ({
    distanceM: match.distanceM,
    cost: getTransitionCost(match) + getOffsetCost(match, toleranceM),
  }));

  const [best] = previous;
  if (best && canBeOutlier) {
    candidates.push({ distanceM: best.distanceM, cost: OUTLIER_COST });
  }

  const kept = candidates
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const minCost = kept[0]?.cost ?? 0;
  return kept.map(({ distanceM, cost }) => ({
    distanceM,
    cost: cost - minCost,
  }));
}
