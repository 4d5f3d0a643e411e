import { z } from 'zod';

import { NewerFormatError } from '~/lib/database/migrate';
import {
  settingsSchema,
  STAMP_FIELDS,
  type Settings,
} from '~/lib/settings/schema';
import { targetSchema, type Target } from '~/lib/settings/target';
import { createStatsSchema } from '~/lib/stats/schema';
import type { SessionStats } from '~/lib/stats/stats';

import { declinationSchema, type Declination } from './declination';

export const STORED_FORMAT_VERSION = 2;

export interface StoredState {
  settings: Settings;
  target: Target | null;
  stats: SessionStats;
  declination: Declination | null;
}

export class CorruptStateError extends Error {
  constructor(cause: unknown) {
    super('stored state is malformed', { cause });
    this.name = 'CorruptStateError';
  }
}

const objectSchema = z.record(z.string(), z.unknown()).default({});

const slicesSchema = z.looseObject({
  _persist: z.object({ version: z.number() }).optional(),
  settings: objectSchema,
  trip: objectSchema,
});

/** Reads redux-persist's format: a JSON object whose values are the slices, each as JSON text. */
function parseSlices(text: string) {
  try {
    const sliceTexts = z.record(z.string(), z.string()).parse(JSON.parse(text));
    return slicesSchema.parse(
      Object.fromEntries(
        Object.entries(sliceTexts).map(([name, sliceText]) => [
          name,
          JSON.parse(sliceText),
        ]),
      ),
    );
  } catch (error) {
    throw new CorruptStateError(error);
  }
}

/** Version 2 adds the elevation angle to the stamp, except for users who had switched the heading off. */
function migrateVersion1(settings: Settings): Settings {
  const stampFields = STAMP_FIELDS.filter(field =>
    settings.stampFields.includes(field === 'elevation' ? 'heading' : field),
  );
  return { ...settings, stampFields };
}

/** A missing or invalid value takes its default. Malformed text and a newer version throw, so that they are not overwritten. */
export function parseStoredState(
  text: string | null,
  nowMs: number,
): StoredState {
  const slices = parseSlices(text ?? '{}');

  const version = slices._persist?.version ?? 1;
  if (version > STORED_FORMAT_VERSION) {
    throw new NewerFormatError('stored state', version, STORED_FORMAT_VERSION);
  }
  const settings = settingsSchema.parse(slices.settings);

  return {
    settings: version === 1 ? migrateVersion1(settings) : settings,
    target: targetSchema.nullable().catch(null).parse(slices.target),
    stats: createStatsSchema(nowMs).parse(slices.trip),
    declination: declinationSchema
      .nullable()
      .catch(null)
      .parse(slices.declination),
  };
}
