import type { Page } from '@playwright/test';
import exifr from 'exifr';

import { readCsv, readPlacemarks, readZip } from '~test/support/exportReaders';
import { buildPhotoSeries } from '~test/support/storePhotos';

import {
  downloadSharedFile,
  getTiles,
  openGallery,
  seedPhotos,
} from './support/gallery';
import {
  chooseMenuAction,
  expect,
  openApp,
  openTab,
  tapButton,
  test,
} from './support/preview';

const RIO = { lat: -22.9519, lon: -43.2106, pitchDeg: 90 };
const NOTE = '=1+1, "wide" <crack>\n亀裂';

const listPhotoNames = (page: Page) =>
  page.evaluate(() => window.phone.services.files.listNames('photos'));

async function takePhoto(page: Page) {
  const { length } = await listPhotoNames(page);
  await tapButton(page, 'Take photo');
  await expect
    .poll(() => listPhotoNames(page), { timeout: 45_000 })
    .toHaveLength(length + 1);
}

async function setProject(page: Page, name: string) {
  await tapButton(page, /^(Set|Change) project$/);
  await page.getByLabel('Project name').fill(name);
  await tapButton(page, 'Save');
}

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

async function openSeededGallery(page: Page, photoCount: number) {
  await openApp(page);
  await seedPhotos(page, buildPhotoSeries(photoCount));
  await openGallery(page);
  await getTiles(page).first().waitFor();
}

test('exports one of two projects', async ({ page }) => {
  test.slow();
  await openApp(page, { simulator: RIO });
  await openTab(page, 'Camera');
  await page
    .getByText(/-22\.9519/)
    .filter({ visible: true })
    .first()
    .waitFor();
  await setProject(page, '../Brücke/Süd');
  await takePhoto(page);
  await takePhoto(page);
  await setProject(page, 'Quay');
  await takePhoto(page);

  await tapButton(page, 'Open gallery');
  await expect(getTiles(page)).toHaveCount(3);
  await page.getByRole('radio', { name: '../Brücke/Süd' }).tap();
  await expect(getTiles(page)).toHaveCount(2);
  await getTiles(page).first().tap();
  await tapButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE);
  await tapButton(page, 'Save');
  await page.getByRole('button', { name: /^Edit note/ }).waitFor();
  await tapButton(page, 'Back');
  await tapButton(page, 'Select');
  await tapButton(page, 'Select all');
  await tapButton(page, 'Export');
  const archive = await downloadSharedFile(page, 'Export and share');

  const entries = readZip(archive.bytes);
  const rows = readCsv(entries.get('photos.csv'));
  const photoNames = rows.map(row => row.file ?? '');
  expect(archive.name).toMatch(/^Brucke-Sud_2027-06-12_[\d-]{8}\.zip$/);
  expect([...entries.keys()]).toEqual([
    ...photoNames,
    'photos.csv',
    'photos.kml',
  ]);
  expect(rows).toMatchObject([
    { project: '../Brücke/Süd', number: '1', note: '', latitude: '-22.9519' },
    {
      project: '../Brücke/Süd',
      number: '2',
      note: `'${NOTE}`,
      longitude: '-43.2106',
    },
  ]);
  expect(readPlacemarks(entries.get('photos.kml'))).toMatchObject([
    { name: photoNames[0], coordinates: '-43.2106,-22.9519,128' },
    { name: photoNames[1], fields: { note: NOTE } },
  ]);

  const storedPhotos = await page.evaluate(async () => {
    const { files } = window.phone.services;
    return (await files.listNames('photos')).map(
      name => files.getUri(`photos/${name}`).split(',')[1],
    );
  });
  for (const name of photoNames) {
    const jpeg = entries.get(name) ?? Buffer.alloc(0);
    expect(storedPhotos.includes(jpeg.toString('base64'))).toBe(true);
    expect((await exifr.gps(jpeg)).latitude).toBeCloseTo(RIO.lat, 5);
  }
});

test('deletes the only photo and its file', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Camera');
  await takePhoto(page);
  await tapButton(page, 'Open gallery');
  await getTiles(page).tap();

  await tapButton(page, 'Delete');
  await chooseMenuAction(page, 'Delete');

  await expect(
    page.getByText('No photos yet – take one from the Camera tab.'),
  ).toBeVisible();
  expect(await listPhotoNames(page)).toEqual([]);
});

test('loads older pages while scrolling', async ({ page }) => {
  await openSeededGallery(page, 200);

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
  await openSeededGallery(page, 3);
  await getTiles(page).first().tap();
  await page.getByText('1 of 3').waitFor();

  await dragFingers(page, [[340, 40]]);

  await expect(page.getByText('2 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stamped photo' })).toBeInViewport(
    { ratio: 0.99 },
  );
});

test('enlarges the photo with a pinch', async ({ page }) => {
  await openSeededGallery(page, 3);
  await getTiles(page).first().tap();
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
  await openSeededGallery(page, 61);
  await getTiles(page).first().tap();

  for (let number = 1; number <= 60; number++) {
    await page.getByLabel('Older photo').dispatchEvent('click');
  }

  await expect(page.getByText('61 of 61')).toBeVisible();
});
