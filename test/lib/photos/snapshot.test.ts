import { createCaptureSnapshot, type LiveState } from '~/lib/photos/snapshot';
import { STAMP_FIELDS, type StampField } from '~/lib/settings/schema';
import {
  buildLiveState,
  buildPositionReading,
  buildSnapshot,
} from '~test/support/photos';

const COMPLETE_SNAPSHOT = buildSnapshot({ projectName: 'Pier' });

function takeSnapshot(state: Partial<LiveState>, disabledField?: StampField) {
  return createCaptureSnapshot(buildLiveState(state), {
    stampFields: STAMP_FIELDS.filter(field => field !== disabledField),
    projectName: 'Pier',
  });
}

it('holds the live state, with the heading in the displayed reference', () => {
  expect(takeSnapshot({})).toEqual(COMPLETE_SNAPSHOT);
});

it('uses a position that is 60 s old', () => {
  const position = buildPositionReading({ ageMs: 60_000 });

  expect(takeSnapshot({ position }).lat).toBe(54.568389);
});

it('omits the position, altitude and place when they are 61 s old', () => {
  const position = buildPositionReading({ ageMs: 61_000 });

  expect(takeSnapshot({ position })).toMatchObject({
    lat: null,
    lon: null,
    accuracyM: null,
    altM: null,
    placeName: null,
  });
});

it.each([
  [100, 'Cat Bells, Cumberland'],
  [101, null],
  [2000, null],
])('at ±%d m has the place name %p', (accuracyM, placeName) => {
  const position = buildPositionReading({ accuracyM });

  expect(takeSnapshot({ position })).toMatchObject({ accuracyM, placeName });
});

it.each([
  [60, 214],
  [61, null],
  [-61, null],
])('at an elevation of %d° has the heading %p', (elevationDeg, headingDeg) => {
  const heading = {
    cameraAzimuthDeg: 210,
    cameraElevationDeg: elevationDeg,
    accuracyDeg: 5,
  };

  expect(takeSnapshot({ heading })).toMatchObject({ headingDeg, elevationDeg });
});

it.each([
  [45, { headingDeg: 214, headingAccuracyDeg: 45 }],
  [46, { headingDeg: null, headingAccuracyDeg: null, northReference: null }],
])('at ±%d° has %j', (accuracyDeg, expected) => {
  const heading = { cameraAzimuthDeg: 210, cameraElevationDeg: 0, accuracyDeg };

  expect(takeSnapshot({ heading })).toMatchObject(expected);
});

it.each([
  ['placeName', { placeName: null }],
  ['coordinates', { lat: null, lon: null, accuracyM: null }],
  ['altitude', { altM: null }],
  [
    'heading',
    { headingDeg: null, northReference: null, headingAccuracyDeg: null },
  ],
  ['elevation', { elevationDeg: null }],
  ['localTime', { isLocalTimeStamped: false }],
  ['gmt', { isGmtStamped: false }],
  ['project', { projectName: null }],
] as const)('omits only %s when that field is off', (field, changes) => {
  expect(takeSnapshot({}, field)).toEqual({ ...COMPLETE_SNAPSHOT, ...changes });
});
