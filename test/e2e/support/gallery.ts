import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createPhotoRepository } from '~/lib/photos/repository';
import type { Photo } from '~/lib/photos/types';
import type { SqlStatement } from '~/services/storage';

import { openApp, openTab, tapButton } from './preview';

/** Returns the statements with which the app's repository inserts `photos`. */
async function recordInserts(photos: Photo[]): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  const repository = createPhotoRepository({
    query: async () => [],
    execute: async () => undefined,
    executeTransaction: async batch => void statements.push(...batch),
  });
  for (const photo of photos) await repository.insertPhoto(photo);
  return statements;
}

/** Stores rows and drawn landscapes with a band for the stamp. Call it before Camera opens, because no query is invalidated. */
export async function seedPhotos(page: Page, photos: Photo[]) {
  const input = JSON.stringify([
    await recordInserts(photos),
    photos.map(photo => photo.fileName),
  ]);

  await page.evaluate(async json => {
    const [statements, fileNames]: [SqlStatement[], string[]] =
      JSON.parse(json);
    const { files, openDatabase } = window.phone.services;
    await (await openDatabase()).executeTransaction(statements);

    const images: Uint8Array[] = [];
    for (const hue of [205, 25, 190, 260, 215, 340, 170]) {
      const canvas = new OffscreenCanvas(360, 480);
      const context = canvas.getContext(
        '2d',
      ) as OffscreenCanvasRenderingContext2D;
      const peakX = 60 + (hue % 70) * 4;
      for (const [color, path] of [
        [`hsl(${hue} 60% 76%)`, 'M0 0H360V480H0Z'],
        [`hsl(${hue} 16% 48%)`, `M-90 380L${peakX} 130L450 380Z`],
        ['hsl(130 20% 32%)', `M0 330Q${360 - peakX} 250 360 350V480H0Z`],
        ['rgb(0 0 0 / 62%)', 'M0 389H360V480H0Z'],
      ] as const) {
        context.fillStyle = color;
        context.fill(new Path2D(path));
      }
      const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
      images.push(new Uint8Array(await blob.arrayBuffer()));
    }

    for (const [index, fileName] of fileNames.entries()) {
      const image = images[index % images.length] ?? '';
      await files.writeFile(`photos/${fileName}`, image);
      await files.writeFile(`thumbnails/${fileName}`, image);
    }
  }, input);
}

export const getTiles = (page: Page) => page.getByLabel(/^Photo, /);

export async function openGallery(page: Page) {
  await openTab(page, 'Camera');
  await tapButton(page, 'Open gallery');
}

export async function openSeededGallery(page: Page, photos: Photo[]) {
  await openApp(page);
  await seedPhotos(page, photos);
  await openGallery(page);
  await getTiles(page).first().waitFor();
}

export async function openFirstPhoto(page: Page) {
  const name = await getTiles(page).first().getAttribute('aria-label');
  await tapButton(page, name ?? '');
}

/** Taps a button that shares a file, which the preview downloads. */
export async function downloadSharedFile(page: Page, buttonName: string) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return {
    name: download.suggestedFilename(),
    bytes: await readFile(await download.path()),
  };
}
