import type { ExpectedAdvance } from './advance';
import type { Match } from './legTree';

// A Viterbi search over the passes of the track. Costs are negative log-likelihoods.

const MAX_HYPOTHESIS_COUNT = 6;

/** The most that a change of pass costs. It takes about 100 m of walking against the track's direction. */
const JUMP_COST = 12;

/** The cost of treating one fix as an outlier. */
const OUTLIER_COST = 7;

/** When the user joins, each pass costs this much more than the one before. Walking 15 m outweighs it. */
const LATER_PASS_COST = 1.5;

/** Most users join at the start, so a pass beyond this distance costs more again. */
const START_ZONE_M = 50;
const LATE_JOIN_COST = 4;
/** A user who is this far before the start is approaching it, even beside a later pass. */
const APPROACH_M = 30;

/** Added at each step to all but the best hypothesis, so that noise cannot make an equally good pass win. */
const RIVAL_COST = 0.2;

/** A distance along the track at which the user may be. The cost is relative to the best one's. */
export interface Hypothesis {
  distanceM: number;
  cost: number;
}

interface Observation {
  /** In track order; at least one. */
  matches: Match[];
  /** Offsets up to this are explained by the errors of the fix and of the track. */
  toleranceM: number;
  /** Since the previous hypotheses. */
  advance: ExpectedAdvance;
  canBeOutlier: boolean;
}

/** The offset as a multiple of its tolerance. */
function getRelativeOffset({ distanceM, offsetM }: Match, toleranceM: number) {
  const isBeforeStart = distanceM === 0;
  return offsetM / Math.max(toleranceM, isBeforeStart ? APPROACH_M : 0);
}

function getOffsetCost(match: Match, toleranceM: number): number {
  return Math.max(getRelativeOffset(match, toleranceM) - 1, 0) ** 2;
}

/** Without earlier evidence, the offset counts within the tolerance too. */
function getJoinCost(match: Match, passIndex: number, toleranceM: number) {
  return (
    passIndex * LATER_PASS_COST +
    (match.distanceM > START_ZONE_M ? LATE_JOIN_COST : 0) +
    getRelativeOffset(match, toleranceM) ** 2
  );
}

/** Returns the hypotheses after an observation, best first. `previous` is empty when the user joins the track. */
export function updateHypotheses(
  previous: readonly Hypothesis[],
  { matches, toleranceM, advance, canBeOutlier }: Observation,
): Hypothesis[] {
  function getTransitionCost({ distanceM }: Match): number {
    let minCost = JUMP_COST;
    for (const hypothesis of previous) {
      const advanceM = distanceM - hypothesis.distanceM;
      const errorM = Math.max(
        advance.minM - advanceM,
        advanceM - advance.maxM,
        0,
      );
      const cost = hypothesis.cost + errorM / advance.toleranceM;
      if (cost < minCost) minCost = cost;
    }
    return minCost;
  }

  const candidates = matches.map((match, passIndex) => ({
    distanceM: match.distanceM,
    cost:
      getOffsetCost(match, toleranceM) +
      (previous.length > 0
        ? getTransitionCost(match)
        : getJoinCost(match, passIndex, toleranceM)),
  }));

  const [best] = previous;
  if (best && canBeOutlier) {
    candidates.push({ distanceM: best.distanceM, cost: OUTLIER_COST });
  }

  const kept = candidates
    .sort((a, b) => a.cost - b.cost || a.distanceM - b.distanceM)
    .slice(0, MAX_HYPOTHESIS_COUNT);
  const minCost = kept[0]?.cost ?? 0;
  return kept.map(({ distanceM, cost }, index) => ({
    distanceM,
    cost: index === 0 ? 0 : cost - minCost + RIVAL_COST,
  }));
}
