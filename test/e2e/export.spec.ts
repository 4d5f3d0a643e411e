import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';
import { readCsv, readPlacemarks, readZip } from '~test/support/exportReaders';
import { buildPhoto } from '~test/support/photos';
import { buildPhotoSeries } from '~test/support/storePhotos';

import {
  openCamera,
  readSavedJpegs,
  setProject,
  takePhoto,
} from './support/camera';
import {
  downloadSharedFile,
  openFirstPhoto,
  openSeededGallery,
} from './support/gallery';
import { expect, openApp, tapButton, test } from './support/preview';

const RIO = { lat: -22.9519, lon: -43.2106, pitchDeg: 90 };

async function takePhotoInRio(page: Page) {
  await openApp(page, {
    simulator: RIO,
    settings: { projectName: 'Mill Lane' },
  });
  await page
    .getByText(/-22\.9519/)
    .first()
    .waitFor();
  await openCamera(page);
  await takePhoto(page);
}

async function exportArchive(page: Page, buttonName = 'Export day: Today') {
  await tapButton(page, buttonName);
  const { bytes } = await downloadSharedFile(page, 'Export and share');
  return readZip(bytes);
}

/** Returns the path of the shared PDF. */
async function exportReport(page: Page) {
  await tapButton(page, 'Export day: Today');
  await page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
  await page.getByRole('radio', { name: 'PDF report' }).tap();
  const { name, bytes } = await downloadSharedFile(page, 'Export and share');
  const path = test.info().outputPath(name);
  await writeFile(path, bytes);
  return path;
}

test.describe('original files', () => {
  test('hold the saved photo unchanged', async ({ page }) => {
    await takePhotoInRio(page);
    await tapButton(page, 'Open gallery');

    const [jpeg] = (await exportArchive(page)).values();

    const savedJpegs = await readSavedJpegs(page);
    expect(savedJpegs.map(saved => jpeg?.equals(saved))).toEqual([true]);
  });

  test('have a placemark where the photo was taken', async ({ page }) => {
    await takePhotoInRio(page);
    await tapButton(page, 'Open gallery');

    const entries = await exportArchive(page);

    expect(readPlacemarks(entries.get('photos.kml'))).toMatchObject([
      { coordinates: '-43.210600,-22.951900,128' },
    ]);
  });

  test('hold only the project whose chip was tapped', async ({ page }) => {
    await takePhotoInRio(page);
    await setProject(page, '../Brücke/Süd');
    await takePhoto(page);
    await tapButton(page, 'Open gallery');

    const entries = await exportArchive(page, 'Export project: ../Brücke/Süd');

    expect([...entries.keys()]).toEqual([
      expect.stringMatching(/^Brucke-Sud_001_2027-06-12_[\d-]{8}\.jpg$/),
      'photos.csv',
      'photos.kml',
    ]);
  });

  test('keep a typed note as text', async ({ page }) => {
    const note = '=1+1, "wide" <crack>\n亀裂';
    await openSeededGallery(page, buildPhotoSeries(1));
    await openFirstPhoto(page);
    await tapButton(page, 'Add a note');
    await page.getByLabel('Note on this photo').fill(note);
    await tapButton(page, 'Save');
    await tapButton(page, 'Back');

    const entries = await exportArchive(page);

    expect(readCsv(entries.get('photos.csv'))[0]?.note).toBe(`'${note}`);
  });
});

test.describe('PDF report', () => {
  const checkPdf = (path: string) =>
    String(execFileSync('qpdf', ['--check', path]));

  test('of a photo just taken passes qpdf', async ({ page }) => {
    await takePhotoInRio(page);
    await tapButton(page, 'Open gallery');

    expect(checkPdf(await exportReport(page))).toContain(
      'No syntax or stream encoding errors found',
    );
  });

  test('with long notes and other scripts passes qpdf', async ({ page }) => {
    await openSeededGallery(page, [
      buildPhoto('long', { note: 'Crack (3 mm)\n'.repeat(150) }),
      buildPhoto('arabic', {
        note: 'صدع في الجدار B7 亀裂',
        lat: null,
        lon: null,
      }),
    ]);

    expect(checkPdf(await exportReport(page))).toContain(
      'No syntax or stream encoding errors found',
    );
  });
});
