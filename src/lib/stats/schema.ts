import { z } from 'zod';

import type { SessionStats } from './stats';

/** Parses stored statistics. Every missing or invalid value takes its default. */
export function createStatsSchema(nowMs: number) {
  const total = z.number().nonnegative().catch(0);
  const optionalTotal = z.number().nonnegative().optional().catch(undefined);
  const altitude = z.number().nullable().catch(null);

  return z
    .object({
      startedAt: z.iso.datetime().catch(new Date(nowMs).toISOString()),
      maxSpeedMs: total,
      totalDistanceM: optionalTotal,
      countedSeconds: optionalTotal,
      distanceM: total,
      movingSeconds: total,
      minAltM: altitude,
      maxAltM: altitude,
    })
    .transform((stats): SessionStats => ({
      ...stats,
      // Stored format 1 has only the totals while moving.
      totalDistanceM: stats.totalDistanceM ?? stats.distanceM,
      countedSeconds: stats.countedSeconds ?? stats.movingSeconds,
    }));
}
