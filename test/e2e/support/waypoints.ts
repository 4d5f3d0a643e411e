import type { Page } from '@playwright/test';

import { buildGpx } from '~/lib/waypoints/gpx/buildGpx';
import type { Waypoint } from '~/lib/waypoints/types';

import { chooseMenuAction, tapButton } from './preview';

/** Starts on the Places scene and ends on the import's report. */
export async function importFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, 'Import and export');
  await chooseMenuAction(page, 'Import GPX');
  await (
    await fileChooser
  ).setFiles({
    name: 'places.gpx',
    mimeType: 'application/gpx+xml',
    buffer: Buffer.from(content),
  });
}

/** Starts on Compass and ends on the list. */
export async function openPlacesWith(page: Page, waypoints: Waypoint[]) {
  await tapButton(page, 'Places');
  await importFile(page, buildGpx(waypoints));
  await tapButton(page, 'Done');
  await page.getByTestId('waypoint').first().waitFor();
}
