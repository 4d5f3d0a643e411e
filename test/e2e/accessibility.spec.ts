import type { Page } from '@playwright/test';

import {
  countPixelsThatSpoilNightVision,
  findControlFaults,
} from './support/audit';
import { expect, openApp, openTab, tapButton, test } from './support/preview';

const SETTLE_TIME_MS = 1500;

const SCREENS: Record<string, (page: Page) => Promise<void>> = {
  Compass: page => openTab(page, 'Compass'),
  Weather: page => openTab(page, 'Weather'),
  Map: page => openTab(page, 'Map'),
  Camera: page => openTab(page, 'Camera'),
  Settings: page => openTab(page, 'Settings'),
  Places: page => tapButton(page, 'Places'),
  'the bearing keypad': page => tapButton(page, 'Set bearing'),
  'an action sheet': page => tapButton(page, 'Share position'),
};

for (const [screenName, openScreen] of Object.entries(SCREENS)) {
  test(`${screenName} shows no white in Night-red`, async ({ page }) => {
    await openApp(page, { settings: { theme: 'nightRed' } });
    await openScreen(page);
    await page.waitForTimeout(SETTLE_TIME_MS);

    expect(await countPixelsThatSpoilNightVision(page)).toBe(0);
  });

  test(`every control of ${screenName} has a name, a state and a 44 pt target`, async ({
    page,
  }) => {
    await openApp(page);
    await openScreen(page);
    await page.waitForTimeout(SETTLE_TIME_MS);

    expect(await findControlFaults(page)).toEqual([]);
  });
}

test('the night-vision audit finds the white of Classic', async ({ page }) => {
  await openApp(page);

  expect(await countPixelsThatSpoilNightVision(page)).toBeGreaterThan(100_000);
});
