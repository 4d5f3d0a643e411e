import type { Page } from '@playwright/test';

import { buildPhotoSeries } from '~test/support/storePhotos';

import { openCamera, setProject, takePhoto } from './support/camera';
import {
  getTiles,
  openFirstPhoto,
  openSeededGallery,
  seedPhotos,
} from './support/gallery';
import {
  chooseMenuAction,
  expect,
  openApp,
  tapButton,
  test,
} from './support/preview';

const listPhotoNames = (page: Page) =>
  page.evaluate(() => window.phone.services.files.listNames('photos'));

/** Moves each finger from its first x to its second, across the photo. */
async function dragFingers(page: Page, fingers: [number, number][]) {
  const stepCount = 10;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: 220,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

test('deletes the only photo and its file', async ({ page }) => {
  await openApp(page);
  await openCamera(page);
  await takePhoto(page);
  await tapButton(page, 'Open gallery');
  await openFirstPhoto(page);

  await tapButton(page, 'Delete');
  await chooseMenuAction(page, 'Delete');

  await expect(
    page.getByText('No photos yet – take one from the Camera tab.'),
  ).toBeVisible();
  expect(await listPhotoNames(page)).toEqual([]);
});

test('moves a photo that was taken under the wrong project', async ({
  page,
}) => {
  await openApp(page);
  await openCamera(page);
  await setProject(page, 'Quay');
  await takePhoto(page);
  await tapButton(page, 'Open gallery');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');

  await tapButton(page, 'Move to project');
  await page.getByLabel('Project name').fill('Weir');
  await tapButton(page, 'Move 1 photo');

  await expect(getTiles(page)).toHaveAccessibleName(/Weir #1$/);
});

test('returns to the viewfinder after notes on the last two photos', async ({
  page,
}) => {
  await openApp(page);
  await seedPhotos(page, buildPhotoSeries(2).reverse());
  await openCamera(page);
  const field = page.getByLabel('Note on this photo');

  await tapButton(page, /note/i);
  await field.fill('Crack');
  await tapButton(page, 'Save and next');
  await expect(field).toHaveValue('');
  await field.fill('Rust');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('opens a photo at the screen’s full width', async ({ page }) => {
  await openSeededGallery(
    page,
    buildPhotoSeries(1, { note: 'Crack. '.repeat(200) }),
  );

  await openFirstPhoto(page);

  const photo = page.getByRole('img', { name: 'Stamped photo' });
  await expect
    .poll(() => photo.boundingBox())
    .toMatchObject({ width: 390, height: 520 });
});

test('loads older pages while scrolling', async ({ page }) => {
  await openSeededGallery(page, buildPhotoSeries(200));

  await expect(async () => {
    await page
      .getByTestId('photo-grid')
      .evaluate(grid => grid.scrollBy(0, 3000));
    await expect(
      page.getByLabel(/^Photo, 12 Jun 2027 11:13:08/),
    ).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 60_000, intervals: [100] });
});

test('swipes to the older photo', async ({ page }) => {
  await openSeededGallery(page, buildPhotoSeries(3));
  await openFirstPhoto(page);
  await page.getByText('1 of 3').waitFor();

  await dragFingers(page, [[340, 40]]);

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stamped photo' })).toBeInViewport(
    { ratio: 0.99 },
  );
});

test('enlarges the photo with a pinch', async ({ page }) => {
  await openSeededGallery(page, buildPhotoSeries(3));
  await openFirstPhoto(page);
  const photo = page.getByRole('img', { name: 'Stamped photo' });
  await photo.waitFor();

  await dragFingers(page, [
    [165, 45],
    [225, 345],
  ]);

  await expect
    .poll(async () => (await photo.boundingBox())?.width)
    .toBeGreaterThan(780);
});

test('pages past the photos that the grid has loaded', async ({ page }) => {
  await openSeededGallery(page, buildPhotoSeries(61));
  await openFirstPhoto(page);
  await tapButton(page, 'Show details');

  for (let number = 1; number <= 60; number++) {
    await page.getByLabel('Older photo').dispatchEvent('click');
  }

  await expect(page.getByText('61 of 61')).toBeVisible();
});
