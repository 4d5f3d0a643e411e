import type { Page } from '@playwright/test';

import { setSimulator, tapButton } from './preview';

/** Starts a recording, and travels east at 20 m/s for about 80 m with the app in the background. */
export async function recordTravelEast(page: Page) {
  await page.getByText('Position · ±4 m').waitFor();
  await tapButton(page, 'Record');
  await page.getByRole('button', { name: /^Recording/ }).waitFor();
  await setSimulator(page, { speedMs: 20, courseDeg: 90, isForeground: false });
  await page.waitForTimeout(6000);
  await setSimulator(page, { speedMs: 0, isForeground: true });
}
