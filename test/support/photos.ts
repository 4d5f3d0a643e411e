import { createCaptureSnapshot } from '~/lib/photos/snapshot';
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
    note: '',
    ...overrides,
  };
}

export const SNAPSHOT_WITHOUT_FIELDS = createCaptureSnapshot(
  {
    time: { timeMs: 0, utcOffsetMinutes: 0 },
    fix: null,
    heading: null,
    north: { reference: 'magnetic', declinationDeg: null },
    placeName: null,
  },
  { stampFields: [], projectName: null },
);
