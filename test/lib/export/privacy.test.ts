import exifr from 'exifr';

import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import { STAMP_FIELDS, type StampField } from '~/lib/settings/schema';
import { HOUR_MS } from '~/util/time';
import { REPORT_REQUEST, setUpExport } from '~test/support/export';
import { readZip } from '~test/support/exportReaders';
import { setUpPhotoQueue } from '~test/support/photoQueue';
import { buildLiveState, buildPositionReading } from '~test/support/photos';
import { readPdf } from '~test/support/readPdf';

const POSITION = buildPositionReading({ lat: 51.5432, lon: 7.1234, altM: 987 });

const LIVE_STATE = buildLiveState({
  time: { timeMs: Date.parse('2021-06-12T13:32:08Z'), utcOffsetMinutes: 60 },
  position: POSITION,
  heading: { cameraAzimuthDeg: 214, cameraElevationDeg: 17.6, accuracyDeg: 5 },
  north: { reference: 'magnetic', declinationDeg: null },
  areas: [{ placeName: 'Gelsenkirchen', center: POSITION }],
});

const FIELD_PATTERNS: [StampField[], RegExp][] = [
  [['placeName'], /Gelsenkirchen/],
  [['project'], /Quayside/],
  [['coordinates'], /51\.543|7\.123|GPSLatitude/],
  [['altitude'], /987|GPSAltitude/],
  [['heading'], /214|GPSImgDirection/],
  [['elevation'], /17\.6|CameraElevationAngle/],
  [['localTime'], /14[:-]32[:-]08|\+01:00|utcOffset/],
  [['localTime', 'gmt'], /2021/],
];

async function readExifText(jpeg: Buffer): Promise<string> {
  const { makerNote, ...tags } = await exifr.parse(jpeg, { makerNote: true });
  return (
    JSON.stringify(tags) + decodeURIComponent(String(Buffer.from(makerNote)))
  );
}

/** Takes and exports a photo. Returns every name, the CSV, the KML, the EXIF tags with the maker note, and the report's text and links. */
async function exportPhotoText(stampFields: StampField[]): Promise<string> {
  const camera = await setUpPhotoQueue();
  const photo = await camera.takePhoto({
    snapshot: createCaptureSnapshot(LIVE_STATE, {
      stampFields,
      projectName: 'Quayside',
    }),
  });
  const { files, runExport, advanceClock } = await setUpExport(
    [photo],
    await camera.files.readBytes(`photos/${photo.fileName}`),
  );
  // A file's name has the time of the export, which must differ from the photo's.
  advanceClock(HOUR_MS);
  const archive = await runExport();
  const report = await runExport(REPORT_REQUEST);

  const texts = [
    ...[archive, report].map(({ path }) => path.replace(/.*\//, '')),
    ...readPdf(await files.readBytes(report.path)).flatMap(page => [
      page.text,
      ...page.urls,
    ]),
  ];
  for (const [name, content] of readZip(await files.readBytes(archive.path))) {
    texts.push(
      name,
      name.endsWith('.jpg') ? await readExifText(content) : String(content),
    );
  }
  return texts.join('\n');
}

describe.each(FIELD_PATTERNS)('%j', (fields, pattern) => {
  it('is in the export when on', async () => {
    expect(await exportPhotoText([...STAMP_FIELDS])).toMatch(pattern);
  });

  it('is nowhere in the export when off', async () => {
    const otherFields = STAMP_FIELDS.filter(field => !fields.includes(field));

    expect(await exportPhotoText(otherFields)).not.toMatch(pattern);
  });
});
