import { z } from 'zod';

import { NewerFormatError } from '~/lib/database/migrate';
import { settingsSchema, type Settings } from '~/lib/settings/schema';
import { targetSchema, type Target } from '~/lib/settings/target';
import type { SessionStats } from '~/lib/stats/stats';

export const STORED_FORMAT_VERSION = 1;

export interface StoredState {
  settings: Settings;
  target: Target | null;
  stats: SessionStats;
}

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text));
  } catch {
    return null;
  }
}

function parseJsonObject(text: unknown): Record<string, unknown> {
  return z.record(z.string(), z.unknown()).catch({}).parse(parseJson(text));
}

function createStatsSchema(nowMs: number) {
  const total = z.number().nonnegative().catch(0);
  const altitude = z.number().nullable().catch(null);

  return z.object({
    startedAt: z.iso.datetime().catch(new Date(nowMs).toISOString()),
    maxSpeedMs: total,
    distanceM: total,
    movingSeconds: total,
    minAltM: altitude,
    maxAltM: altitude,
  });
}

/**
 * Reads redux-persist's format: a JSON object whose values are the slices, each as JSON text.
 * Every missing or invalid value takes its default, and the others are kept.
 */
export function parseStoredState(
  text: string | null,
  nowMs: number,
): StoredState {
  const slices = parseJsonObject(text);

  const { version } = parseJsonObject(slices._persist);
  if (typeof version === 'number' && version > STORED_FORMAT_VERSION) {
    throw new NewerFormatError('stored state', version, STORED_FORMAT_VERSION);
  }

  return {
    settings: settingsSchema.parse(parseJsonObject(slices.settings)),
    target: targetSchema.nullable().catch(null).parse(parseJson(slices.target)),
    stats: createStatsSchema(nowMs).parse(parseJsonObject(slices.trip)),
  };
}
