import {
  convertFromMagnetic,
  type Direction,
  type DisplayNorth,
} from '~/lib/geo/north';
import type { HeadingEstimate } from '~/lib/heading/types';
import type { PositionReading } from '~/lib/location/reading';
import type { Settings, StampField } from '~/lib/settings/schema';
import { MINUTE_MS, type ZonedTime } from '~/util/time';

import { findPlaceName, PLACE_RADIUS_M, type NamedArea } from './placeName';
import type { CaptureSnapshot } from './types';

const MAX_POSITION_AGE_MS = MINUTE_MS;
const MAX_CAMERA_ELEVATION_DEG = 60;
const MAX_HEADING_ACCURACY_DEG = 45;

export type CameraHeading = Pick<
  HeadingEstimate,
  'cameraAzimuthDeg' | 'cameraElevationDeg' | 'accuracyDeg'
>;

export interface LiveState {
  time: ZonedTime;
  position: PositionReading | null;
  heading: CameraHeading | null;
  north: DisplayNorth;
  /** The areas whose names are known, best first. */
  areas: readonly NamedArea[];
}

export function getStampablePosition(position: PositionReading | null) {
  return position && position.ageMs <= MAX_POSITION_AGE_MS ? position : null;
}

/** The position for which a name may be looked up and stamped. A less accurate one can be in another street. */
export function getNameablePosition(reading: PositionReading | null) {
  const position = getStampablePosition(reading);
  return position && position.accuracyM <= PLACE_RADIUS_M ? position : null;
}

/** Returns why the camera's azimuth cannot be stamped or steered by, or null if it can. */
export function getAzimuthFault(heading: CameraHeading) {
  if (Math.abs(heading.cameraElevationDeg) > MAX_CAMERA_ELEVATION_DEG) {
    return 'steep';
  }
  return heading.accuracyDeg > MAX_HEADING_ACCURACY_DEG ? 'inaccurate' : null;
}

export function getCameraDirection(
  heading: CameraHeading | null,
  north: DisplayNorth,
): Direction | null {
  return heading && getAzimuthFault(heading) === null
    ? convertFromMagnetic(heading.cameraAzimuthDeg, north)
    : null;
}

/** Drops what is stale, inaccurate or switched off, so that the stamp, the row and the EXIF tags cannot disagree. */
export function createCaptureSnapshot(
  { time, position: reading, heading, north, areas }: LiveState,
  { stampFields, projectName }: Pick<Settings, 'stampFields' | 'projectName'>,
): CaptureSnapshot {
  const selectField = <Value>(field: StampField, value: Value | undefined) =>
    stampFields.includes(field) ? (value ?? null) : null;

  const position = getStampablePosition(reading);
  const nameablePosition = getNameablePosition(reading);
  const direction = getCameraDirection(heading, north);

  return {
    takenAt: new Date(time.timeMs).toISOString(),
    utcOffsetMinutes: time.utcOffsetMinutes,
    isLocalTimeStamped: stampFields.includes('localTime'),
    isGmtStamped: stampFields.includes('gmt'),
    lat: selectField('coordinates', position?.lat),
    lon: selectField('coordinates', position?.lon),
    accuracyM: selectField('coordinates', position?.accuracyM),
    altM: selectField('altitude', position?.altM),
    headingDeg: selectField('heading', direction?.angleDeg),
    northReference: selectField('heading', direction?.reference),
    headingAccuracyDeg: selectField(
      'heading',
      direction && heading?.accuracyDeg,
    ),
    elevationDeg: selectField('elevation', heading?.cameraElevationDeg),
    placeName: selectField(
      'placeName',
      nameablePosition && findPlaceName(areas, nameablePosition),
    ),
    projectName: selectField('project', projectName),
    projectNumber: null,
  };
}
