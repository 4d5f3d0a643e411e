import exifr from 'exifr';

import { exportPhotos } from '~/lib/export/exportPhotos';
import { planExport } from '~/lib/export/planExport';
import { createCaptureSnapshot, type LiveState } from '~/lib/photos/snapshot';
import { STAMP_FIELDS, type StampField } from '~/lib/settings/schema';
import { createSimulatedArchive } from '~dev/services/archive';
import { readZip } from '~test/support/exportReaders';
import { setUpPhotoStore } from '~test/support/photoStore';

const TIME_MS = Date.parse('2021-06-12T13:32:08Z');

const LIVE_STATE: LiveState = {
  time: { timeMs: TIME_MS, utcOffsetMinutes: 60 },
  fix: {
    lat: 51.5432,
    lon: 7.1234,
    accuracyM: 4,
    altM: 987,
    speedMs: null,
    courseDeg: null,
    time: TIME_MS,
  },
  heading: { cameraAzimuthDeg: 214, cameraElevationDeg: 0 },
  north: { reference: 'magnetic', declinationDeg: null },
  placeName: 'Gelsenkirchen',
};

const FIELD_PATTERNS: [StampField[], RegExp][] = [
  [['placeName'], /Gelsenkirchen/],
  [['project'], /Quayside/],
  [['coordinates'], /51\.543|7\.123|GPSLatitude/],
  [['altitude'], /987|GPSAltitude/],
  [['heading'], /214|GPSImgDirection/],
  [['localTime'], /14[:-]32[:-]08|\+01:00|utcOffset/],
  [['localTime', 'gmt'], /2021/],
];

async function readExifText(jpeg: Buffer): Promise<string> {
  const { makerNote, ...tags } = await exifr.parse(jpeg, { makerNote: true });
  return (
    JSON.stringify(tags) + decodeURIComponent(String(Buffer.from(makerNote)))
  );
}

/** Takes and exports a photo. Returns every name, the CSV, the KML and the EXIF tags with the maker note. */
async function exportPhotoText(stampFields: StampField[]): Promise<string> {
  const { store, files, simulator, takePhoto } = await setUpPhotoStore();
  const { photo } = await takePhoto({
    snapshot: createCaptureSnapshot(LIVE_STATE, {
      stampFields,
      projectName: 'Quayside',
    }),
  });
  const archivePath = await exportPhotos(
    {
      files,
      archive: createSimulatedArchive({ simulator, files }),
      clock: { getTimeMs: () => 0, getUtcOffsetMinutes: () => 0 },
      createUuid: () => 'uuid',
    },
    await planExport({ files, repository: store.repository }, [photo.id]),
    {
      coordFormat: 'DD',
      signal: new AbortController().signal,
      onProgress: () => undefined,
    },
  );

  const texts: string[] = [archivePath];
  for (const [name, content] of readZip(await files.readBytes(archivePath))) {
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
