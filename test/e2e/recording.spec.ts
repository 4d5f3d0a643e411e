import {
  chooseMenuAction,
  expect,
  openApp,
  restartApp,
  setSimulator,
  tapButton,
  test,
} from './support/preview';
import { recordTravelEast } from './support/recording';

test.beforeEach(async ({ page }) => {
  await openApp(page, { simulator: { isOnline: false, headingDeg: 269 } });
  await recordTravelEast(page);
});

test('retraces a running recording offline', async ({ page }) => {
  await tapButton(page, 'Stop');
  await chooseMenuAction(page, 'Follow back');
  await expect(page.getByText('On bearing')).toBeVisible();

  await setSimulator(page, { speedMs: 10, courseDeg: 270 });

  await expect(page.getByText('Finished')).toBeVisible({ timeout: 30_000 });
});

test('saves a recording that a kill interrupted', async ({ page }) => {
  await restartApp(page);
  await expect(page.getByText('Recording interrupted')).toBeVisible();

  await tapButton(page, 'Save');

  await expect(page.getByText('Saved “Track 12 Jun 14:32”')).toBeVisible();
});
