import type { StampFormat } from '~/lib/photos/photoValues';
import { addProjectNumber, buildStampLines } from '~/lib/photos/stampLines';
import type { CaptureSnapshot } from '~/lib/photos/types';
import { createUnitFormatter } from '~/util/units';
import { buildSnapshot } from '~test/support/photos';
import { STAMP_FORMAT } from '~test/support/photoQueue';

const getTexts = (
  snapshot: Partial<CaptureSnapshot>,
  format: Partial<StampFormat> = {},
) =>
  buildStampLines(buildSnapshot(snapshot), { ...STAMP_FORMAT, ...format }).map(
    line => line.text,
  );

it('lists every field', () => {
  expect(getTexts({ projectName: 'Pier', projectNumber: 12 })).toEqual([
    'Pier #12',
    'Cat Bells, Cumberland',
    '54°34′06.2″N 3°10′15.0″W ±4 m · 451 m',
    '214° SW T ±5° · Tilt +12.4°',
    '12 Jun 2027 14:32:08 +01:00 · 13:32:08 GMT',
  ]);
});

it.each([
  ['Pier', 'project'],
  [null, 'placeName'],
])('with the project %p has the %s as its title', (projectName, kind) => {
  const lines = buildStampLines(buildSnapshot({ projectName }), STAMP_FORMAT);

  expect(lines.filter(line => line.isTitle)).toMatchObject([{ kind }]);
});

it.each([
  [-3.26, 'Tilt −3.3°'],
  [-0.04, 'Tilt 0.0°'],
  [0.04, 'Tilt 0.0°'],
])('shows an elevation of %d° as %s', (elevationDeg, expected) => {
  expect(getTexts({ headingDeg: null, elevationDeg })).toContain(expected);
});

it('omits missing data', () => {
  expect(
    getTexts({
      placeName: null,
      lat: null,
      lon: null,
      accuracyM: null,
      altM: null,
      headingAccuracyDeg: null,
      elevationDeg: null,
    }),
  ).toEqual(['214° SW T', '12 Jun 2027 14:32:08 +01:00 · 13:32:08 GMT']);
});

it('follows the unit setting', () => {
  const unitFormatter = createUnitFormatter({
    units: 'imperial',
    tempUnit: 'F',
    language: 'en',
  });

  expect(getTexts({}, { unitFormatter })).toContain(
    '54°34′06.2″N 3°10′15.0″W ±14 ft · 1480 ft',
  );
});

it('uses decimal degrees where UTM is undefined', () => {
  expect(getTexts({ lat: -85, lon: 10 }, { coordFormat: 'UTM' })).toContain(
    '-85.000000, 10.000000 ±4 m · 451 m',
  );
});

it("shows the photo's own offset, not the device's", () => {
  expect(
    getTexts({ takenAt: '2027-06-12T14:51:00.000Z', utcOffsetMinutes: 120 }),
  ).toContain('12 Jun 2027 16:51:00 +02:00 · 14:51:00 GMT');
});

it('dates GMT when its day differs from the local one', () => {
  expect(getTexts({ utcOffsetMinutes: 720 })).toContain(
    '13 Jun 2027 01:32:08 +12:00 · 12 Jun 2027 13:32:08 GMT',
  );
});

it('dates GMT when the local time is off', () => {
  expect(getTexts({ isLocalTimeStamped: false })).toContain(
    '12 Jun 2027 13:32:08 GMT',
  );
});

it('adds the project number to lines that were built without it', () => {
  const snapshot = buildSnapshot({ projectName: 'Pier' });
  const lines = buildStampLines(snapshot, STAMP_FORMAT);

  const [projectLine] = addProjectNumber(lines, {
    ...snapshot,
    projectNumber: 7,
  });

  expect(projectLine?.text).toBe('Pier #7');
});
