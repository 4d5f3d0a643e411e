import {
  addProjectNumber,
  buildStampLines,
  type StampFormat,
} from '~/lib/photos/stampLines';
import type { CaptureSnapshot } from '~/lib/photos/types';
import { createUnitFormatter } from '~/util/units';
import { buildSnapshot } from '~test/support/photos';
import { STAMP_FORMAT } from '~test/support/photoStore';

const getTexts = (
  snapshot: Partial<CaptureSnapshot>,
  format: Partial<StampFormat> = {},
) =>
  buildStampLines(buildSnapshot(snapshot), { ...STAMP_FORMAT, ...format }).map(
    line => line.text,
  );

it('lists every field', () => {
  expect(getTexts({ projectName: 'Pier', projectNumber: 12 })).toEqual([
    'Cat Bells, Cumberland',
    'Pier · #12',
    '54°34′06.2″N 3°10′15.0″W ±4 m',
    '451 m · 214° SW T',
    '12 Jun 2027 14:32:08 +01:00 · 13:32:08 GMT',
  ]);
});

it('omits missing data', () => {
  expect(
    getTexts({ placeName: null, lat: null, lon: null, altM: null }),
  ).toEqual(['214° SW T', '12 Jun 2027 14:32:08 +01:00 · 13:32:08 GMT']);
});

it('follows the unit setting', () => {
  const unitFormatter = createUnitFormatter({
    units: 'imperial',
    tempUnit: 'F',
    language: 'en',
  });

  expect(getTexts({}, { unitFormatter })).toContain('1480 ft · 214° SW T');
});

it('uses decimal degrees where UTM is undefined', () => {
  expect(getTexts({ lat: -85, lon: 10 }, { coordFormat: 'UTM' })).toContain(
    '-85.000000, 10.000000 ±4 m',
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

  const [, projectLine] = addProjectNumber(lines, {
    ...snapshot,
    projectNumber: 7,
  });

  expect(projectLine?.text).toBe('Pier · #7');
});
