import exifr from 'exifr';

import { readCaptureRecord } from '~/lib/photos/exif';

import {
  openCamera,
  readSavedJpegs,
  setProject,
  takePhoto,
  tapZoomSlider,
  waitUntilSaved,
} from './support/camera';
import {
  expect,
  openApp,
  openTab,
  restartApp,
  tapButton,
  test,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page, { simulator: { pitchDeg: 90 } });
  await openCamera(page);
});

test('saves a JPEG that holds the position and the heading', async ({
  page,
}) => {
  await expect(page.getByTestId('stamp-overlay')).toContainText('90° E M');

  await takePhoto(page);

  const jpegs = await readSavedJpegs(page);
  expect(await Promise.all(jpegs.map(jpeg => exifr.parse(jpeg)))).toMatchObject(
    [{ latitude: 51.5, GPSImgDirection: 90, OffsetTimeOriginal: '+01:00' }],
  );
});

test('puts a photo taken at 5x into the gallery, with its place', async ({
  page,
}) => {
  await expect(page.getByTestId('stamp-overlay')).toContainText('Westminster');
  await tapZoomSlider(page, 0.5);

  await takePhoto(page);
  await tapButton(page, 'Open gallery');

  await expect(
    page.getByRole('button', { name: /^Photo, .*Westminster Bridge Road/ }),
  ).toBeVisible();
  const jpegs = await readSavedJpegs(page);
  expect(jpegs.map(readCaptureRecord)).toMatchObject([{ zoom: 5 }]);
});

test('saves every photo of a burst after the tab is left', async ({ page }) => {
  for (let index = 0; index < 5; index++) await tapButton(page, 'Take photo');
  await openTab(page, 'Settings');

  await waitUntilSaved(page);

  expect(await readSavedJpegs(page)).toHaveLength(5);
});

test('zooms to the stop that is tapped', async ({ page }) => {
  await tapZoomSlider(page, 0.52);

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    '5x',
  );
});

test('zooms with a pinch', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  const moveFingers = (type: 'touchStart' | 'touchMove', offset: number) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [
        { id: 0, x: 195, y: 330 - offset },
        { id: 1, x: 195, y: 330 + offset },
      ],
    });

  await moveFingers('touchStart', 30);
  for (let offset = 40; offset <= 160; offset += 10) {
    await moveFingers('touchMove', offset);
  }

  await expect(page.getByRole('slider')).toHaveAttribute(
    'aria-valuetext',
    /^[2-5](\.\d)?x$/,
  );
});

test('continues the project and its numbers after a restart', async ({
  page,
}) => {
  await setProject(page, 'North pier');
  await takePhoto(page);

  await restartApp(page);
  await openCamera(page);

  await expect(page.getByText('North pier #2')).toBeVisible();
});
