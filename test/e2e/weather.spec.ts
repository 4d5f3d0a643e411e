import { createResponseBody } from '~test/support/weather';

import {
  expect,
  openApp,
  openTab,
  restartApp,
  setSimulator,
  tapButton,
  test,
} from './support/preview';
import { showResponse } from './support/weather';

test('Compass and Weather show the same temperature', async ({ page }) => {
  await openApp(page);
  const compassLabel = await page
    .getByLabel(/^Temp: \d+ °C$/)
    .getAttribute('aria-label');

  await openTab(page, 'Weather');

  await expect(page.getByLabel(/^Temperature:/)).toHaveAttribute(
    'aria-label',
    String(compassLabel).replace('Temp', 'Temperature'),
  );
});

test('the cached forecast shows offline after a restart', async ({ page }) => {
  await openApp(page);
  await page.getByLabel(/^Temp: \d+ °C$/).waitFor();
  await setSimulator(page, { isOnline: false });

  await restartApp(page);
  await openTab(page, 'Weather');

  await expect(page.getByText('Offline – updated 14:32')).toBeVisible();
  await expect(page.getByTestId('day')).toHaveCount(7);
});

test('Try again loads the forecast once the service recovers', async ({
  page,
}) => {
  await openApp(page, { simulator: { weatherServer: 'error' } });
  await openTab(page, 'Weather');
  await page.getByText('Weather needs a connection').waitFor();
  await setSimulator(page, { weatherServer: 'normal' });

  await tapButton(page, 'Try again');

  await expect(page.getByText(/Updated 14:3\d$/)).toBeVisible();
});

test('the hours scroll sideways to the last one', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Weather');
  await page.getByTestId('hour').first().hover();

  await page.mouse.wheel(2000, 0);

  await expect(page.getByLabel(/^13:00\./)).toBeInViewport();
});

test('a later day opens at its morning', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Weather');

  await tapButton(page, /^Sun\./);

  const hours = page.getByTestId('dayHours');
  await hours.scrollIntoViewIfNeeded();
  await expect(hours.getByLabel(/^08:00\./)).toBeInViewport();
  await expect(hours.getByLabel(/^00:00\./)).not.toBeInViewport();
});

for (const [tempUnit, tempC, text] of [
  ['C', -10, '−10°'],
  ['F', 37.8, '100°'],
] as const) {
  test(`${text} stays on one line in a day’s row`, async ({ page }) => {
    const body = createResponseBody();
    body.daily.temperature_2m_max[1] = tempC;
    await openApp(page, { settings: { tempUnit } });

    await showResponse(page, body);

    const box = await page.getByTestId('day').getByText(text).boundingBox();
    expect(box?.height).toBe(22);
  });
}
