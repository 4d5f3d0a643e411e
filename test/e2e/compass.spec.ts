import type { Page } from '@playwright/test';

import { createI18n } from '~/lib/i18n';
import { LANGUAGES } from '~/lib/settings/schema';
import { getAttitude, getFieldVectors } from '~dev/simulator/physics';
import {
  createBearingTarget,
  createWaypointTarget,
} from '~test/support/storedState';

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

function getRotationDeg(page: Page, testId: string) {
  return page.getByTestId(testId).evaluate(view => {
    const { a, b } = new DOMMatrix(getComputedStyle(view).transform);
    return Math.round((Math.atan2(b, a) * 180) / Math.PI);
  });
}

/** How far the view that holds the dial can scroll. */
function getScrollRange(page: Page) {
  return page.getByTestId('dial').evaluate(dial => {
    let view = dial.parentElement;
    while (view && getComputedStyle(view).overflowY !== 'auto')
      view = view.parentElement;
    return view && view.scrollHeight - view.clientHeight;
  });
}

test('a tap sets a bearing', async ({ page }) => {
  await openApp(page);

  await page
    .getByTestId('dial')
    .tap({ position: await getDialPoint(page, 30) });

  await expect(page.getByTestId('guidance')).toContainText('+30°');
});

test('turning to the bearing shows "On bearing"', async ({ page }) => {
  await openApp(page, { target: createBearingTarget(120) });
  await expect(page.getByText('Turn right')).toBeVisible();

  await setSimulator(page, { headingDeg: 119 });

  await expect(page.getByText('On bearing')).toBeVisible();
});

test('a tap on the corner of the number takes the heading', async ({
  page,
}) => {
  await openApp(page, { simulator: { headingDeg: 247 } });
  const number = page.getByTestId('heading');
  await expect(number).toHaveText('247°');

  await number.tap({ position: { x: 2, y: 12 } });

  await expect(page.getByTestId('guidance')).toContainText('247° M');
});

test('a long press clears the bearing', async ({ page }) => {
  await openApp(page, { target: createBearingTarget(120) });

  await page
    .getByTestId('dial')
    .click({ position: await getDialPoint(page, 90), delay: 1200 });

  await expect(page.getByText('Tap the dial to set a bearing')).toBeVisible();
});

test.describe('with reduced motion', () => {
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  test('the dial follows a turn', async ({ page }) => {
    await openApp(page);

    await setSimulator(page, { headingDeg: 150 });

    await expect.poll(() => getRotationDeg(page, 'dial-rose')).toBe(-150);
  });

  test('the marker moves to a new bearing', async ({ page }) => {
    await openApp(page, { target: createBearingTarget(120) });

    await page
      .getByTestId('dial')
      .tap({ position: await getDialPoint(page, -45) });

    await expect.poll(() => getRotationDeg(page, 'bearing-layer')).toBe(-45);
  });
});

for (const language of LANGUAGES) {
  test(`every reading fits 390 × 844 beside a warning in ${language}`, async ({
    page,
  }) => {
    const { t } = createI18n(language);
    await openApp(page, {
      settings: { coordFormat: 'DMS', language },
      simulator: { needsCalibration: true, lon: -122.33, speedMs: 1.3 },
      stats: { totalDistanceM: 12_400, countedSeconds: 13_500 },
      target: createWaypointTarget(
        'Car park at the north trailhead',
        51.6,
        -122.4,
      ),
    });
    await expect(page.getByText(t('Compass needs calibration'))).toBeVisible();

    await expect(
      page.getByRole('button', { name: t('Reset stats') }),
    ).toBeInViewport({ ratio: 1 });
    expect(await getScrollRange(page)).toBe(0);
  });
}

test('the clocks stay apart at 320 pt in Spanish', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, { settings: { language: 'es' } });

  const local = await page.getByLabel(/^Local: /).boundingBox();
  const gmt = await page.getByLabel(/^GMT: /).boundingBox();

  expect(
    (gmt?.x ?? 0) - (local?.x ?? 0) - (local?.width ?? 0),
  ).toBeGreaterThanOrEqual(12);
});

test('a warning does not move the dial', async ({ page }) => {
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
