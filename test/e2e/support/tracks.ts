import type { Page } from '@playwright/test';

import { tapButton } from './preview';

/** Opens a file as another app would, from any scene. It ends on the import scene. */
export async function openFile(page: Page, content: string, name = 'trip.gpx') {
  await page.evaluate(
    file =>
      window.phone.services.incomingLinks.openFile(
        new TextEncoder().encode(file.content),
        file.name,
      ),
    { content, name },
  );
}

/** Starts on Compass. */
export async function openTrackList(page: Page) {
  await tapButton(page, 'Places');
  await page.waitForTimeout(500);
  await page.getByRole('radio', { name: /^Tracks/ }).tap();
}
