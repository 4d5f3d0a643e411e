import { panMap, typeSearchText } from './support/map';
import {
  expect,
  getEventDetails,
  openApp,
  openTab,
  setSimulator,
  tapButton,
  test,
} from './support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Map');
  await expect(page.getByTestId('cross-card')).toContainText('Westminster');
});

test('shares the name and the coordinates under the dragged cross', async ({
  page,
}) => {
  await panMap(page, -200, -50);
  await expect(page.getByTestId('cross-card')).toContainText('Big Ben');
  const coordinates = await page.getByTestId('cross-coordinates').innerText();

  await tapButton(page, 'Share');

  expect(await getEventDetails(page, 'share')).toEqual([
    expect.stringContaining(`Location: Big Ben, ${coordinates} – `),
  ]);
});

test('finds a city and guides to it', async ({ page }) => {
  await typeSearchText(page, 'ca');
  await tapButton(page, /^Cambridge/);

  await tapButton(page, 'Go to');

  await expect(page.getByRole('tab', { name: 'Compass' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(
    page.getByText('Cambridge', { exact: true }).first(),
  ).toBeVisible();
});

test('keeps the offline banner clear of the cross on a small phone with 200% text', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setSimulator(page, { isOnline: false, fontScale: 2 });
  await tapButton(page, 'Follow me');

  const cross = await page.getByTestId('cross').locator('svg').boundingBox();
  const banner = await page
    .getByRole('alert')
    .filter({ hasText: 'Offline' })
    .boundingBox();

  expect(banner?.y).toBeGreaterThan((cross?.y ?? NaN) + (cross?.height ?? NaN));
});
