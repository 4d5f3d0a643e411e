import type { Page } from '@playwright/test';

import type { Waypoint } from '~/lib/waypoints/types';

/** Drags the map, so that the cross moves `right` and `down` by these points. */
export async function panMap(page: Page, right: number, down: number) {
  const [x, y] = [160, 220];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - right, y - down, { steps: 10 });
  await page.mouse.up();
}

export async function typeSearchText(page: Page, text: string) {
  await page.getByRole('searchbox').fill(text);
}

export async function submitSearchText(page: Page, text: string) {
  await typeSearchText(page, text);
  await page.getByRole('searchbox').press('Enter');
}

/** Call it before the app first reads the waypoints. */
export async function seedWaypoints(page: Page, waypoints: Waypoint[]) {
  await page.evaluate(async rows => {
    const database = await window.phone.services.openDatabase();
    await database.executeTransaction(
      rows.map(({ id, name, lat, lon, createdAt }) => ({
        sql: 'INSERT INTO waypoint (id, name, lat, lon, createdAt) VALUES (?, ?, ?, ?, ?)',
        parameters: [id, name, lat, lon, createdAt],
      })),
    );
  }, waypoints);
}
