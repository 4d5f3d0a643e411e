import fc from 'fast-check';

import { buildCsv } from '~/lib/export/buildCsv';
import { buildKml, buildPlacemark } from '~/lib/export/buildKml';
import { buildExportRecord, type ExportRecord } from '~/lib/export/record';
import type { CoordinateFormat } from '~/lib/geo/types';
import type { Photo } from '~/lib/photos/types';
import { readCsv, readPlacemarks } from '~test/support/exportReaders';
import { buildPhoto, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';

function buildRecord(
  overrides: Partial<Photo>,
  coordFormat: CoordinateFormat = 'DMS',
) {
  return buildExportRecord(
    { photo: buildPhoto('a', overrides), entryName: 'a.jpg' },
    coordFormat,
  );
}

describe('CSV', () => {
  const readRow = (overrides: Partial<Photo>, coordFormat?: CoordinateFormat) =>
    readCsv(buildCsv([buildRecord(overrides, coordFormat)]))[0];

  it('has a byte-order mark, a header and CRLF line ends', () => {
    const record = buildRecord({
      projectName: 'Mill Lane',
      projectNumber: 7,
      note: 'Crack',
      zoom: 5,
    });

    expect(buildCsv([record])).toBe(
      '\uFEFFfile,project,number,note,local_time,gmt,latitude,longitude,coordinates,accuracy_m,altitude_m,heading_deg,heading_reference,zoom,place_name,heading_accuracy_deg,elevation_angle_deg,stamped_project,stamped_number\r\n' +
        'a.jpg,Mill Lane,7,Crack,2027-06-12T14:32:08+01:00,2027-06-12T13:32:08+00:00,54.568389,-3.170833,54°34′06.2″N 3°10′15.0″W,4,451,214,true,5,"Cat Bells, Cumberland",5,12.4,Mill Lane,7\r\n',
    );
  });

  it('leaves the cells of switched-off fields empty', () => {
    const csv = buildCsv([buildRecord(SNAPSHOT_WITHOUT_FIELDS)]);

    expect(csv.split('\r\n')[1]).toBe('a.jpg,,,,,,,,,,,,,1,,,,,');
  });

  it('uses decimal degrees where UTM is undefined, as the stamp does', () => {
    expect(readRow({ lat: 85, lon: 10 }, 'UTM')).toMatchObject({
      coordinates: '85.000000, 10.000000',
    });
  });

  it('keeps GMT when only the local time was switched off', () => {
    expect(readRow({ isLocalTimeStamped: false })).toMatchObject({
      local_time: '',
      gmt: '2027-06-12T13:32:08+00:00',
    });
  });

  it.each(['=1+1', '+44 20', '-5 mm', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
    'marks the note %j as text',
    note => {
      expect(readRow({ note })?.note).toBe(`'${note}`);
    },
  );

  it('marks a project and a place name as text', () => {
    expect(readRow({ projectName: '=A1', placeName: '@home' })).toMatchObject({
      project: "'=A1",
      place_name: "'@home",
    });
  });

  it('keeps negative values as numbers', () => {
    expect(
      readRow({ lat: -22.9519, lon: -43.2106, altM: -12 }, 'DD'),
    ).toMatchObject({
      latitude: '-22.951900',
      longitude: '-43.210600',
      altitude_m: '-12',
    });
  });

  it('writes a tiny coordinate without an exponent or a negative zero', () => {
    expect(readRow({ lat: -1e-7, lon: 1.2e-6 })).toMatchObject({
      latitude: '0.000000',
      longitude: '0.000001',
    });
  });

  it('writes no value with three decimals, which a German spreadsheet reads as thousands', () => {
    expect(
      readRow({
        lat: 31.559,
        altM: 31.559,
        headingDeg: 31.559,
        elevationDeg: -31.559,
        zoom: 1.559,
      }),
    ).toMatchObject({
      latitude: '31.559000',
      altitude_m: '31.6',
      heading_deg: '31.6',
      elevation_angle_deg: '-31.6',
      zoom: '1.6',
    });
  });

  it('wraps a heading that rounds to 360', () => {
    expect(readRow({ headingDeg: 359.97 })?.heading_deg).toBe('0');
  });

  it('rounds the accuracies up', () => {
    expect(readRow({ accuracyM: 4.1, headingAccuracyDeg: 7.1 })).toMatchObject({
      accuracy_m: '5',
      heading_accuracy_deg: '8',
    });
  });

  it('preserves quotes, commas and line breaks', () => {
    const note = 'A "wide" crack, 3 mm\r\nТрещина\n亀裂 🧱';

    expect(readRow({ note })?.note).toBe(note);
  });

  it('preserves any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), text => {
        expect(readRow({ note: `a${text}` })?.note).toBe(`a${text}`);
      }),
    );
  });
});

describe('KML', () => {
  const buildDocument = (records: ExportRecord[]) =>
    buildKml(records.map(buildPlacemark));
  const readPlacemark = (overrides: Partial<Photo>) =>
    readPlacemarks(buildDocument([buildRecord(overrides)]))[0];

  it('has the longitude first and the local time', () => {
    expect(readPlacemark({})).toMatchObject({
      name: 'a.jpg',
      coordinates: '-3.170833,54.568389,451',
      when: '2027-06-12T14:32:08+01:00',
    });
  });

  it('has a placemark only for a photo with a position', () => {
    const kml = buildDocument([
      buildRecord(SNAPSHOT_WITHOUT_FIELDS),
      buildRecord({ lat: 0, lon: 0 }),
    ]);

    expect(readPlacemarks(kml).map(placemark => placemark.coordinates)).toEqual(
      ['0.000000,0.000000,451'],
    );
  });

  it('is well formed without a placemark', () => {
    expect(
      readPlacemarks(buildDocument([buildRecord(SNAPSHOT_WITHOUT_FIELDS)])),
    ).toEqual([]);
  });

  it('omits an altitude that was switched off', () => {
    expect(readPlacemark({ altM: null })?.coordinates).toBe(
      '-3.170833,54.568389',
    );
  });

  it('contains no date when both times were switched off', () => {
    const kml = buildDocument([
      buildRecord({ isLocalTimeStamped: false, isGmtStamped: false }),
    ]);

    expect(kml).not.toContain('2027');
  });

  it('preserves markup characters in a field', () => {
    const note = '<b>A & B</b> ]]> &amp; "🧱"';

    expect(readPlacemark({ note })?.fields.note).toBe(note);
  });

  it('keeps markup in a note from becoming HTML in the description', () => {
    expect(readPlacemark({ note: '<b>A & B</b>' })?.description).toBe(
      '<img src="a.jpg" width="400"/><p>&lt;b&gt;A &amp; B&lt;/b&gt;</p><p>Cat Bells, Cumberland</p><p>2027-06-12T14:32:08+01:00</p>',
    );
  });

  it('drops a character that XML cannot hold', () => {
    expect(readPlacemark({ note: 'a\u0007b' })?.fields.note).toBe('ab');
  });
});
