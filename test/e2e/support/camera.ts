import type { Page } from '@playwright/test';

import { expect, openTab, tapButton } from './preview';

export async function openCamera(page: Page) {
  await openTab(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
}

export async function waitUntilSaved(page: Page) {
  await page
    .getByTestId('saving-indicator')
    .waitFor({ state: 'detached', timeout: 60_000 });
}

export async function takePhoto(page: Page) {
  await tapButton(page, 'Take photo');
  await waitUntilSaved(page);
}

export async function setProject(page: Page, name: string) {
  await tapButton(page, /^(Set|Change) project$/);
  await page.getByLabel('Project name').fill(name);
  await tapButton(page, 'Save');
}

/** `fraction` is 0 at the slider's left end and 1 at its right end. */
export async function tapZoomSlider(page: Page, fraction: number) {
  const slider = page.getByRole('slider', { name: 'Zoom' });
  const width = await slider.evaluate(element => element.clientWidth);
  await slider.tap({ position: { x: width * fraction, y: 22 } });
}

/** Reads every saved JPEG, oldest first. */
export async function readSavedJpegs(page: Page): Promise<Buffer[]> {
  const uris = await page.evaluate(async () => {
    const { files } = window.phone.services;
    const names = await files.listNames('photos');
    return names.map(name => files.getUri(`photos/${name}`));
  });
  return uris.map(uri => Buffer.from(uri.replace(/.*,/, ''), 'base64'));
}
