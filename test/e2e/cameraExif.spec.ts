import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import { addExifTags } from '~/lib/photos/exif';
import { createCaptureSnapshot } from '~/lib/photos/snapshot';
import { STAMP_FIELDS } from '~/lib/settings/schema';
import { buildLiveState } from '~test/support/photos';

import { openCamera, readSavedJpegs, takePhoto } from './support/camera';
import { expect, openApp, tapButton, test } from './support/preview';

/** Returns ExifTool's verdict and warnings for a file, or for each file of a directory. */
function validateExif(path: string): Record<string, string>[] {
  const options = ['-validate', '-warning', '-a', '-json', '-quiet'];
  return JSON.parse(String(execFileSync('exiftool', [...options, path])));
}

test.beforeEach(async ({ page }) => {
  await openApp(page, {
    simulator: { pitchDeg: 80 },
    settings: { projectName: 'Ölhafen' },
  });
  await openCamera(page);
  await takePhoto(page);
});

test('shares a JPEG that ExifTool finds valid', async ({ page }) => {
  await tapButton(page, 'Open gallery');
  await tapButton(page, /^Photo, /);
  const download = page.waitForEvent('download');

  await tapButton(page, 'Share');

  const path = await (await download).path();
  expect(validateExif(path)).toEqual([{ SourceFile: path, Validate: 'OK' }]);
});

test('writes valid tags for every combination of fields', async ({ page }) => {
  const [savedJpeg = Buffer.of()] = await readSavedJpegs(page);
  const exifEnd = 4 + savedJpeg.readUInt16BE(4);
  const untaggedJpeg = Buffer.concat([
    savedJpeg.subarray(0, 2),
    savedJpeg.subarray(exifEnd),
  ]);
  const directory = test.info().outputPath('jpegs');
  mkdirSync(directory);

  for (let mask = 0; mask < 2 ** STAMP_FIELDS.length; mask++) {
    const snapshot = createCaptureSnapshot(buildLiveState(), {
      stampFields: STAMP_FIELDS.filter((_, index) => mask & (1 << index)),
      projectName: 'Ölhafen',
    });
    writeFileSync(
      `${directory}/${mask}.jpg`,
      addExifTags(
        untaggedJpeg,
        { ...snapshot, zoom: 1, nightMode: false },
        { width: 960, height: 1280 },
      ),
    );
  }

  expect(validateExif(directory).map(result => result.Validate)).toEqual(
    Array(256).fill('OK'),
  );
});
