import { z } from 'zod';

import { NORTH_REFERENCES } from '~/lib/geo/types';

/** What the dial guides to: a fixed bearing, or a waypoint whose bearing follows the fix. */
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
    setAt: z.iso.datetime(),
  }),
]);

export type Target = z.infer<typeof targetSchema>;
export type WaypointTarget = Extract<Target, { kind: 'waypoint' }>;
