import type { Position } from '~/lib/geo/types';
import type { PositionReading } from '~/lib/location/reading';
import { HOUR_MS, MINUTE_MS } from '~/util/time';

/** The history holds at most one sample for each slot of this length. */
const SLOT_DURATION_MS = 5 * MINUTE_MS;
export const HISTORY_DURATION_MS = 12 * HOUR_MS;
/** A coarser fix usually comes from Wi-Fi, whose altitude does not follow the phone. */
const MAX_SITE_ACCURACY_M = 20;

export interface PressurePoint {
  timeMs: number;
  pressureHpa: number;
}

/** One reading of the barometer, not reduced to sea level. */
export interface PressureSample extends PressurePoint {
  /** Where it was taken, or null without a current satellite fix. */
  site: (Position & { altM: number }) | null;
}

export function getSlotIndex(timeMs: number): number {
  return Math.floor(timeMs / SLOT_DURATION_MS);
}

export function getSite(
  reading: PositionReading | null,
): PressureSample['site'] {
  if (reading === null || reading.isStale) return null;

  const { lat, lon, altM, accuracyM } = reading;
  return altM !== null && accuracyM <= MAX_SITE_ACCURACY_M
    ? { lat, lon, altM }
    : null;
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
