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
  /** As the fix's age and the user's speed leave it. */
  accuracyM: z.number().nullable(),
  altM: z.number().nullable(),
  headingDeg: z.number().nullable(),
  northReference: z.enum(NORTH_REFERENCES).nullable(),
  // Records from earlier releases lack these two.
  headingAccuracyDeg: z.number().nullable().default(null),
  /** The camera's angle above the horizon. */
  elevationDeg: z.number().nullable().default(null),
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

export type ProjectNumber = Pick<
  CaptureSnapshot,
  'projectName' | 'projectNumber'
>;

export interface ImageSize {
  width: number;
  height: number;
}

/** `projectName` and `projectNumber` are the present ones, which a move changes. */
export interface Photo extends CaptureRecord, ImageSize {
  id: string;
  fileName: string;
  /** The project on the image and in its maker note. */
  stampedProjectName: string | null;
  stampedProjectNumber: number | null;
  /** In pixels. null for a row from an earlier release, or one that recovery rebuilt. */
  stampHeight: number | null;
  /** Empty without a note. */
  note: string;
}
