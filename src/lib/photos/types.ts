import { z } from 'zod';

import { NORTH_REFERENCES } from '~/lib/geo/types';

const captureSnapshotSchema = z.object({
  /** ISO 8601 in UTC. The gallery always needs it; the two flags say whether it may leave the app. */
  takenAt: z.iso.datetime(),
  utcOffsetMinutes: z.number(),
  isLocalTimeStamped: z.boolean(),
  isGmtStamped: z.boolean(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  altM: z.number().nullable(),
  headingDeg: z.number().nullable(),
  northReference: z.enum(NORTH_REFERENCES).nullable(),
  placeName: z.string().nullable(),
  projectName: z.string().nullable(),
  /** Assigned when the photo is saved. */
  projectNumber: z.number().nullable(),
});

export const captureRecordSchema = captureSnapshotSchema.extend({
  /** The total factor: device zoom and centre crop. */
  zoom: z.number(),
  nightMode: z.boolean(),
});

/** The state at the shutter press. A value that was missing or switched off is null. */
export type CaptureSnapshot = z.infer<typeof captureSnapshotSchema>;

/** The snapshot and the camera's settings. */
export type CaptureRecord = z.infer<typeof captureRecordSchema>;

export interface ImageSize {
  width: number;
  height: number;
}

export interface Photo extends CaptureRecord, ImageSize {
  id: string;
  fileName: string;
  /** Empty without a note. */
  note: string;
}
