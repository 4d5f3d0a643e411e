import { convertFromMagnetic, type DisplayNorth } from '~/lib/geo/north';
import type { Fix } from '~/lib/geo/types';
import type { HeadingEstimate } from '~/lib/heading/types';
import type { Settings, StampField } from '~/lib/settings/schema';
import { MINUTE_MS, type ZonedTime } from '~/util/time';

import type { CaptureSnapshot } from './types';

const MAX_FIX_AGE_MS = MINUTE_MS;
const MAX_CAMERA_ELEVATION_DEG = 60;

export interface LiveState {
  time: ZonedTime;
  /** Its `time` must be on the device clock, which can differ from the satellites'. */
  fix: Fix | null;
  heading: Pick<
    HeadingEstimate,
    'cameraAzimuthDeg' | 'cameraElevationDeg'
  > | null;
  north: DisplayNorth;
  /** A name that is cached for the fix's surroundings. */
  placeName: string | null;
}

/** A fix from the future is refused too: after the clock was set back, its age is unknown. */
export function getStampableFix(fix: Fix | null, timeMs: number): Fix | null {
  return fix && Math.abs(timeMs - fix.time) <= MAX_FIX_AGE_MS ? fix : null;
}

function getCameraDirection({ heading, north }: LiveState) {
  return heading &&
    Math.abs(heading.cameraElevationDeg) <= MAX_CAMERA_ELEVATION_DEG
    ? convertFromMagnetic(heading.cameraAzimuthDeg, north)
    : null;
}

/** Drops what is stale or switched off, so that the stamp, the row and the EXIF tags cannot disagree. */
export function createCaptureSnapshot(
  state: LiveState,
  { stampFields, projectName }: Pick<Settings, 'stampFields' | 'projectName'>,
): CaptureSnapshot {
  const selectField = <Value>(field: StampField, value: Value) =>
    stampFields.includes(field) ? value : null;

  const fix = getStampableFix(state.fix, state.time.timeMs);
  const position = selectField('coordinates', fix);
  const direction = selectField('heading', getCameraDirection(state));

  return {
    takenAt: new Date(state.time.timeMs).toISOString(),
    utcOffsetMinutes: state.time.utcOffsetMinutes,
    isLocalTimeStamped: stampFields.includes('localTime'),
    isGmtStamped: stampFields.includes('gmt'),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    accuracyM: position?.accuracyM ?? null,
    altM: selectField('altitude', fix?.altM ?? null),
    headingDeg: direction?.angleDeg ?? null,
    northReference: direction?.reference ?? null,
    placeName: selectField('placeName', fix && state.placeName),
    projectName: selectField('project', projectName),
    projectNumber: null,
  };
}
