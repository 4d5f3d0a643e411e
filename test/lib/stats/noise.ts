import { getDestination } from '~/lib/geo/geodesic';
import type { Fix } from '~/lib/geo/types';

/** 68% of a circular normal distribution lies within this many standard deviations. */
const ACCURACY_PER_SIGMA = 1.51;

export interface PositionNoise {
  /** The standard deviation on each axis. */
  sigmaM: number;
  /** The correlation time. 0: independent at each fix. */
  correlationS: number;
}

/** Park–Miller and Box–Muller, so that a seed always gives the same track. */
export function createNormalGenerator(seed: number): () => number {
  let state = seed * 7919;
  const getUniform = () =>
    (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;

  return () =>
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
}

/** Adds first-order Gauss–Markov noise to each position, and reports the accuracy that matches it. `seed` is positive. */
export function addPositionNoise(
  fixes: Fix[],
  { sigmaM, correlationS }: PositionNoise,
  seed: number,
): Fix[] {
  const getNormal = createNormalGenerator(seed);
  let eastM = 0;
  let northM = 0;
  let previousTimeMs = -Infinity;

  return fixes.map(fix => {
    const correlation = Math.exp(
      (previousTimeMs - fix.time) / 1000 / correlationS,
    );
    const stepSigmaM = sigmaM * Math.sqrt(1 - correlation ** 2);
    eastM = correlation * eastM + stepSigmaM * getNormal();
    northM = correlation * northM + stepSigmaM * getNormal();
    previousTimeMs = fix.time;

    return {
      ...fix,
      ...getDestination(getDestination(fix, 90, eastM), 0, northM),
      accuracyM: ACCURACY_PER_SIGMA * sigmaM,
    };
  });
}
