import { z } from 'zod';

import { NORTH_REFERENCES } from '~/lib/geo/types';

/** What the dial guides to: a fixed bearing, a waypoint whose bearing follows the fix, or a track. */
export const targetSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('bearing'),
    bearingDeg: z.number().min(0).lt(360),
    reference: z.enum(NORTH_REFERENCES),
    setAt: z.iso.datetime(),
  }),
  z.object({
    kind: z.literal('waypoint'),
    id: z.string(),
    name: z.string(),
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
    // Version 1 of the stored state lacks these three fields.
    altM: z.number().nullish(),
    accuracyM: z.number().nullish(),
    createdAt: z.string().optional(),
    setAt: z.iso.datetime(),
  }),
  z.object({
    kind: z.literal('track'),
    id: z.string(),
    name: z.string(),
    isReversed: z.boolean(),
    setAt: z.iso.datetime(),
  }),
]);

export type Target = z.infer<typeof targetSchema>;
export type WaypointTarget = Extract<Target, { kind: 'waypoint' }>;
export type TrackTarget = Extract<Target, { kind: 'track' }>;

/** A waypoint, or a point that is not saved. */
export type Destination = Omit<WaypointTarget, 'kind' | 'setAt'>;

export function createWaypointTarget(
  { id, name, lat, lon, altM, accuracyM, createdAt }: Destination,
  setAt: string,
): WaypointTarget {
  return {
    kind: 'waypoint',
    id,
    name,
    lat,
    lon,
    altM,
    accuracyM,
    createdAt,
    setAt,
  };
}
