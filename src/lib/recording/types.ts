import type { TrackPoint } from '~/lib/tracks/types';

/** The id of a track target that is the present recording. */
export const RECORDING_TRACK_ID = 'recording';

export interface RecordedPoint extends TrackPoint {
  time: number;
  isSegmentStart: boolean;
}

export interface RecordingTotals {
  startedAtMs: number;
  distanceM: number;
  /** The time that was counted, without gaps and interruptions. */
  durationS: number;
}
