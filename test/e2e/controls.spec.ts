import type { Locator, Page } from '@playwright/test';

import { DOUBLE_TAP_WINDOW_MS } from '~/views/components/doubleTapGuard';

import { expect, openApp, openTab, tapButton, test } from './support/preview';

/** Longer than the sheet's animations, during which the library ignores taps by itself. */
const TAP_INTERVAL_MS = 350;
const RENDER_TIME_MS = 600;

/** Makes intervals exact on a busy machine. */
async function pauseClock(page: Page) {
  const nowMs = await page.evaluate(() => Date.now());
  await page.clock.pauseAt(nowMs + 1000);
}

async function doubleTap(page: Page, control: Locator) {
  await page.waitForTimeout(DOUBLE_TAP_WINDOW_MS);
  await control.scrollIntoViewIfNeeded();
  const { x, y } = await control.evaluate(element => {
    const { left, top, width, height } = element.getBoundingClientRect();
    return { x: left + width / 2, y: top + height / 2 };
  });

  await pauseClock(page);
  await page.touchscreen.tap(x, y);
  await page.waitForTimeout(RENDER_TIME_MS);
  await page.clock.runFor(TAP_INTERVAL_MS);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();
  await page.waitForTimeout(RENDER_TIME_MS);
}

async function openSettings(page: Page) {
  await page.clock.install();
  await openApp(page, { simulator: { hasMagnetometer: false } });
  await openTab(page, 'Settings');
}

test('a double tap toggles a switch once', async ({ page }) => {
  await openSettings(page);
  const control = page.getByRole('switch', { name: /^Gyroscope assist/ });

  await doubleTap(page, control);

  await expect(control).not.toBeChecked();
});

test('a double tap leaves the sheet that it opened on screen', async ({
  page,
}) => {
  await openSettings(page);

  await doubleTap(page, page.getByRole('button', { name: /^Language/ }));

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
});

test('a double tap on a form’s button does not reach the screen below', async ({
  page,
}) => {
  await openSettings(page);
  await tapButton(page, /^Search server/);

  await doubleTap(page, page.getByRole('button', { name: 'Save' }));

  await expect(
    page.getByRole('button', { name: /^Search server/ }),
  ).toBeVisible();
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(0);
});

test('a sheet does not slide with reduced motion', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openSettings(page);
  await page
    .getByRole('button', { name: /^Language/ })
    .scrollIntoViewIfNeeded();
  await pauseClock(page);
  const row = page.getByRole('button', { name: 'Deutsch' });

  await tapButton(page, /^Language/);
  const firstBox = await row.boundingBox();
  await page.clock.runFor(DOUBLE_TAP_WINDOW_MS);

  expect(await row.boundingBox()).toEqual(firstBox);
});

test('the preview doubles text at 200%', async ({ page }) => {
  await openApp(page, { simulator: { fontScale: 2 } });

  await openTab(page, 'Settings');

  await expect(page.getByText('Units')).toHaveCSS('font-size', '32px');
});
