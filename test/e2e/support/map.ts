import type { Page } from '@playwright/test';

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
