/** What one imported file may hold. */
export const GPX_LIMITS = {
  sizeMb: 100,
  /** Includes the named points of routes. */
  waypointCount: 50_000,
  /** Includes routes. */
  trackCount: 2000,
  /** Of all tracks and routes together. */
  trackPointCount: 500_000,
  elementDepth: 32,
  /** In characters, of one tag, text or comment. */
  valueLength: 1_000_000,
} as const;

export type GpxLimitName = keyof typeof GPX_LIMITS;

export const BYTES_PER_MB = 1024 * 1024;
