import {
  expect,
  getEventDetails,
  openApp,
  openTab,
  restartApp,
  setSimulator,
  tapButton,
  test,
} from './support/preview';

test('Compass and Weather show the same temperature from one request', async ({
  page,
}) => {
  await openApp(page);
  const compassLabel = await page
    .getByLabel(/^Temp: \d+ °C$/)
    .getAttribute('aria-label');

  await openTab(page, 'Weather');

  await expect(page.getByLabel(/^Temperature:/)).toHaveAttribute(
    'aria-label',
    String(compassLabel).replace('Temp', 'Temperature'),
  );
  expect(await getEventDetails(page, 'request')).toHaveLength(1);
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

  await expect(page.getByText(/^Updated 14:3\d$/)).toBeVisible();
});

test('the hours scroll sideways to the last one', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Weather');
  await page.getByTestId('hour').first().hover();

  await page.mouse.wheel(2000, 0);

  await expect(page.getByLabel(/^13:00:/)).toBeInViewport();
});
