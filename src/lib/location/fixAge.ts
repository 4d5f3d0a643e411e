export const STALE_FIX_AGE_MS = 15_000;

const MIN_LIVE_INTERVAL_MS = 500;
const MAX_DELIVERY_JITTER_MS = 2000;

export interface FixTiming {
  /** The fix's own timestamp, which can come from the satellites. */
  fixTimeMs: number;
  /** The device clock when the fix arrived. */
  receivedAtMs: number;
}

/**
 * Returns when the position was measured, on the device clock.
 *
 * A timestamp in the past means either a cached fix or a device clock that runs ahead. Two fixes
 * that arrive as far apart as their timestamps are live, whatever the clock says.
 */
export function getObservationTimeMs(
  current: FixTiming,
  previous: FixTiming | null,
): number {
  if (previous !== null) {
    const fixIntervalMs = current.fixTimeMs - previous.fixTimeMs;
    const arrivalIntervalMs = current.receivedAtMs - previous.receivedAtMs;
    const isLive =
      Math.min(fixIntervalMs, arrivalIntervalMs) >= MIN_LIVE_INTERVAL_MS &&
      Math.abs(fixIntervalMs - arrivalIntervalMs) <= MAX_DELIVERY_JITTER_MS;
    if (isLive) return current.receivedAtMs;
  }
  return Math.min(current.fixTimeMs, current.receivedAtMs);
}

/** A clock that was set back makes the difference negative; the fix is then not known to be recent. */
export function getFixAgeMs(observedAtMs: number, nowMs: number): number {
  return Math.abs(nowMs - observedAtMs);
}
