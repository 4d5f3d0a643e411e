import type { PositionReading } from '~/lib/location/reading';
import { createCaptureSnapshot, type LiveState } from '~/lib/photos/snapshot';
import type { CaptureSnapshot, Photo } from '~/lib/photos/types';

export function buildSnapshot(
  overrides: Partial<CaptureSnapshot> = {},
): CaptureSnapshot {
  return {
    takenAt: '2027-06-12T13:32:08.000Z',
    utcOffsetMinutes: 60,
    isLocalTimeStamped: true,
    isGmtStamped: true,
    lat: 54.568389,
    lon: -3.170833,
    accuracyM: 4,
    altM: 451,
    headingDeg: 214,
    northReference: 'true',
    headingAccuracyDeg: 5,
    elevationDeg: 12.4,
    placeName: 'Cat Bells, Cumberland',
    projectName: null,
    projectNumber: null,
    ...overrides,
  };
}

export function buildPhoto(id: string, overrides: Partial<Photo> = {}): Photo {
  return {
    ...buildSnapshot(),
    id,
    fileName: `${id}.jpg`,
    zoom: 1,
    nightMode: false,
    width: 3024,
    height: 4032,
    stampedProjectName: overrides.projectName ?? null,
    stampedProjectNumber: overrides.projectNumber ?? null,
    stampHeight: 770,
    note: '',
    ...overrides,
  };
}

export function buildPositionReading(
  overrides: Partial<PositionReading> = {},
): PositionReading {
  return {
    lat: 54.568389,
    lon: -3.170833,
    altM: 451,
    accuracyM: 4,
    measuredAccuracyM: 4,
    ageMs: 0,
    isStale: false,
    isCoarse: false,
    speedMs: null,
    courseDeg: null,
    ...overrides,
  };
}

/** The readings that give `buildSnapshot()`. */
export function buildLiveState(overrides: Partial<LiveState> = {}): LiveState {
  const position = buildPositionReading();

  return {
    time: { timeMs: Date.parse('2027-06-12T13:32:08Z'), utcOffsetMinutes: 60 },
    position,
    heading: {
      cameraAzimuthDeg: 210,
      cameraElevationDeg: 12.4,
      accuracyDeg: 5,
    },
    north: { reference: 'true', declinationDeg: 4 },
    areas: [{ placeName: 'Cat Bells, Cumberland', center: position }],
    ...overrides,
  };
}

export const SNAPSHOT_WITHOUT_FIELDS = createCaptureSnapshot(
  buildLiveState({ time: { timeMs: 0, utcOffsetMinutes: 0 } }),
  { stampFields: [], projectName: null },
);
