import { getApproximateDistanceM } from '~/lib/geo/geodesic';
import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

/** The history holds at most one sample for each slot of this length. */
const SLOT_DURATION_MS = 5 * MINUTE_MS;
export const HISTORY_DURATION_MS = 12 * HOUR_MS;
/** A coarser fix usually comes from Wi-Fi, whose altitude does not follow the phone. */
const MAX_SITE_ACCURACY_M = 20;
const SPOT_RADIUS_M = 30;

export interface PressurePoint {
  timeMs: number;
  pressureHpa: number;
}

/** Where the phone has stayed since its last move. Only the latest is kept, so that the history is not a track. */
export interface Spot extends Position {
  /** The time of arrival. */
  id: number;
}

/** One reading of the barometer, not reduced to sea level. */
export interface PressureSample extends PressurePoint {
  /** null without a current satellite fix. */
  site: { altM: number; spotId: Spot['id'] } | null;
}

export function getSlotIndex(timeMs: number): number {
  return Math.floor(timeMs / SLOT_DURATION_MS);
}

/** `spot` is `lastSpot` unless `reading` shows that the phone has left it. */
export function createSample(
  point: PressurePoint,
  reading: PositionReading | null,
  lastSpot: Spot | null,
): { sample: PressureSample; spot: Spot | null } {
  if (
    reading === null ||
    reading.altM === null ||
    reading.isStale ||
    reading.accuracyM > MAX_SITE_ACCURACY_M
  ) {
    return { sample: { ...point, site: null }, spot: lastSpot };
  }

  const { lat, lon, altM } = reading;
  const spot =
    lastSpot && getApproximateDistanceM(lastSpot, reading) <= SPOT_RADIUS_M
      ? lastSpot
      : { id: point.timeMs, lat, lon };
  return { sample: { ...point, site: { altM, spotId: spot.id } }, spot };
}

/** Whether `sample` is the first of its slot, or the first there with a site. */
export function shouldAddSample(
  samples: readonly PressureSample[],
  sample: PressureSample,
): boolean {
  const last = samples.at(-1);
  if (!last || getSlotIndex(last.timeMs) !== getSlotIndex(sample.timeMs)) {
    return true;
  }
  return last.site === null && sample.site !== null;
}

/** Drops the samples that are too old, and those of the same or a later slot, which exist after the clock is set back. */
export function addSample(
  samples: readonly PressureSample[],
  sample: PressureSample,
): PressureSample[] {
  const earlierSamples = samples.filter(
    ({ timeMs }) =>
      timeMs >= sample.timeMs - HISTORY_DURATION_MS &&
      getSlotIndex(timeMs) < getSlotIndex(sample.timeMs),
  );
  return [...earlierSamples, sample];
}
