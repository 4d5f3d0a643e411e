export const MAX_GPX_SIZE_MB = 20;
export const MAX_GPX_WAYPOINT_COUNT = 10_000;

/** Why a whole import added nothing. */
export type GpxFailure =
  | { cause: 'fileTooLarge'; maxSizeMb: number }
  | { cause: 'tooManyWaypoints'; maxCount: number }
  /** `lineNumber` is known for a fault inside a waypoint. */
  | { cause: 'malformed'; lineNumber: number | null }
  /** `notUtf8` covers text in another encoding and binary files. */
  | { cause: 'unreadable' | 'empty' | 'notUtf8' | 'notGpx' | 'truncated' }
  | { cause: 'saveFailed'; error: unknown };

export class GpxError extends Error {
  constructor(readonly failure: GpxFailure) {
    super(`GPX import failed: ${JSON.stringify(failure)}`);
    this.name = 'GpxError';
  }
}

export interface SkippedWaypoint {
  /** Counts the file's waypoints from 1. */
  ordinal: number;
  name: string | null;
  reason: 'duplicate' | 'invalidCoordinates';
}

/** A file without waypoints has an `addedCount` of 0 and nothing in `skipped`. */
export interface GpxImportReport {
  addedCount: number;
  skipped: SkippedWaypoint[];
  skippedTrackCount: number;
  skippedRouteCount: number;
}

export type GpxImportResult =
  | ({ status: 'imported' } & GpxImportReport)
  | ({ status: 'failed' } & GpxFailure)
  | { status: 'cancelled' };
