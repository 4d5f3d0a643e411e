import type { Fix } from '~/lib/geo/types';
import { createCaptureSnapshot, type LiveState } from '~/lib/photos/snapshot';
import { STAMP_FIELDS, type StampField } from '~/lib/settings/schema';
import { buildSnapshot } from '~test/support/photos';

const TIME_MS = Date.parse('2027-06-12T13:32:08Z');

const FIX: Fix = {
  lat: 54.568389,
  lon: -3.170833,
  accuracyM: 4,
  altM: 451,
  speedMs: null,
  courseDeg: null,
  time: TIME_MS,
};

const COMPLETE_SNAPSHOT = buildSnapshot({ projectName: 'Pier' });

function takeSnapshot(state: Partial<LiveState>, disabledField?: StampField) {
  return createCaptureSnapshot(
    {
      time: { timeMs: TIME_MS, utcOffsetMinutes: 60 },
      fix: FIX,
      heading: { cameraAzimuthDeg: 210, cameraElevationDeg: 0 },
      north: { reference: 'true', declinationDeg: 4 },
      placeName: 'Cat Bells, Cumberland',
      ...state,
    },
    {
      stampFields: STAMP_FIELDS.filter(field => field !== disabledField),
      projectName: 'Pier',
    },
  );
}

it('holds the live state, with the heading in the displayed reference', () => {
  expect(takeSnapshot({})).toEqual(COMPLETE_SNAPSHOT);
});

it('uses a fix that is 60 s old', () => {
  const fix = { ...FIX, time: TIME_MS - 60_000 };

  expect(takeSnapshot({ fix }).lat).toBe(54.568389);
});

it.each([61, 600, -3600])(
  'omits the position, altitude and place of a fix that is %d s old',
  ageS => {
    const fix = { ...FIX, time: TIME_MS - ageS * 1000 };

    expect(takeSnapshot({ fix })).toMatchObject({
      lat: null,
      lon: null,
      accuracyM: null,
      altM: null,
      placeName: null,
    });
  },
);

it.each([
  [60, 214],
  [61, null],
  [-61, null],
])('at a camera elevation of %d° has heading %p', (elevationDeg, expected) => {
  const heading = { cameraAzimuthDeg: 210, cameraElevationDeg: elevationDeg };

  expect(takeSnapshot({ heading }).headingDeg).toBe(expected);
});

it.each([
  ['placeName', { placeName: null }],
  ['coordinates', { lat: null, lon: null, accuracyM: null }],
  ['altitude', { altM: null }],
  ['heading', { headingDeg: null, northReference: null }],
  ['localTime', { isLocalTimeStamped: false }],
  ['gmt', { isGmtStamped: false }],
  ['project', { projectName: null }],
] as const)('omits only %s when that field is off', (field, changes) => {
  expect(takeSnapshot({}, field)).toEqual({ ...COMPLETE_SNAPSHOT, ...changes });
});
