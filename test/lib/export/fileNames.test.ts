import fc from 'fast-check';

import {
  assignEntryNames,
  buildExportStem,
  buildPhotoFileName,
} from '~/lib/export/fileNames';
import type { Photo } from '~/lib/photos/types';
import { buildPhoto } from '~test/support/photos';

const WITHOUT_TIME = { isLocalTimeStamped: false, isGmtStamped: false };
const EXPORT_TIME = {
  timeMs: Date.parse('2027-06-12T16:00:00Z'),
  utcOffsetMinutes: 60,
};

const buildName = (overrides: Partial<Photo>) =>
  buildPhotoFileName(buildPhoto('a', overrides));

const buildProjectPhoto = (projectName: string | null) =>
  buildPhoto('a', { ...WITHOUT_TIME, projectName, projectNumber: 1 });

it('names a photo after its project, number and local time', () => {
  expect(buildName({ projectName: 'Mill Lane', projectNumber: 7 })).toBe(
    'Mill-Lane_007_2027-06-12_14-32-08.jpg',
  );
});

it('names a photo without a project after its time', () => {
  expect(buildName({})).toBe('Photo_2027-06-12_14-32-08.jpg');
});

it('uses GMT when the local time was switched off', () => {
  expect(buildName({ isLocalTimeStamped: false })).toBe(
    'Photo_2027-06-12_13-32-08_GMT.jpg',
  );
});

it('omits the time when both times were switched off', () => {
  expect(buildName(WITHOUT_TIME)).toBe('Photo.jpg');
});

it.each([
  ['../a/b', 'a-b_001.jpg'],
  ['C:\\sites\\<1>?', 'C-sites-1_001.jpg'],
  ['=1+1', '1-1_001.jpg'],
  ['..', 'Photo_001.jpg'],
  ['🏗️', 'Photo_001.jpg'],
  ['Brücke Süd', 'Brucke-Sud_001.jpg'],
  ['東京タワー', '東京タワー_001.jpg'],
  ['नई दिल्ली', 'नई-दिल्ली_001.jpg'],
])('turns the project %s into the name %s', (projectName, expected) => {
  expect(buildPhotoFileName(buildProjectPhoto(projectName))).toBe(expected);
});

it('makes one portable path segment of any project name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), projectName => {
      expect(buildName({ projectName })).toMatch(
        /^[^\s\0-\x1f/\\:*?"<>|.%#]+\.jpg$/,
      );
    }),
  );
});

it('keeps a name of four-byte letters within 255 bytes', () => {
  const name = buildName({ projectName: '𠮷'.repeat(60), projectNumber: 1 });

  expect(Buffer.byteLength(name)).toBe(188);
});

it('numbers names that differ only in case', () => {
  const entries = assignEntryNames(
    ['a/b', 'A B', 'a-b'].map(buildProjectPhoto),
  );

  expect(entries.map(entry => entry.entryName)).toEqual([
    'a-b_001.jpg',
    'A-B_001(2).jpg',
    'a-b_001(3).jpg',
  ]);
});

it('keeps an export’s title from shaping a path', () => {
  expect(buildExportStem('../Mill Lane/', EXPORT_TIME)).toBe(
    'Mill-Lane_2027-06-12_17-00-00',
  );
});
