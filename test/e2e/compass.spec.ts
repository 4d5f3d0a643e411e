import type { Page } from '@playwright/test';

import { getAttitude, getFieldVectors } from '~dev/simulator/physics';
import { createBearingTarget } from '~test/support/storedState';

import {
  expect,
  openApp,
  openTab,
  setSimulator,
  test,
} from './support/preview';

async function getDialPoint(page: Page, screenAngleDeg: number) {
  await expect(page.getByTestId('heading')).toHaveText(/\d°/);
  const box = await page.getByTestId('dial').boundingBox();
  const center = (box?.width ?? 0) / 2;
  const angleRad = (screenAngleDeg * Math.PI) / 180;
  return {
    x: center + 120 * Math.sin(angleRad),
    y: center - 120 * Math.cos(angleRad),
  };
}

test('a tap sets a bearing, and turning to it shows "On bearing"', async ({
  page,
}) => {
  await openApp(page);

  await page
    .getByTestId('dial')
    .tap({ position: await getDialPoint(page, 30) });
  await expect(page.getByTestId('guidance')).toContainText('+30°');
  await setSimulator(page, { headingDeg: 119 });

  await expect(page.getByText('On bearing')).toBeVisible();
});

test('a long press clears the bearing', async ({ page }) => {
  await openApp(page, { target: createBearingTarget(120) });

  await page
    .getByTestId('dial')
    .click({ position: await getDialPoint(page, 90), delay: 1200 });

  await expect(page.getByText('Tap the dial to set a bearing')).toBeVisible();
});

test('every reading fits 390 × 844 without scrolling', async ({ page }) => {
  await openApp(page, {
    settings: { coordFormat: 'DMS' },
    simulator: { needsCalibration: true },
  });
  await expect(page.getByText('Compass needs calibration')).toBeVisible();

  await expect(
    page.getByRole('button', { name: 'Reset stats' }),
  ).toBeInViewport({ ratio: 1 });
});

test('a banner does not move the dial', async ({ page }) => {
  await openApp(page);
  const boxBefore = await page.getByTestId('dial').boundingBox();

  await setSimulator(page, { interferenceUt: 70 });
  await expect(page.getByText('Magnetic interference nearby')).toBeVisible();

  expect(await page.getByTestId('dial').boundingBox()).toEqual(boxBefore);
});

test('settings survive a reload', async ({ page }) => {
  await openApp(page, { simulator: { speedMs: 10 } });
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Imperial' }).tap();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('imperial'),
  );

  await page.reload();

  await expect(page.getByLabel(/^Speed: 22.4 mph/)).toBeVisible();
});

test.describe('the simulator panel', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('turns the phone', async ({ page }) => {
    await openApp(page);

    await page.getByRole('slider').first().fill('200');

    await expect(page.getByTestId('heading')).toHaveText('200°');
  });

  test('replays a motion recording on the dial', async ({ page }) => {
    const attitude = getAttitude({ headingDeg: 312, pitchDeg: 20, rollDeg: 0 });
    const { accelerationMps2, magneticFieldUt } = getFieldVectors(
      attitude,
      { horizontalUt: 20, downUt: 45 },
      0,
    );
    const rows = Array.from({ length: 100 }, (_, index) =>
      [index * 0.02, ...accelerationMps2, 0, 0, 0, ...magneticFieldUt].join(),
    );
    const csvText = [
      'time_s,accel_x,accel_y,accel_z,gyro_x,gyro_y,gyro_z,mag_x,mag_y,mag_z',
      ...rows,
    ].join('\n');
    await openApp(page);

    await page.getByLabel('Motion CSV').setInputFiles({
      name: 'walk.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(csvText),
    });

    await expect(page.getByTestId('heading')).toHaveText('312°');
  });
});
