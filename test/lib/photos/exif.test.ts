import exifr from 'exifr';

import { readCaptureRecord } from '~/lib/photos/exif';
import { getPhotoPath } from '~/lib/photos/paths';
import type { CaptureSnapshot } from '~/lib/photos/types';
import { buildSnapshot, SNAPSHOT_WITHOUT_FIELDS } from '~test/support/photos';
import { setUpPhotoQueue } from '~test/support/photoQueue';

async function saveJpeg(overrides: Partial<CaptureSnapshot>) {
  const { takePhoto, files } = await setUpPhotoQueue();
  const photo = await takePhoto({ snapshot: buildSnapshot(overrides) });
  return files.readBytes(getPhotoPath(photo.fileName));
}

async function readTags(overrides: Partial<CaptureSnapshot> = {}) {
  return exifr.parse(await saveJpeg(overrides), { reviveValues: false });
}

it('writes a southern and western position', async () => {
  expect(await readTags({ lat: -22.9519, lon: -43.2106 })).toMatchObject({
    GPSLatitudeRef: 'S',
    GPSLongitudeRef: 'W',
    latitude: expect.closeTo(-22.9519, 6),
    longitude: expect.closeTo(-43.2106, 6),
    GPSHPositioningError: 4,
  });
});

it('carries rounded seconds into the degree', async () => {
  const tags = await readTags({ lat: 41.99999999999 });

  expect(tags.GPSLatitude).toEqual([42, 0, 0]);
});

it.each([
  [90, 'true', 90, 'T'],
  [359.999, 'magnetic', 0, 'M'],
] as const)(
  'writes the heading %d° %s',
  async (headingDeg, northReference, GPSImgDirection, GPSImgDirectionRef) => {
    expect(await readTags({ headingDeg, northReference })).toMatchObject({
      GPSImgDirection,
      GPSImgDirectionRef,
    });
  },
);

it.each([
  [1000, 1000, 0],
  [-430.5, 430.5, 1],
])('writes the altitude %d m', async (altM, magnitudeM, reference) => {
  const tags = await readTags({ altM });

  expect([tags.GPSAltitude, ...tags.GPSAltitudeRef]).toEqual([
    magnitudeM,
    reference,
  ]);
});

it.each([12.4, -30.25])(
  'writes the elevation angle %d°',
  async elevationDeg => {
    expect(await readTags({ elevationDeg })).toMatchObject({
      CameraElevationAngle: elevationDeg,
    });
  },
);

it("writes the heading's accuracy as the comment", async () => {
  const jpeg = await saveJpeg({ headingAccuracyDeg: 7.2 });

  const { userComment } = await exifr.parse(jpeg, { userComment: true });

  expect(String(Buffer.from(userComment))).toBe(
    'ASCII\0\0\0Heading accuracy: 8 degrees',
  );
});

it('writes the local time and its offset', async () => {
  expect(await readTags()).toMatchObject({
    DateTimeOriginal: '2027:06:12 14:32:08',
    OffsetTimeOriginal: '+01:00',
  });
});

it('writes GMT when the local time is off', async () => {
  expect(await readTags({ isLocalTimeStamped: false })).toMatchObject({
    DateTimeOriginal: '2027:06:12 13:32:08',
    OffsetTimeOriginal: '+00:00',
  });
});

it('writes only the required tags when every field is off', async () => {
  const tags = await readTags(SNAPSHOT_WITHOUT_FIELDS);

  expect(Object.keys(tags)).toEqual([
    'Orientation',
    'XResolution',
    'YResolution',
    'ResolutionUnit',
    'Software',
    'YCbCrPositioning',
    'ExifVersion',
    'ComponentsConfiguration',
    'FlashpixVersion',
    'ColorSpace',
    'ExifImageWidth',
    'ExifImageHeight',
  ]);
});

it('keeps the time out of the maker note when both times are off', async () => {
  const record = readCaptureRecord(
    await saveJpeg({ isLocalTimeStamped: false, isGmtStamped: false }),
  );

  expect(record).toMatchObject({ altM: 451 });
  expect(record).not.toHaveProperty('takenAt');
  expect(record).not.toHaveProperty('utcOffsetMinutes');
});
