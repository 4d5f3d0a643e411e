import { HOUR_MS, MINUTE_MS } from '~/util/time';

import type { PressurePoint, PressureSample } from './samples';

/** Samples further apart than this have a gap between them. */
export const MAX_SAMPLE_INTERVAL_MS = 15 * MINUTE_MS;

const MAX_ALTITUDE_DIFFERENCE_M = 10;
const LEVEL_TRAVEL_TOLERANCE_M = 5;

// A satellite altitude below the sea is noise, so the range extends further down than up.
const MIN_SEA_LEVEL_ALTITUDE_M = -25;
const MAX_SEA_LEVEL_ALTITUDE_M = 12;

// As fractions of the pressure. Together they allow 0.85% in 3 h, whereas a climb of 100 m gives 1.2%.
const MAX_WEATHER_STEP = 0.001;
const MAX_WEATHER_CHANGE_PER_HOUR = 0.0025;

/** A faster change means a climb that the satellite altitude did not follow, such as a lift. */
export function isWeatherRate(earlier: PressurePoint, later: PressurePoint) {
  const hourCount = Math.min((later.timeMs - earlier.timeMs) / HOUR_MS, 3);
  const change = Math.abs(later.pressureHpa / earlier.pressureHpa - 1);
  return change <= MAX_WEATHER_STEP + MAX_WEATHER_CHANGE_PER_HOUR * hourCount;
}

/**
 * Returns the last sample and the earlier ones that were taken at its height, oldest first.
 *
 * 8 m change the pressure by 1 hPa, which is less than the error of a satellite altitude. Equal altitudes therefore
 * count only with further evidence: the same spot, sea level, or an unbroken series of level samples in between.
 */
export function selectSameHeightSamples(
  samples: readonly PressureSample[],
): PressureSample[] {
  const last = samples.at(-1);
  if (!last?.site) return last ? [last] : [];

  const selected = [last];
  let next = last;
  let isLevelTravel = true;

  for (const sample of samples.slice(0, -1).reverse()) {
    const { site } = sample;
    if (!site) continue;

    const differenceM = Math.abs(site.altM - last.site.altM);
    isLevelTravel &&=
      differenceM <= LEVEL_TRAVEL_TOLERANCE_M &&
      next.timeMs - sample.timeMs <= MAX_SAMPLE_INTERVAL_MS;
    const isAtSeaLevel = [site, last.site].every(
      ({ altM }) =>
        altM >= MIN_SEA_LEVEL_ALTITUDE_M && altM <= MAX_SEA_LEVEL_ALTITUDE_M,
    );
    const isAtSameSpot =
      site.spotId === last.site.spotId &&
      differenceM <= MAX_ALTITUDE_DIFFERENCE_M;
    if (!isAtSameSpot && !isAtSeaLevel && !isLevelTravel) continue;

    if (!isWeatherRate(sample, next)) break;
    selected.unshift(sample);
    next = sample;
  }
  return selected;
}
